import { pageOf } from '@vialtrail/core/contract/common';
import {
  inventoriesQuery,
  inventorySchema,
  newInventorySchema,
} from '@vialtrail/core/contract/reports';
import { and, eq } from 'drizzle-orm';

import { editRecords } from '../activity/log';
import { keyset } from '../db/paging';
import type { Feature } from '../http/feature';
import { openScope } from '../reports/machinery/scope';
import { serveReport } from '../reports/machinery/serveReport';

import { destructionRecord } from './destruction';
import { doseLog } from './doseLog';
import { inventoryRecord } from './inventoryRecord';
import { itemRecord } from './itemRecord';
import { reconciliation } from './reconciliation';
import { register } from './register';
import { locationNumbered } from './registration';
import { inventories } from './tables';
import { takeInventory, toInventory } from './takeInventory';

const LATEST_FIRST = keyset({ takenAt: inventories.takenAt, id: inventories.id }, 'desc');

export const recordRoutes: Feature = async (app, services) => {
  const { db } = services;
  serveReport(app, services, register);
  serveReport(app, services, reconciliation);
  serveReport(app, services, inventoryRecord);
  serveReport(app, services, doseLog);
  serveReport(app, services, destructionRecord);
  serveReport(app, services, itemRecord);

  app.get(
    '/inventories',
    {
      schema: {
        summary: "A registered location's inventories, newest first",
        querystring: inventoriesQuery,
        response: { 200: pageOf(inventorySchema) },
      },
    },
    async ({ caller: { companyId }, query }) => {
      const { key } = locationNumbered(await openScope(db, companyId), query.location);
      const taken = await db
        .select()
        .from(inventories)
        .where(
          and(
            eq(inventories.companyId, companyId),
            eq(inventories.location, key),
            LATEST_FIRST.after(query.cursor),
          ),
        )
        .orderBy(...LATEST_FIRST.orderBy)
        .limit(query.limit + 1);
      return LATEST_FIRST.page(taken.map(toInventory), query.limit);
    },
  );

  app.post(
    '/inventories',
    {
      schema: {
        summary: "Take an inventory from today's signed counts",
        body: newInventorySchema,
        response: { 201: inventorySchema },
      },
    },
    async ({ caller, body }, reply) => {
      const inventory = await editRecords(services, caller, (edit) =>
        takeInventory(edit, { ...body, takenBy: caller.staffId }),
      );
      return reply.status(201).send(inventory);
    },
  );
};

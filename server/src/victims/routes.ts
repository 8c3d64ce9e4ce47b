import { idParams, pageOf } from '@vialtrail/core/contract/common';
import {
  newVictimSchema,
  treatedVictimSchema,
  type Victim,
  victimChangeSchema,
  victimQuery,
  victimSchema,
} from '@vialtrail/core/contract/victims';
import { and, eq } from 'drizzle-orm';

import { found } from '../http/errors';
import type { Feature } from '../http/feature';

import { listVictims, victimById, visibleTo } from './queries';
import { victims } from './tables';
import { withTreatment } from './treatment';

const config = { access: 'staff' } as const;

export const victimRoutes: Feature = async (app, { db, clock, announcer }) => {
  function announced({ changed, ...victim }: typeof victims.$inferSelect): Victim {
    announcer.announce(victim.companyId, { type: 'victim.updated', data: victim });
    return victim;
  }

  app.get(
    '/victims',
    {
      config,
      schema: {
        summary: 'Victims, the last changed first. A field account sees those that it reported.',
        querystring: victimQuery,
        response: { 200: pageOf(treatedVictimSchema) },
      },
    },
    async ({ caller, query }) => {
      const { rows, next } = await listVictims(db, caller, query);
      return { rows: await withTreatment(db, caller, rows), next };
    },
  );

  app.get(
    '/victims/:id',
    {
      config,
      schema: {
        summary: 'A victim, with the drugs given',
        params: idParams,
        response: { 200: treatedVictimSchema },
      },
    },
    async ({ caller, params }) =>
      found(await withTreatment(db, caller, [await victimById(db, caller, params.id)]), 'victim'),
  );

  app.post(
    '/victims',
    {
      config,
      schema: {
        summary: 'Report a victim. A resend with the same id changes nothing.',
        body: newVictimSchema,
        response: { 201: victimSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const { companyId, staffId: reportedBy } = caller;
      const id = body.id ?? crypto.randomUUID();
      const [added] = await db
        .insert(victims)
        .values({ ...body, id, companyId, reportedBy, updatedAt: clock.now() })
        .onConflictDoNothing()
        .returning();
      return reply.status(201).send(added ? announced(added) : await victimById(db, caller, id));
    },
  );

  app.patch(
    '/victims/:id',
    {
      config,
      schema: {
        summary: 'Update or close a victim record',
        params: idParams,
        body: victimChangeSchema,
        response: { 200: victimSchema },
      },
    },
    async ({ caller, params, body }) => {
      const updated = await db
        .update(victims)
        .set({ ...body, updatedAt: clock.now() })
        .where(and(visibleTo(caller), eq(victims.id, params.id)))
        .returning();
      return announced(found(updated, 'victim'));
    },
  );
};

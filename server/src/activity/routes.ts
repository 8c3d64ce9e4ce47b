import { activitySchema } from '@vialtrail/core/contract/activity';
import { pageOf, pageQuery } from '@vialtrail/core/contract/common';
import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { keyset } from '../db/paging';
import type { Feature } from '../http/feature';
import type { StaffRow } from '../staff/queries';
import { staff } from '../staff/tables';

import { activity } from './tables';

const actors = alias(staff, 'actor');
const newestFirst = keyset({ id: activity.id }, 'desc');

function summaryOf(
  { did, detail }: typeof activity.$inferSelect,
  actor: StaffRow | null,
  subject: StaffRow | null,
): string {
  const deed = [actor?.name ?? "The server's operator", did, subject?.name]
    .filter(Boolean)
    .join(' ');
  // A detail can hold an earlier name of the person.
  return detail && !subject?.deletedAt ? `${deed}: ${detail}` : deed;
}

export const activityRoutes: Feature = async (app, { db }) => {
  app.get(
    '/activity',
    {
      schema: {
        summary: 'Changes to staff, access and the catalog, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(activitySchema) },
      },
    },
    async ({ caller, query }) => {
      const rows = await db
        .select()
        .from(activity)
        .leftJoin(actors, eq(actors.id, activity.actorId))
        .leftJoin(staff, eq(staff.id, activity.staffId))
        .where(and(eq(activity.companyId, caller.companyId), newestFirst.after(query.cursor)))
        .orderBy(...newestFirst.orderBy)
        .limit(query.limit + 1);
      const lines = rows.map((row) => ({
        ...row.activity,
        summary: summaryOf(row.activity, row.actor, row.staff),
      }));
      return newestFirst.page(lines, query.limit);
    },
  );
};

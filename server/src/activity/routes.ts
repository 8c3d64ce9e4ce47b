import { type Activity, activityQuery, activitySchema } from '@vialtrail/core/contract/activity';
import { pageOf } from '@vialtrail/core/contract/common';
import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { equalIfGiven } from '../db/filters';
import { keyset } from '../db/paging';
import type { Feature } from '../http/feature';
import type { StaffRow } from '../staff/queries';
import { staff } from '../staff/tables';

import { activity } from './tables';

const actors = alias(staff, 'actor');
const newestFirst = keyset({ id: activity.id }, 'desc');

function describeActivity(
  row: typeof activity.$inferSelect,
  actor: StaffRow | null,
  subject: StaffRow | null,
): Pick<Activity, 'summary' | 'actorName' | 'action' | 'detail'> {
  const actorName = actor?.name ?? "The server's operator";
  const action = subject ? `${row.did} ${subject.name}` : row.did;
  // `detail` can hold an earlier name of a deleted `subject`.
  const detail = subject?.deletedAt ? null : row.detail;
  const summary = detail ? `${actorName} ${action}: ${detail}` : `${actorName} ${action}`;
  return { summary, actorName, action, detail };
}

export const activityRoutes: Feature = async (app, { db }) => {
  app.get(
    '/activity',
    {
      schema: {
        summary: 'Changes to staff, access and the catalog, newest first',
        querystring: activityQuery,
        response: { 200: pageOf(activitySchema) },
      },
    },
    async ({ caller, query }) => {
      const rows = await db
        .select()
        .from(activity)
        .leftJoin(actors, eq(actors.id, activity.actorId))
        .leftJoin(staff, eq(staff.id, activity.staffId))
        .where(
          and(
            eq(activity.companyId, caller.companyId),
            ...equalIfGiven(activity, query, ['itemId']),
            newestFirst.after(query.cursor),
          ),
        )
        .orderBy(...newestFirst.orderBy)
        .limit(query.limit + 1);
      const lines = rows.map((row) => ({
        ...row.activity,
        ...describeActivity(row.activity, row.actor, row.staff),
      }));
      return newestFirst.page(lines, query.limit);
    },
  );
};

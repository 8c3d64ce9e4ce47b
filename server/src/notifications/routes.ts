import { pageOf, pageQuery } from '@vialtrail/core/contract/common';
import { listedNotificationSchema } from '@vialtrail/core/contract/live';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { keyset } from '../db/paging';
import type { Feature } from '../http/feature';
import { staff } from '../staff/tables';

import { notifications } from './tables';

const newestFirst = keyset({ createdAt: notifications.createdAt, id: notifications.id }, 'desc');

export const notificationRoutes: Feature = async (app, { db }) => {
  app.get(
    '/notifications',
    {
      schema: {
        summary: "The company's notifications, newest first",
        querystring: pageQuery,
        response: { 200: pageOf(listedNotificationSchema) },
      },
    },
    async ({ caller, query }) => {
      const rows = await db
        .select({
          ...getTableColumns(notifications),
          muted: sql<boolean>`${notifications.kind} = any(${staff.mutedNotifications})`,
        })
        .from(notifications)
        .innerJoin(staff, eq(staff.id, caller.staffId))
        .where(and(eq(notifications.companyId, caller.companyId), newestFirst.after(query.cursor)))
        .orderBy(...newestFirst.orderBy)
        .limit(query.limit + 1);
      return newestFirst.page(rows, query.limit);
    },
  );
};

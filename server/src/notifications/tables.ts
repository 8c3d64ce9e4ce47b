import type { Notification } from '@vialtrail/core/contract/live';
import type { NotificationKind } from '@vialtrail/core/vocabulary';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { companies } from '../company/tables';
import { instant } from '../db/columns';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    kind: text().$type<NotificationKind>().notNull(),
    dedupeKey: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    subject: jsonb().$type<Notification['subject']>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('notifications_once').on(table.companyId, table.kind, table.dedupeKey),
    index('notifications_by_time').on(table.companyId, table.createdAt, table.id),
  ],
);

import type { NotificationKind, Role } from '@vialtrail/core/vocabulary';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { companies } from '../company/tables';
import { changed, instant } from '../db/columns';
import { units } from '../directory/tables';

export const staff = pgTable(
  'staff',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid().references(() => companies.id),
    userId: text().notNull(),
    /** Always safe to show: deleting the account overwrites it with "deleted user". */
    name: text().notNull(),
    /** A deleted account's real name, for federal records only. */
    retainedName: text(),
    role: text().$type<Role>().notNull(),
    unitId: uuid().references(() => units.id),
    photoUrl: text(),
    badge: text().notNull().unique('staff_badge'),
    active: boolean().notNull().default(true),
    mutedNotifications: text().array().$type<NotificationKind[]>().notNull().default([]),
    deletedAt: instant(),
    changed: changed(),
  },
  (table) => [
    uniqueIndex('staff_user_id').on(sql`lower(${table.userId})`),
    index('staff_by_name').on(table.companyId, table.name, table.id),
    index('staff_changed').on(table.companyId, table.changed),
  ],
);

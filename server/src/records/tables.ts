import type { Inventory } from '@vialtrail/core/contract/reports';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { companies } from '../company/tables';
import { instant } from '../db/columns';
import { staff } from '../staff/tables';

export const inventories = pgTable(
  'inventories',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    location: text().notNull(),
    kind: text().$type<Inventory['kind']>().notNull(),
    moment: text().$type<Inventory['moment']>().notNull(),
    date: date().notNull(),
    takenAt: instant().notNull(),
    takenBy: uuid()
      .notNull()
      .references(() => staff.id),
  },
  (table) => [
    index('inventories_by_time').on(table.companyId, table.location, table.takenAt, table.id),
  ],
);

/** An item as it stood when the inventory was taken. */
export const inventoryLines = pgTable(
  'inventory_lines',
  {
    inventoryId: uuid()
      .notNull()
      .references(() => inventories.id),
    line: integer().notNull(),
    /** The signed count that it rests on. */
    eventId: uuid().notNull(),
    unitId: uuid().notNull(),
    bagSeal: text().notNull(),
    lotNo: text().notNull(),
    expiry: date().notNull(),
    counted: integer().notNull(),
    /** The count, with what was recorded between it and the inventory. */
    onHand: integer().notNull(),
    awaitingDisposal: boolean().notNull(),
  },
  (table) => [
    primaryKey({ name: 'inventory_lines_key', columns: [table.inventoryId, table.line] }),
  ],
);

import type { LossCase } from '@vialtrail/core/contract/lossCases';
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

export const lossCases = pgTable(
  'loss_cases',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    status: text().$type<LossCase['status']>().notNull(),
    unitId: uuid().notNull(),
    eventIds: uuid().array().notNull(),
    itemIds: uuid().array().notNull(),
    stock: text().notNull(),
    units: integer().notNull(),
    inTransit: boolean().notNull(),
    lastCountedAt: instant().notNull(),
    discoveredAt: instant().notNull(),
    deadlines: jsonb().$type<LossCase['deadlines']>().notNull(),
    /** The deadline of its next filing, which orders the open cases. */
    dueOn: date().notNull(),
    marks: jsonb().$type<LossCase['marks']>().notNull(),
  },
  (table) => [
    index('loss_cases_by_deadline').on(table.companyId, table.status, table.dueOn, table.id),
    index('loss_cases_by_time').on(table.companyId, table.discoveredAt, table.id),
  ],
);

export type LossCaseRow = typeof lossCases.$inferSelect;

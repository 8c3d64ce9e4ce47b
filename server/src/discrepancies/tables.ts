import type { Discrepancy } from '@vialtrail/core/contract/discrepancies';
import type { Cause, DiscrepancyKind } from '@vialtrail/core/vocabulary';
import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { actions } from '../custody/tables';
import { changed, instant } from '../db/columns';
import { items } from '../stock/tables';

export const discrepancies = pgTable(
  'discrepancies',
  {
    id: uuid().primaryKey(),
    companyId: uuid().notNull(),
    kind: text().$type<DiscrepancyKind>().notNull(),
    itemId: uuid()
      .notNull()
      .references(() => items.id),
    eventId: uuid(),
    heldActionId: uuid().references(() => actions.id),
    reason: text(),
    expected: integer().notNull(),
    counted: integer().notNull(),
    status: text().$type<Discrepancy['status']>().notNull(),
    openedAt: instant().notNull(),
    lastGoodCountAt: instant().notNull(),
    involvedIds: uuid().array().notNull(),
    resolutionNote: text(),
    resolvedBy: uuid(),
    resolvedAt: instant(),
    cause: text().$type<Cause>(),
    adjustment: integer(),
    heldOutcome: text().$type<NonNullable<Discrepancy['heldOutcome']>>(),
    selfResolved: boolean().notNull(),
    changed: changed(),
  },
  (table) => [
    index('discrepancies_by_time').on(table.companyId, table.openedAt, table.id),
    index('discrepancies_of_status').on(table.companyId, table.status, table.openedAt, table.id),
    index('discrepancies_of_item').on(table.itemId, table.status),
    index('discrepancies_of_held_action')
      .on(table.heldActionId)
      .where(isNotNull(table.heldActionId)),
    index('discrepancies_changed').on(table.companyId, table.changed),
  ],
);

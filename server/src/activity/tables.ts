import type { Activity } from '@vialtrail/core/contract/activity';
import { isNotNull } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { companies } from '../company/tables';
import { instant } from '../db/columns';
import { staff } from '../staff/tables';

export const activity = pgTable(
  'activity',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    at: instant().notNull(),
    topic: text().$type<Activity['topic']>().notNull(),
    actorId: uuid().references(() => staff.id),
    did: text().notNull(),
    staffId: uuid().references(() => staff.id),
    /** Set for an abandoned count. It has no foreign key, whose lock could deadlock with an action. */
    itemId: uuid(),
    detail: text(),
  },
  (table) => [
    index('activity_by_company').on(table.companyId, table.id),
    index('activity_by_item').on(table.itemId, table.id).where(isNotNull(table.itemId)),
  ],
);

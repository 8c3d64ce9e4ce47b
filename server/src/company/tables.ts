import type { Policy } from '@vialtrail/core/contract/company';
import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  licenseNo: text().notNull(),
  timeZone: text().notNull(),
  reportTime: text().notNull(),
  address: text(),
  deaNumber: text(),
  setup: text().notNull(),
  policy: jsonb().$type<Policy>().notNull(),
  createdAt: instant().notNull(),
});

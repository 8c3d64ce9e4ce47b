import type { Triage, VictimStatus } from '@vialtrail/core/vocabulary';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { companies } from '../company/tables';
import { changed, instant } from '../db/columns';
import { staff } from '../staff/tables';

export const victims = pgTable(
  'victims',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    tag: text().notNull(),
    triage: text().$type<Triage>().notNull(),
    locationText: text().notNull(),
    status: text().$type<VictimStatus>().notNull().default('active'),
    reportedBy: uuid()
      .notNull()
      .references(() => staff.id),
    updatedAt: instant().notNull(),
    changed: changed(),
  },
  (table) => [
    index('victims_by_time').on(table.companyId, table.updatedAt, table.id),
    index('victims_by_status').on(table.companyId, table.status, table.updatedAt, table.id),
    index('victims_by_reporter').on(table.reportedBy, table.updatedAt, table.id),
    index('victims_changed').on(table.companyId, table.changed),
    index('victims_search')
      .using('gin', sql`(${table.tag} || ' ' || ${table.locationText}) gin_trgm_ops`)
      .with({ gin_pending_list_limit: 256 }),
  ],
);

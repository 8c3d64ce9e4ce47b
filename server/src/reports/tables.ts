import type { DrugLine } from '@vialtrail/core/contract/reports';
import type { Schedule } from '@vialtrail/core/vocabulary';
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { companies } from '../company/tables';
import { instant } from '../db/columns';

const whole = () => bigint({ mode: 'number' }).notNull();
const amount = () => numeric({ mode: 'number' }).notNull();

/** How far a company's events have been added into the totals. Delete a row to rebuild them. */
export const totalsProgress = pgTable('totals_progress', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  /** The version, time zone and registered locations that the totals were summed with. */
  basis: text().notNull(),
  position: whole(),
});

export const drugTotals = pgTable(
  'drug_totals',
  {
    companyId: uuid().notNull(),
    date: date().notNull(),
    drugId: uuid().notNull(),
    location: text().notNull(),
    drugName: text().notNull(),
    concentration: text().notNull(),
    schedule: text().$type<Schedule>().notNull(),
    usage: whole(),
    waste: whole(),
    breakage: whole(),
    expired: whole(),
    lost: whole(),
    amountWasted: amount(),
    amountLost: amount(),
    unitsIn: whole(),
    unitsOut: whole(),
    entries: whole(),
  },
  ({ companyId, date, drugId, location, drugName, concentration, schedule }) => [
    primaryKey({
      name: 'drug_totals_key',
      columns: [companyId, date, drugId, location, drugName, concentration, schedule],
    }),
  ],
);

export const staffTotals = pgTable(
  'staff_totals',
  {
    companyId: uuid().notNull(),
    date: date().notNull(),
    staffId: uuid().notNull(),
    signed: whole(),
    witnessed: whole(),
    usage: whole(),
    waste: whole(),
    breakage: whole(),
    lost: whole(),
  },
  ({ companyId, staffId, date }) => [
    primaryKey({ name: 'staff_totals_key', columns: [companyId, staffId, date] }),
    index('staff_totals_by_date').on(companyId, date),
  ],
);

export const dailyReports = pgTable(
  'daily_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    date: date().notNull(),
    /** Each report starts where the one before it ended, in time and in the ledger. */
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    afterPosition: whole(),
    throughPosition: whole(),
    lines: jsonb().$type<DrugLine[]>().notNull(),
    lateEntries: integer().notNull(),
    selfResolved: integer().notNull(),
    checkpoint: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex('daily_reports_once').on(table.companyId, table.date)],
);

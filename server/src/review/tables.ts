import type { Measure } from '@vialtrail/core/review/measures';
import { bigint, date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { companies } from '../company/tables';

/** How far a company's events have been added into these tables. Delete a row to rebuild them. */
export const reviewProgress = pgTable('review_progress', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  /** The time zone and the waste deadline that they were counted by. */
  basis: text().notNull(),
  position: bigint({ mode: 'number' }).notNull(),
});

const personMonth = () => ({
  companyId: uuid().notNull(),
  month: date().notNull(),
  staffId: uuid().notNull(),
});

export const reviewTallies = pgTable(
  'review_tallies',
  {
    ...personMonth(),
    measure: text().$type<Measure>().notNull(),
    hits: integer().notNull(),
    occasions: integer().notNull(),
  },
  ({ companyId, month, staffId, measure }) => [
    primaryKey({ name: 'review_tallies_key', columns: [companyId, month, staffId, measure] }),
  ],
);

export const reviewPairings = pgTable(
  'review_pairings',
  {
    ...personMonth(),
    otherId: uuid().notNull(),
    witnessed: integer().notNull(),
    routine: integer().notNull(),
  },
  ({ companyId, month, staffId, otherId }) => [
    primaryKey({ name: 'review_pairings_key', columns: [companyId, month, staffId, otherId] }),
  ],
);

/** The event behind each hit of a tally. */
export const reviewHits = pgTable(
  'review_hits',
  { ...personMonth(), measure: text().$type<Measure>().notNull(), eventId: uuid().notNull() },
  ({ companyId, staffId, measure, month, eventId }) => [
    primaryKey({ name: 'review_hits_key', columns: [companyId, staffId, measure, month, eventId] }),
  ],
);

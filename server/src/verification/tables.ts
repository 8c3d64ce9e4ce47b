import type { Verification } from '@vialtrail/core/contract/verification';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { companies } from '../company/tables';
import { instant } from '../db/columns';

export const checkpoints = pgTable(
  'checkpoints',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    number: integer().notNull(),
    at: instant().notNull(),
    /** It covers the company's events up to this position. */
    position: bigint({ mode: 'number' }).notNull(),
    /** Keyed with the server's secret, over its heads and the checkpoint before it. */
    mac: text().notNull(),
  },
  (table) => [primaryKey({ name: 'checkpoints_number', columns: [table.companyId, table.number] })],
);

/**
 * The last event, at a checkpoint, of each chain that had grown since the checkpoint before, and
 * the hash of each new inventory and daily report (see `storedRecords.ts`).
 */
export const checkpointHeads = pgTable(
  'checkpoint_heads',
  {
    companyId: uuid().notNull(),
    number: integer().notNull(),
    itemId: uuid().notNull(),
    seq: integer().notNull(),
    hash: text().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'checkpoint_heads_item',
      columns: [table.companyId, table.number, table.itemId],
    }),
    index('checkpoint_heads_of_item').on(table.itemId),
  ],
);

/** Each company's latest run from the app. */
export const verifications = pgTable('verifications', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  /** Pushed on while a server works on the run, and null once it has finished. */
  leaseEnds: instant(),
  last: jsonb().$type<Verification>(),
});

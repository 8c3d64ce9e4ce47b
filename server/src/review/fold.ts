// Adds new events to the review's monthly sums, so that a custody write does no work for the review.
import type { Company } from '@vialtrail/core/contract/company';
import { isLoss } from '@vialtrail/core/custody/losses';
import { type MonthlySums, monthlySums } from '@vialtrail/core/review/monthly';
import type { Background, ObservedEvent } from '@vialtrail/core/review/observe';
import { groupBy } from '@vialtrail/core/stock/balances';
import { and, between, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { companyById } from '../company/queries';
import { settledPosition } from '../custody/positions';
import { events } from '../custody/tables';
import { type Database, inTransaction, type Transaction } from '../db/connection';
import { insertGiven, prepare } from '../db/statements';

import { reviewHits, reviewPairings, reviewProgress, reviewTallies } from './tables';

// Small batches, because requests wait while one is summed; few, because other companies wait for all.
const BATCH_EVENTS = 2000;
const EVENTS_AT_A_TIME = 200_000;

type Row = ObservedEvent & { actionId: string; position: number };

const insert = (name: keyof MonthlySums, table: PgTable): SQL =>
  insertGiven(name, table, getTableColumns(table));

const addSums = prepare(
  'review_add_sums',
  sql`
    with tallies as (
      ${insert('tallies', reviewTallies)} on conflict on constraint review_tallies_key do update
      set hits = ${reviewTallies.hits} + excluded.hits,
        occasions = ${reviewTallies.occasions} + excluded.occasions
    ), pairings as (
      ${insert('pairings', reviewPairings)} on conflict on constraint review_pairings_key do update
      set witnessed = ${reviewPairings.witnessed} + excluded.witnessed,
        routine = ${reviewPairings.routine} + excluded.routine
    )
    ${insert('hits', reviewHits)}`,
);

function eventsWith(tx: Transaction, column: PgColumn, ids: string[]): Promise<Row[]> {
  const { id, actionId, position, itemId, seq, type, delta, amount, countedQty, doseId } = events;
  const { flags, details, effectiveAt, actorId, witnessId, fromStaffId, actorPhotoUrl } = events;
  return tx
    .select({
      ...{ id, actionId, position, itemId, seq, type, delta, amount, countedQty, doseId },
      ...{ flags, details, effectiveAt, actorId, witnessId, fromStaffId, actorPhotoUrl },
    })
    .from(events)
    .where(sql`${column} = any(${sql.param([...new Set(ids)])})`)
    .orderBy(events.position);
}

async function backgroundOf(
  tx: Transaction,
  { policy }: Company,
  rows: Row[],
): Promise<Background> {
  const doses = await eventsWith(
    tx,
    events.id,
    rows.flatMap(({ doseId }) => doseId ?? []),
  );
  const history = await eventsWith(
    tx,
    events.itemId,
    rows.filter(isLoss).map(({ itemId }) => itemId),
  );
  const dosesById = new Map(doses.map((dose) => [dose.id, dose]));
  const chains = groupBy(history, ({ itemId }) => itemId);
  return { policy, dose: (id) => dosesById.get(id), chain: (itemId) => chains.get(itemId) ?? [] };
}

/** Starts again from nothing once the company has changed its zone or its waste deadline. */
async function foldedPosition(tx: Transaction, company: Company): Promise<number> {
  const { id: companyId, timeZone, policy } = company;
  const start = { companyId, basis: `${timeZone} ${policy.wasteDueHours}`, position: 0 };
  const [progress] = await tx
    .select()
    .from(reviewProgress)
    .where(eq(reviewProgress.companyId, companyId));
  if (progress?.basis === start.basis) return progress.position;

  for (const table of [reviewTallies, reviewPairings, reviewHits])
    await tx.delete(table).where(eq(table.companyId, companyId));
  await tx
    .insert(reviewProgress)
    .values(start)
    .onConflictDoUpdate({ target: reviewProgress.companyId, set: start });
  return start.position;
}

/** Says whether it has reached `settled`. */
async function foldBatch(tx: Transaction, companyId: string, settled: number): Promise<boolean> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`review ${companyId}`}, 0))`,
  );
  const company = await companyById(tx, companyId);
  const folded = await foldedPosition(tx, company);
  const batch = await tx
    .select({ actionId: events.actionId, position: events.position })
    .from(events)
    .where(and(eq(events.companyId, companyId), between(events.position, folded + 1, settled)))
    .orderBy(events.position)
    .limit(BATCH_EVENTS);
  const position = batch.at(-1)?.position;
  if (position === undefined) return true;

  // An action is summed whole, with the batch that holds its first event.
  const rows = await eventsWith(
    tx,
    events.actionId,
    batch.map(({ actionId }) => actionId),
  );
  const actions = [...groupBy(rows, ({ actionId }) => actionId).values()].filter((action) =>
    action.every((event) => event.position > folded),
  );
  const sums = monthlySums(actions, company.timeZone, await backgroundOf(tx, company, rows));
  const json = (part: object[]): string =>
    JSON.stringify(part.map((row) => ({ ...row, companyId })));
  await addSums(tx, {
    tallies: json(sums.tallies),
    pairings: json(sums.pairings),
    hits: json(sums.hits),
  });
  await tx.update(reviewProgress).set({ position }).where(eq(reviewProgress.companyId, companyId));
  return position === settled;
}

/** Says whether the sums are now up to date. A long backlog takes several calls. */
export async function foldReview(
  db: Database,
  companyId: string,
  mostEvents = EVENTS_AT_A_TIME,
): Promise<boolean> {
  const settled = await settledPosition(db, companyId);
  for (let added = 0; added < mostEvents; added += BATCH_EVENTS) {
    if (await inTransaction(db, (tx) => foldBatch(tx, companyId, settled))) return true;
  }
  return false;
}

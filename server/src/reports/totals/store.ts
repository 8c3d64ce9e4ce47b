// A job folds events into daily totals, so a custody write does no work for reports. A report reads
// those totals together with the events not folded yet, so it is exact whenever the job last ran.
import { dateIn } from '@vialtrail/core/time';
import {
  and,
  eq,
  getTableColumns,
  getTableName,
  gt,
  lte,
  max,
  type SQL,
  sql,
  type SQLWrapper,
  type WithSubquery,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { settledPosition } from '../../custody/positions';
import { events } from '../../custody/tables';
import { type Database, inTransaction } from '../../db/connection';
import { dateOf } from '../days';
import { openScope, type Scope } from '../machinery/scope';
import { totalsProgress } from '../tables';

import { EARLIEST_SHARE_TIME } from './lateEvents';
import { ownRegistrations } from './measures';
import { BY_STAFF, byDrug, type Rollup } from './rollups';

const list = (parts: SQLWrapper[]): SQL => sql.join(parts, sql`, `);
const named = (field: string): SQLWrapper => sql.identifier(toSnakeCase(field));
const keyColumns = ({ keys }: Rollup): SQLWrapper[] =>
  ['companyId', 'date', ...Object.keys(keys)].map(named);
const sumColumns = ({ sums }: Rollup): SQLWrapper[] => Object.keys(sums).map(named);
const allColumns = (rollup: Rollup): SQL => list([...keyColumns(rollup), ...sumColumns(rollup)]);

// Increment it when events are summed differently, so that the stored totals are rebuilt.
const TOTALS_VERSION = 2;

function getBasis(scope: Scope): string {
  return `${TOTALS_VERSION} ${scope.company.timeZone} ${ownRegistrations(scope)}`;
}

/** Some of a company's events, with the date that each of their shares is counted under. */
interface DatedEvents {
  where: SQL | undefined;
  date: SQL;
}

function summed(rollup: Rollup, { where, date }: DatedEvents): SQL {
  const fields = { companyId: events.companyId, date, ...rollup.keys, ...rollup.sums };
  return sql`
    select ${list(Object.entries(fields).map(([field, value]) => sql`${value} as ${named(field)}`))}
    from ${events} cross join lateral (${rollup.shares}) share
    where ${where}
    group by ${list(keyColumns(rollup).map((_, index) => sql.raw(`${index + 1}`)))}`;
}

/** Zero if the stored totals were summed with another `basis`, which invalidates them. */
async function foldedPosition(scope: Scope): Promise<number> {
  const [progress] = await scope.db
    .select()
    .from(totalsProgress)
    .where(eq(totalsProgress.companyId, scope.company.id));
  return progress?.basis === getBasis(scope) ? progress.position : 0;
}

async function eventsAfter(
  { db, company }: Scope,
  position: number,
  through?: number,
): Promise<DatedEvents | undefined> {
  const where = and(
    eq(events.companyId, company.id),
    gt(events.position, position),
    through === undefined ? undefined : lte(events.position, through),
  );
  // Grouped, or PostgreSQL would walk the whole index by time to find the earliest.
  const [span] = await db
    // A late event has shares dated up to the time at which it was recorded.
    .select({
      first: sql`min(${EARLIEST_SHARE_TIME})`.mapWith(events.effectiveAt),
      last: max(events.recordedAt),
    })
    .from(events)
    .where(where)
    .groupBy(events.companyId);
  if (!span?.first || !span.last) return undefined;
  const { timeZone } = company;
  const range = { from: dateIn(timeZone, span.first), to: dateIn(timeZone, span.last) };
  return { where, date: dateOf(sql`share.at`, timeZone, range) };
}

function inPlaceOf({ db }: Scope, { table }: Rollup, rows: SQL): WithSubquery {
  return db.$with(getTableName(table), getTableColumns(table)).as(rows);
}

/** For `db.with`: makes the rollup's table hold the totals of just these events. */
export function totalsOfEvents(scope: Scope, rollup: Rollup, dated: DatedEvents): WithSubquery {
  return inPlaceOf(scope, rollup, summed(rollup, dated));
}

/** The rows stored up to position `folded`, followed by the totals of the `dated` events. */
function selectTotals(scope: Scope, rollup: Rollup, folded: number, dated?: DatedEvents): SQL {
  const { table } = rollup;
  const stored = sql`select ${allColumns(rollup)} from ${table} where ${table.companyId} = ${scope.company.id} and ${folded > 0}`;
  return dated ? sql`${stored} union all ${summed(rollup, dated)}` : stored;
}

/**
 * For `db.with`, within one snapshot: makes the rollup's table hold this company's totals up to its
 * latest event. A key may come twice, so read it through `total`.
 */
export async function currentTotals(scope: Scope, rollup: Rollup): Promise<WithSubquery> {
  const folded = await foldedPosition(scope);
  const unfolded = await eventsAfter(scope, folded);
  return inPlaceOf(scope, rollup, selectTotals(scope, rollup, folded, unfolded));
}

/** Within one snapshot: a query for each `date` whose stored totals differ from its folded events. */
export async function selectMismatchedDates(scope: Scope): Promise<SQL> {
  const folded = await foldedPosition(scope);
  const foldedEvents = await eventsAfter(scope, 0, folded);
  const queries = [byDrug(scope), BY_STAFF].map(
    // Keys are unique on each side, so a row that matches appears exactly twice.
    (rollup) => sql`
      select date from (${selectTotals(scope, rollup, folded, foldedEvents)}) totals
      group by ${allColumns(rollup)} having count(*) <> 2`,
  );
  return sql`${sql.join(queries, sql` union `)} order by date`;
}

export async function foldTotals(db: Database, companyId: string): Promise<void> {
  const settled = await settledPosition(db, companyId);
  await inTransaction(db, async (tx) => {
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${`totals ${companyId}`}, 0))`,
    );
    const scope = await openScope(tx, companyId);
    const folded = await foldedPosition(scope);
    const unfolded = await eventsAfter(scope, folded, settled);
    if (!unfolded) return;

    for (const rollup of [byDrug(scope), BY_STAFF]) {
      const { table } = rollup;
      if (folded === 0) await tx.delete(table).where(eq(table.companyId, companyId));
      await tx.execute(sql`
        insert into ${table} as kept (${allColumns(rollup)}) ${summed(rollup, unfolded)}
        on conflict (${list(keyColumns(rollup))}) do update
        set ${list(sumColumns(rollup).map((sum) => sql`${sum} = kept.${sum} + excluded.${sum}`))}`);
    }
    const progress = { companyId, basis: getBasis(scope), position: settled };
    await tx
      .insert(totalsProgress)
      .values(progress)
      .onConflictDoUpdate({ target: totalsProgress.companyId, set: progress });
  });
}

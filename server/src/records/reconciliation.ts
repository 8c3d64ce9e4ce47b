import { type RecordQuery, recordQuery, type ReportRow } from '@vialtrail/core/contract/reports';
import { dateIn } from '@vialtrail/core/time';
import { differenceText } from '@vialtrail/core/words/quantities';
import { and, desc, eq, gt, gte, inArray, lt, min, ne, or, sql } from 'drizzle-orm';

import { events } from '../custody/tables';
import { equalIfGiven } from '../db/filters';
import { periodOf } from '../reports/days';
import { column } from '../reports/machinery/columns';
import { defineReport } from '../reports/machinery/definition';
import { pageOfList } from '../reports/machinery/pageOfList';
import type { Scope } from '../reports/machinery/scope';
import { getHolderIdAt } from '../reports/totals/lateEvents';
import { total } from '../reports/totals/measures';
import { isOnHand } from '../stock/conditions';
import { items } from '../stock/tables';

import { balancesOf } from './balances';
import { BEFORE, lastCount } from './lastCount';
import { formText } from './particulars';
import { locationNumbered, recordHeading } from './registration';

export const RECONCILIATION_TABLE = {
  title: 'Reconciliation',
  note: 'Opening + in − out = closing. “Counted” is each item’s last signed count, adjusted for later entries. The date is the oldest of those counts.',
  columns: [
    column.text('drug', 'Drug', { width: 170 }),
    column.text('form', 'Form', { under: true }),
    column.number('opening', 'Opening', { width: 78 }),
    column.number('unitsIn', 'In', { width: 64 }),
    column.number('unitsOut', 'Out', { width: 64 }),
    column.number('closing', 'Closing', { width: 76 }),
    column.number('counted', 'Counted', { width: 80 }),
    column.text('result', 'Last count', { width: 120 }),
    column.date('countedOn', 'Counted on', { under: true }),
  ],
};

const LAST_INSTANT = sql`${BEFORE}::timestamptz - interval '1 millisecond'`;
const DIFFERENCE = sql`${lastCount.difference} - ${lastCount.lateDelta}`;

interface Counts {
  drugId: string;
  countedAt: string | null;
  difference: number;
  needsRecount: boolean;
}

/** By drug, what the last counts say of the stock that the location held at the range's end. */
function countsAtEnd(scope: Scope, query: RecordQuery): Promise<Counts[]> {
  const { db, company } = scope;
  const wasReceived = and(
    eq(items.companyId, company.id),
    lt(items.receivedAt, BEFORE),
    ...equalIfGiven(items, query, ['drugId']),
  );
  const emptiedSince = db
    .select({ id: events.itemId })
    .from(events)
    .where(
      and(eq(events.companyId, company.id), gte(events.effectiveAt, BEFORE), eq(events.balance, 0)),
    );
  // Separate queries, so that each uses its own index.
  const candidates = [
    isOnHand,
    eq(items.state, 'quarantined'),
    inArray(items.id, emptiedSince),
  ].map((condition) => db.select({ id: items.id }).from(items).where(and(wasReceived, condition)));
  const mayHaveBeenHeld = sql`${items.id} = any(array(${sql.join(candidates, sql` union all `)}))`;
  const lastEntry = db
    .select({
      unitId: getHolderIdAt('unit', LAST_INSTANT).as('last_unit_id'),
      balance: events.balance,
    })
    .from(events)
    .where(and(eq(events.itemId, items.id), lt(events.effectiveAt, BEFORE)))
    .orderBy(desc(events.seq))
    .limit(1)
    .as('last_entry');
  return db
    .select({
      drugId: items.drugId,
      countedAt: min(lastCount.countedAt),
      difference: total(DIFFERENCE),
      needsRecount: sql<boolean>`bool_or(${lastCount.hasLaterImport})`,
    })
    .from(items)
    .crossJoinLateral(lastEntry)
    .crossJoinLateral(lastCount)
    .where(
      and(
        mayHaveBeenHeld,
        inArray(lastEntry.unitId, locationNumbered(scope, query.location).unitIds),
        or(gt(lastEntry.balance, 0), ne(DIFFERENCE, 0)),
      ),
    )
    .groupBy(items.drugId)
    .execute({ before: periodOf(company.timeZone, query).endsAt });
}

export async function reconcile(scope: Scope, query: RecordQuery): Promise<ReportRow[]> {
  const counts = new Map((await countsAtEnd(scope, query)).map((count) => [count.drugId, count]));
  return (await balancesOf(scope, query)).map((balance) => {
    const drug = scope.drug(balance.drugId);
    const { countedAt, difference = 0, needsRecount = false } = counts.get(drug.id) ?? {};
    const counted = balance.closing + difference;
    const resultWithoutCount = balance.closing === 0 ? 'None on hand' : null;
    const agreement = countedAt ? 'Matches' : resultWithoutCount;
    const countedOn = countedAt ? dateIn(scope.company.timeZone, countedAt) : null;
    const row = { ...balance, id: drug.id, form: formText(drug), countedOn };
    if (needsRecount) return { ...row, counted: null, result: 'Count again', strong: true };
    return {
      ...row,
      counted: countedAt ? counted : null,
      difference,
      result: difference === 0 ? agreement : differenceText(balance.closing, counted, drug.form),
      strong: difference !== 0,
    };
  });
}

export const reconciliation = defineReport({
  path: '/records/reconciliation',
  title: 'Reconciliation',
  query: recordQuery,
  federal: { sections: [] },
  table: {
    ...RECONCILIATION_TABLE,
    title: 'The book against the last count',
    empty: 'No stock of these schedules was held in this range',
  },
  summary: async (scope, query) => recordHeading(scope, query),
  rows: async (scope, query) => pageOfList(await reconcile(scope, query), query),
});

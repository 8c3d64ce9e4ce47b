import { eventsReportQuery } from '@vialtrail/core/contract/reports';
import { type DateRange, rangeText } from '@vialtrail/core/records/ranges';
import { dotted } from '@vialtrail/core/words/phrases';
import { numberText } from '@vialtrail/core/words/quantities';
import { and, between, eq, sql } from 'drizzle-orm';

import { events } from '../../custody/tables';
import { found } from '../../http/errors';
import { staff } from '../../staff/tables';
import { during, periodOf } from '../days';
import { eitherOf, ENTRY_COLUMNS, entryRow, pageOfEntries } from '../eventRows';
import { chartOverTime, sumOf } from '../machinery/charts';
import { defineReport } from '../machinery/definition';
import type { Scope } from '../machinery/scope';
import { drugTotals, staffTotals } from '../tables';
import { total } from '../totals/measures';
import { BY_STAFF, byDrug } from '../totals/rollups';
import { currentTotals } from '../totals/store';

async function nameOfPerson({ db, company }: Scope, staffId: string): Promise<string> {
  const people = await db
    .select({ name: staff.name })
    .from(staff)
    .where(and(eq(staff.id, staffId), eq(staff.companyId, company.id)));
  return found(people, 'staff member').name;
}

async function entriesByDay(
  scope: Scope,
  { from, to }: DateRange,
  staffId?: string,
): Promise<{ date: string; entries: number }[]> {
  const rollup = staffId ? BY_STAFF : byDrug(scope);
  const { table } = rollup;
  const entries = staffId
    ? sql`${staffTotals.signed} + ${staffTotals.witnessed}`
    : drugTotals.entries;
  return scope.db
    .with(await currentTotals(scope, rollup))
    .select({ date: table.date, entries: total(entries) })
    .from(table)
    .where(
      and(between(table.date, from, to), staffId ? eq(staffTotals.staffId, staffId) : undefined),
    )
    .groupBy(table.date);
}

export const allActivity = defineReport({
  path: '/reports/activity',
  title: 'All activity',
  query: eventsReportQuery,
  table: {
    title: 'Every entry',
    empty: 'Nothing was recorded in this range',
    columns: ENTRY_COLUMNS,
  },

  async summary(scope, query) {
    const { staffId } = query;
    const days = await entriesByDay(scope, query, staffId);
    return {
      subtitle: dotted(staffId && (await nameOfPerson(scope, staffId)), rangeText(query)),
      facts: [
        { label: 'Entries', value: numberText(sumOf(days, 'entries')) },
        { label: 'Days with entries', value: numberText(days.length) },
      ],
      chart: chartOverTime('Entries', { entries: 'Entries' }, query, days),
    };
  },

  async rows(scope, query) {
    const { staffId } = query;
    const inRange = during(events.effectiveAt, periodOf(scope.company.timeZone, query));
    const where = staffId
      ? eitherOf(
          query,
          and(inRange, eq(events.actorId, staffId)),
          and(inRange, eq(events.witnessId, staffId)),
        )
      : inRange;
    const page = await pageOfEntries(scope, query, where);
    return { ...page, rows: page.rows.map((entry) => entryRow(entry)) };
  },
});

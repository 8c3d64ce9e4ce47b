import { eventsReportQuery } from '@vialtrail/core/contract/reports';
import { rangeText } from '@vialtrail/core/records/ranges';
import { dotted } from '@vialtrail/core/words/phrases';
import { numberText } from '@vialtrail/core/words/quantities';
import { and, between, eq, or, sql } from 'drizzle-orm';

import { events } from '../../custody/tables';
import { found } from '../../http/errors';
import { staff } from '../../staff/tables';
import { during, periodOf } from '../days';
import { ENTRY_COLUMNS, entryRow, pageOfEntries } from '../eventRows';
import { chartOverTime, sumOf } from '../machinery/charts';
import { defineReport } from '../machinery/definition';
import type { Scope } from '../machinery/scope';
import { staffTotals } from '../tables';
import { total } from '../totals/measures';
import { BY_STAFF } from '../totals/rollups';
import { currentTotals } from '../totals/store';

async function nameOfPerson({ db, company }: Scope, staffId: string): Promise<string> {
  const people = await db
    .select({ name: staff.name })
    .from(staff)
    .where(and(eq(staff.id, staffId), eq(staff.companyId, company.id)));
  return found(people, 'staff member').name;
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
    const { staffId, from, to } = query;
    const { date, signed, witnessed } = staffTotals;
    const days = await scope.db
      .with(await currentTotals(scope, BY_STAFF))
      .select({ date, entries: total(staffId ? sql`${signed} + ${witnessed}` : signed) })
      .from(staffTotals)
      .where(and(between(date, from, to), staffId ? eq(staffTotals.staffId, staffId) : undefined))
      .groupBy(date);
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
    const page = await pageOfEntries(
      scope,
      query,
      and(
        during(events.effectiveAt, periodOf(scope.company.timeZone, query)),
        staffId ? or(eq(events.actorId, staffId), eq(events.witnessId, staffId)) : undefined,
      ),
    );
    return { ...page, rows: page.rows.map(entryRow) };
  },
});

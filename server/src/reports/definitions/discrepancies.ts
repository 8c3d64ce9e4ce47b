import { rangeQuery } from '@vialtrail/core/contract/reports';
import { rangeText } from '@vialtrail/core/records/ranges';
import type { DateRange } from '@vialtrail/core/records/ranges';
import {
  CAUSE_LABELS,
  DISCREPANCY_KIND_LABELS,
  EVENT_FLAG_LABELS,
} from '@vialtrail/core/words/labels';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { numberText } from '@vialtrail/core/words/quantities';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';

import { keyset } from '../../db/paging';
import { discrepancies } from '../../discrepancies/tables';
import { items } from '../../stock/tables';
import { dateOf, periodOf } from '../days';
import { chartOverTime, sumOf } from '../machinery/charts';
import { column } from '../machinery/columns';
import { defineReport } from '../machinery/definition';
import { namesOf, type Scope } from '../machinery/scope';
import { discrepanciesOpened } from '../totals/dayLines';
import { total } from '../totals/measures';

const OLDEST_FIRST = keyset({ openedAt: discrepancies.openedAt, id: discrepancies.id });
const SERIES = { resolved: 'Resolved', selfResolved: 'Self-resolved', open: 'Still open' };

function openedIn(scope: Scope, range: DateRange): SQL | undefined {
  return discrepanciesOpened(scope, periodOf(scope.company.timeZone, range));
}

export const discrepancyReport = defineReport({
  path: '/reports/discrepancies',
  title: 'Discrepancies',
  query: rangeQuery,
  table: {
    title: 'Opened in this range',
    empty: 'No discrepancy was opened in this range',
    columns: [
      column.time('openedAt', 'Opened'),
      column.text('drug', 'Item', { width: 180 }),
      column.text('bagSeal', 'Seal', { under: true }),
      column.text('why', 'Why it opened', { under: true }),
      column.number('expected', 'Expected', { width: 84 }),
      column.number('counted', 'Counted', { width: 80 }),
      column.text('outcome', 'Outcome', { width: 190 }),
      column.text('resolver', 'Resolved by', { under: true, prefix: 'By ' }),
      column.text('remark', 'Remark', { under: true }),
      column.text('resolutionNote', 'Note', { under: true }),
      column.time('resolvedAt', 'Resolved', { csvOnly: true }),
      column.number('adjustment', 'Change to the record', { csvOnly: true }),
    ],
  },

  async summary(scope, range) {
    const { status, selfResolved, adjustment } = discrepancies;
    const days = await scope.db
      .select({
        date: dateOf(discrepancies.openedAt, scope.company.timeZone, range),
        opened: total(sql`1`),
        open: total(sql`1`, eq(status, 'open')),
        resolved: total(sql`1`, and(eq(status, 'resolved'), not(selfResolved))),
        selfResolved: total(sql`${selfResolved}::int`),
        writtenOff: total(sql`greatest(-${adjustment}, 0)`),
      })
      .from(discrepancies)
      .where(openedIn(scope, range))
      .groupBy(sql`1`);
    return {
      subtitle: rangeText(range),
      facts: [
        { label: 'Opened', value: numberText(sumOf(days, 'opened')) },
        { label: SERIES.open, value: numberText(sumOf(days, 'open')) },
        { label: SERIES.selfResolved, value: numberText(sumOf(days, 'selfResolved')) },
        { label: 'Units written off', value: numberText(sumOf(days, 'writtenOff')) },
      ],
      chart: chartOverTime('Discrepancies', SERIES, range, days),
    };
  },

  async rows(scope, query) {
    const opened = await scope.db
      .select({
        id: discrepancies.id,
        openedAt: discrepancies.openedAt,
        found: discrepancies,
        drugId: items.drugId,
        bagSeal: items.bagSeal,
      })
      .from(discrepancies)
      .innerJoin(items, eq(items.id, discrepancies.itemId))
      .where(and(openedIn(scope, query), OLDEST_FIRST.after(query.cursor)))
      .orderBy(...OLDEST_FIRST.orderBy)
      .limit(query.limit + 1);

    const page = OLDEST_FIRST.page(opened, query.limit);
    const names = await namesOf(
      scope,
      page.rows.map((row) => row.found.resolvedBy),
    );
    const rows = page.rows.map(({ found, ...row }) => {
      const {
        itemId,
        expected,
        counted,
        status,
        cause,
        resolvedBy,
        resolvedAt,
        resolutionNote,
        adjustment,
      } = found;
      return {
        itemId,
        ...row,
        discrepancyId: row.id,
        drug: drugLabel(scope.drug(row.drugId)),
        why: dotted(DISCREPANCY_KIND_LABELS[found.kind], found.reason),
        expected,
        counted,
        status,
        outcome: cause ? dotted('Resolved', CAUSE_LABELS[cause]) : 'Open',
        resolver: resolvedBy && names[resolvedBy],
        remark: found.selfResolved ? EVENT_FLAG_LABELS.self_resolved : null,
        resolutionNote,
        resolvedAt,
        adjustment,
      };
    });
    return { ...page, rows };
  },
});

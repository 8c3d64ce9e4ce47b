import { rangeQuery } from '@vialtrail/core/contract/reports';
import { rangeText } from '@vialtrail/core/records/ranges';
import { drugLabel } from '@vialtrail/core/words/phrases';
import { and, eq, gt, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { events } from '../../custody/tables';
import { keyset } from '../../db/paging';
import { items } from '../../stock/tables';
import { during, type Period, periodOf } from '../days';
import { chartOfLargest } from '../machinery/charts';
import { column } from '../machinery/columns';
import { defineReport } from '../machinery/definition';
import { namesOf, type Scope } from '../machinery/scope';
import { totalsOfRange, UNIT_FIGURES } from '../totals/dayLines';
import { getHolderIdAt } from '../totals/lateEvents';
import { IS_LOSS, ofType, total } from '../totals/measures';

const LATEST_FIRST = keyset({ at: events.effectiveAt, position: events.position }, 'desc');

async function figuresByItem(
  { db }: Scope,
  itemIds: string[],
  period: Period,
): Promise<Map<string, object>> {
  const inRange = sql`(${events.effectiveAt} >= ${period.startsAt})::int`;
  const units = sql`${events.qty} * ${inRange}`;
  const rows = await db
    .select({
      itemId: events.itemId,
      entries: total(inRange),
      handOvers: total(inRange, ofType('transfer_in')),
      received: total(units, gt(events.delta, 0)),
      usage: total(units, ofType('administered', 'dispensed')),
      waste: total(units, ofType('wasted')),
      breakage: total(units, ofType('broken')),
      lost: total(units, IS_LOSS),
      splitOff: total(units, sql`${ofType('split')} and ${events.delta} < 0`),
      disposed: total(units, ofType('disposed')),
      otherOut: total(
        units,
        sql`${events.delta} < 0 and not ${ofType('administered', 'dispensed')}`,
      ),
      balance: total(events.delta),
    })
    .from(events)
    .where(
      sql`${events.itemId} = any(${sql.param(itemIds)}) and ${events.effectiveAt} < ${period.endsAt}`,
    )
    .groupBy(events.itemId);
  return new Map(rows.map((row) => [row.itemId, row]));
}

export const custodyByItem = defineReport({
  path: '/reports/by-item',
  title: 'Custody by item',
  query: rangeQuery,
  table: {
    title: 'Items, most recently handled first',
    note: '“Other” is what was wasted, broken, lost, split off or disposed of. The holder and what is left are as of the last day.',
    empty: 'No stock was handled in this range',
    columns: [
      column.text('drug', 'Item', { width: 180 }),
      column.text('bagSeal', 'Seal', { under: true }),
      column.text('lotNo', 'Lot', { under: true, prefix: 'Lot ' }),
      column.text('custodian', 'Holder', { width: 110 }),
      column.text('unit', 'Unit', { under: true }),
      column.number('entries', 'Entries', { csvOnly: true }),
      column.tally('handOvers', 'Hand-overs'),
      column.tally('received', 'In'),
      column.tally('usage', 'Used'),
      column.tally('otherOut', 'Other'),
      column.number('balance', 'Left'),
      column.number('waste', 'Other: wasted', { csvOnly: true }),
      column.number('breakage', 'Other: broken', { csvOnly: true }),
      column.number('lost', 'Other: lost', { csvOnly: true }),
      column.number('splitOff', 'Other: split off', { csvOnly: true }),
      column.number('disposed', 'Other: disposed of', { csvOnly: true }),
    ],
  },

  async summary(scope, range) {
    const { facts, groups } = await totalsOfRange(scope, range, 'drugId');
    const drugs = groups.map((drug) => ({ ...drug, label: drugLabel(scope.drug(drug.key)) }));
    return {
      subtitle: rangeText(range),
      facts,
      chart: chartOfLargest('Units of the busiest drugs', UNIT_FIGURES, drugs),
    };
  },

  async rows(scope, query) {
    const { db, company } = scope;
    const period = periodOf(company.timeZone, query);
    const lastInstant = sql`${period.endsAt}::timestamptz - interval '1 millisecond'`;
    const later = alias(events, 'later');
    const laterEntries = db
      .select({ id: later.id })
      .from(later)
      .where(
        and(
          eq(later.itemId, events.itemId),
          gt(later.seq, events.seq),
          during(later.effectiveAt, period),
        ),
      );
    const lastEntries = await db
      .select({
        at: events.effectiveAt,
        position: events.position,
        drugName: events.drugName,
        concentration: events.concentration,
        unitId: getHolderIdAt('unit', lastInstant),
        custodianId: getHolderIdAt('custodian', lastInstant),
        item: { id: items.id, bagSeal: items.bagSeal, lotNo: items.lotNo },
      })
      .from(events)
      .innerJoin(items, eq(items.id, events.itemId))
      .where(
        and(
          eq(events.companyId, company.id),
          during(events.effectiveAt, period),
          LATEST_FIRST.after(query.cursor),
          or(eq(events.seq, items.eventCount), notExists(laterEntries)),
        ),
      )
      .orderBy(...LATEST_FIRST.orderBy)
      .limit(query.limit + 1);

    const page = LATEST_FIRST.page(lastEntries, query.limit);
    const figures = await figuresByItem(
      scope,
      page.rows.map((row) => row.item.id),
      period,
    );
    const names = await namesOf(
      scope,
      page.rows.flatMap((row) => [row.unitId, row.custodianId]),
    );
    const rows = page.rows.map((row) => ({
      drug: drugLabel(row),
      ...row.item,
      custodian: names[row.custodianId],
      unit: names[row.unitId],
      ...figures.get(row.item.id),
    }));
    return { ...page, rows };
  },
});

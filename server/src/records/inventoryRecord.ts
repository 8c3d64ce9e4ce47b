import { inventoryRecordQuery, type ReportTable } from '@vialtrail/core/contract/reports';
import { INVENTORY_MOMENT_LABELS, nextInventoryDue } from '@vialtrail/core/records/inventory';
import {
  SCHEDULE_GROUP_LABELS,
  type ScheduleGroup,
  SCHEDULES_IN,
} from '@vialtrail/core/records/schedules';
import { dateText, timeText } from '@vialtrail/core/words/dates';
import { capitalised, dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { and, count, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import { events } from '../custody/tables';
import { keyset } from '../db/paging';
import { found } from '../http/errors';
import { column } from '../reports/machinery/columns';
import { defineReport } from '../reports/machinery/definition';
import { namesOf, type Scope, withNamedEvents } from '../reports/machinery/scope';
import { total } from '../reports/totals/measures';
import { items } from '../stock/tables';

import { containerText, formText, ndcOf } from './particulars';
import { SIGNATURE_COLUMNS, signaturesOf } from './signatures';
import { inventories, inventoryLines } from './tables';

const IN_ORDER = keyset({ line: inventoryLines.line });
const ITS_COUNT = eq(events.id, inventoryLines.eventId);
const PRODUCT = {
  drugId: events.drugId,
  drugName: events.drugName,
  concentration: events.concentration,
};

function linesOf(
  { company }: Scope,
  query: { inventoryId: string; schedule: ScheduleGroup },
): SQL | undefined {
  return and(
    eq(inventoryLines.inventoryId, query.inventoryId),
    eq(events.companyId, company.id),
    inArray(events.schedule, SCHEDULES_IN[query.schedule]),
  );
}

async function totalsByDrug(scope: Scope, lines: SQL | undefined): Promise<ReportTable> {
  const totals = await scope.db
    .select({
      ...PRODUCT,
      items: count(),
      awaitingDisposal: total(inventoryLines.onHand, eq(inventoryLines.awaitingDisposal, true)),
      onHand: total(inventoryLines.onHand),
    })
    .from(inventoryLines)
    .innerJoin(events, ITS_COUNT)
    .where(lines)
    .groupBy(...Object.values(PRODUCT))
    .orderBy(events.drugName, events.concentration);
  return {
    title: 'Totals',
    note: 'Stock awaiting disposal is included in what is on hand.',
    columns: [
      column.text('drug', 'Drug', { width: 200 }),
      column.text('form', 'Form', { under: true }),
      column.number('items', 'Items'),
      column.tally('awaitingDisposal', 'Awaiting disposal', { width: 100 }),
      column.number('onHand', 'On hand', { width: 84 }),
    ],
    rows: totals.map((row) => ({
      ...row,
      id: `${row.drugId} ${drugLabel(row)}`,
      drug: drugLabel(row),
      form: formText(scope.drug(row.drugId)),
    })),
  };
}

async function signedCounts(scope: Scope, lines: SQL | undefined): Promise<ReportTable> {
  const oneOfEachAction = await scope.db
    .selectDistinctOn([events.effectiveAt, events.actionId], { event: events })
    .from(inventoryLines)
    .innerJoin(events, ITS_COUNT)
    .where(lines)
    .orderBy(events.effectiveAt, events.actionId);
  return {
    title: 'Signed counts',
    columns: [column.time('at', 'When'), column.text('unit', 'Where'), ...SIGNATURE_COLUMNS],
    rows: (await withNamedEvents(scope, oneOfEachAction)).map(({ event }) => ({
      id: event.actionId,
      at: event.effectiveAt,
      unit: dotted(event.unitName, event.kitName),
      ...signaturesOf(event),
    })),
  };
}

export const inventoryRecord = defineReport({
  path: '/records/inventory',
  title: 'Inventory',
  query: inventoryRecordQuery,
  federal: { sections: ['1304.11'] },
  table: {
    title: 'Items',
    note: 'On hand is the count, with anything recorded between the count and the inventory.',
    empty: 'No stock of these schedules was on hand',
    columns: [
      column.text('drug', 'Drug', { width: 190 }),
      column.text('container', 'Form and container', { under: true }),
      column.text('ndc', 'NDC', { under: true, prefix: 'NDC ' }),
      column.text('bagSeal', 'Seal or label', { width: 150 }),
      column.text('lotNo', 'Lot', { under: true, prefix: 'Lot ' }),
      column.date('expiry', 'Expires', { under: true, prefix: 'Expires ' }),
      column.text('unit', 'Unit'),
      column.text('remark', 'Remark', { under: true }),
      column.time('countedAt', 'Counted at', { csvOnly: true }),
      column.number('counted', 'Counted', { width: 80 }),
      column.number('onHand', 'On hand', { width: 84 }),
    ],
  },

  async summary(scope, query) {
    const { db, company } = scope;
    const { kind, moment, date, location, takenAt, takenBy } = found(
      await db
        .select()
        .from(inventories)
        .where(and(eq(inventories.id, query.inventoryId), eq(inventories.companyId, company.id))),
      'inventory',
    );
    const names = await namesOf(scope, [takenBy]);
    const lines = linesOf(scope, query);
    const formerLocation = {
      key: location,
      name: company.name,
      address: null,
      deaNumber: location,
      unitIds: [],
    };
    return {
      title: `${capitalised(kind)} inventory`,
      subtitle: dotted(
        SCHEDULE_GROUP_LABELS[query.schedule],
        dateText(date),
        INVENTORY_MOMENT_LABELS[moment],
      ),
      location: scope.locations.find(({ key }) => key === location) ?? formerLocation,
      facts: [
        { label: 'Taken', value: `${dateText(date)}, ${timeText(takenAt, company.timeZone)}` },
        { label: 'As of', value: INVENTORY_MOMENT_LABELS[moment] },
        { label: 'Taken by', value: names[takenBy] ?? '' },
        { label: 'Next due by', value: dateText(nextInventoryDue(date)) },
      ],
      summaries: [await totalsByDrug(scope, lines), await signedCounts(scope, lines)],
    };
  },

  async rows(scope, query) {
    const lines = await scope.db
      .select({
        ...getTableColumns(inventoryLines),
        ...PRODUCT,
        itemId: items.id,
        gtin: items.gtin,
        countedAt: events.effectiveAt,
      })
      .from(inventoryLines)
      .innerJoin(events, ITS_COUNT)
      .innerJoin(items, eq(items.id, events.itemId))
      .where(and(linesOf(scope, query), IN_ORDER.after(query.cursor)))
      .orderBy(...IN_ORDER.orderBy)
      .limit(query.limit + 1);
    const page = IN_ORDER.page(lines, query.limit);
    const names = await namesOf(
      scope,
      page.rows.map((line) => line.unitId),
    );
    const rows = page.rows.map((line) => ({
      id: line.itemId,
      ...line,
      drug: drugLabel(line),
      container: containerText(scope.drug(line.drugId), line.gtin),
      ndc: ndcOf(scope.drug(line.drugId), line.gtin),
      unit: names[line.unitId],
      remark: line.awaitingDisposal ? 'Awaiting disposal' : null,
    }));
    return { ...page, rows };
  },
});

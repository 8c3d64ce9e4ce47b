// For the reports whose rows are events.
import type { Page } from '@vialtrail/core/contract/common';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { ReportQuery, ReportRow } from '@vialtrail/core/contract/reports';
import type { Item } from '@vialtrail/core/contract/stock';
import { getSigningUnit } from '@vialtrail/core/custody/holders';
import { countedText, eventHeadline, hasReasonInHeadline } from '@vialtrail/core/words/events';
import { EVENT_FLAG_LABELS, EVENT_TYPE_LABELS } from '@vialtrail/core/words/labels';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { events } from '../custody/tables';
import { type Keyset, keyset } from '../db/paging';
import { createRowCodec } from '../db/rowCodec';
import { items } from '../stock/tables';

import { column } from './machinery/columns';
import { type Scope, withNamedEvents } from './machinery/scope';

const ORDERS = {
  time: keyset({ at: events.effectiveAt, position: events.position }),
  chain: keyset({ seq: events.seq }),
};

const eventCodec = createRowCodec(events);
const PACKED_EVENT = sql`${eventCodec.encoded}`.mapWith(eventCodec.decode);

export interface Entry {
  event: CustodyEvent;
  item: Pick<Item, 'bagSeal' | 'lotNo' | 'gtin'>;
}

/** A page of the company's events, oldest first. `chain` is the order within one item. */
export async function pageOfEntries(
  scope: Scope,
  { cursor, limit }: Pick<ReportQuery, 'cursor' | 'limit'>,
  where: SQL | undefined,
  orderBy: keyof typeof ORDERS = 'time',
): Promise<Page<Entry>> {
  const order: Keyset<'at' | 'position' | 'seq'> = ORDERS[orderBy];
  const entries = await scope.db
    .select({
      at: events.effectiveAt,
      position: events.position,
      seq: events.seq,
      event: PACKED_EVENT,
      item: { bagSeal: items.bagSeal, lotNo: items.lotNo, gtin: items.gtin },
    })
    .from(events)
    .innerJoin(items, eq(items.id, events.itemId))
    .where(and(eq(events.companyId, scope.company.id), order.after(cursor), where))
    .orderBy(...order.orderBy)
    .limit(limit + 1);
  const { rows, next } = order.page(entries, limit);
  return { rows: await withNamedEvents(scope, rows), next };
}

/** An `or` for `pageOfEntries` that lets each condition walk its own index for just one page. */
export function eitherOf(
  { cursor, limit }: Pick<ReportQuery, 'cursor' | 'limit'>,
  ...conditions: (SQL | undefined)[]
): SQL {
  const pages = conditions.map(
    (condition) => sql`(
      select ${events.id} from ${events} where ${and(condition, ORDERS.time.after(cursor))}
      order by ${sql.join(ORDERS.time.orderBy, sql`, `)} limit ${limit + 1})`,
  );
  return sql`${events.id} = any(array(${sql.join(pages, sql` union all `)}))`;
}

export const ENTRY_COLUMNS = [
  column.time('at', 'When'),
  column.text('what', 'Entry', { width: 170 }),
  column.text('note', 'Note', { under: true }),
  column.text('remarks', 'Remarks', { under: true }),
  column.text('drug', 'Item', { width: 170 }),
  column.text('bagSeal', 'Seal', { under: true }),
  column.text('unit', 'Unit', { under: true }),
  column.text('actor', 'Signed by'),
  column.text('witness', 'Witness', { under: true, prefix: 'With ' }),
  column.number('balance', 'Left', { width: 60 }),
  column.text('type', 'Type', { csvOnly: true }),
  column.number('delta', 'Change', { csvOnly: true }),
  column.text('lotNo', 'Lot', { csvOnly: true }),
  column.time('recordedAt', 'Reached the server', { csvOnly: true }),
];

/** The cells that every list of events has, with a report's own. */
export function entryBasics({ event, item }: Entry, cells?: object): ReportRow {
  return {
    id: event.id,
    itemId: event.itemId,
    at: event.effectiveAt,
    drug: drugLabel(event),
    bagSeal: item.bagSeal,
    lotNo: item.lotNo,
    unit: getSigningUnit(event).name,
    actor: event.actorName,
    witness: event.witnessName,
    note: event.note,
    ...cells,
  };
}

export function entryRow(entry: Entry, cells?: object): ReportRow {
  const { event } = entry;
  const hasCount = event.type !== 'count' && event.countedQty !== null;
  const isRelease = event.type === 'transfer_out' && event.details.faceToFace;
  return entryBasics(entry, {
    // Both halves of a face-to-face hand-over have one headline, which would read as two hand-overs.
    what: isRelease ? `Released by ${event.actorName}` : eventHeadline(event),
    note: hasReasonInHeadline(event) ? null : event.note,
    remarks: dotted(
      event.details.reference,
      hasCount && countedText(event),
      ...event.flags.map((flag) => EVENT_FLAG_LABELS[flag]),
    ),
    balance: event.balance,
    type: EVENT_TYPE_LABELS[event.type],
    delta: event.delta,
    recordedAt: event.recordedAt,
    ...cells,
  });
}

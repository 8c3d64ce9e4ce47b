// A late event can follow, in its item's chain, transfers that it preceded in time. Reports put it
// at the unit where it was signed, and apply its delta to the quantity of each of those transfers.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';

import { events } from '../../custody/tables';

type EventColumns = Record<
  'itemId' | 'seq' | 'effectiveAt' | 'flags' | 'type' | 'delta' | 'unitId' | 'fromUnitId',
  PgColumn
>;

const lateEvent = alias(events, 'late_event');

const isLate = (event: EventColumns): SQL => sql`${event.flags} && '{queued,applied_after_review}'`;

/** A split moves units between two items, so it changes no total. */
export function getNetDelta(event: EventColumns): SQL<number> {
  return sql`(case ${event.type} when 'split' then 0 else ${event.delta} end)`;
}

/** What a late event adds to a later transfer. A split counts if its new item stayed behind. */
function getTransferCorrection(event: EventColumns): SQL<number> {
  return sql`(case when ${event.fromUnitId} <> ${event.unitId} then ${event.delta}
    else ${getNetDelta(event)} end)`;
}

/** A column of the first transfer that was signed after `time` and recorded before `event`, or null. */
function selectFromFirstLaterTransfer(
  event: EventColumns,
  column: 'seq' | 'from_unit_id' | 'from_staff_id',
  time: SQLWrapper = event.effectiveAt,
): SQL {
  return sql`(case when ${isLate(event)} then (
    select later.${sql.identifier(column)} from ${events} later
    where later.item_id = ${event.itemId} and later.type = 'transfer_in'
      and later.seq < ${event.seq} and later.effective_at > ${time}
    order by later.seq limit 1) end)`;
}

const HOLDER_COLUMNS = {
  unit: { afterEvent: events.unitId, beforeTransfer: 'from_unit_id' },
  custodian: { afterEvent: events.custodianId, beforeTransfer: 'from_staff_id' },
} as const;

/** The unit or custodian that held the event's item at `time`, which must not precede the event. */
export function getHolderIdAt(holder: keyof typeof HOLDER_COLUMNS, time: SQLWrapper): SQL<string> {
  const { afterEvent, beforeTransfer } = HOLDER_COLUMNS[holder];
  const earlierHolderId = selectFromFirstLaterTransfer(events, beforeTransfer, time);
  return sql`(case ${events.type} when 'transfer_in' then ${afterEvent}
    else coalesce(${earlierHolderId}, ${afterEvent}) end)`;
}

export const SIGNING_UNIT_ID = getHolderIdAt('unit', events.effectiveAt);

/** For a `transfer_in` event, its balance plus the deltas of the late events that preceded it. */
export const TRANSFERRED_UNITS = sql<number>`(${events.balance} + (
  select coalesce(sum(${getTransferCorrection(lateEvent)}), 0)::int from ${events} late_event
  where ${lateEvent.itemId} = ${events.itemId} and ${lateEvent.seq} > ${events.seq}
    and ${lateEvent.delta} <> 0 and ${selectFromFirstLaterTransfer(lateEvent, 'seq')} <= ${events.seq}))`;

/** For a late event, a row with its delta for each transfer whose `TRANSFERRED_UNITS` includes it. */
export const TRANSFER_CORRECTIONS = sql`
  select corrected.from_unit_id, corrected.unit_id, corrected.effective_at, ${events.delta}
  from ${events} corrected
  where ${isLate(events)} and ${getTransferCorrection(events)} <> 0
    and corrected.item_id = ${events.itemId} and corrected.type = 'transfer_in'
    and corrected.seq between ${selectFromFirstLaterTransfer(events, 'seq')} and ${events.seq}`;

/** A transfer that was itself recorded late can be dated before the event that corrects it. */
export const EARLIEST_SHARE_TIME = sql`
  least(${events.effectiveAt}, (select min(effective_at) from (${TRANSFER_CORRECTIONS}) corrections))`;

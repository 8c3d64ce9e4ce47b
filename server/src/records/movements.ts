import type { Page } from '@vialtrail/core/contract/common';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { RecordQuery, ReportRow } from '@vialtrail/core/contract/reports';
import { groupBy } from '@vialtrail/core/stock/balances';
import { dateText } from '@vialtrail/core/words/dates';
import {
  CAUSE_LABELS,
  DISPOSAL_METHOD_LABELS,
  EVENT_TYPE_LABELS,
  RECEIPT_SOURCE_LABELS,
} from '@vialtrail/core/words/labels';
import { dotted, midSentence } from '@vialtrail/core/words/phrases';
import { amountText, numberText } from '@vialtrail/core/words/quantities';
import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';

import { events } from '../custody/tables';
import { found } from '../http/errors';
import { during, periodOf } from '../reports/days';
import { type Entry, entryBasics, pageOfEntries } from '../reports/eventRows';
import { namesOf, type Scope } from '../reports/machinery/scope';
import { SIGNING_UNIT_ID } from '../reports/totals/lateEvents';
import { changeAt, MOVES_STOCK } from '../reports/totals/measures';
import { doses } from '../stock/tables';

import { containerText, loadVendorParties, type Party } from './particulars';
import { locationHolding, locationNumbered } from './registration';

interface Movement {
  change: number;
  row: ReportRow;
}

function movementText({ type, details }: CustodyEvent, change: number): string {
  if (type === 'transfer_in') return change > 0 ? 'Transferred in' : 'Transferred out';
  const { source, method, cause } = details;
  const how =
    (source && source !== 'vendor' && RECEIPT_SOURCE_LABELS[source]) ||
    (method && DISPOSAL_METHOD_LABELS[method]) ||
    (cause && CAUSE_LABELS[cause]);
  const what = type === 'resolved' ? 'Corrected' : EVENT_TYPE_LABELS[type];
  return how ? `${what}: ${midSentence(how)}` : what;
}

function detailsText(scope: Scope, { event, item }: Entry): string {
  const { type, amount, details } = event;
  return dotted(
    (type === 'received' || type === 'disposed' || type === 'transfer_in') &&
      containerText(scope.drug(event.drugId), item.gtin),
    details.shortBy !== undefined && `${numberText(details.shortBy)} short of the order`,
    details.fillDate && `Filled ${dateText(details.fillDate)}`,
    amount !== null && amountText(amount, event),
    event.note,
  );
}

/** By event id, the order number of a receipt and the reference of a dose, as last amended. */
async function amendedPaperwork(
  { db }: Scope,
  page: CustodyEvent[],
): Promise<Map<string | undefined, CustodyEvent['details']>> {
  const receiptOf = new Map(
    page.filter(({ type }) => type === 'received').map(({ id, itemId }) => [itemId, id]),
  );
  const amendments = await db
    .select({ itemId: events.itemId, details: events.details })
    .from(events)
    .where(
      and(
        inArray(events.itemId, [...receiptOf.keys()]),
        eq(events.type, 'amended'),
        isNull(events.doseId),
        sql`${events.details} ? 'orderNo'`,
      ),
    )
    .orderBy(events.seq);
  const given = await db
    .select({ id: doses.id, paperwork: doses.paperwork })
    .from(doses)
    .where(
      inArray(
        doses.id,
        page.map((event) => event.id),
      ),
    );
  return new Map([
    ...amendments.map(({ itemId, details }) => [receiptOf.get(itemId), details] as const),
    ...given.map(({ id, paperwork }) => [id, paperwork] as const),
  ]);
}

function locationAsParty(scope: Scope, unitId: string): Party {
  const { name, address, deaNumber } = locationHolding(scope, unitId);
  return { party: name, partyAddress: address, partyNumber: deaNumber };
}

/** A page of what brought one drug into a registered location or took it out. */
export async function pageOfMovements(
  scope: Scope,
  query: RecordQuery,
  drugId: string,
): Promise<Page<Movement>> {
  const location = locationNumbered(scope, query.location);
  const page = await pageOfEntries(
    scope,
    query,
    and(
      eq(events.drugId, drugId),
      MOVES_STOCK,
      during(events.effectiveAt, periodOf(scope.company.timeZone, query)),
      ne(changeAt(scope, location.key), 0),
    ),
  );
  if (page.rows.length === 0) return { rows: [], next: null };
  const getVendorParty = await loadVendorParties(scope);
  const amended = await amendedPaperwork(
    scope,
    page.rows.map((entry) => entry.event),
  );
  const eventIds = page.rows.map((entry) => entry.event.id);
  const changes = await scope.db
    .select({ id: events.id, unitId: SIGNING_UNIT_ID, change: changeAt(scope, location.key) })
    .from(events)
    .where(inArray(events.id, eventIds));
  const changesByEventId = groupBy(changes, ({ id }) => id);
  const unitNames = await namesOf(
    scope,
    changes.map(({ unitId }) => unitId),
  );

  const rows = page.rows.map((entry): Movement => {
    const { event } = entry;
    const origin = event.type === 'transfer_in' ? event.fromUnitId : null;
    const { unitId, change } = found(changesByEventId.get(event.id) ?? [], 'event');
    const leaves = !location.unitIds.includes(unitId);
    const party = origin
      ? locationAsParty(scope, leaves ? event.unitId : origin)
      : getVendorParty(event.details);
    const { orderNo, reference } = amended.get(event.id) ?? event.details;
    return {
      change,
      row: entryBasics(entry, {
        unit: leaves ? event.fromUnitName : unitNames[unitId],
        schedule: event.schedule,
        what: movementText(event, change),
        details: detailsText(scope, entry),
        orderNo,
        reference: reference ?? event.details.reference,
        unitsIn: change > 0 ? change : null,
        unitsOut: change < 0 ? -change : null,
        ...party,
      }),
    };
  });
  return { ...page, rows };
}

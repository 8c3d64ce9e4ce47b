import type { Discrepancy, Recorded } from '@vialtrail/core/contract/discrepancies';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { Facts } from '@vialtrail/core/custody/facts';
import { getSigningUnit } from '@vialtrail/core/custody/holders';
import { groupBy } from '@vialtrail/core/stock/balances';
import { dotted, drugLabel, listText } from '@vialtrail/core/words/phrases';
import { countText, quantityText } from '@vialtrail/core/words/quantities';

import type { Notice } from '../notifications/notify';

// A notice is stored as text, so it names no person: a deleted one would live on in it.

/** One action raises one notice of a kind, however many items it covers. */
export function andOthers(text: string, all: unknown[]): string {
  return all.length > 1 ? `${text} (and ${countText(all.length - 1, 'more item')})` : text;
}

export function countedText({
  expected,
  counted,
}: Pick<Discrepancy, 'expected' | 'counted'>): string {
  return `expected ${expected}, counted ${counted}`;
}

function discrepancyNotice({ discrepancies, items }: Recorded, facts: Facts): Notice | undefined {
  const opened = discrepancies.filter(({ status }) => status === 'open');
  const [first] = opened;
  if (!first) return undefined;
  const item = items.find(({ id }) => id === first.itemId);
  const drug = item && facts.drugs.get(item.drugId);
  const stock = dotted(drug && drugLabel(drug), item?.bagSeal);
  return {
    kind: 'discrepancy',
    title: first.kind === 'held' ? 'An action is held for review' : 'New discrepancy',
    body: andOthers(`${stock}: ${first.reason ?? countedText(first)}`, opened),
    subject: { type: 'discrepancy', id: first.id },
    dedupeKey: first.id,
  };
}

function about(event: CustodyEvent): Pick<Notice, 'subject' | 'dedupeKey'> {
  return { subject: { type: 'item', id: event.itemId }, dedupeKey: event.actionId };
}

function resealNotice({ events }: Recorded): Notice | undefined {
  const event = events.find(
    ({ type, flags }) => type === 'seal_replaced' && flags.includes('seal_mismatch'),
  );
  if (!event) return undefined;
  const { previousSeal = 'no seal', scannedSeal } = event.details;
  const stock = dotted(event.kitName ?? drugLabel(event), getSigningUnit(event).name);
  return {
    kind: 'seal_mismatch',
    title: 'Resealed after a seal mismatch',
    body: `${stock}: expected ${previousSeal}, found ${scannedSeal || 'no seal'}`,
    ...about(event),
  };
}

function restockNotice({ events }: Recorded): Notice | undefined {
  const receipts = events.filter(({ details }) => details.source === 'hospital_restock');
  const [event] = receipts;
  if (!event) return undefined;
  const drugTotals = [...groupBy(receipts, ({ drugId }) => drugId).values()]
    .map((group) => group.reduce((total, { qty }) => ({ ...total, qty: total.qty + qty })))
    .map((total) => `${quantityText(total.qty, total.form)} of ${drugLabel(total)}`);
  return {
    kind: 'hospital_restock',
    title: `A hospital restocked ${event.unitName}`,
    body: listText(drugTotals),
    ...about(event),
  };
}

export function noticesOf(recorded: Recorded, facts: Facts): Notice[] {
  return [
    discrepancyNotice(recorded, facts),
    resealNotice(recorded),
    restockNotice(recorded),
  ].filter((notice) => notice !== undefined);
}

import type { Item } from '../contract/stock';
import { isPastExpiry } from '../custody/expiry';

import { type DrugsById, isRecalled } from './recalls';

export function groupBy<Row, Key>(rows: Iterable<Row>, keyOf: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}

export function unitsByDrug(items: Iterable<Item>): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { drugId, qtyUnits } of items)
    totals.set(drugId, (totals.get(drugId) ?? 0) + qtyUnits);
  return totals;
}

/** Fit to give, here or once it arrives. */
export function isUsable(item: Item, drugs: DrugsById, today: string): boolean {
  return (
    (item.state === 'in_stock' || item.state === 'in_transit') &&
    !isPastExpiry(item.expiry, today) &&
    !isRecalled(item, drugs)
  );
}

export function isAwaitingDisposal(item: Item): boolean {
  return item.confirmedExpired && item.qtyUnits > 0;
}

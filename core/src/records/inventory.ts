import type { Item } from '../contract/stock';
import { dateIn } from '../time';

import { addYears } from './ranges';

export const INVENTORY_MOMENTS = ['opening', 'close'] as const;
export type InventoryMoment = (typeof INVENTORY_MOMENTS)[number];

export const INVENTORY_MOMENT_LABELS: Record<InventoryMoment, string> = {
  opening: 'Opening of business',
  close: 'Close of business',
};

export function nextInventoryDue(date: string): string {
  return addYears(date, 2);
}

/** An inventory rests on a count of the same day for all stock on hand. */
export function awaitsInventoryCount(
  item: Pick<Item, 'qtyUnits' | 'lastCountedAt'>,
  timeZone: string,
  today: string,
): boolean {
  return item.qtyUnits > 0 && dateIn(timeZone, item.lastCountedAt) < today;
}

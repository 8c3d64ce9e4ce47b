import type { Item } from '../contract/stock';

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

/** An inventory needs a count of all stock on hand since `dayStart`, its day's first instant. */
export function awaitsInventoryCount(
  item: Pick<Item, 'qtyUnits' | 'lastCountedAt'>,
  dayStart: string,
): boolean {
  return item.qtyUnits > 0 && item.lastCountedAt < dayStart;
}

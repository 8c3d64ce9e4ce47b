import type { Item } from '@vialtrail/core/contract/stock';
import { isOffered } from '@vialtrail/core/custody/conditions';
import { isPastExpiry } from '@vialtrail/core/custody/expiry';
import { byEarliestExpiry } from '@vialtrail/core/stock/picking';
import { type DrugsById, isRecalled } from '@vialtrail/core/stock/recalls';

/** The loose stock that a fill may draw on, earliest expiry first. */
export function bottlesAmong(items: Iterable<Item>, today: string): Item[] {
  return [...items]
    .filter((item) => !item.kitId && isOffered('dispensed', item))
    .filter((item) => !isPastExpiry(item.expiry, today))
    .sort(byEarliestExpiry);
}

/** The bottles of one drug at one unit are drawn on, and counted, together. */
export const shelfOf = ({ drugId, unitId }: Item): string => `${drugId} ${unitId}`;

/**
 * `first`, then the other bottles of its drug at its unit. Recalled bottles are excluded unless
 * `first` is recalled too: that fill has already happened and must be recordable in full.
 */
export function getDrawOrder(first: Item, bottles: Item[], drugs: DrugsById): Item[] {
  const others = bottles.filter((item) => item !== first && shelfOf(item) === shelfOf(first));
  if (isRecalled(first, drugs)) return [first, ...others];
  return [first, ...others.filter((item) => !isRecalled(item, drugs))];
}

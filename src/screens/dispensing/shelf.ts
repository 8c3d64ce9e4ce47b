import type { Item } from '@vialtrail/core/contract/stock';
import { isOffered } from '@vialtrail/core/custody/conditions';
import { isPastExpiry } from '@vialtrail/core/custody/expiry';
import { byEarliestExpiry } from '@vialtrail/core/stock/picking';

/** The loose stock that a fill may draw on, earliest expiry first. */
export function bottlesAmong(items: Iterable<Item>, today: string): Item[] {
  return [...items]
    .filter((item) => !item.kitId && isOffered('dispensed', item))
    .filter((item) => !isPastExpiry(item.expiry, today))
    .sort(byEarliestExpiry);
}

/** The bottles of one drug at one unit are drawn on, and counted, together. */
export const shelfOf = ({ drugId, unitId }: Item): string => `${drugId} ${unitId}`;

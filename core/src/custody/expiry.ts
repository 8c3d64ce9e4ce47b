import type { Item } from '../contract/stock';
import { addDays } from '../time';

export const EXPIRING_SOON_DAYS = 30;

type Dated = Pick<Item, 'expiry' | 'qtyUnits' | 'confirmedExpired'>;

/** An expiry is good through the end of its day. `today` is the company's date. */
export function isPastExpiry(expiry: string, today: string): boolean {
  return expiry < today;
}

/**
 * `isExpiringSoon` for filtering a list, with the date arithmetic done once. Includes stock that is
 * past its date and not yet confirmed, which needs attention most.
 */
export function createExpiringSoonFilter(today: string): (item: Dated) => boolean {
  const lastDate = addDays(today, EXPIRING_SOON_DAYS);
  return (item) => item.qtyUnits > 0 && !item.confirmedExpired && item.expiry <= lastDate;
}

export function isExpiringSoon(item: Dated, today: string): boolean {
  return createExpiringSoonFilter(today)(item);
}

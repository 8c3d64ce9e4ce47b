import type { Item } from '../contract/stock';
import { DAY_MS } from '../time';

export const EXPIRING_SOON_DAYS = 30;

type Dated = Pick<Item, 'expiry' | 'qtyUnits' | 'confirmedExpired'>;

/** An expiry is good through the end of its day. `today` is the company's date. */
export function isPastExpiry(expiry: string, today: string): boolean {
  return expiry < today;
}

/** Includes stock that is past its date and not yet confirmed, which needs attention most. */
export function isExpiringSoon(item: Dated, today: string): boolean {
  const daysLeft = (Date.parse(item.expiry) - Date.parse(today)) / DAY_MS;
  return item.qtyUnits > 0 && !item.confirmedExpired && daysLeft <= EXPIRING_SOON_DAYS;
}

import type { Item } from '../contract/stock';
import { toInstant } from '../time';

const TOLERANCE_MS = 2 * 60_000;
const EARLIEST_BELIEVED = '2020-01-01';

export function isClockAhead(at: string, receivedAt: string): boolean {
  return Date.parse(at) - Date.parse(receivedAt) > TOLERANCE_MS;
}

/** A clock that lost power starts again from a date long gone, such as 1970 or 2001. */
export function isClockReset(at: string): boolean {
  return at < EARLIEST_BELIEVED;
}

/** Whether a resolution may have taken a late action's units off the book already. */
export function mayPrecedeCorrection(item: Item, at: string, receivedAt: string): boolean {
  if (!item.correctedAt) return false;
  // A clock that runs ahead cannot show that the action came after a write-off.
  return toInstant(at) < item.correctedAt || (item.writtenOff > 0 && isClockAhead(at, receivedAt));
}

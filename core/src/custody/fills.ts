import type { Paperwork } from '../contract/actions';
import { dateIn } from '../time';

/** What a fill is known by, its drug aside. Null without an Rx number. */
export function fillKey(fill: Paperwork, at: string, timeZone: string): string | null {
  // A spreadsheet drops an Rx number's leading zeros.
  const rxNumber = fill.reference
    ?.trim()
    .toUpperCase()
    .replace(/^0+(?=.)/, '');
  if (!rxNumber) return null;
  return `${rxNumber}|${fill.fillNo ?? 0}|${fill.fillDate ?? dateIn(timeZone, at)}`;
}

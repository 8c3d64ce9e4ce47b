import type { Paperwork } from '../contract/actions';
import type { Dose } from '../contract/stock';
import { dateIn } from '../time';

/** A reference as it compares. A spreadsheet drops an Rx number's leading zeros. */
export function referenceKey(reference = ''): string {
  return reference
    .trim()
    .toUpperCase()
    .replace(/^0+(?=.)/, '');
}

/** What a fill is known by, its drug aside. Null without an Rx number. */
export function fillKey(fill: Paperwork, at: string, timeZone: string): string | null {
  const rxNumber = referenceKey(fill.reference);
  if (!rxNumber) return null;
  return `${rxNumber}|${fill.fillNo ?? 0}|${fill.fillDate ?? dateIn(timeZone, at)}`;
}

// An NDC is padded, hyphenated and stripped of zeros in many ways, but its other digits stay.
const ndcDigits = (ndc: string): string => ndc.replace(/[^1-9]/g, '');

type Fill = Pick<Dose, 'drugId' | 'paperwork'>;

/** Compares two fills with the same key. One typed without an NDC stands for any pack of its drug. */
export function isSameFill(a: Fill, b: Fill): boolean {
  const [first, second] = [a.paperwork.ndc, b.paperwork.ndc];
  return a.drugId === b.drugId && (!first || !second || ndcDigits(first) === ndcDigits(second));
}

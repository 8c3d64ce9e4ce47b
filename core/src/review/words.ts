import type { Measure, Reading } from './measures';

export const REVIEW_CAUTION =
  'A figure that stands out is a reason to read its records, not evidence of diversion. A busy post, other duties or a broken camera can give the same figure.';

/** `outOf` follows "12 of 140". */
export const MEASURE_WORDS: Record<Measure, { label: string; outOf: string }> = {
  wholeWaste: { label: 'Whole-vial waste', outOf: 'stock movements' },
  lateWaste: { label: 'Late waste', outOf: 'dose remainders' },
  breakage: { label: 'Breakage', outOf: 'stock movements' },
  shortages: { label: 'Shortages after custody', outOf: 'counts and withdrawals' },
  sameWitness: { label: 'Same witness', outOf: 'witnessed wastes and losses' },
  typedCodes: { label: 'Typed codes', outOf: 'actions with a seal or badge' },
  libraryPhotos: { label: 'Library photos', outOf: 'actions with a photo' },
  selfResolved: { label: 'Own discrepancies resolved', outOf: 'resolutions' },
};

export const READING_LABELS: Record<Reading, string> = {
  standsOut: 'Worth a review',
  above: 'Higher, may be chance',
  usual: 'In line with peers',
  tooFew: 'Too few to tell',
  noPeers: 'No peers to compare',
};

const PERCENT = new Intl.NumberFormat('en-US', { style: 'percent', maximumFractionDigits: 1 });

/** "8.6%" */
export function rateText(rate: number): string {
  return PERCENT.format(rate);
}

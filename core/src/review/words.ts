import { numberText } from '../words/quantities';

import type { Measure, Reading, Tally } from './measures';

export const REVIEW_CAUTION =
  'A figure that stands out is a reason to read its records, not evidence of diversion. A busy post, other duties or a broken camera can give the same figure.';

export const MEASURE_WORDS: Record<Measure, { label: string; outOf: string; counts: string }> = {
  wholeWaste: {
    label: 'Whole-vial waste',
    outOf: 'stock movements',
    counts: 'Times that they wasted whole units, with no dose given from them.',
  },
  lateWaste: {
    label: 'Late waste',
    outOf: 'dose remainders',
    counts:
      'Remainders of their doses that were wasted after the deadline, lost, or are overdue now.',
  },
  breakage: {
    label: 'Breakage',
    outOf: 'stock movements',
    counts: 'Times that they reported stock broken.',
  },
  shortages: {
    label: 'Shortages after custody',
    outOf: 'counts and withdrawals',
    counts:
      'Losses from stock that they held, or took from, since its last good count. Others may have had it too.',
  },
  sameWitness: {
    label: 'Same witness',
    outOf: 'witnessed wastes and losses',
    counts:
      'Waste, breakage and losses signed by their most frequent witness who is not a regular partner.',
  },
  typedCodes: {
    label: 'Typed codes',
    outOf: 'actions with a seal or badge',
    counts: 'Actions of theirs in which a seal or a badge was typed, not scanned.',
  },
  libraryPhotos: {
    label: 'Library photos',
    outOf: 'actions with a photo',
    counts: 'Actions of theirs in which a signer’s photo came from the library, not the camera.',
  },
  selfResolved: {
    label: 'Own discrepancies resolved',
    outOf: 'resolutions',
    counts: 'Discrepancies that they resolved as a signer or the custodian.',
  },
};

export const READING_LABELS: Record<Reading, string> = {
  standsOut: 'Worth a review',
  above: 'Higher, may be chance',
  usual: 'Not unusual',
  tooFew: 'Too few to tell',
  noPeers: 'No peers to compare',
};

const PERCENT = new Intl.NumberFormat('en-US', { style: 'percent', maximumFractionDigits: 1 });

/** "8.6%" */
export function rateText(rate: number): string {
  return PERCENT.format(rate);
}

/** "12 of 140 stock movements" */
export function sampleText({ measure, hits, occasions }: Tally & { measure: Measure }): string {
  const sample = `${numberText(hits)} of ${numberText(occasions)}`;
  return occasions === 1 ? sample : `${sample} ${MEASURE_WORDS[measure].outOf}`;
}

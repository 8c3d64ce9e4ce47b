export const MEASURES = [
  'wholeWaste',
  'lateWaste',
  'breakage',
  'shortages',
  'sameWitness',
  'typedCodes',
  'libraryPhotos',
  'selfResolved',
] as const;
export type Measure = (typeof MEASURES)[number];

/** What a figure says beside the peers', the most telling first. */
export const READINGS = ['standsOut', 'above', 'usual', 'tooFew', 'noPeers'] as const;
export type Reading = (typeof READINGS)[number];

export const isRaised = ({ reading }: { reading: Reading }): boolean =>
  reading === 'standsOut' || reading === 'above';

/** So few events never raise a figure, whatever their rate. */
export const HANDFUL = 5;

/** How often something happened, out of how often it could have. */
export interface Tally {
  hits: number;
  occasions: number;
}

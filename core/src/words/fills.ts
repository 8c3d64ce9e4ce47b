import type { Paperwork } from '../contract/actions';

/** "Rx 604211", or "Rx 604211, fill 2" */
export function fillName({ reference, fillNo }: Paperwork): string {
  if (!reference) return 'No Rx number';
  return fillNo ? `Rx ${reference}, fill ${fillNo}` : `Rx ${reference}`;
}

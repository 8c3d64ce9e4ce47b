import type { Facts } from '@vialtrail/core/custody/facts';
import { sealKey } from '@vialtrail/core/custody/seals';
import { LIMITS } from '@vialtrail/core/limits';
import { numberText } from '@vialtrail/core/words/quantities';

import { numberRange } from './numberRange';
import type { Bag, Packing } from './receiptFields';

export function validateBagQty({ qty }: Bag): string | undefined {
  if (!qty) return 'Enter how many are in it';
  return qty > LIMITS.quantity ? `Enter at most ${numberText(LIMITS.quantity)}` : undefined;
}

/** Returns error messages by field. `otherBags` are those of the receipt's other lines. */
export function validatePacking(
  packing: Packing,
  otherBags: Bag[],
  usedSeals: Facts['usedSeals'],
): Partial<Record<keyof Packing, string>> {
  const { way, firstNo, lastNo } = packing;
  if (way !== 'numbered') {
    if (packing[way].length === 0) return { [way]: 'Scan a seal, or type it and press the arrow' };
    return { [way]: packing[way].map(validateBagQty).find(Boolean) };
  }

  const { numbers, problems } = numberRange(firstNo, lastNo);
  const otherSeals = new Set(otherBags.map(({ seal = '' }) => sealKey(seal)));
  const usedNumber = numbers.find(
    (number) => otherSeals.has(sealKey(number)) || usedSeals.has(sealKey(number)),
  );
  return usedNumber ? { firstNo: `${usedNumber} is already in use` } : problems;
}

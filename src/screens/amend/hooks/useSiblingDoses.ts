import type { Dose } from '@vialtrail/core/contract/stock';

import type { DosePart } from '../../../hooks/doses/useFill';
import { useLedger } from '../../../hooks/ledger/useLedger';

/** Other incomplete records of the same drug and action. A dose from two vials has one per vial. */
export function useSiblingDoses(dose: Dose): DosePart[] {
  const { doses, items } = useLedger();
  return [...doses.values()]
    .filter(
      (other) =>
        other.id !== dose.id &&
        other.type === 'administered' &&
        other.actionId === dose.actionId &&
        other.drugId === dose.drugId &&
        other.victimId === dose.victimId &&
        other.missing.length > 0,
    )
    .flatMap((sibling) => {
      const item = items.get(sibling.itemId);
      return item ? [{ dose: sibling, item }] : [];
    });
}

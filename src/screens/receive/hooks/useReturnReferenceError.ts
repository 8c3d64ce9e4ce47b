import type { Drug } from '@vialtrail/core/contract/directory';

import { useDoses } from '../../../hooks/doses/useDoses';
import type { Delivery } from '../receiptFields';

/**
 * Validates the `reference` of a return to stock. Only the Fills screen marks a fill as returned,
 * so a recorded fill that came back through a receipt could be added to the balance twice.
 */
export function useReturnReferenceError(delivery: Delivery, drugs: Drug[]): string | null {
  const isReturn = delivery.source === 'return_to_stock';
  const reference = delivery.reference.trim();
  const { rows, isLoading, error } = useDoses(reference, isReturn && reference !== '');
  const isRecordedFill = rows.some(
    (row) => row.type === 'dispensed' && drugs.some(({ id }) => id === row.drugId),
  );

  if (!isReturn) return null;
  if (reference === '') return 'Enter the number of the fill that came back';
  if (isRecordedFill) return 'This fill is on the record. Return it from Fills, under Custody.';
  if (error) return `This number could not be checked. ${error.message}`;
  return isLoading ? 'This number is still being checked. Try again.' : null;
}

import type { Drug } from '@vialtrail/core/contract/directory';

import { useDoses } from '../../../hooks/doses/useDoses';
import { useItems } from '../../../hooks/stock/useItems';
import { useToday } from '../../../hooks/useNow';
import type { Paged } from '../../../hooks/usePagedQuery';
import type { Delivery } from '../receiptFields';

type ReturnErrors = Partial<Record<'reference' | 'fillDate', string | null>>;

function getLookupError({ error, isLoading }: Paged<unknown>): string | null {
  if (error) return `This could not be checked. ${error.message}`;
  return isLoading ? 'This is still being checked. Try again.' : null;
}

function useReferenceError(reference: string, drugId: string | undefined): string | null {
  const doses = useDoses(reference, Boolean(reference && drugId));
  if (!reference) return 'Enter the number of the fill that came back';
  if (doses.rows.some((dose) => dose.type === 'dispensed' && dose.drugId === drugId))
    return 'This fill is on the record. Return it from Fills, under Custody.';
  return getLookupError(doses);
}

function useFillDateError(fillDate: string, drugId: string | undefined): string | null {
  const today = useToday();
  const earlierItems = useItems(
    { drugId, receivedUntil: fillDate, limit: 1 },
    Boolean(fillDate && drugId),
  );
  if (!fillDate) return 'Choose the date on its label';
  if (fillDate > today) return 'This date is in the future';
  if (earlierItems.rows.length > 0)
    return 'Your records of this drug had begun by then. Import or record the fill, then return it from Fills. If the balance already leaves it out, shelve it and count the drug.';
  return getLookupError(earlierItems);
}

/**
 * Validates a return to stock, which must be of a fill that predates its drug's first receipt.
 * A later fill may still be in the balance, or be returnable from the Fills screen, so receiving
 * it could add its quantity twice.
 */
export function useReturnErrors(delivery: Delivery, drugs: Drug[]): ReturnErrors {
  const isReturn = delivery.source === 'return_to_stock';
  const drugId = isReturn ? drugs[0]?.id : undefined;
  const reference = useReferenceError(delivery.reference.trim(), drugId);
  const fillDate = useFillDateError(delivery.fillDate, drugId);

  if (!isReturn) return {};
  if (drugs.length > 1) return { reference: 'A fill has one drug. Receive each fill by itself.' };
  return { reference, fillDate };
}

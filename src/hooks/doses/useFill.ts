import { useQueries } from '@tanstack/react-query';
import type { Dose, Item } from '@vialtrail/core/contract/stock';
import { partsKey } from '@vialtrail/core/stock/fillParts';

import type { ApiError } from '../../api/apiError';
import { fetchItem } from '../../api/endpoints/stock';
import { useLedger } from '../ledger/useLedger';
import { useEvents } from '../stock/useEvents';

import { useDose, useDoses } from './useDoses';

export interface DosePart {
  dose: Dose;
  item: Item;
}

interface PartsLookup {
  /** Undefined until they are all known. */
  parts: [DosePart, ...DosePart[]] | undefined;
  error: ApiError | null;
  retry: () => void;
}

/** A record with its item and, where a fill drew on several bottles, the record of each other one. */
export function useParts(doseId: string): PartsLookup {
  const { items } = useLedger();
  const { dose, error, retry } = useDose(doseId);
  const prescription = useDoses(dose?.paperwork.reference, Boolean(dose?.fillKey));
  const listed = useDoses('', false);

  const known = dose
    ? [dose, ...prescription.rows, ...listed.rows].filter((row) => partsKey(row) === partsKey(dose))
    : [];
  const doses = known.filter((row, place) => known.findIndex(({ id }) => id === row.id) === place);
  const fetched = useQueries({
    queries: doses.map(({ itemId }) => ({
      queryKey: ['items', itemId],
      queryFn: () => fetchItem(itemId),
      enabled: !items.has(itemId),
    })),
  });
  const [first, ...others] = doses.flatMap((part, place) => {
    const item = items.get(part.itemId) ?? fetched[place]?.data;
    return item ? [{ dose: part, item }] : [];
  });
  const isWhole = first && others.length === doses.length - 1 && !prescription.isLoading;

  return {
    parts: isWhole ? [first, ...others] : undefined,
    error: (dose ? fetched.find((query) => query.error)?.error : error) ?? null,
    retry: () => (dose ? fetched.forEach((query) => query.refetch()) : retry()),
  };
}

/** What returns to stock takes the id of its fill's record, so a fill can return only once. */
export function useIsReturned(doseId: string): boolean {
  const { items } = useLedger();
  return useEvents({ itemId: doseId }).rows.length > 0 || items.has(doseId);
}

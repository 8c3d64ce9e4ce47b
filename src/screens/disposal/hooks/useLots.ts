import type { Drug } from '@vialtrail/core/contract/directory';
import type { Item } from '@vialtrail/core/contract/stock';
import { groupBy } from '@vialtrail/core/stock/balances';
import { drugLabel } from '@vialtrail/core/words/phrases';
import { matcherFor } from '@vialtrail/core/words/search';
import { useMemo } from 'react';

import type { ApiError } from '../../../api/apiError';
import { sortedBy } from '../../../components/directory/sortedBy';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useItems } from '../../../hooks/stock/useItems';

/** Two makers can use one lot number, so a lot belongs to a drug. */
export interface Lot {
  key: string;
  lotNo: string;
  drug: Drug;
  onHand: Item[];
  qty: number;
}

const keyOf = ({ lotNo, drugId }: Item): string => `${lotNo.toUpperCase()} ${drugId}`;

/** The lots on hand that match a search, and any used-up lot whose whole number it is. */
export function useLots(search: string): {
  lots: Lot[];
  loading: boolean;
  error: ApiError | null;
  retry: () => void;
} {
  const { items, drugs } = useLedger();
  const lotNo = search.trim();
  const past = useItems({ lotNo, onHand: false }, lotNo !== '');

  const all = useMemo(() => {
    const byLot = groupBy([...items.values(), ...past.rows], keyOf);
    const lots = [...byLot].flatMap(([key, ofLot]): Lot[] => {
      const drug = drugs.get(ofLot[0]?.drugId ?? '');
      const onHand = ofLot.filter(({ qtyUnits }) => qtyUnits > 0);
      const qty = onHand.reduce((sum, { qtyUnits }) => sum + qtyUnits, 0);
      return drug && ofLot[0] ? [{ key, lotNo: ofLot[0].lotNo, drug, onHand, qty }] : [];
    });
    return sortedBy(lots, (lot) => lot.lotNo);
  }, [items, drugs, past.rows]);

  const matches = matcherFor(search);
  const isExact = (lot: Lot): boolean => lot.lotNo.toUpperCase() === lotNo.toUpperCase();
  return {
    lots: [
      ...all.filter(isExact),
      ...all.filter((lot) => !isExact(lot) && matches(lot.lotNo, drugLabel(lot.drug))),
    ],
    loading: past.isLoading,
    error: past.error,
    retry: past.refetch,
  };
}

import type { Drug, Recall } from '@vialtrail/core/contract/directory';
import type { Item } from '@vialtrail/core/contract/stock';
import { groupBy } from '@vialtrail/core/stock/balances';
import { findRecall, getLotKey, isSameLotNo } from '@vialtrail/core/stock/recalls';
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
  recall: Recall | undefined;
}

/**
 * The on-hand and recalled lots that match `search`, and any used-up lot whose number equals it.
 * Exact matches sort first, then recalled lots that still have stock.
 */
export function useLots(search: string): {
  lots: Lot[];
  loading: boolean;
  error: ApiError | null;
  retry: () => void;
} {
  const { items, drugs } = useLedger();
  const past = useItems({ lotNo: search.trim(), onHand: false }, search.trim() !== '');

  const allLots = useMemo(() => {
    const knownItems = [...items.values(), ...past.rows];
    const onHandByLot = groupBy(
      knownItems.filter(({ qtyUnits }) => qtyUnits > 0),
      getLotKey,
    );
    const recalledLots = [...drugs.values()].flatMap(({ id, recalls }) =>
      recalls.map(({ lotNo }) => ({ drugId: id, lotNo })),
    );
    const uniqueLots = new Map(
      [...recalledLots, ...knownItems].map((lot) => [getLotKey(lot), lot]),
    );
    const lots = [...uniqueLots].flatMap(([key, { drugId, lotNo }]): Lot[] => {
      const drug = drugs.get(drugId);
      const onHand = onHandByLot.get(key) ?? [];
      const qty = onHand.reduce((sum, { qtyUnits }) => sum + qtyUnits, 0);
      return drug ? [{ key, lotNo, drug, onHand, qty, recall: findRecall(drug, lotNo) }] : [];
    });
    return sortedBy(lots, (lot) => lot.lotNo);
  }, [items, drugs, past.rows]);

  const matches = matcherFor(search);
  const getRank = (lot: Lot): number => {
    if (isSameLotNo(lot.lotNo, search)) return 0;
    return lot.recall && lot.qty > 0 ? 1 : 2;
  };
  return {
    lots: allLots
      .filter((lot) => matches(lot.lotNo, drugLabel(lot.drug)))
      .sort((a, b) => getRank(a) - getRank(b)),
    loading: past.isLoading,
    error: past.error,
    retry: past.refetch,
  };
}

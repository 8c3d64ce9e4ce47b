import type { Item } from '@vialtrail/core/contract/stock';
import { useMemo } from 'react';

import { useLedger } from '../ledger/useLedger';

export type StockLink = 'unitId' | 'toUnitId' | 'vendorId' | 'drugId' | 'custodianId';

/** The stock on hand that names one unit, vendor, drug or person. */
export function useStockOf(link: StockLink, id: string | undefined): Item[] {
  const { items } = useLedger();
  return useMemo(
    () => [...items.values()].filter((item) => item[link] === id && item.qtyUnits > 0),
    [items, link, id],
  );
}

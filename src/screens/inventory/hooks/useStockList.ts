import type { Item } from '@vialtrail/core/contract/stock';
import { groupBy } from '@vialtrail/core/stock/balances';
import { drugLabel } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import { matcherFor } from '@vialtrail/core/words/search';
import { useDeferredValue, useMemo } from 'react';

import { sortedBy } from '../../../components/directory/sortedBy';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useItems } from '../../../hooks/stock/useItems';
import { useToday } from '../../../hooks/useNow';
import type { Paged } from '../../../hooks/usePagedQuery';
import { createItemFilter, isEnded, type StockFilters } from '../stockFilters';

export interface StockList {
  rows: readonly Item[];
  /** Set while the rows come from the server. */
  paging?: Paged<Item>;
  /** "46 items in 8 units" */
  summary: string;
  /** True while `rows` still reflects the previous search text. */
  isStale: boolean;
}

// Sorting 10,000 items by locale takes too long on a tablet.
const byCode = (a: string, b: string): number =>
  a.length - b.length || Number(a > b) - Number(a < b);

export function useStockList(typed: string, filters: StockFilters): StockList {
  const { items, drugs, kits } = useLedger();
  const today = useToday();
  const search = useDeferredValue(typed.trim());

  const labels = useMemo(
    () => new Map([...drugs.values()].map((drug) => [drug.id, drugLabel(drug)])),
    [drugs],
  );

  const onHand = useMemo(() => {
    const unsorted = [...items.values()].filter(
      (item) => item.qtyUnits > 0 || item.state === 'quarantined',
    );
    const byDrug = groupBy(unsorted, (item) => item.drugId);
    return sortedBy(byDrug, ([drugId]) => labels.get(drugId) ?? '').flatMap(([, drugItems]) =>
      drugItems.sort((a, b) => byCode(a.bagSeal, b.bagSeal)),
    );
  }, [items, labels]);

  const filtered = useMemo(() => {
    const rows = onHand.filter(createItemFilter(filters, today));
    return filters.expiry ? rows.sort((a, b) => byCode(a.expiry, b.expiry)) : rows;
  }, [onHand, filters, today]);

  const found = useMemo(() => {
    if (!search) return filtered;
    const matches = matcherFor(search);
    return filtered.filter((item) =>
      matches(labels.get(item.drugId), item.lotNo, item.bagSeal, kits.get(item.kitId ?? '')?.seal),
    );
  }, [filtered, labels, kits, search]);

  const unitCount = useMemo(() => new Set(onHand.map((item) => item.unitId)).size, [onHand]);
  const summary =
    onHand.length === 0
      ? 'Nothing on hand'
      : `${countText(onHand.length, 'item')} in ${countText(unitCount, 'unit')}`;

  const { state, expiry, ...holders } = filters;
  const paging = useItems(
    {
      ...holders,
      onHand: false,
      state: state === 'ended' ? undefined : state,
      search: search || undefined,
    },
    isEnded(state),
  );
  const isStale = search !== typed.trim();
  return isEnded(state)
    ? { rows: paging.rows, paging, summary, isStale }
    : { rows: found, summary, isStale };
}

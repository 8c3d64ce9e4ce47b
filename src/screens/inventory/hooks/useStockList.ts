import type { Item } from '@vialtrail/core/contract/stock';
import { drugLabel } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import { matcherFor, naturalOrder } from '@vialtrail/core/words/search';
import { useDeferredValue, useMemo } from 'react';

import { useLedger } from '../../../hooks/ledger/useLedger';
import { useItems } from '../../../hooks/stock/useItems';
import { useToday } from '../../../hooks/useNow';
import type { Paged } from '../../../hooks/usePagedQuery';
import { isEnded, passes, type StockFilters } from '../stockFilters';

export interface StockList {
  rows: readonly Item[];
  /** Set while the rows come from the server. */
  paging?: Paged<Item>;
  /** "46 items in 8 units" */
  summary: string;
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
    const ranks = new Map(
      [...labels].sort((a, b) => naturalOrder(a[1], b[1])).map(([id], rank) => [id, rank]),
    );
    const rankOf = (item: Item): number => ranks.get(item.drugId) ?? 0;
    return [...items.values()]
      .filter((item) => item.qtyUnits > 0 || item.state === 'quarantined')
      .sort((a, b) => rankOf(a) - rankOf(b) || byCode(a.bagSeal, b.bagSeal));
  }, [items, labels]);

  const found = useMemo(() => {
    const matches = matcherFor(search);
    const rows = onHand.filter(
      (item) =>
        passes(item, filters, today) &&
        matches(
          labels.get(item.drugId),
          item.lotNo,
          item.bagSeal,
          kits.get(item.kitId ?? '')?.seal,
        ),
    );
    return filters.expiry ? rows.sort((a, b) => byCode(a.expiry, b.expiry)) : rows;
  }, [onHand, labels, kits, search, filters, today]);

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
  return isEnded(state) ? { rows: paging.rows, paging, summary } : { rows: found, summary };
}

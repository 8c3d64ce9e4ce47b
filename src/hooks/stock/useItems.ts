import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ItemQuery } from '@vialtrail/core/contract/history';
import type { Item } from '@vialtrail/core/contract/stock';
import type { Verification } from '@vialtrail/core/contract/verification';

import type { ApiError } from '../../api/apiError';
import { fetchItem, fetchItems, fetchItemVerification } from '../../api/endpoints/stock';
import { useLedger } from '../ledger/useLedger';
import { type Paged, usePagedQuery } from '../usePagedQuery';

/** Items from the server, which also knows those that have ended. */
export function useItems(filters: Partial<ItemQuery>, enabled = true): Paged<Item> {
  return usePagedQuery({
    queryKey: ['items', 'list', filters],
    fetchPage: (cursor) => fetchItems({ ...filters, cursor }),
    enabled,
    meta: { persist: !filters.search && !filters.lotNo && !filters.receivedUntil },
  });
}

interface ItemLookup {
  item: Item | undefined;
  error: ApiError | null;
  retry: () => void;
}

/** An item as this device knows it, or from the server once it has left the working set. */
export function useItem(id: string): ItemLookup {
  const known = useLedger().items.get(id);
  const { data, error, refetch } = useQuery({
    queryKey: ['items', id],
    queryFn: () => fetchItem(id),
    enabled: !known,
  });
  return { item: known ?? data, error, retry: refetch };
}

export function useItemVerification(item: Item, enabled: boolean): UseQueryResult<Verification> {
  return useQuery({
    queryKey: ['items', item.id, 'verification', item.eventCount],
    queryFn: () => fetchItemVerification(item.id),
    enabled,
    meta: { live: false, persist: false },
  });
}

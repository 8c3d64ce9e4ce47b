import { useQuery } from '@tanstack/react-query';
import type { Discrepancy } from '@vialtrail/core/contract/discrepancies';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { DiscrepancyDetail, ListedDiscrepancy } from '@vialtrail/core/contract/history';
import type { Item } from '@vialtrail/core/contract/stock';
import { naturalOrder } from '@vialtrail/core/words/search';
import { useMemo } from 'react';

import type { ApiError } from '../../api/apiError';
import { fetchDiscrepancies, fetchDiscrepancy } from '../../api/endpoints/discrepancies';
import { useLedger } from '../ledger/useLedger';
import { type Paged, usePagedQuery } from '../usePagedQuery';

export type DiscrepancyOnItem = Discrepancy & { item: Item };

/** Newest first, with those that wait in the outbox. */
export function useOpenDiscrepancies(): DiscrepancyOnItem[] {
  const { discrepancies, items } = useLedger();
  return useMemo(
    () =>
      [...discrepancies.values()]
        .flatMap((discrepancy) => {
          const item = items.get(discrepancy.itemId);
          return item && discrepancy.status === 'open' ? [{ ...discrepancy, item }] : [];
        })
        .sort((a, b) => naturalOrder(b.openedAt, a.openedAt)),
    [discrepancies, items],
  );
}

export function useResolvedDiscrepancies(enabled: boolean): Paged<ListedDiscrepancy> {
  return usePagedQuery({
    queryKey: ['discrepancies', 'resolved'],
    fetchPage: (cursor) => fetchDiscrepancies({ status: 'resolved', cursor }),
    enabled,
  });
}

interface DiscrepancyLookup {
  /** Set while it is open, as far as this device knows. */
  open: DiscrepancyOnItem | undefined;
  /** What only the server knows. */
  detail: DiscrepancyDetail | undefined;
  event: CustodyEvent | undefined;
  resolution: CustodyEvent | undefined;
  loading: boolean;
  error: ApiError | null;
  retry: () => void;
}

export function useDiscrepancy(id: string): DiscrepancyLookup {
  const { pendingEvents } = useLedger();
  const open = useOpenDiscrepancies().find((discrepancy) => discrepancy.id === id);
  const unsent = pendingEvents.find((event) => event.id === id);
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['discrepancies', id],
    queryFn: () => fetchDiscrepancy(id),
    enabled: !unsent,
  });
  const unsentResolution = pendingEvents.find(({ details }) => details.discrepancyId === id);
  return {
    open,
    detail: data,
    event: unsent ?? data?.event ?? undefined,
    resolution: unsentResolution ?? data?.resolution ?? undefined,
    loading: isLoading,
    error,
    retry: refetch,
  };
}

import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { TreatedVictim } from '@vialtrail/core/contract/victims';

import type { ApiError } from '../../api/apiError';
import { closeVictim, fetchVictim, fetchVictims } from '../../api/endpoints/victims';
import { useRefreshLedger } from '../ledger/useRefreshLedger';
import { type Paged, usePagedQuery } from '../usePagedQuery';

export function useVictims(status: 'open' | 'closed', search = ''): Paged<TreatedVictim> {
  return usePagedQuery({
    // Without `search`, the key must match the one in a 0.1.0 cache.
    queryKey: search ? ['victims', 'list', status, search] : ['victims', 'list', status],
    fetchPage: (cursor) => fetchVictims(status, search, cursor),
    meta: { persist: !search },
  });
}

export function useVictim(id: string): UseQueryResult<TreatedVictim> {
  return useQuery({ queryKey: ['victims', id], queryFn: () => fetchVictim(id) });
}

export function useCloseVictim(): UseMutationResult<void, ApiError, string> {
  const queries = useQueryClient();
  const refreshLedger = useRefreshLedger();
  return useMutation({
    mutationFn: closeVictim,
    onSuccess: () =>
      Promise.all([refreshLedger(), queries.invalidateQueries({ queryKey: ['victims'] })]),
  });
}

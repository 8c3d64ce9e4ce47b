import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Badge } from '@vialtrail/core/contract/staff';

import type { ApiError } from '../../api/apiError';
import { fetchBadge, postNewBadge } from '../../api/endpoints/staff';
import { useRefreshLedger } from '../ledger/useRefreshLedger';

const keyOf = (staffId: string): string[] => ['badge', staffId];

/** Its enrolment token is a secret, so it is forgotten as soon as it leaves the screen. */
export function useBadge(staffId: string): UseQueryResult<Badge> {
  return useQuery({
    queryKey: keyOf(staffId),
    queryFn: () => fetchBadge(staffId),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useBadgeReplacement(staffId: string): UseMutationResult<Badge, ApiError, void> {
  const cache = useQueryClient();
  const refresh = useRefreshLedger();
  return useMutation({
    gcTime: 0,
    mutationFn: () => postNewBadge(staffId),
    onSuccess: (badge) => {
      cache.setQueryData(keyOf(staffId), badge);
      return refresh();
    },
  });
}

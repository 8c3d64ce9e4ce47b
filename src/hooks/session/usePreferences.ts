import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Preferences } from '@vialtrail/core/contract/auth';

import type { ApiError } from '../../api/apiError';
import { fetchPreferences, putPreferences } from '../../api/endpoints/account';

const queryKey = ['preferences'];

export function usePreferences(): UseQueryResult<Preferences> {
  return useQuery({ queryKey, queryFn: fetchPreferences, meta: { live: false } });
}

export function usePreferencesChange(): UseMutationResult<Preferences, ApiError, Preferences> {
  const cache = useQueryClient();
  return useMutation({
    // One scope sends quick changes in order.
    scope: { id: 'preferences' },
    mutationFn: putPreferences,
    onSuccess: (saved) => cache.setQueryData(queryKey, saved),
  });
}

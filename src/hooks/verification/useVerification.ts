import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Checkpoint, VerificationStatus } from '@vialtrail/core/contract/verification';

import type { ApiError } from '../../api/apiError';
import {
  fetchCheckpoints,
  fetchVerification,
  startVerification,
} from '../../api/endpoints/verification';
import { type Paged, usePagedQuery } from '../usePagedQuery';

const KEY = ['verification'];
const POLL_MS = 1000;

export function useVerification(): UseQueryResult<VerificationStatus> {
  const cache = useQueryClient();
  return useQuery({
    queryKey: KEY,
    queryFn: async () => {
      const status = await fetchVerification();
      // Else an item that passed when it was last opened would still say "Record verified".
      if (!status.running && status.last?.sound === false)
        void cache.invalidateQueries({ queryKey: ['items'] });
      return status;
    },
    refetchInterval: ({ state }) => (state.data?.running ? POLL_MS : false),
  });
}

export function useStartVerification(): UseMutationResult<VerificationStatus, ApiError, void> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: startVerification,
    onSuccess: () => cache.invalidateQueries({ queryKey: KEY }),
  });
}

export function useCheckpoints(): Paged<Checkpoint> {
  return usePagedQuery({ queryKey: ['checkpoints'], fetchPage: fetchCheckpoints });
}

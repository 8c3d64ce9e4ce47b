import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { LossCase, LossCaseDetail, NewLossMark } from '@vialtrail/core/contract/lossCases';
import type { LossStep } from '@vialtrail/core/lossCases/steps';

import type { ApiError } from '../../api/apiError';
import {
  deleteLossMark,
  fetchLossCase,
  fetchLossCases,
  postLossMark,
} from '../../api/endpoints/lossCases';
import { type Paged, usePagedQuery } from '../usePagedQuery';

const LISTS = ['lossCases', 'list'];
const keyOf = (id: string): string[] => ['lossCases', id];

type CaseChange<Input> = UseMutationResult<LossCaseDetail, ApiError, Input>;

export function useLossCases(status: LossCase['status']): Paged<LossCase> {
  return usePagedQuery({
    queryKey: [...LISTS, status],
    fetchPage: (cursor) => fetchLossCases(status, cursor),
  });
}

export function useLossCase(id: string): UseQueryResult<LossCaseDetail> {
  return useQuery({ queryKey: keyOf(id), queryFn: () => fetchLossCase(id) });
}

function useCaseChange<Input>(
  mutationFn: (input: Input) => Promise<LossCaseDetail>,
): CaseChange<Input> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (changed) => {
      cache.setQueryData(keyOf(changed.id), changed);
      void cache.invalidateQueries({ queryKey: LISTS });
    },
  });
}

export function useAddMark(id: string): CaseChange<NewLossMark> {
  return useCaseChange((mark) => postLossMark(id, mark));
}

export function useWithdrawMark(id: string): CaseChange<LossStep> {
  return useCaseChange((step) => deleteLossMark(id, step));
}

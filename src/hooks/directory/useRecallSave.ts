import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Drug, RecallChange } from '@vialtrail/core/contract/directory';

import type { ApiError } from '../../api/apiError';
import { saveRecall } from '../../api/endpoints/directory';
import { useRefreshLedger } from '../ledger/useRefreshLedger';

export function useRecallSave(drugId: string): UseMutationResult<Drug, ApiError, RecallChange> {
  const refresh = useRefreshLedger();
  return useMutation({
    mutationFn: (change) => saveRecall(drugId, change),
    onSuccess: () => refresh(),
  });
}

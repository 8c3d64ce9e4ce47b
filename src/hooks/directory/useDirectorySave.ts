import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiError } from '../../api/apiError';
import {
  type DirectoryEdit,
  type Resource,
  type RowOf,
  saveRecord,
} from '../../api/endpoints/directory';
import { useRefreshLedger } from '../ledger/useRefreshLedger';

/** Succeeds once the ledger shows the change. */
export function useDirectorySave<Name extends Resource>(
  resource: Name,
): UseMutationResult<RowOf<Name>, ApiError, DirectoryEdit<Name>> {
  const refresh = useRefreshLedger();
  return useMutation({
    mutationFn: (edit) => saveRecord(resource, edit),
    onSuccess: () => refresh(),
  });
}

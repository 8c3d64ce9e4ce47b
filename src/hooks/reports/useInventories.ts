import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { Inventory, NewInventory } from '@vialtrail/core/contract/reports';

import type { ApiError } from '../../api/apiError';
import { fetchInventories, postInventory } from '../../api/endpoints/reports';
import { type Paged, usePagedQuery } from '../usePagedQuery';

const KEY = 'inventories';

export function useInventories(location: string): Paged<Inventory> {
  return usePagedQuery({
    queryKey: [KEY, location],
    fetchPage: (cursor) => fetchInventories(location, cursor),
  });
}

export function useTakeInventory(): UseMutationResult<Inventory, ApiError, NewInventory> {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: postInventory,
    onSuccess: () => cache.invalidateQueries({ queryKey: [KEY] }),
  });
}

import { QueryClient } from '@tanstack/react-query';
import { DAY_MS } from '@vialtrail/core/time';

import type { ApiError } from './apiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: {
      /** False where a change in the ledger is no reason to fetch again. */
      live?: boolean;
      /** False keeps the answer out of the device's storage. */
      persist?: boolean;
    };
  }
}

const HISTORY_KEPT_MS = 7 * DAY_MS;

// A request is always tried, so that being offline is an error on screen and not an endless wait.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 30_000, gcTime: HISTORY_KEPT_MS },
    mutations: { networkMode: 'always' },
  },
});

export function refetchHistory(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta, state }) => meta?.live !== false || state.status === 'error',
  });
}

import { useServices } from '../useServices';

/** Fetches what has changed. It never rejects: a failure shows in `useSyncStatus`. */
export function useRefreshLedger(): () => Promise<void> {
  return useServices().replica.refresh;
}

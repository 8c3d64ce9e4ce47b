import { useStore } from 'zustand';

import type { ApiError } from '../../api/apiError';
import { type Connection, useConnection } from '../../store/connection';
import { useServices } from '../useServices';

interface SyncStatus extends Connection {
  /** Whether `useLedger` has records to give. */
  ready: boolean;
  /** Why there are no records yet. */
  error: ApiError | null;
  /** When the records were last fetched. Null while they are live, and so have no age. */
  syncedAt: string | null;
}

export function useSyncStatus(): SyncStatus {
  const { ledger, replica } = useServices();
  const ready = useStore(ledger, (current) => current !== null);
  const online = useConnection((connection) => connection.online);
  const live = useConnection((connection) => connection.live) && online;
  const error = useStore(replica.state, (state) => (ready ? null : state.error));
  const syncedAt = useStore(replica.state, (state) => (live ? null : state.syncedAt));
  return { ready, error, online, live, syncedAt };
}

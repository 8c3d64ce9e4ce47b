import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import type { ApiError } from '../../api/apiError';
import { checkServer } from '../../api/endpoints/account';
import { useConnection } from '../../store/connection';
import { setServerAddress, useSession } from '../../store/session';

const RETRY_MS = 5000;

/** Keeps asking while the server is away, since nothing else calls it before sign-in. */
export function useServerReachable(): boolean {
  const address = useSession((session) => session.serverAddress);
  const online = useConnection((connection) => connection.online);
  useQuery({
    queryKey: ['health', address],
    queryFn: () => checkServer(address),
    enabled: address !== '',
    refetchInterval: online ? false : RETRY_MS,
    gcTime: 0,
    meta: { live: false, persist: false },
  });
  return online;
}

/** Keeps an address only once a server has answered there. */
export function useServerChange(): UseMutationResult<void, ApiError, string> {
  return useMutation({
    mutationFn: async (address) => {
      await checkServer(address);
      await setServerAddress(address);
    },
  });
}

import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useDevice } from '../device/useDevice';
import { authorization, useSession } from '../store/session';
import { keptName } from '../sync/outbox/pictures';

/** The source for a picture on the server, in the outbox or just taken. */
export function usePictureSource(url: string | null | undefined): ImageSource | null {
  const { files } = useDevice();
  const serverAddress = useSession((session) => session.serverAddress);
  const bearer = useSession(authorization);
  const name = url ? keptName(url) : null;
  const { data: kept } = useQuery({
    queryKey: ['kept picture', name],
    queryFn: name ? () => files.openPicture(name) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    meta: { live: false, persist: false },
  });

  return useMemo(() => {
    if (!url) return null;
    if (name) return kept ? { uri: kept.uri } : null;
    // The token goes only to our own server, whose URLs are paths.
    if (!url.startsWith('/')) return { uri: url };
    return bearer ? { uri: serverAddress + url, headers: { Authorization: bearer } } : null;
  }, [url, name, kept, serverAddress, bearer]);
}

import { useConnection } from '../store/connection';

const POLL_MS = 5000;

/** Polls while the socket is down or the last fetch failed. Returns a function that stops it. */
export function pollUnlessLive(poll: () => void, isBehind: () => boolean): () => void {
  const timer = setInterval(() => {
    const { live, online } = useConnection.getState();
    if (!live || !online || isBehind()) poll();
  }, POLL_MS);
  return () => clearInterval(timer);
}

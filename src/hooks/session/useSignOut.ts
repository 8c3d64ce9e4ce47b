import { endSignIn } from '../../api/endpoints/session';
import { forgetSignIn } from '../../store/session';

async function signOut(): Promise<void> {
  // Signing out must work offline too. The server's side of it then lapses by itself.
  await Promise.allSettled([endSignIn()]);
  await forgetSignIn();
}

/** Clears the cache, and never the outbox. */
export function useSignOut(): () => Promise<void> {
  return signOut;
}

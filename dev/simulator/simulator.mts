import type { SignedIn } from '@vialtrail/core/contract/auth';

import { ApiClient, request } from '../crew/apiClient.mts';
import type { CrewMember } from '../crew/signing.mts';

import { type Crew, playTurn } from './shift.mts';

export interface SimulatorOptions {
  serverUrl: string;
  userId: string;
  password: string;
  /** Needed if the password is still the temporary one. */
  newPassword?: string;
  /** A colleague's badge code. Without one, nothing that needs a witness is sent. */
  partnerBadge?: string;
  everySeconds?: number;
  report?: (line: string) => void;
}

async function signIn({
  serverUrl,
  userId,
  password,
  newPassword,
}: SimulatorOptions): Promise<ApiClient> {
  const api = new ApiClient(
    serverUrl,
    await request<SignedIn>(`${serverUrl}/auth/signin`, 'POST', { userId, password }),
  );
  if (api.signedIn.mustChangePassword) {
    if (!newPassword)
      throw new Error('That password is temporary. Choose another with --new-password');
    api.signedIn = await api.post('/auth/change-password', {
      currentPassword: password,
      newPassword,
    });
  }
  return api;
}

async function partnerWith(api: ApiClient, badge: string): Promise<CrewMember> {
  const scan = await api.post<{ kind: string; id: string }>('/scans', { code: badge });
  if (scan.kind !== 'badge') throw new Error(`"${badge}" is nobody's badge code`);
  return { id: scan.id, name: badge, badge };
}

export async function gatherCrew(options: SimulatorOptions): Promise<Crew> {
  const api = await signIn(options);
  const partner = options.partnerBadge ? await partnerWith(api, options.partnerBadge) : undefined;
  return { api, self: api.signedIn.staff, partner };
}

/** Plays a field crew on a timer until the function that it answers with is called. */
export async function startSimulator(options: SimulatorOptions): Promise<() => void> {
  const { everySeconds = 30, report } = options;
  const crew = await gatherCrew(options);
  let turn = 0;
  let playing = false;
  const timer = setInterval(() => {
    if (playing) return;
    playing = true;
    playTurn(crew, turn++)
      .then(report, (error: Error) => console.warn(`Field simulator: ${error.message}`))
      .finally(() => (playing = false));
  }, everySeconds * 1000);
  return () => clearInterval(timer);
}

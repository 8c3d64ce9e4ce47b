import { randomUUID } from 'node:crypto';

import type { Entry, Signer } from '@vialtrail/core/contract/actions';
import type { Recorded } from '@vialtrail/core/contract/discrepancies';
import { requirementsOf } from '@vialtrail/core/custody/requirements';

import type { ApiClient } from './apiClient.mts';
import { portraitOf, signatureOf } from './pictures.mts';

export interface CrewMember {
  id: string;
  name: string;
  badge?: string;
}

/** The actor, then the witness if there is one. */
export type Signers = [CrewMember, CrewMember?];

export async function signAndSend(
  api: ApiClient,
  at: string,
  [actor, witness]: Signers,
  entries: Entry[],
): Promise<Recorded> {
  const { photos } = requirementsOf(entries, { countNeedsWitness: false });
  async function sign({ id, name, badge }: CrewMember): Promise<Signer> {
    const [signatureUrl, photoUrl] = await Promise.all([
      api.upload(signatureOf(name)),
      photos ? api.upload(portraitOf(name)) : undefined,
    ]);
    return { staffId: id, badge, signatureUrl, photoUrl };
  }
  const signers = await Promise.all([sign(actor), witness && sign(witness)]);
  return api.post('/custody-events', {
    id: randomUUID(),
    deviceId: 'sample-device',
    at,
    actor: signers[0],
    witness: signers[1],
    entries,
  });
}

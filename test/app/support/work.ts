import { randomUUID } from 'node:crypto';

import type { Entry } from '@vialtrail/core/contract/actions';

import type { Picture } from '../../../src/device/device';
import type { Work } from '../../../src/sync/outbox/work';

export const PAD = 'file:///pad/';

interface Signer {
  id: string;
  badge?: string;
}

/** The arguments of `Outbox.submit` for one action. */
export function signed(
  entries: Entry[],
  actor: Signer,
  witness?: Signer,
  id: string = randomUUID(),
): [Work & { kind: 'action' }, Picture[]] {
  const pictures: Picture[] = [];
  const sign = ({ id: staffId, badge }: Signer) => {
    const uri = `${PAD}${randomUUID()}.png`;
    pictures.push({ uri, mimeType: 'image/png' });
    return { staffId, badge, signatureUrl: uri };
  };
  const at = new Date().toISOString();
  const body = {
    id,
    at,
    deviceId: 'tablet',
    actor: sign(actor),
    witness: witness && sign(witness),
    entries,
  };
  return [{ kind: 'action', body }, pictures];
}

import type { Person } from '../../../server/test/support/agency';
import { fileForm } from '../../../server/test/support/client';
import { drawSignature } from '../../../server/test/support/pictures';
import { ApiError } from '../../../src/api/apiError';
import type { Picture } from '../../../src/device/device';
import { createLedgerStore } from '../../../src/sync/ledger/ledgerStore';
import { Replica } from '../../../src/sync/ledger/replica';
import { Outbox } from '../../../src/sync/outbox/outbox';
import { routeOf } from '../../../src/sync/outbox/work';

import type { Disk } from './disk';

type Reply = Awaited<ReturnType<Person['post']>>;

/** Stands between the tablet and the server, and may drop or delay a request or its reply. */
export type Network = (
  call: 'upload' | 'post' | 'fetch',
  request: () => Promise<Reply>,
) => Promise<Reply>;

const signature = await drawSignature();

/** The app's outbox and records, started against a real server. */
export async function startTablet(
  admin: Person,
  companyId: string,
  mounted: ReturnType<Disk['mount']>,
  network: Network,
  bytesOf: (picture: Picture) => Buffer = () => signature,
) {
  const ask = async (...call: Parameters<Network>) => {
    const { status, body } = await network(...call);
    if (status >= 400) throw new ApiError(status, body);
    return body;
  };
  const outbox = await Outbox.open({
    ...mounted,
    transport: {
      isOnline: () => true,
      upload: async (picture) =>
        (await ask('upload', () => admin.post('/media', fileForm(bytesOf(picture))))).url,
      post: (work) => ask('post', () => admin.post(routeOf(work), work.body)),
    },
  });
  const replica = new Replica({
    ...mounted,
    outbox,
    fetchSet: (since = '', ids) => {
      const unanswered = ids.length > 0 ? `&unanswered=${ids.join()}` : '';
      return ask('fetch', () => admin.get(`/working-set?since=${since}${unanswered}`));
    },
  });
  const ledger = createLedgerStore(replica, outbox);

  const sender = { id: admin.id, companyId };
  await replica.open(sender);
  outbox.sendAs(sender);
  return {
    outbox,
    replica,
    ledger,
    balanceOf: (itemId: string) => ledger.getState()?.items.get(itemId)?.qtyUnits,
    statuses: () => outbox.state.getState().parcels.map(({ status }) => status),
  };
}

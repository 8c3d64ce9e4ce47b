import { useCallback } from 'react';

import type { Picture } from '../../device/device';
import { relatedTo } from '../../sync/ledger/related';
import { type Answer, type SignedWork, stamped } from '../../sync/outbox/work';
import { useServices } from '../useServices';

/** Rejects only when the device could not store the work. */
type Submit = (work: SignedWork, pictures: Picture[]) => Promise<Answer>;

export function useSubmit(): Submit {
  const { outbox, ledger, deviceId } = useServices();
  return useCallback(
    (signed, pictures) => {
      const work = stamped(signed, { deviceId });
      const records = ledger.getState();
      return outbox.submit(work, pictures, records ? relatedTo(work, records) : []);
    },
    [outbox, ledger, deviceId],
  );
}

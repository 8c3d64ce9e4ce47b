import { useStore } from 'zustand';

import { useLedger } from '../../../hooks/ledger/useLedger';
import { useServices } from '../../../hooks/useServices';

/** How many signed actions this account still has to send from this device. */
export function useUnsentCount(): number {
  const { account } = useLedger();
  return useStore(
    useServices().outbox.state,
    ({ parcels }) =>
      parcels.filter(({ status, senderId }) => status === 'waiting' && senderId === account.id)
        .length,
  );
}

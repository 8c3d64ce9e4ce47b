import { useLedger } from '../../../hooks/ledger/useLedger';
import { useOutbox } from '../../../hooks/outbox/useOutbox';

/** How many signed actions this account still has to send from this device. */
export function useUnsentCount(): number {
  const { account } = useLedger();
  const { parcels } = useOutbox();
  return parcels.filter(({ status, senderId }) => status === 'waiting' && senderId === account.id)
    .length;
}

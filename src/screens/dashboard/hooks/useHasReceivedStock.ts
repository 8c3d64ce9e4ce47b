import { useLedger } from '../../../hooks/ledger/useLedger';
import { useLatestActions } from '../../../hooks/stock/useLatestActions';

/** Whether the company has ever had stock. Undefined while none is on hand and the history loads. */
export function useHasReceivedStock(): boolean | undefined {
  const { items, doses } = useLedger();
  const history = useLatestActions();
  if (items.size > 0 || doses.size > 0) return true;
  return history.isLoading ? undefined : Boolean(history.data?.length);
}

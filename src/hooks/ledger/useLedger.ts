import { useStore } from 'zustand';

import type { Ledger } from '../../sync/ledger/ledger';
import { useServices } from '../useServices';

/** For screens behind the gate, which waits until there are records to show. */
export function useLedger(): Ledger {
  const ledger = useStore(useServices().ledger);
  if (!ledger) throw new Error('useLedger() is called before the records are ready');
  return ledger;
}

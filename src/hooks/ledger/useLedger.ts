import { useContext } from 'react';
import { useStore } from 'zustand';

import type { Ledger } from '../../sync/ledger/ledger';
import { ScreenLedgerContext } from '../../sync/ledger/screenLedgerContext';
import { useServices } from '../useServices';

/**
 * The enclosing screen's ledger, or the latest one outside a screen, as in the tab bar. Call it only
 * behind the gate, which waits until there are records to show.
 */
export function useLedger(): Ledger {
  const screenLedger = useContext(ScreenLedgerContext);
  const ledger = useStore(useServices().ledger, (latest) => screenLedger ?? latest);
  if (!ledger) throw new Error('useLedger() is called before the records are ready');
  return ledger;
}

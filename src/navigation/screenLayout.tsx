import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../hooks/useServices';
import { ScreenLedgerContext } from '../sync/ledger/screenLedgerContext';

interface Props {
  children: ReactNode;
}

/** An unfocused screen keeps its last ledger, so a change renders only the screen that is in view. */
function ScreenLedgerProvider({ children }: Props): ReactElement {
  const latestLedger = useStore(useServices().ledger);
  const isFocused = useIsFocused();
  const [ledger, setLedger] = useState(latestLedger);
  if (isFocused && ledger !== latestLedger) setLedger(latestLedger);
  return <ScreenLedgerContext value={ledger}>{children}</ScreenLedgerContext>;
}

/** React Navigation's `layout` for every screen that is not itself a navigator. */
export function renderScreenLayout({ children }: Props): ReactElement {
  return <ScreenLedgerProvider>{children}</ScreenLedgerProvider>;
}

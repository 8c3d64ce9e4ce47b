import type { ReactElement } from 'react';

import { useSyncStatus } from '../../hooks/ledger/useSyncStatus';
import { Pill } from '../shared';

export function LivePill(): ReactElement {
  const { live, online } = useSyncStatus();
  if (!online) return <Pill label="Offline" />;
  return live ? (
    <Pill icon="radio-button-on" label="Live" tone="green" />
  ) : (
    <Pill label="Connecting" />
  );
}

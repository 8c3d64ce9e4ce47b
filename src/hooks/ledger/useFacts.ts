import type { Facts } from '@vialtrail/core/custody/facts';
import { useCallback } from 'react';

import { factsOf } from '../../sync/ledger/facts';

import { useLedger } from './useLedger';

/** Gives what the custody rules need to check a form, as of the moment of the call. */
export function useFacts(): () => Facts {
  const ledger = useLedger();
  return useCallback(() => factsOf(ledger, ledger.account, new Date().toISOString()), [ledger]);
}

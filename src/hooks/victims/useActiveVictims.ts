import { type Triage, TRIAGES } from '@vialtrail/core/vocabulary';

import { useLedger } from '../ledger/useLedger';

interface ActiveVictims {
  total: number;
  byTriage: { triage: Triage; count: number }[];
}

/** Those who have been neither transported nor closed. */
export function useActiveVictims(): ActiveVictims {
  const active = [...useLedger().victims.values()].filter(({ status }) => status === 'active');
  return {
    total: active.length,
    byTriage: TRIAGES.map((triage) => ({
      triage,
      count: active.filter((victim) => victim.triage === triage).length,
    })),
  };
}

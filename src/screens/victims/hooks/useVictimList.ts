import type { TreatedVictim, Victim } from '@vialtrail/core/contract/victims';
import { TRIAGES, VICTIM_STATUSES } from '@vialtrail/core/vocabulary';
import { matcherFor, naturalOrder } from '@vialtrail/core/words/search';
import { useMemo } from 'react';

import { useLedger } from '../../../hooks/ledger/useLedger';
import type { Paged } from '../../../hooks/usePagedQuery';
import { useVictims } from '../../../hooks/victims/useVictims';

/** The device knows every open victim, even offline. Their doses come from the server. */
export type ListedVictim = Victim & Partial<TreatedVictim>;

function mostUrgentFirst(a: Victim, b: Victim): number {
  return (
    VICTIM_STATUSES.indexOf(a.status) - VICTIM_STATUSES.indexOf(b.status) ||
    TRIAGES.indexOf(a.triage) - TRIAGES.indexOf(b.triage) ||
    naturalOrder(a.tag, b.tag)
  );
}

export function useVictimList(status: 'open' | 'closed', search: string): Paged<ListedVictim> {
  const { victims } = useLedger();
  const treated = useVictims(status, status === 'closed' ? search.trim() : '');
  const open = useMemo(() => {
    const withDoses = new Map(treated.rows.map((victim) => [victim.id, victim]));
    const matches = matcherFor(search);
    return [...victims.values()]
      .filter((victim) => matches(victim.tag, victim.locationText, victim.triage))
      .sort(mostUrgentFirst)
      .map((victim) => ({ ...withDoses.get(victim.id), ...victim }));
  }, [victims, treated.rows, search]);
  return status === 'open' ? { ...treated, rows: open, isLoading: false, error: null } : treated;
}

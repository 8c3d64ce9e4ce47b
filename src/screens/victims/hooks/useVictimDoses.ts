import type { Dose } from '@vialtrail/core/contract/stock';

import { useLedger } from '../../../hooks/ledger/useLedger';
import { dosesByVictim } from '../../../sync/ledger/indexes';

/** `fetchedDoses` merged with the victim's unfinished and pending doses on this device, oldest first. */
export function useVictimDoses(victimId: string, fetchedDoses: Dose[] = []): Dose[] {
  const { doses, pendingDoses } = useLedger();
  const unfinished = dosesByVictim(doses).get(victimId) ?? [];
  const pending = dosesByVictim(pendingDoses).get(victimId) ?? [];
  const recorded = [...fetchedDoses.filter(({ id }) => !doses.has(id)), ...unfinished];
  return [...recorded.filter(({ id }) => !pendingDoses.has(id)), ...pending].sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at),
  );
}

import type { Dose } from '@vialtrail/core/contract/stock';

import { useLedger } from '../../../hooks/ledger/useLedger';

/** `fetchedDoses` merged with the victim's unfinished and pending doses on this device, oldest first. */
export function useVictimDoses(victimId: string, fetchedDoses: Dose[] = []): Dose[] {
  const { doses, pendingDoses } = useLedger();
  const localDoses = [...doses.values(), ...pendingDoses.values()];
  const dosesById = new Map([...fetchedDoses, ...localDoses].map((dose) => [dose.id, dose]));
  return [...dosesById.values()]
    .filter((dose) => dose.victimId === victimId)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

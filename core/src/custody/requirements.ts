import type { Entry } from '../contract/actions';
import type { Policy } from '../contract/company';

/** What is asked for beyond the actor's signature. */
export interface Requirements {
  witness: boolean;
  photos: boolean;
  seal: boolean;
  count: boolean;
  reason: boolean;
  admin: boolean;
}

/** As much of an entry as decides what it needs. */
export interface EntryOutline {
  type: Entry['type'];
  doseId?: string;
  lotNo?: string;
  expiry?: string;
  amount?: number;
}

type Need = keyof Requirements;
const FOUR_LEVELS: Need[] = ['witness', 'photos', 'seal', 'count'];

function needsOf(entry: EntryOutline, policy: Pick<Policy, 'countNeedsWitness'>): Need[] {
  switch (entry.type) {
    case 'received':
    case 'administered':
    case 'dispensed':
      return [];
    case 'transfer_out':
    case 'transfer_in':
    case 'disposed':
      return FOUR_LEVELS;
    case 'wasted':
      // A remainder is in a syringe: its scans are the badges, and its count is the amount.
      return entry.doseId ? ['witness', 'photos', 'reason'] : [...FOUR_LEVELS, 'reason'];
    case 'broken':
      return ['witness', 'seal', 'reason'];
    case 'lost':
      return ['witness', 'reason'];
    case 'expired':
      return ['admin'];
    case 'count':
      return policy.countNeedsWitness ? ['witness', 'count'] : ['count'];
    case 'seal_replaced':
      return ['witness', 'count', 'reason'];
    case 'split':
      return ['witness', 'seal'];
    case 'packed':
      return ['witness'];
    case 'amended':
      return (entry.lotNo ?? entry.expiry ?? entry.amount) === undefined ? [] : ['witness'];
  }
}

export function requirementsOf(
  entries: readonly EntryOutline[],
  policy: Pick<Policy, 'countNeedsWitness'>,
): Requirements {
  const required = {
    witness: false,
    photos: false,
    seal: false,
    count: false,
    reason: false,
    admin: false,
  };
  for (const entry of entries) {
    for (const need of needsOf(entry, policy)) required[need] = true;
  }
  return required;
}

import { dateIn } from '../time';

import type { Measure, Tally } from './measures';
import { monthStart } from './months';
import { type Background, type ObservedEvent, occasionsIn, restsOnWitness } from './observe';
import type { Pairing } from './witnesses';

interface PersonMonth {
  staffId: string;
  month: string;
}

export interface MonthlySums {
  tallies: (PersonMonth & Tally & { measure: Measure })[];
  pairings: (PersonMonth & Pairing)[];
  hits: (PersonMonth & { measure: Measure; eventId: string })[];
}

/** Sums whole actions by person and month. The sums of two sets of actions add up to those of both. */
export function monthlySums(
  actions: Iterable<readonly ObservedEvent[]>,
  timeZone: string,
  background: Background,
): MonthlySums {
  const tallies = new Map<string, MonthlySums['tallies'][number]>();
  const pairings = new Map<string, MonthlySums['pairings'][number]>();
  const hits: MonthlySums['hits'] = [];

  function pairing(month: string, staffId: string, otherId: string): Pairing {
    const key = month + staffId + otherId;
    const row = pairings.get(key) ?? { month, staffId, otherId, witnessed: 0, routine: 0 };
    pairings.set(key, row);
    return row;
  }

  for (const action of actions) {
    if (!action[0]) continue;
    const { actorId, witnessId, effectiveAt } = action[0];
    const month = monthStart(dateIn(timeZone, effectiveAt));

    for (const { staffId, measure, hit } of occasionsIn(action, background)) {
      const key = month + staffId + measure;
      const tally = tallies.get(key) ?? { month, staffId, measure, hits: 0, occasions: 0 };
      tallies.set(key, tally);
      tally.occasions += 1;
      if (!hit) continue;
      tally.hits += 1;
      hits.push({ month, staffId, measure, eventId: hit.id });
    }

    if (!witnessId) continue;
    if (action.some(restsOnWitness)) {
      pairing(month, actorId, witnessId).witnessed += 1;
    } else if (action.some(isRoutine)) {
      pairing(month, actorId, witnessId).routine += 1;
      pairing(month, witnessId, actorId).routine += 1;
    }
  }
  return { tallies: [...tallies.values()], pairings: [...pairings.values()], hits };
}

// Not a reseal: one follows each waste from a sealed box, and would make its witness look like a partner.
function isRoutine({ type }: ObservedEvent): boolean {
  return type === 'count' || type === 'transfer_out' || type === 'transfer_in';
}

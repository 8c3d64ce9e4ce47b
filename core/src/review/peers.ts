// Sets each person's rate beside a group's. Honest people differ, so the question is never whether a
// rate is the group's own, but whether it could be one more from the spread of rates in that group.
import { betaBinomialTail } from './betaBinomial';
import type { Tally } from './measures';

/** Standard deviation of the log odds. However alike peers look, half to double their odds is ordinary. */
const LEAST_SPREAD = 0.4;
const MOST_CORRELATION = 0.9;
const LEAST_PEER_OCCASIONS = 10;
const EXTREME = { chance: 1e-4, mostOfGroup: 0.1 };

export interface Comparison {
  peers: number;
  peerRate: number;
  /** Of a figure at least this high, for someone like the peers. */
  chance: number;
}

/** Sums from which one person can be taken out without going over the others again. */
interface Pool extends Tally {
  people: number;
  hitsTimesRate: number;
  squaredOccasions: number;
}

const NOBODY: Pool = { people: 0, hits: 0, occasions: 0, hitsTimesRate: 0, squaredOccasions: 0 };

function pooled(pool: Pool, { hits, occasions }: Tally, sign: 1 | -1): Pool {
  return {
    people: pool.people + sign,
    hits: pool.hits + sign * hits,
    occasions: pool.occasions + sign * occasions,
    hitsTimesRate: pool.hitsTimesRate + (sign * hits ** 2) / occasions,
    squaredOccasions: pool.squaredOccasions + sign * occasions ** 2,
  };
}

/** How much more the people's rates differ than sampling explains, by the method of moments. */
function correlationIn({ people, hits, occasions, hitsTimesRate, squaredOccasions }: Pool): number {
  const rate = hits / occasions;
  const weight = occasions - squaredOccasions / occasions - (people - 1);
  if (people < 2 || rate === 0 || rate === 1 || weight <= 0) return 0;
  const chiSquared = (hitsTimesRate - hits * rate) / (rate * (1 - rate));
  return (chiSquared - (people - 1)) / weight;
}

function chanceOf(tally: Tally, peers: Pool, seenCorrelation: number): number {
  const mean = (peers.hits + 0.5) / (peers.occasions + 1);
  if (peers.people === 0 || tally.hits <= mean * tally.occasions) return 1;
  const between = Math.max(seenCorrelation, LEAST_SPREAD ** 2 * mean * (1 - mean));
  // The mean is itself an estimate, and the less certain the fewer peers and occasions it rests on.
  const doubt =
    (between * peers.squaredOccasions) / peers.occasions ** 2 + 1 / (peers.occasions + 2);
  const size = 1 / Math.min(between + doubt, MOST_CORRELATION) - 1;
  return betaBinomialTail(tally, mean * size, (1 - mean) * size);
}

/** Gives a function that compares one of the group's tallies with the rest, if they are enough. */
export function comparerFor(group: readonly Tally[]): (tally: Tally) => Comparison | undefined {
  const everyone = group.reduce<Pool>((pool, tally) => pooled(pool, tally, 1), NOBODY);
  // A few extreme figures would widen the spread until they hid each other, so they are nobody's peers.
  const extremes = group
    .map((tally) => ({ tally, chance: chanceOf(tally, pooled(everyone, tally, -1), 0) }))
    .filter(({ chance }) => chance < EXTREME.chance)
    .sort((a, b) => a.chance - b.chance)
    .slice(0, Math.floor(group.length * EXTREME.mostOfGroup))
    .map(({ tally }) => tally);
  const ordinary = extremes.reduce<Pool>((pool, tally) => pooled(pool, tally, -1), everyone);

  return (tally) => {
    const peers = extremes.includes(tally) ? ordinary : pooled(ordinary, tally, -1);
    if (peers.occasions < LEAST_PEER_OCCASIONS) return undefined;
    return {
      peers: peers.people,
      peerRate: peers.hits / peers.occasions,
      chance: chanceOf(tally, peers, correlationIn(peers)),
    };
  };
}

import type { ReviewedPerson, ReviewFigure } from '../contract/review';
import { groupBy } from '../stock/balances';
import type { Role, UnitType } from '../vocabulary';
import { naturalOrder } from '../words/search';

import {
  HANDFUL,
  isRaised,
  type Measure,
  MEASURES,
  type Reading,
  READINGS,
  type Tally,
} from './measures';
import { comparerFor, type Comparison } from './peers';
import { type Circle, favouredWitness, showsPartners } from './witnesses';

const LEAST_OCCASIONS = 10;
const LEAST_PEERS_IN_ROLE = 5;
/** The chance that anyone honest stands out in a whole review. Its comparisons share it equally. */
const FALSE_ALARM_CHANCE = 0.05;
const ABOVE_PEERS_CHANCE = 0.01;
const LEAST_WITNESS_SHARE = 0.4;
const CREWED: readonly UnitType[] = ['ambulance', 'engine', 'vehicle', 'station'];
const NO_CIRCLE: Circle = { pairings: [], witnessed: 0, routine: 0 };

/** A person, and what they did in the range. */
export interface Conduct {
  id: string;
  name: string;
  role: Role;
  unit: { id: string; type: UnitType } | null;
  tallies: Partial<Record<Measure, Tally>>;
  circle: Circle | null;
}

interface Sample extends Tally {
  person: Conduct;
  measure: Measure;
  witnessId: string | null;
  /** Samples that were counted in different ways are never each other's peers. */
  method: string;
  comparison?: Comparison;
}

function sampleOf(person: Conduct, measure: Measure, crews: Map<string, string>): Sample {
  const { hits = 0, occasions = 0 } = person.tallies[measure] ?? {};
  const sample = { person, measure, hits, occasions, witnessId: null, method: measure };
  if (measure !== 'sameWitness') return sample;

  const { id } = person;
  const circle = person.circle ?? NO_CIRCLE;
  const witness = favouredWitness(
    circle,
    (other) => crews.has(id) && crews.get(id) === crews.get(other),
  );
  return {
    ...sample,
    hits: witness?.witnessed ?? 0,
    witnessId: witness?.otherId ?? null,
    method: showsPartners(circle) ? 'sameWitness, partners known' : measure,
  };
}

/** Peers are those of the same role, or everyone where the role has too few. */
function compare(samples: Sample[]): void {
  for (const inRole of groupBy(samples, ({ person }) => person.role).values()) {
    const comparisonOf = comparerFor(inRole.length > LEAST_PEERS_IN_ROLE ? inRole : samples);
    for (const sample of inRole) sample.comparison = comparisonOf(sample);
  }
}

function readingOf({ measure, hits, occasions, comparison }: Sample, threshold: number): Reading {
  if (occasions === 0) return 'tooFew';
  if (!comparison) return 'noPeers';
  // Somebody has to be the most frequent witness, so a small share says nothing.
  const isSmallShare = measure === 'sameWitness' && hits < occasions * LEAST_WITNESS_SHARE;
  if (isSmallShare || comparison.chance > ABOVE_PEERS_CHANCE)
    return occasions < LEAST_OCCASIONS ? 'tooFew' : 'usual';
  if (hits <= HANDFUL) return 'tooFew';
  return comparison.chance <= threshold ? 'standsOut' : 'above';
}

function figureOf(sample: Sample, threshold: number): ReviewFigure {
  const { measure, hits, occasions, witnessId, comparison = null } = sample;
  return { measure, hits, occasions, witnessId, comparison, reading: readingOf(sample, threshold) };
}

/** Those with a raised figure come first, the least likely at the top. Nobody else is ranked. */
export function reviewOf(people: readonly Conduct[]): ReviewedPerson[] {
  const crews = new Map(
    people.flatMap(({ id, unit }) => (unit && CREWED.includes(unit.type) ? [[id, unit.id]] : [])),
  );
  const samples = people
    .filter(({ tallies }) => Object.keys(tallies).length > 0)
    .flatMap((person) => MEASURES.map((measure) => sampleOf(person, measure, crews)));
  const measured = samples.filter(({ occasions }) => occasions > 0);
  for (const alike of groupBy(measured, ({ method }) => method).values()) compare(alike);
  const threshold = FALSE_ALARM_CHANCE / measured.filter(({ comparison }) => comparison).length;

  return [...groupBy(samples, ({ person }) => person)]
    .map(([{ id, name, role }, own]) => {
      const figures = own.map((sample) => figureOf(sample, threshold));
      const reading =
        READINGS.find((some) => figures.some((figure) => figure.reading === some)) ?? 'tooFew';
      const surprise = figures
        .filter(isRaised)
        .reduce((sum, { comparison }) => sum - Math.log(comparison?.chance ?? 1), 0);
      return { person: { id, name, role, reading, figures }, surprise };
    })
    .sort(
      (a, b) =>
        Number(b.person.reading === 'standsOut') - Number(a.person.reading === 'standsOut') ||
        b.surprise - a.surprise ||
        naturalOrder(a.person.name, b.person.name),
    )
    .map(({ person }) => person);
}

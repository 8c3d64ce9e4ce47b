import { expect, test } from 'vitest';

import { betaBinomialTail } from '../../src/review/betaBinomial';
import { isRaised } from '../../src/review/measures';
import { reviewOf } from '../../src/review/review';

import { reviewOfWorld } from './reviewOfWorld';
import { generateYear, PATTERNS } from './year';

const SEEDS = [1001, 1002, 1003, 1004];

test.each(SEEDS)(
  'in year %i, the three diverters are in the top five, and a bad week is not',
  (seed) => {
    const patterns = [0, 1, 3].map((step) => PATTERNS[(seed + step) % PATTERNS.length]);
    const { world, planted, newcomer } = generateYear(seed, patterns);
    const review = reviewOfWorld(world);

    expect(review).toHaveLength(40);
    const top = review
      .slice(0, 5)
      .flatMap(({ id, figures }) =>
        figures.filter(isRaised).map(({ measure }) => ({ id, measure })),
      );
    expect(top).toEqual(expect.arrayContaining(planted));

    const unlucky = review.find(({ id }) => id === newcomer.id);
    expect(unlucky.figures).toContainEqual(
      expect.objectContaining({ measure: 'breakage', hits: 5, occasions: 5 }),
    );
    expect(unlucky.figures.filter(isRaised)).toEqual([]);
  },
);

const person = (name: string, tallies, fields = {}) => ({
  id: name,
  name,
  role: 'field',
  unit: null,
  circle: null,
  tallies,
  ...fields,
});
const breaks = (name: string, hits: number, occasions: number) =>
  person(name, { breakage: { hits, occasions } });
const many = (length: number, make) =>
  Array.from({ length }, (_, index) => make(`Peer ${index}`, index));
const standingOut = (...people) =>
  reviewOf(people.flat())
    .filter(({ reading }) => reading === 'standsOut')
    .map(({ name }) => name);

test('half as much again as the peers is ordinary, however large the sample', () => {
  const peers = many(30, (name) => breaks(name, 1000, 50_000));
  expect(standingOut(peers, breaks('Busy', 1500, 50_000))).toEqual([]);
});

test('a figure that stands out among peers who are alike does not among peers who differ', () => {
  const subject = breaks('Subject', 30, 200);
  expect(
    standingOut(
      subject,
      many(30, (name) => breaks(name, 6, 200)),
    ),
  ).toEqual(['Subject']);
  expect(
    standingOut(
      subject,
      many(30, (name, index) => breaks(name, [0, 1, 3, 8, 18][index % 5], 200)),
    ),
  ).toEqual([]);
});

test('the more people are compared, the more it takes to stand out', () => {
  const peers = (length) => many(length, (name) => breaks(name, 4, 200));
  expect(standingOut(breaks('Subject', 17, 200), peers(20))).toEqual(['Subject']);
  expect(standingOut(breaks('Subject', 17, 200), peers(2000))).toEqual([]);
});

test('three people with the same habit do not hide each other', () => {
  const three = ['A', 'B', 'C'].map((name) => breaks(name, 40, 200));
  expect(
    standingOut(
      three,
      many(37, (name) => breaks(name, 3, 200)),
    ),
  ).toEqual(['A', 'B', 'C']);
});

test('a witness who shares the ambulance or the routine work is a partner, and one who only sees waste is not', () => {
  const witnessedBy = (name, otherId, witnessed, routine, fields = {}) =>
    person(
      name,
      { sameWitness: { hits: 60, occasions: 60 } },
      {
        circle: { witnessed: 60, routine: 200, pairings: [{ otherId, witnessed, routine }] },
        ...fields,
      },
    );
  const [rig, ward] = [
    { unit: { id: 'rig', type: 'ambulance' } },
    { unit: { id: 'ward', type: 'cabinet' } },
  ];
  const names = standingOut(
    many(36, (name) => witnessedBy(name, 'anyone', 5, 2)),
    [person('mate', {}, rig), person('colleague', {}, ward)],
    witnessedBy('Same ambulance', 'mate', 60, 0, rig),
    witnessedBy('Counts together', 'colleague', 58, 80),
    witnessedBy('Only for waste', 'colleague', 45, 10, ward),
  );
  expect(names).toEqual(['Only for waste']);
});

test('the beta-binomial tail agrees with its closed forms', () => {
  // Beta(1, 1) makes every count as likely, and Beta(2, 1) weighs each k by k + 1.
  expect(betaBinomialTail({ hits: 90, occasions: 99 }, 1, 1)).toBeCloseTo(0.1, 7);
  expect(betaBinomialTail({ hits: 8, occasions: 9 }, 2, 1)).toBeCloseTo(19 / 55, 7);
  expect(betaBinomialTail({ hits: 9, occasions: 10 }, 1e6, 1e6)).toBeCloseTo(11 / 1024, 6);
});

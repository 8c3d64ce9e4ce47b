import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { World } from '../../core/test/custody/world';
import { numberRange } from '../../src/screens/receive/numberRange';
import { withSeals } from '../../src/screens/witnessing/logic/entries';
import { UNTOUCHED } from '../../src/screens/witnessing/logic/flowState';
import { progressOf } from '../../src/screens/witnessing/logic/progress';
import { attest, statementText } from '../../src/screens/witnessing/logic/statement';
import { placeOf } from '../../src/screens/witnessing/logic/stock';
import { nextQuestion, NO_TALLY } from '../../src/screens/witnessing/logic/tally';

const COUNTER = { role: 'Counter', statement: ({ counted }) => attest`I counted ${counted}.` };

function receive(world, { qty, ...fields }) {
  return world.act(world.receipt(world.newId(), qty, fields)).changes.items[0];
}

function progressIn(world, entries, tally = NO_TALLY, count = {}) {
  const plan = { outline: [], entries, count, actor: COUNTER, witness: COUNTER };
  const state = { ...UNTOUCHED, tally, idFor: (key) => key };
  const facts = world.facts('chief', world.now);
  return progressOf(plan, state, facts, facts);
}

/** Answers each of the flow's questions from what is really on the shelf, by item id. */
function countShelf(world, entries, shelf, count?) {
  const tally = structuredClone(NO_TALLY);
  const rounds = [];
  const { expected } = progressIn(world, entries, tally, count);
  for (let asked; (asked = nextQuestion(expected, tally)); rounds.push(asked.round)) {
    for (const { key } of asked.lines) {
      tally[asked.round][key] = expected
        .filter(({ itemId, drugId }) => key === itemId || key === drugId)
        .reduce((sum, { itemId }) => sum + shelf[itemId], 0);
    }
  }
  return { rounds, ...progressIn(world, entries, tally, count) };
}

const countOf = (item) => ({ type: 'count', ...placeOf(item) });

describe('a blind count', () => {
  test('opens a discrepancy on just the items that are off, in each drug whose total is off', () => {
    const pocket = fc.record({
      drugId: fc.constantFrom('fentanyl', 'hydromorphone', 'oxycodone'),
      qty: fc.integer({ min: 2, max: 30 }),
      off: fc.constantFrom(0, 0, 0, -1, -2, 1),
    });
    fc.assert(
      fc.property(fc.array(pocket, { minLength: 1, maxLength: 8 }), (pockets) => {
        const world = new World();
        const stock = pockets.map(({ off, ...fields }) => ({ ...receive(world, fields), off }));
        const shelf = Object.fromEntries(
          stock.map(({ id, qtyUnits, off }) => [id, qtyUnits + off]),
        );
        const totalOff = (drugId) =>
          stock.reduce((sum, item) => sum + (item.drugId === drugId ? item.off : 0), 0);

        const { changes } = countShelf(world, stock.map(countOf), shelf);
        expect(changes.discrepancies.map(({ itemId, counted }) => [itemId, counted])).toEqual(
          stock
            .filter(({ off, drugId }) => off && totalOff(drugId))
            .map(({ id }) => [id, shelf[id]]),
        );
      }),
      { seed: 47 },
    );
  });

  test('keeps a first figure that the second puts right', () => {
    const world = new World();
    const entries = [countOf(receive(world, { qty: 10 }))];
    const tally = { ...NO_TALLY, first: { fentanyl: 9 } };
    expect(progressIn(world, entries, tally).counts).toEqual([]);

    const recounted = progressIn(world, entries, { ...tally, again: { fentanyl: 10 } });
    expect(recounted.entries).toMatchObject([{ countedQty: 10, firstCountedQty: 9 }]);
    expect(recounted.changes.discrepancies).toEqual([]);
  });

  test('leaves an entry’s own note unchanged', () => {
    const world = new World();
    const bag = receive(world, { qty: 10 });
    const waste = { type: 'wasted', ...placeOf(bag), qty: 1, note: 'Cloudy' };
    const { entries } = countShelf(world, [waste], { [bag.id]: 9 });
    expect(entries).toMatchObject([{ countedQty: 9, note: 'Cloudy' }]);
  });

  test('is asked for again when a dose moves the book after it', () => {
    const world = new World();
    const bag = receive(world, { qty: 10 });
    const tally = { ...NO_TALLY, first: { fentanyl: 10 } };
    world.act([{ type: 'administered', ...placeOf(bag), qty: 1 }]);

    const { expected } = progressIn(world, [countOf(bag)], tally);
    expect(nextQuestion(expected, tally)?.round).toBe('again');
    expect(nextQuestion(expected, { ...tally, first: { fentanyl: 9 } })).toBeNull();
  });

  test('back-counts a fill that spans two bottles with one figure', () => {
    const world = new World();
    const [ending, next] = [20, 100].map((qty) => receive(world, { drugId: 'oxycodone', qty }));
    const entries = [
      { type: 'dispensed', ...placeOf(ending), qty: 20 },
      { type: 'dispensed', ...placeOf(next), qty: 10 },
    ];
    const counted = countShelf(world, entries, { [ending.id]: 0, [next.id]: 90 }, { always: true });
    expect(counted.rounds).toEqual(['first']);
    expect(counted.entries).toMatchObject([{ countedQty: 0 }, { countedQty: 90 }]);
    expect(statementText(counted.actor.statement)).toBe('I counted 90 tablets of oxycodone.');
  });
});

test('a split-off part is recorded as typed when its source’s seal was typed', () => {
  const world = new World();
  const tray = receive(world, { qty: 25 });
  const seals = { [tray.id]: { code: tray.bagSeal, typed: true } };
  const [, transfer] = withSeals(world.facts('chief', world.now), seals, [
    { type: 'split', ...placeOf(tray), qty: 4, newItemId: 'part', newSeal: 'VT-1' },
    { type: 'transfer_out', ...placeOf(tray), itemId: 'part' },
  ]);
  expect(transfer).toMatchObject({ scannedSeal: 'VT-1', sealTyped: true });
});

test('filling a box from a tray asks for the tray’s seal and the box’s count', () => {
  const world = new World();
  const tray = receive(world, { qty: 25 });
  const part = { ...placeOf(tray), itemId: 'part' };
  const entries = [
    { type: 'split', ...placeOf(tray), qty: 4, newItemId: 'part', newSeal: 'VT-1' },
    { type: 'packed', ...part, kitId: 'box1' },
    { type: 'seal_replaced', ...part, kitId: 'box1', newSeal: '48191', note: 'Packed' },
  ];
  const packed = countShelf(world, entries, { part: 4 });
  expect(packed.toScan).toMatchObject([{ id: tray.id }]);
  expect(packed.changes.kits).toMatchObject([{ seal: '48191', itemIds: ['part'] }]);
  expect(statementText(packed.witness.statement)).toBe('I counted 4 vials of fentanyl.');
  expect(statementText(packed.actor.statement)).not.toMatch(/\d/);
});

describe('a range of control numbers', () => {
  test.each([
    ['F-0099', 'F-0101', ['F-0099', 'F-0100', 'F-0101']],
    ['F-0099', '100', ['F-0099', 'F-0100']],
    [' 27A-9 ', '27a-10', ['27A-9', '27A-10']],
    ['7', '7', ['7']],
    [
      '12345678901234567891',
      '12345678901234567892',
      ['12345678901234567891', '12345678901234567892'],
    ],
  ])('runs from %s to %s', (first, last, numbers) => {
    expect(numberRange(first, last)).toEqual({ numbers, problems: {} });
  });

  test.each([
    ['F', 'F-2', 'firstNo'],
    ['F-1', '', 'lastNo'],
    ['F-1', 'G-5', 'lastNo'],
    ['F-5', 'F-4', 'lastNo'],
    ['1', '999999999', 'lastNo'],
  ])('from "%s" to "%s" is refused beside %s', (first, last, field) => {
    expect(numberRange(first, last)).toEqual({
      numbers: [],
      problems: { [field]: expect.any(String) },
    });
  });
});

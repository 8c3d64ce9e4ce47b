import { expect, test } from 'vitest';

import { kitStatus } from '../src/stock/kitStatus';
import { shortfalls } from '../src/stock/par';
import { pickList } from '../src/stock/picking';
import { isRecalled } from '../src/stock/recalls';

import { answer, World } from './custody/world';

const TODAY = '2027-01-07';

function createWorldWithRecall() {
  const world = new World();
  world.act([
    world.receipt('recalled', 5, { lotNo: 'R1', expiry: '2027-06-30' }),
    world.receipt('usable', 5, { lotNo: 'U1', expiry: '2029-01-31' }),
  ]);
  world.recallLot('fentanyl', 'R1');
  return world;
}

test.each([
  ['fentanyl', 'r1', true],
  ['fentanyl', 'R10', false],
  ['oxycodone', 'R1', false],
])('with fentanyl lot R1 recalled, isRecalled of %s lot %s is %s', (drugId, lotNo, expected) => {
  expect(isRecalled({ drugId, lotNo }, createWorldWithRecall().drugs)).toBe(expected);
});

test('a pick list skips a recalled lot, even when that leaves it short', () => {
  const { items, drugs } = createWorldWithRecall();
  expect(pickList([{ drugId: 'fentanyl', qty: 7 }], items.values(), drugs, TODAY)).toMatchObject({
    picks: [{ item: { id: 'usable' }, qty: 5 }],
    unmet: [{ qty: 2 }],
  });
});

test('a recalled lot does not count toward par', () => {
  const { items, drugs } = createWorldWithRecall();
  const par = [{ drugId: 'fentanyl', qty: 10 }];
  expect(shortfalls(par, [...items.values()], drugs, TODAY)).toMatchObject([{ onHand: 5, qty: 5 }]);
});

test('a kit that holds a recalled lot has the condition "recalled"', () => {
  const world = createWorldWithRecall();
  world.act(world.entry('packed', 'recalled', { kitId: 'box1' }));
  expect(kitStatus(world.kits.get('box1'), world, world.now).condition).toBe('recalled');
});

test.each(['administered', 'dispensed'])('a recalled lot can still be recorded as %s', (type) => {
  const world = createWorldWithRecall();
  expect(answer(world.act(world.entry(type, 'recalled', { qty: 1 })))).toBe('recorded');
  expect(world.items.get('recalled')).toMatchObject({ qtyUnits: 4, state: 'in_stock' });
});

import { expect, test } from 'vitest';

import { countables } from '../../src/stock/deadlines';
import { kitStatus } from '../../src/stock/kitStatus';
import { unitsBelowPar } from '../../src/stock/par';
import { pickList } from '../../src/stock/picking';
import { addHours } from '../../src/time';

import { answer, World, worldWithBag } from './world';

const reseal = (world, newSeal, fields) =>
  ['a', 'b'].map((id) => world.counted('seal_replaced', id, { kitId: 'box1', newSeal, ...fields }));

function worldWithBox() {
  const world = new World();
  world.act([world.receipt('a', 4), world.receipt('b', 1, { drugId: 'hydromorphone' })]);
  world.act([
    ...['a', 'b'].map((id) => world.entry('packed', id, { kitId: 'box1' })),
    ...reseal(world, 'K-1'),
  ]);
  return world;
}

test('a kit is packed and sealed in one action, and its items keep their labels', () => {
  const world = worldWithBox();
  expect(world.kits.get('box1')).toMatchObject({
    seal: 'K-1',
    opened: false,
    itemIds: ['a', 'b'],
    custodianId: 'chief',
  });
  expect(world.items.get('a').bagSeal).toBe('S-a');
  expect(world.events.flatMap((event) => event.flags)).toEqual([]);
});

test("a kit moves whole, on the kit's own seal, quarantined stock included", () => {
  const world = worldWithBox();
  expect(answer(world.act(world.handOver('a')))).toBe('refused kit_incomplete');
  expect(answer(world.act(world.handOver(['a', 'b'], { scannedSeal: 'S-a' })))).toBe(
    'refused wrong_seal',
  );
  world.act(world.entry('count', 'a', { countedQty: 3 }));
  expect(answer(world.act(world.handOver(['a', 'b'])))).toBe('recorded');
  expect(world.kits.get('box1')).toMatchObject({
    unitId: 'medic1',
    custodianId: 'ann',
    inTransit: false,
  });
});

test('a wrong kit seal is flagged on the reseal', () => {
  const world = worldWithBox();
  const { events } = world.act(reseal(world, 'K-2', { scannedSeal: 'K-7' })).changes;
  expect(events.map((event) => event.flags)).toEqual([['seal_mismatch'], ['seal_mismatch']]);
  expect(world.kits.get('box1').seal).toBe('K-2');
});

test('a dose opens the kit, and an emptied item leaves it', () => {
  const world = worldWithBox();
  world.act(world.entry('administered', 'b', { qty: 1, amount: 1 }));
  expect(world.kits.get('box1')).toMatchObject({ opened: true, itemIds: ['a'] });
});

test('a split makes a linked item of the same lot, and never takes all', () => {
  const world = worldWithBag();
  const split = (qty) =>
    answer(world.act(world.entry('split', 'bag', { qty, newItemId: 'part', newSeal: 'S-part' })));
  expect([split(10), split(11), split(4)]).toEqual([
    'refused split_takes_all',
    'refused below_zero',
    'recorded',
  ]);
  expect(world.items.get('part')).toMatchObject({ qtyUnits: 4, lotNo: 'L1', eventCount: 1 });
  expect(world.events.slice(-2).map(({ delta, details }) => [delta, details.linkedItemId])).toEqual(
    [
      [-4, 'part'],
      [4, 'bag'],
    ],
  );
});

test('a count falls due around its hour, and a kit shows its most pressing condition', () => {
  const world = worldWithBox();
  const holdings = { units: [], kits: [...world.kits.values()], items: [...world.items.values()] };
  const after = (hours) =>
    countables(holdings, world.company.policy, addHours(world.now, hours))[0].status;
  expect([after(21), after(23), after(25), after(27)]).toEqual([
    'counted',
    'due',
    'due',
    'overdue',
  ]);

  const kit = { ...world.kits.get('box1'), par: [{ drugId: 'fentanyl', qty: 6 }] };
  expect(kitStatus(kit, world, world.now)).toMatchObject({
    condition: 'below_par',
    shortfalls: [{ qty: 2 }],
  });
  expect(kitStatus(kit, world, addHours(world.now, 27)).condition).toBe('overdue');
});

test('a pick list takes usable stock, earliest expiry first, and says what it cannot meet', () => {
  const world = new World();
  const expiries = {
    late: '2029-01-31',
    soon: '2027-06-30',
    past: '2027-01-06',
    doubted: '2027-02-28',
  };
  world.act(Object.entries(expiries).map(([id, expiry]) => world.receipt(id, 5, { expiry })));
  world.act(world.entry('count', 'doubted', { countedQty: 4 }));

  const { picks, unmet } = pickList(
    [3, 4, 5].map((qty) => ({ drugId: 'fentanyl', qty })),
    world.items.values(),
    world.drugs,
    '2027-01-07',
  );
  expect(picks.map(({ item, qty, whole }) => [item.id, qty, whole])).toEqual([
    ['soon', 3, false],
    ['soon', 2, true],
    ['late', 2, false],
    ['late', 3, true],
  ]);
  expect(unmet).toEqual([{ drugId: 'fentanyl', qty: 2 }]);
});

test('stock on its way counts towards the par of where it is going', () => {
  const world = worldWithBag();
  const units = [{ id: 'medic2', active: true, par: [{ drugId: 'fentanyl', qty: 12 }] }];
  const lacking = () =>
    unitsBelowPar(units, world.items.values(), world.drugs, '2027-01-07')[0].shortfalls[0].qty;
  expect(lacking()).toBe(12);
  world.act(world.counted('transfer_out', 'bag', { toUnitId: 'medic2' }));
  expect(lacking()).toBe(2);
});

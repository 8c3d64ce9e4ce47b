import { shortfalls } from '@vialtrail/core/stock/par';
import { pickList } from '@vialtrail/core/stock/picking';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { answer, World, worldWithBag } from '../../core/test/custody/world';
import { getDrawOrder } from '../../src/screens/dispensing/shelf';
import { packInto } from '../../src/screens/kits/kitEntries';
import { drawPicks } from '../../src/screens/picking/draw';
import { deliveriesFor } from '../../src/screens/restock/deliveries';
import { countOver } from '../../src/screens/witnessing/logic/entries';
import { rehearse } from '../../src/screens/witnessing/logic/rehearse';
import { placeOf } from '../../src/screens/witnessing/logic/stock';

const TODAY = '2027-01-07';
const total = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

const shelves = fc.array(
  fc.record({
    qty: fc.integer({ min: 1, max: 8 }),
    expiry: fc.constantFrom('2026-12-31', '2027-03-31', '2028-03-31'),
    toStaffId: fc.constantFrom('chief', 'deputy'),
  }),
  { minLength: 1, maxLength: 6 },
);

function stocked(bags) {
  const world = new World();
  for (const { qty, ...fields } of bags) world.act(world.receipt(world.newId(), qty, fields));
  const inDate = total(
    bags.filter(({ expiry }) => expiry >= TODAY),
    'qty',
  );
  return { world, stock: [...world.items.values()], inDate };
}

test('one action fills a kit as far as the in-date stock goes, wherever the kit is', () => {
  fc.assert(
    fc.property(shelves, fc.integer({ min: 1, max: 20 }), fc.boolean(), (bags, par, isOut) => {
      const { world, stock, inDate } = stocked(bags);
      fc.pre(inDate > 0);
      if (isOut) {
        world.act(
          world.receipt('old', 1, { drugId: 'oxycodone', toUnitId: 'medic1', toStaffId: 'ann' }),
        );
        world.act(world.entry('packed', 'old', { kitId: 'box1' }));
      }
      const wants = [{ drugId: 'fentanyl', qty: par }];
      const { splits, parts } = drawPicks(
        pickList(wants, stock, world.drugs, TODAY).picks,
        world.newId,
      );
      const added = parts.map(({ item }) => item);
      const { entries, packed } = packInto(world.kits.get('box1'), added, 'ann');
      const seals = new Map([...stock, ...added].map(({ id, bagSeal }) => [id, bagSeal]));
      const counts = new Map(added.map(({ id, qtyUnits }) => [id, qtyUnits]));
      const signed = [...splits, ...entries].map((entry) => ({
        ...entry,
        scannedSeal: seals.get(entry.itemId),
        countedQty: counts.get(entry.itemId),
      }));

      expect(answer(world.act(signed))).toBe('recorded');
      expect(world.open).toEqual([]);
      const inside = packed.map(({ id }) => world.items.get(id));
      expect(inside.map(placeOf)).toEqual(packed.map(placeOf));
      expect(world.kits.get('box1').unitId).toBe(isOut ? 'medic1' : 'vault');
      expect(total(shortfalls(wants, inside, world.drugs, TODAY), 'qty')).toBe(
        Math.max(0, par - inDate),
      );
    }),
    { seed: 50 },
  );
});

test('a pick list gives no vial to two units, and accounts for all that each lacks', () => {
  fc.assert(
    fc.property(
      shelves,
      fc.array(fc.integer({ min: 1, max: 12 }), { maxLength: 4 }),
      (bags, needs) => {
        const { world, stock, inDate } = stocked(bags);
        const low = needs.map((qty, id) => ({
          unit: { id },
          shortfalls: [{ drugId: 'fentanyl', qty }],
        }));
        const deliveries = deliveriesFor(low, stock, world.drugs, TODAY);

        expect(deliveries.map(({ picks, unmet }) => total([...picks, ...unmet], 'qty'))).toEqual(
          needs,
        );
        const picks = deliveries.flatMap((delivery) => delivery.picks);
        expect(total(picks, 'qty')).toBe(
          Math.min(
            inDate,
            needs.reduce((sum, qty) => sum + qty, 0),
          ),
        );
        for (const item of stock)
          expect(
            total(
              picks.filter((pick) => pick.item === item),
              'qty',
            ),
          ).toBeLessThanOrEqual(item.qtyUnits);
      },
    ),
    { seed: 51 },
  );
});

test('a fill continues into the next bottle that is not recalled', () => {
  const { world, stock } = stocked(['L1', 'L2', 'L3'].map((lotNo) => ({ qty: 5, lotNo })));
  world.recallLot('fentanyl', 'L2');
  const order = getDrawOrder(stock[0], stock, world.drugs);
  expect(order.map(({ lotNo }) => lotNo)).toEqual(['L1', 'L3']);
});

test('a fill that starts from a recalled bottle continues into the rest of its lot', () => {
  const { world, stock } = stocked([{ qty: 5 }, { qty: 5 }]);
  world.recallLot('fentanyl', 'L1');
  expect(getDrawOrder(stock[0], stock, world.drugs)).toEqual(stock);
});

test.each([
  { planned: 10, counted: 10, left: 0, found: [] },
  { planned: 10, counted: 9, left: 1, found: [0] },
  { planned: 10, counted: 11, left: 0, found: [1] },
  { planned: 10, counted: 0, left: 10, found: [0] },
  { planned: 4, counted: 9, left: 6, found: [5] },
])(
  'disposing of $planned from a bag of 10 that is counted at $counted leaves $left',
  ({ planned, counted, left, found }) => {
    const world = worldWithBag();
    const entry = world.counted('disposed', 'bag', {
      id: 'entry',
      qty: planned,
      method: 'destroyed',
    });
    const { events } = worldWithBag().act(entry).changes;
    const tally = { first: { fentanyl: counted }, again: { fentanyl: counted }, byItem: {} };

    expect(answer(world.act(countOver([entry], () => true, events, tally).entries))).toBe(
      'recorded',
    );
    expect(world.items.get('bag').qtyUnits).toBe(left);
    expect(world.open.map((discrepancy) => discrepancy.counted)).toEqual(found);
  },
);

test('an action that the server would find too large is refused before anyone counts', () => {
  const world = worldWithBag();
  const entries = Array(2001).fill(world.counted('count', 'bag'));
  const decision = rehearse(world.facts('chief', world.now), entries, world.staff.get('chief'));
  expect(answer(decision)).toBe('refused too_many_entries');
});

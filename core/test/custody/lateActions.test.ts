import { expect, test } from 'vitest';

import { answer, World, worldWithBag } from './world';

const dose = (world, itemId = 'bag') =>
  world.entry('administered', itemId, { qty: 1, amount: 100 });

function correctTo(world, countedQty, itemId = 'bag') {
  world.act(world.entry('count', itemId, { countedQty }));
  world.resolve();
}

test('a count that was already acted on is not used again when the book returns to its figure', () => {
  const world = worldWithBag();
  const late = world.action(world.entry('count', 'bag', { countedQty: 11 }), { queued: true });
  correctTo(world, 11);
  world.act(dose(world));
  world.send(late);
  expect(world.open).toMatchObject([{ expected: 10, counted: 11 }]);
  expect(answer(world.resolve())).toBe('refused recount_required');
});

function worldWithKit(quantities) {
  const world = new World();
  const ids = Object.keys(quantities);
  world.act(ids.map((id) => world.receipt(id, quantities[id])));
  world.act(ids.map((id) => world.entry('packed', id, { kitId: 'box1' })));
  world.act(ids.map((id) => world.counted('seal_replaced', id, { kitId: 'box1', newSeal: 'K-1' })));
  return world;
}

test('applying a dose that was written off leaves the last vial in its kit', () => {
  const world = worldWithKit({ bag: 2 });
  const late = world.action(dose(world), { queued: true });
  correctTo(world, 1);
  world.send(late);
  world.resolve({ heldAction: 'apply', countedQty: 1 });
  expect(world.items.get('bag')).toMatchObject({ qtyUnits: 1, kitId: 'box1', writtenOff: 0 });
});

test('applying a waste that was written off does not call its count wrong', () => {
  const world = worldWithBag(1);
  const late = world.action(world.counted('wasted', 'bag', { qty: 1 }), { queued: true });
  correctTo(world, 0);
  world.send(late);
  world.resolve({ heldAction: 'apply', countedQty: 0 });
  expect(world.events.find(({ type }) => type === 'wasted')).toMatchObject({
    expectedQty: 0,
    flags: ['queued', 'applied_after_review'],
  });
});

test("a kit's count stands when a vial has since been given from it", () => {
  const world = worldWithKit({ a: 1, b: 1 });
  const late = world.action(
    ['a', 'b'].map((id) => world.counted('count', id)),
    { queued: true },
  );
  world.keep({});
  world.act(dose(world, 'a'));
  expect(answer(world.send(late))).toBe('recorded');
  expect(world.open).toEqual([]);
});

test('a release that is applied after its acceptance does not put the stock back in transit', () => {
  const world = worldWithBag();
  const [release, acceptance] = world
    .handOver('bag')
    .map((entry) => world.action(entry, { queued: true }));
  world.send(acceptance);
  world.send(release);
  world.resolve({ heldAction: 'apply' });
  world.resolve({ heldAction: 'apply' });
  expect(world.items.get('bag')).toMatchObject({ state: 'in_stock', custodianId: 'ann' });
});

test('a late dose is held after a write-off, even if a fast clock dates it later', () => {
  const world = worldWithBag();
  const late = world.action(dose(world), { queued: true, at: '2027-01-07T16:00:00Z' });
  correctTo(world, 9);
  expect(answer(world.send(late))).toBe('held before_last_resolution');

  world.now = '2027-01-08T09:00:00.000Z';
  expect(answer(world.resolve({ heldAction: 'apply' }))).toBe('refused recount_required');
  world.resolve({ heldAction: 'apply', countedQty: 9 });
  expect(world.items.get('bag').qtyUnits).toBe(9);
});

test("work from a clock that was reset is flagged, and takes the server's time", () => {
  const world = worldWithBag();
  const reset = { queued: true, at: '1970-01-01T00:05:00Z' };
  const { now } = world;
  expect(world.act(dose(world), reset).changes.events).toMatchObject([
    { effectiveAt: now, flags: ['queued', 'clock_reset'] },
  ]);
  world.act(world.counted('count', 'bag'), reset);
  expect(world.open).toEqual([]);
});

test("a recount of a held action's other item is refused once that balance has moved", () => {
  const world = worldWithBag();
  world.act(world.receipt('other', 10));
  const late = world.action([dose(world), dose(world, 'other')], { queued: true });
  correctTo(world, 9);
  correctTo(world, 9, 'other');
  world.send(late);
  const recounts = [{ itemId: 'other', countedQty: 9, bookQty: 9 }];
  world.act(dose(world, 'other'));
  expect(answer(world.resolve({ heldAction: 'apply', countedQty: 9, recounts }))).toBe(
    'refused recount_required',
  );
});

test('a held split leaves its new item with the holder who made it', () => {
  const world = worldWithBag();
  const split = world.entry('split', 'bag', { qty: 3, newItemId: 'part', newSeal: 'S-part' });
  const late = world.action(split, { queued: true });
  world.act(world.receipt('other', 1));
  world.act(world.handOver('bag'));
  world.send(late);
  world.resolve({ heldAction: 'apply' });

  expect(world.items.get('bag')).toMatchObject({ qtyUnits: 7, custodianId: 'ann' });
  expect(world.items.get('part')).toMatchObject({ unitId: 'vault', custodianId: 'chief' });
});

test('a dose that syncs after a hand-over is attributed to the earlier holder', () => {
  const world = worldWithBag();
  const late = world.action(dose(world), { queued: true });
  world.act(world.receipt('other', 1));
  world.act(world.handOver('bag'));
  const { events, doses } = world.send(late).changes;

  expect(events[0]).toMatchObject({ fromUnitId: 'vault', fromStaffId: 'chief', flags: ['queued'] });
  expect(doses[0].unitId).toBe('vault');
});

test("a slow clock does not attribute the receiver's dose to the earlier holder", () => {
  const world = worldWithBag();
  const beforeHandOver = world.now;
  world.act(world.receipt('other', 1));
  world.act(world.handOver('bag'));
  const { events } = world.act(dose(world), { queued: true, at: beforeHandOver }).changes;

  expect(events[0]).toMatchObject({ fromUnitId: 'medic1', fromStaffId: 'ann' });
});

test('an acceptance that is applied after another is not flagged as signed for an absent holder', () => {
  const world = worldWithBag();
  const [release, acceptance] = world.handOver('bag');
  world.act(release);
  const late = world.action(acceptance, { actor: 'ann', witness: 'bob', queued: true });
  world.act(world.receipt('other', 1));
  world.act(acceptance, { actor: 'ann', witness: 'bob' });
  world.send(late);
  const { events } = world.resolve({ heldAction: 'apply' }).changes;

  expect(events.find(({ type }) => type === 'transfer_in').flags).toEqual([
    'queued',
    'applied_after_review',
  ]);
});

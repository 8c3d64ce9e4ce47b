import { describe, expect, test } from 'vitest';

import { isPastExpiry } from '../../src/custody/expiry';
import { isLoss } from '../../src/custody/losses';
import { dateIn } from '../../src/time';

import { answer, World, worldWithBag } from './world';

describe('receiving', () => {
  test('several bags are all or none', () => {
    const world = new World();
    expect(
      answer(world.act([world.receipt('a', 5), world.receipt('b', 5, { bagSeal: 's-A' })])),
    ).toBe('refused seal_used');
    expect(world.items.size).toBe(0);
  });

  test('only an opening balance or a return needs no vendor', () => {
    const world = new World();
    expect(answer(world.act(world.receipt('a', 5, { vendorId: null })))).toBe(
      'refused vendor_required',
    );
    expect(
      answer(world.act(world.receipt('a', 5, { vendorId: null, source: 'opening_balance' }))),
    ).toBe('recorded');
  });

  test('a queued receipt with a used seal is made, quarantined, under a label of ours', () => {
    const world = worldWithBag();
    const itemId = world.newId();
    expect(
      answer(world.act(world.receipt(itemId, 5, { bagSeal: 'S-bag' }), { queued: true })),
    ).toBe('recorded');
    expect(world.items.get(itemId)).toMatchObject({
      qtyUnits: 5,
      state: 'quarantined',
      bagSeal: expect.stringMatching(/^VT-/),
    });
    world.resolve();
    expect(world.items.get(itemId)).toMatchObject({ qtyUnits: 5, state: 'in_stock' });
  });
});

describe('transfers', () => {
  test('a short hand-over leaves the receiver holding a quarantined bag, with one discrepancy', () => {
    const world = worldWithBag();
    world.act(world.handOver('bag', { countedQty: 9 }));
    expect(world.items.get('bag')).toMatchObject({
      state: 'quarantined',
      qtyUnits: 10,
      unitId: 'medic1',
      custodianId: 'ann',
    });
    expect(world.open).toMatchObject([
      { expected: 10, counted: 9, eventId: world.events.at(-1).id },
    ]);
  });

  test('released stock stays with the releaser until it is accepted, and only once', () => {
    const world = worldWithBag();
    world.act(world.counted('transfer_out', 'bag', { toUnitId: 'medic2' }));
    expect(world.items.get('bag')).toMatchObject({ state: 'in_transit', custodianId: 'chief' });

    const takeBack = world.action(
      world.counted('transfer_in', 'bag', { toUnitId: 'vault', toStaffId: 'chief' }),
    );
    const accept = world.action(world.counted('transfer_in', 'bag'), {
      actor: 'bob',
      witness: 'ann',
    });
    expect(
      answer(
        world.act(world.counted('transfer_in', 'bag', { toUnitId: 'medic1', toStaffId: 'ann' })),
      ),
    ).toBe('refused wrong_destination');
    expect(answer(world.act(world.counted('transfer_in', 'bag', { toStaffId: 'bob' })))).toBe(
      'refused custodian_must_sign',
    );
    expect(world.send(takeBack).changes.events[0].details.takenBack).toBe(true);
    expect(answer(world.send(accept, 'bob'))).toBe('held item_not_in_transit');
  });

  test('the event shows that an admin acted for an absent custodian', () => {
    const world = worldWithBag(10, { toUnitId: 'medic2', toStaffId: 'bob' });
    const [out, into] = world.act(world.handOver('bag')).changes.events;
    expect([out.flags, into.flags]).toEqual([['for_absent_custodian'], []]);
  });
});

describe('seals', () => {
  test('a reseal after a mismatch keeps the number found, and no seal comes back', () => {
    const world = worldWithBag();
    world.act(world.counted('seal_replaced', 'bag', { scannedSeal: 'X-9', newSeal: 'S-2' }));
    expect(world.events.at(-1)).toMatchObject({
      flags: ['seal_mismatch'],
      details: { scannedSeal: 'X-9', previousSeal: 'S-bag' },
    });
    expect(world.items.get('bag')).toMatchObject({ bagSeal: 'S-2', state: 'in_stock' });
    expect(answer(world.act(world.counted('seal_replaced', 'bag', { newSeal: 'S-bag' })))).toBe(
      'refused seal_used',
    );
  });

  test('suspected tampering quarantines a bag whose count is right', () => {
    const world = worldWithBag();
    world.act(world.counted('seal_replaced', 'bag', { newSeal: 'S-2', note: 'Suspect tampering' }));
    expect(world.open).toMatchObject([{ kind: 'tampering', expected: 10, counted: 10 }]);
  });
});

describe('state', () => {
  test.each([
    ['administered', 'used'],
    ['dispensed', 'used'],
    ['wasted', 'wasted'],
    ['broken', 'broken'],
    ['lost', 'lost'],
    ['disposed', 'disposed'],
  ])('an item emptied by %s is %s, and can then only be counted', (type, state) => {
    const world = worldWithBag(2);
    world.act(world.counted(type, 'bag', { qty: 2, method: 'destroyed' }));
    expect(world.items.get('bag').state).toBe(state);
    expect(answer(world.act(world.counted('count', 'bag')))).toBe('recorded');
    expect(answer(world.act(world.handOver('bag')))).toBe('held item_empty');
  });

  test('expired stock is counted, moved and disposed of, and never revives', () => {
    const world = worldWithBag();
    world.act(world.entry('expired', 'bag'));
    world.act(world.handOver('bag', { countedQty: 9 }));
    world.resolve();
    expect(world.items.get('bag')).toMatchObject({
      state: 'expired',
      qtyUnits: 9,
      unitId: 'medic1',
    });
    world.act(
      world.counted('disposed', 'bag', {
        qty: 9,
        method: 'reverse_distributor',
        vendorId: 'supplier',
      }),
    );
    expect(world.items.get('bag')).toMatchObject({ state: 'expired', qtyUnits: 0 });
  });

  test("an expiry is good through the end of the company's day", () => {
    const expiredAt = (time) => isPastExpiry('2027-01-07', dateIn('America/Chicago', time));
    expect([expiredAt('2027-01-08T05:59Z'), expiredAt('2027-01-08T06:00Z')]).toEqual([false, true]);
  });
});

describe('discrepancies', () => {
  function oneShort() {
    const world = worldWithBag();
    world.act(world.entry('count', 'bag', { countedQty: 9 }));
    return world;
  }

  test('resolving makes the book match the shelf, and is a loss', () => {
    const world = oneShort();
    const [resolved] = world.resolve().changes.discrepancies;
    expect(resolved).toMatchObject({
      status: 'resolved',
      adjustment: -1,
      cause: 'unexplained',
      selfResolved: false,
    });
    expect(world.items.get('bag')).toMatchObject({ state: 'in_stock', qtyUnits: 9 });
    expect(isLoss(world.events.at(-1))).toBe(true);
    expect(answer(world.resolve({}, resolved))).toBe('refused already_resolved');
  });

  test('a resolver who signed the count is marked', () => {
    const world = oneShort();
    expect(world.resolve({}, world.open[0], 'chief').changes.events[0].flags).toEqual([
      'self_resolved',
    ]);
  });

  test('once the book has moved, the same difference opens nothing and resolving takes a recount', () => {
    const world = oneShort();
    world.act(world.entry('administered', 'bag', { qty: 1, amount: 100 }));
    world.act(world.entry('count', 'bag', { countedQty: 8 }));
    expect(world.open).toHaveLength(1);
    expect(answer(world.resolve())).toBe('refused recount_required');
    expect(answer(world.resolve({ countedQty: 9, bookQty: 10 }))).toBe('refused recount_required');
    world.resolve({ countedQty: 8, bookQty: 9 });
    expect(world.items.get('bag').qtyUnits).toBe(8);
  });

  test('a later count that found the vial stops the old figure from being used', () => {
    const world = oneShort();
    world.act(world.entry('count', 'bag', { countedQty: 10 }));
    expect(answer(world.resolve())).toBe('refused recount_required');
  });

  test('a vial that turns up returns to the book', () => {
    const world = worldWithBag(1);
    world.act(world.entry('lost', 'bag', { qty: 1 }));
    world.act(world.entry('count', 'bag', { countedQty: 1 }));
    world.resolve();
    expect(world.items.get('bag')).toMatchObject({ state: 'in_stock', qtyUnits: 1 });
  });
});

describe('queued and held actions', () => {
  test('a queued count is compared with the book as it stood', () => {
    const world = worldWithBag();
    const count = world.action(world.counted('count', 'bag'), { queued: true });
    world.keep({});
    world.act(world.entry('administered', 'bag', { qty: 1, amount: 100 }));
    world.send(count);
    expect(world.open).toEqual([]);
    expect(world.items.get('bag')).toMatchObject({ qtyUnits: 9, lastGoodCountAt: count.at });
  });

  test.each([
    ['apply', 'bob'],
    ['dismiss', 'ann'],
  ])(
    'the second of two offline hand-overs is held; to %s it leaves the bag with %s',
    (heldAction, custodianId) => {
      const world = worldWithBag();
      const second = world.action(world.handOver('bag', { toUnitId: 'medic2', toStaffId: 'bob' }), {
        witness: 'bob',
        queued: true,
      });
      world.act(world.handOver('bag'), { queued: true });
      expect(answer(world.send(second))).toBe('held holder_changed');
      expect(answer(world.resolve())).toBe('refused choice_required');
      world.resolve({ heldAction });
      expect(world.items.get('bag')).toMatchObject({
        custodianId,
        state: 'in_stock',
        qtyUnits: 10,
      });
    },
  );

  test.each([10, 1])(
    'a late dose of a vial that was written off from %i leaves the book once',
    (qty) => {
      const world = worldWithBag(qty);
      const dose = world.action(world.entry('administered', 'bag', { qty: 1, amount: 100 }), {
        queued: true,
      });
      world.act(world.entry('count', 'bag', { countedQty: qty - 1 }));
      world.resolve();

      expect(world.send(dose).outcome).toBe('held');
      expect(answer(world.resolve({ heldAction: 'apply' }))).toBe('refused recount_required');
      world.resolve({ heldAction: 'apply', countedQty: qty - 1 });
      const sum = (type) =>
        world.events
          .filter((event) => event.type === type)
          .reduce((total, event) => total + event.delta, 0);
      expect([sum('administered'), sum('resolved'), world.items.get('bag').qtyUnits]).toEqual([
        -1,
        0,
        qty - 1,
      ]);
      expect(world.events.find(({ type }) => type === 'administered')).toMatchObject({
        at: dose.at,
        actorId: 'chief',
        recordedBy: 'deputy',
      });
    },
  );

  test('applying never goes below zero', () => {
    const world = worldWithBag();
    world.act(world.entry('broken', 'bag', { qty: 12 }), { queued: true });
    expect(answer(world.resolve({ heldAction: 'apply', countedQty: 0 }))).toBe(
      'refused below_zero',
    );
  });

  test('a late action gets back no more than was written off', () => {
    const world = worldWithBag();
    const dose = world.action(world.entry('administered', 'bag', { qty: 11 }), { queued: true });
    world.act(world.entry('count', 'bag', { countedQty: 9 }));
    world.resolve();
    world.send(dose);
    expect(answer(world.resolve({ heldAction: 'apply', countedQty: 0 }))).toBe(
      'refused below_zero',
    );
  });

  test("one choice settles all of a held action's discrepancies", () => {
    const world = new World();
    world.act(['a', 'b', 'c'].map((id) => world.receipt(id, 5)));
    const stale = world.action(
      ['a', 'b', 'c'].map((id) => world.entry('broken', id, { qty: 1 })),
      { queued: true },
    );
    world.act(world.handOver(['a', 'b']));
    world.send(stale);
    expect(world.open.map(({ itemId }) => itemId)).toEqual(['a', 'b']);
    world.resolve({ heldAction: 'apply' });
    expect(world.open).toEqual([]);
    expect([...world.items.values()].map((item) => item.qtyUnits)).toEqual([4, 4, 4]);
  });
});

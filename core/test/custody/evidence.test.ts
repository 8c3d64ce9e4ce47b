import { describe, expect, test } from 'vitest';

import { badgeQr } from '../../src/custody/badges';

import { answer, worldWithBag } from './world';

describe('a waste of 2 from 10', () => {
  test.each([
    ['with all four levels', () => undefined, 'recorded'],
    ['with no witness', (a) => delete a.witness, 'refused witness_required'],
    ['witnessed by the actor', (a) => (a.witness.staffId = 'chief'), 'refused witness_is_actor'],
    [
      'by an inactive witness',
      (_, w) => (w.staff.get('ann').active = false),
      'refused signer_inactive',
    ],
    ['by a stranger', (a) => (a.witness.staffId = 'nobody'), 'refused not_found'],
    ["without the witness's badge", (a) => delete a.witness.badge, 'refused badge_required'],
    ["without the account's own badge", (a) => delete a.actor.badge, 'recorded'],
    ["with someone else's badge", (a) => (a.witness.badge = 'B-bob'), 'refused badge_replaced'],
    [
      'with the whole QR as the badge',
      (a) => (a.witness.badge = badgeQr('b-ANN', 'token')),
      'recorded',
    ],
    ['without a photo', (a) => delete a.actor.photoUrl, 'refused photo_required'],
    [
      'with one signature for both',
      (a) => (a.witness.signatureUrl = a.actor.signatureUrl),
      'refused evidence_reused',
    ],
    ['without a scan', (a) => delete a.entries[0].scannedSeal, 'refused seal_required'],
    ['with another seal', (a) => (a.entries[0].scannedSeal = 'S-2'), 'refused wrong_seal'],
    ['with the seal in another case', (a) => (a.entries[0].scannedSeal = ' s-BAG '), 'recorded'],
    ['without a count', (a) => delete a.entries[0].countedQty, 'refused count_required'],
    ['without a reason', (a) => (a.entries[0].note = ' '), 'refused reason_required'],
    ['of 12 instead', (a) => (a.entries[0].qty = 12), 'refused below_zero'],
    ['of nothing', (a) => (a.entries[0].qty = 0), 'refused quantity_required'],
    [
      'from where the bag is not',
      (a) => (a.entries[0].fromUnitId = 'medic2'),
      'held holder_changed',
    ],
    [
      'of 12, from where the bag is not',
      (a) => Object.assign(a.entries[0], { qty: 12, fromUnitId: 'medic2' }),
      'refused below_zero',
    ],
    ['of 12, queued', (a) => (a.queued = (a.entries[0].qty = 12) > 0), 'held below_zero'],
    ['with no witness, queued', (a) => (a.queued = delete a.witness), 'refused witness_required'],
    ['left on the device by another account', (a) => (a.madeBy = 'deputy'), 'held sent_by_another'],
  ])('%s', (_, spoil, expected) => {
    const world = worldWithBag();
    const action = world.action(world.counted('wasted', 'bag', { qty: 2 }));
    spoil(action, world);
    expect(answer(world.send(action))).toBe(expected);
    expect(world.items.get('bag').qtyUnits).toBe(expected === 'recorded' ? 8 : 10);
  });
});

test('the record says what was typed, what came from the library, and a clock that ran ahead', () => {
  const world = worldWithBag();
  const { now } = world;
  const witness = { ...world.signer('ann'), badgeTyped: true, photoFromLibrary: true };
  world.act(world.counted('wasted', 'bag', { qty: 1, sealTyped: true }), {
    witness,
    at: '2027-01-09T00:00:00-06:00',
  });
  expect(world.events.at(-1)).toMatchObject({
    at: '2027-01-09T06:00:00.000Z',
    effectiveAt: now,
    flags: ['clock_ahead', 'witness_badge_typed', 'witness_photo_from_library', 'seal_typed'],
  });
});

test('a count needs a witness only where the company asks for one', () => {
  const world = worldWithBag();
  expect(answer(world.act(world.counted('count', 'bag'), { witness: null }))).toBe('recorded');
  world.company.policy.countNeedsWitness = true;
  expect(answer(world.act(world.counted('count', 'bag'), { witness: null }))).toBe(
    'refused witness_required',
  );
});

describe('a field account', () => {
  test.each([
    [
      'breaks stock of its own unit',
      'broken',
      { account: 'cy', actor: 'cy', witness: 'bob' },
      'recorded',
    ],
    [
      "breaks another unit's stock",
      'broken',
      { account: 'bob', actor: 'bob', witness: 'deputy' },
      'refused not_your_stock',
    ],
    [
      'posts what others signed',
      'broken',
      { account: 'bob', actor: 'ann', witness: 'cy' },
      'refused account_must_sign',
    ],
    [
      "gives a dose from another unit's stock",
      'administered',
      { account: 'bob', actor: 'bob', witness: null },
      'recorded',
    ],
    [
      "confirms an expiry with an admin's badge",
      'expired',
      { account: 'ann', actor: 'chief', witness: 'ann' },
      'refused admin_required',
    ],
  ])('%s', (_, type, signers, expected) => {
    const world = worldWithBag(10, { toUnitId: 'medic1', toStaffId: 'ann' });
    expect(answer(world.act(world.entry(type, 'bag', { qty: 1 }), signers))).toBe(expected);
  });
});

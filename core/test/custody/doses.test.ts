import { expect, test } from 'vitest';

import { answer, worldWithBag } from './world';

const give = (world, fields) =>
  world.act(world.entry('administered', 'bag', { id: 'dose', qty: 1, ...fields }));
const remainder = (world, fields, type = 'wasted') =>
  world.entry(type, 'bag', { qty: 0, doseId: 'dose', ...fields });
const owed = (world) => world.doses.get('dose').owed;

test('0.7 given, then 0.2 and 0.1 wasted, leaves exactly nothing owed from 1 mg', () => {
  const world = worldWithBag(1, { drugId: 'hydromorphone' });
  give(world, { amount: 0.7 });
  world.act(remainder(world, { amount: 0.2 }));
  expect(owed(world)).toBe(0.1);
  expect(answer(world.act(remainder(world, { amount: 0.101 })))).toBe('refused amount_exceeded');
  world.act(remainder(world, { amount: 0.1 }));
  expect(owed(world)).toBe(0);
  expect(world.items.get('bag').state).toBe('used');
});

test('a remainder is settled wherever the item has gone, and whatever its state', () => {
  const world = worldWithBag();
  give(world, { amount: 75 });
  const waste = remainder(world, { amount: 25, scannedSeal: undefined });
  world.act(world.handOver('bag', { countedQty: 3 }));
  expect(answer(world.act(waste))).toBe('recorded');
  expect(owed(world)).toBe(0);
});

test('a repeat dose draws on the remainder, and a loss closes the rest', () => {
  const world = worldWithBag();
  give(world, { amount: 50 });
  world.act(remainder(world, { amount: 30 }, 'administered'));
  expect(owed(world)).toBe(20);
  expect(answer(world.act(remainder(world, { amount: 21 }, 'administered')))).toBe(
    'refused amount_exceeded',
  );
  world.act(remainder(world, {}, 'lost'));
  expect(world.doses.get('dose')).toMatchObject({ given: 50, redosed: 30, lost: 20, owed: 0 });
  expect(world.items.get('bag').qtyUnits).toBe(9);
});

test('a dose cannot be more than its vials hold', () => {
  expect(answer(give(worldWithBag(), { amount: 150 }))).toBe('refused amount_exceeded');
});

test('what would stop another entry only flags a dose', () => {
  const world = worldWithBag(10, { expiry: '2026-12-31' });
  world.act(world.entry('count', 'bag', { countedQty: 9 }));
  world.act(world.entry('administered', 'bag', { qty: 1, scannedSeal: 'cut' }), {
    account: 'bob',
    actor: 'bob',
    witness: null,
  });
  expect(world.events.at(-1).flags).toEqual([
    'incomplete',
    'seal_mismatch',
    'not_own_stock',
    'from_quarantined_stock',
    'from_expired_stock',
  ]);
});

test('an amendment completes a dose, but never changes a stated amount', () => {
  const world = worldWithBag(1);
  world.company.policy.dosePaperwork = ['reference', 'patientRef', 'authorisedBy'];
  give(world, { reference: 'R-1', victimId: 'victim' });
  expect(world.doses.get('dose').missing).toEqual(['amount', 'authorisedBy']);

  const amend = (fields, witness) =>
    answer(world.act(world.entry('amended', 'bag', { doseId: 'dose', ...fields }), { witness }));
  expect(amend({ authorisedBy: 'Dr. Lee' }, null)).toBe('recorded');
  expect(amend({ amount: 60 }, null)).toBe('refused witness_required');
  expect(amend({ amount: 60 }, 'ann')).toBe('recorded');
  expect(amend({ amount: 100 }, 'ann')).toBe('refused amount_already_stated');
  expect(world.doses.get('dose')).toMatchObject({
    missing: [],
    owed: 40,
    paperwork: { reference: 'R-1', authorisedBy: 'Dr. Lee' },
  });
});

test('a corrected lot keeps the original on the event', () => {
  const world = worldWithBag();
  world.act(world.entry('amended', 'bag', { lotNo: 'L2' }));
  expect(world.items.get('bag').lotNo).toBe('L2');
  expect(world.events.at(-1).details).toMatchObject({ lotNo: 'L2', previousLotNo: 'L1' });
});

test('the waste of a held dose is held too, and applies after it', () => {
  const world = worldWithBag();
  world.act(world.entry('administered', 'bag', { id: 'dose', qty: 1, amount: 75 }), {
    queued: true,
    madeBy: 'deputy',
  });
  expect(answer(world.act(remainder(world, { amount: 25 }), { queued: true }))).toBe(
    'held dose_unknown',
  );
  expect(answer(world.resolve({ heldAction: 'apply' }, world.open[1]))).toBe(
    'refused dose_unknown',
  );
  world.resolve({ heldAction: 'apply' });
  world.resolve({ heldAction: 'apply' });
  expect(owed(world)).toBe(0);
  expect(world.items.get('bag')).toMatchObject({ qtyUnits: 9, state: 'in_stock' });
});

test('a fill across two bottles is one fill, and deducts once however it is spelled', () => {
  const world = worldWithBag(20, { drugId: 'oxycodone' });
  world.act(world.receipt('bottle', 100, { drugId: 'oxycodone' }));
  const fill = (itemId, qty, fields) =>
    world.entry('dispensed', itemId, { qty, reference: '0071', ndc: '0093-5732-01', ...fields });
  expect(answer(world.act([fill('bag', 20), fill('bottle', 10)]))).toBe('recorded');
  expect(
    answer(
      world.act(
        fill('bottle', 30, { reference: '71', ndc: '93573201', fillNo: 0, fillDate: '2027-01-07' }),
      ),
    ),
  ).toBe('refused fill_repeated');
  expect(answer(world.act(fill('bottle', 30, { ndc: undefined })))).toBe('refused fill_repeated');
  expect(answer(world.act(fill('bottle', 30, { fillNo: 1 })))).toBe('recorded');
  expect(world.items.get('bottle').qtyUnits).toBe(60);
});

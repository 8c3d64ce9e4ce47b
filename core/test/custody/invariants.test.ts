import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sumAmounts } from '../../src/custody/amounts';
import { sealKey } from '../../src/custody/seals';
import { groupBy } from '../../src/stock/balances';
import { EVENT_TYPES } from '../../src/vocabulary';

import { worldWithBag } from './world';

const pick = ([...rows], n) => rows[n % rows.length];
const withKit = (w, id) => w.kits.get(w.items.get(id).kitId)?.itemIds ?? [id];
const miscount = (entries, off) =>
  entries.map((e) => ({ ...e, countedQty: Math.max(0, e.countedQty + off) }));
const taking =
  (type) =>
  (w, id, { qty, off }) =>
    miscount([w.counted(type, id, { qty, method: 'destroyed' })], off);
const onDose =
  (type) =>
  (w, id, { n, amount }) => {
    const dose = pick(w.doses.values(), n);
    return w.entry(type, dose?.itemId ?? id, { qty: 0, amount, doseId: dose?.id ?? 'none' });
  };

const ENTRIES = {
  receive: (w, _, { qty, n }) => w.receipt(w.newId(), qty * 3, { bagSeal: `S-${n}` }),
  handOver: (w, id, { off }) => miscount(w.handOver(withKit(w, id)), off),
  handBack: (w, id) => w.handOver(withKit(w, id), { toUnitId: 'vault', toStaffId: 'chief' }),
  release: (w, id) =>
    withKit(w, id).map((each) => w.counted('transfer_out', each, { toUnitId: 'medic2' })),
  accept: (w, id) => withKit(w, id).map((each) => w.counted('transfer_in', each)),
  waste: taking('wasted'),
  break: taking('broken'),
  lose: taking('lost'),
  dispose: taking('disposed'),
  dispense: taking('dispensed'),
  give: (w, id, { amount, off }) =>
    w.entry('administered', id, { qty: 1, amount: off ? undefined : amount }),
  giveMore: onDose('administered'),
  wasteRest: onDose('wasted'),
  loseRest: onDose('lost'),
  amend: onDose('amended'),
  expire: (w, id) => w.entry('expired', id),
  count: (w, id, { off }) => miscount([w.counted('count', id)], off),
  reseal: (w, id, { n }) =>
    withKit(w, id).map((each) =>
      w.counted('seal_replaced', each, {
        newSeal: `s-${n}`,
        kitId: w.items.get(id).kitId ?? undefined,
      }),
    ),
  split: (w, id, { qty, n }) =>
    w.entry('split', id, { qty, newItemId: w.newId(), newSeal: `S-${n}` }),
  pack: (w, id) => w.entry('packed', id, { kitId: 'box1' }),
  unpack: (w, id) => w.entry('packed', id, { kitId: null }),
};

const step = fc.record({
  kind: fc.constantFrom(
    ...Object.keys(ENTRIES),
    'pack',
    'receive',
    ...Array(4).fill('sync'),
    ...Array(8).fill('resolve'),
  ),
  n: fc.nat(60),
  qty: fc.integer({ min: 1, max: 6 }),
  amount: fc.integer({ min: 1, max: 110_000 }).map((thousandths) => thousandths / 1000),
  off: fc.constantFrom(0, 0, 0, 0, -1, 1),
  offline: fc.constantFrom(false, false, false, true),
});

function run(world, outbox, { kind, ...choice }) {
  const { n, qty, off, offline } = choice;
  if (kind === 'sync')
    return outbox.length > 0 && world.send(outbox.splice(n % outbox.length, 1)[0]);
  if (kind === 'resolve') {
    const fields = {
      heldAction: off < 0 ? 'dismiss' : 'apply',
      countedQty: offline ? qty - 1 : undefined,
    };
    return world.open.length > 0 && world.resolve(fields, pick(world.open, n));
  }
  const action = world.action(ENTRIES[kind](world, pick(world.items.keys(), n), choice), {
    queued: offline,
  });
  return offline ? outbox.push(action) : world.send(action);
}

function faultsOf(world) {
  const chains = groupBy(world.events, (event) => event.itemId);
  const seals = [...world.items.values()]
    .map((item) => item.bagSeal)
    .concat(world.kits.get('box1').seal ?? [])
    .map(sealKey);
  const checks = [['no seal is on two things', new Set(seals).size === seals.length]];
  for (const item of world.items.values()) {
    let sum = 0;
    const chain = chains.get(item.id);
    const kit = world.kits.get('box1');
    const open = world.open.filter(({ itemId }) => itemId === item.id).length;
    checks.push(
      ['no balance is ever negative', chain.every((event) => event.balance >= 0)],
      [
        'each event follows the last',
        chain.every(
          (event, index) => event.seq === index + 1 && event.balance === (sum += event.delta),
        ),
      ],
      ['the balance is the sum of the events', item.qtyUnits === sum],
      [
        'the last event names the holder',
        chain.at(-1).unitId === item.unitId && chain.at(-1).custodianId === item.custodianId,
      ],
      [
        'an open discrepancy quarantines',
        item.openDiscrepancies === open && (item.state === 'quarantined') === open > 0,
      ],
      ['only an empty item has ended', (item.endedAs !== null) === (item.qtyUnits === 0)],
      [
        'an empty item is neither packed nor in transit',
        item.qtyUnits > 0 || !(item.kitId ?? item.releasedAt),
      ],
      ['a kit lists its items', kit.itemIds.includes(item.id) === (item.kitId === kit.id)],
      [
        'a kit is where its items are',
        !item.kitId ||
          (kit.unitId === item.unitId &&
            kit.custodianId === item.custodianId &&
            kit.inTransit === (item.releasedAt !== null)),
      ],
    );
  }
  for (const { drawn, given, redosed, wasted, lost, owed } of world.doses.values()) {
    const known = drawn !== null && given !== null;
    checks.push([
      'all that was drawn is accounted for or owed',
      owed >= 0 && (!known || drawn === sumAmounts(given, redosed, wasted, lost, owed)),
    ]);
  }
  return checks.filter(([, holds]) => !holds).map(([rule]) => rule);
}

test('no sequence of actions makes a balance negative, or different from the sum of its events', () => {
  const seen = new Set();
  const property = fc.property(fc.array(step, { minLength: 40, maxLength: 80 }), (steps) => {
    const world = worldWithBag();
    const outbox = [];
    for (const each of steps) {
      run(world, outbox, each);
      expect(faultsOf(world)).toEqual([]);
    }
    for (const { type, flags } of world.events) for (const mark of [type, ...flags]) seen.add(mark);
  });
  fc.assert(property, { seed: 2027, numRuns: Number(process.env.PROPERTY_RUNS ?? 500) });
  expect([...seen]).toEqual(expect.arrayContaining([...EVENT_TYPES, 'applied_after_review']));
});

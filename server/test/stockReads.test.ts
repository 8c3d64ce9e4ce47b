import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import {
  arrangeCustody,
  breakage,
  count,
  type Custody,
  dose,
  handOver,
  on,
  waste,
} from './support/custody';
import { startServer, type TestServer } from './support/server';

let server: TestServer;
let agency: Custody;

beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  server.clock.set('2027-01-08T05:59:00Z');
  agency = await arrangeCustody(server);
});
afterAll(() => server.stop());

/** Every row of a list, two to a page. */
async function all(path: string, reader = agency.admin) {
  const rows = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await reader.read(
      `${path}${path.includes('?') ? '&' : '?'}limit=2&cursor=${cursor}`,
    );
    rows.push(...page.rows);
    cursor = page.next;
  }
  return rows;
}

test('items are filtered, searched and paged', async () => {
  const { medic, ambulance, receipt } = agency;
  const ketamine = await agency.addDrug({ name: 'Ketamine' });
  const { items } = await agency.record([
    receipt({ bagSeal: 'A-100', lotNo: 'kx7', drugId: ketamine.id }),
    receipt({
      bagSeal: 'B-200',
      expiry: '2027-11-30',
      toUnitId: ambulance.id,
      toStaffId: medic.id,
    }),
    receipt({ bagSeal: 'C_300', expiry: '2027-12-01' }),
  ]);
  await agency.record([breakage(items[2], 10)], { witness: medic });
  expect(items[1].expiry).toBe('2027-11-30');

  for (const [query, seals] of Object.entries({
    '': 'ABC',
    [`unitId=${ambulance.id}`]: 'B',
    [`custodianId=${medic.id}`]: 'B',
    [`drugId=${ketamine.id}`]: 'A',
    'state=broken': 'C',
    'onHand=true': 'AB',
    'onHand=false': 'C',
    'expiresBefore=2027-12-01': 'B',
    'expiresBefore=2100-01-01': 'ABC',
    'lotNo=KX7': 'A',
    'search=keta': 'A',
    'search=b-2': 'B',
    'search=kx': 'A',
    'search=_30': 'C',
    'search=_10': '',
    'search=%25': '',
  })) {
    const found = await all(`/items?${query}`);
    expect(
      found
        .map(({ bagSeal }) => bagSeal[0])
        .sort()
        .join(''),
      query,
    ).toBe(seals);
  }
});

test("`receivedUntil` ends at the company's midnight", async () => {
  await agency.receive({ bagSeal: 'BEFORE-MIDNIGHT' });
  server.clock.set('2027-01-08T06:00:00Z');
  await agency.receive({ bagSeal: 'AT-MIDNIGHT' });

  const items = await all('/items?receivedUntil=2027-01-07');

  expect(items).toMatchObject([{ bagSeal: 'BEFORE-MIDNIGHT' }]);
});

test("events are filtered by person, dose, flag and the company's days, newest first", async () => {
  const { admin, medic, partner } = agency;
  const [doseId, victimId] = [randomUUID(), randomUUID()];
  const bag = await agency.receive({ toStaffId: partner.id }, { at: '2027-01-06T05:59:59Z' });
  await agency.record([dose(bag, { id: doseId, amount: 75, victimId })], {
    actor: medic,
    at: '2027-01-06T06:00:00Z',
  });
  await agency.record([waste(bag, 0, { doseId, amount: 25 })], { actor: medic, witness: admin });
  await agency.record([count(bag, 9)], { witness: medic, queued: true });

  for (const [query, types] of Object.entries({
    '': 'count wasted administered received',
    [`itemId=${bag.id}`]: 'count wasted administered received',
    [`staffId=${medic.id}`]: 'count wasted administered',
    [`staffId=${partner.id}&itemId=${bag.id}`]: 'count administered received',
    [`actorId=${medic.id}`]: 'wasted administered',
    [`witnessId=${medic.id}`]: 'count',
    [`doseId=${doseId}`]: 'wasted administered',
    [`victimId=${victimId}`]: 'administered',
    'type=wasted': 'wasted',
    'flag=queued': 'count',
    'to=2027-01-05': 'received',
    'from=2027-01-06&to=2027-01-06': 'administered',
    'from=2027-01-06T05:59:59Z&to=2027-01-06T06:00:00Z': 'administered received',
  })) {
    const found = await all(`/custody-events?${query}`);
    expect(found.map(({ type }) => type).join(' '), query).toBe(types);
  }
});

test('doses come with their names, by lot and while incomplete', async () => {
  const { medic } = agency;
  const victim = await medic.create('/victims', { tag: 'T-9', triage: 'red', locationText: 'Bus' });
  const [recalled, sound] = [await agency.receive({ lotNo: 'R1' }), await agency.receive()];
  const { doses } = await agency.record(
    [dose(recalled, { amount: 100, victimId: victim.id }), dose(sound)],
    { actor: medic },
  );

  expect(await all('/doses?lotNo=r1')).toMatchObject([
    {
      ...doses[0],
      staffName: medic.name,
      unitName: 'HQ vault',
      drugName: 'Fentanyl',
      victimTag: 'T-9',
    },
  ]);
  expect(await all('/doses?incomplete=true')).toMatchObject([
    { id: doses[1].id, missing: ['amount'] },
  ]);
  await agency.record([{ type: 'amended', ...on(sound), doseId: doses[1].id, amount: 100 }], {
    witness: medic,
  });
  expect(await all('/doses?incomplete=true')).toEqual([]);
});

test('a fill says whether it was returned to stock', async () => {
  const bottle = await agency.receive();
  const [fill] = (await agency.record([{ ...dose(bottle), type: 'dispensed' }])).doses;
  expect(await agency.admin.read(`/doses/${fill.id}`)).toMatchObject({ returned: false });

  await agency.receive({ itemId: fill.id, source: 'return_to_stock', qty: 1 });
  expect(await agency.admin.read(`/doses/${fill.id}`)).toMatchObject({ returned: true });
});

test('a discrepancy lists who handled the stock since its last good count, and nobody else', async () => {
  const { admin, medic, partner } = agency;
  const [nurse, latecomer] = [
    await agency.addStaff({ name: 'Noor Nurse' }),
    await agency.addStaff(),
  ];
  const {
    items: [bag],
  } = await agency.record(handOver(await agency.receive(), medic), { witness: medic });
  await agency.record([dose(bag)], { actor: nurse });
  const { discrepancies, events } = await agency.record([count(bag, 8)], { actor: partner });
  await agency.record([dose(bag)], { actor: latecomer });

  const detail = await admin.read(`/discrepancies/${discrepancies[0].id}`);
  expect(detail).toMatchObject({
    event: events[0],
    item: { qtyUnits: 8 },
    held: null,
    resolution: null,
  });
  expect(detail.handlers).toMatchObject([
    { name: medic.name, wasCustodian: true, signed: [] },
    { name: nurse.name, wasCustodian: false, signed: ['administered'] },
    { name: partner.name, wasCustodian: false, signed: ['count'] },
  ]);
});

test('a field account reads only its own stock and waste owed, and no evidence', async () => {
  const { medic, partner, ambulance } = agency;
  const [elsewhere, onItsWay] = [await agency.receive(), await agency.receive()];
  const onBoard = await agency.receive({ toUnitId: ambulance.id, toStaffId: partner.id });
  await agency.packKit([elsewhere], 'Vault box');
  await agency.packKit([onBoard], 'Crew box');
  await agency.record([handOver(onItsWay, medic)[0]], { witness: partner });
  for (const actor of [medic, partner])
    await agency.record([dose(onBoard, { amount: 50 })], { actor });

  expect((await all('/items', medic)).map(({ id }) => id).sort()).toEqual(
    [onItsWay.id, onBoard.id].sort(),
  );
  expect((await medic.get(`/items/${elsewhere.id}`)).status).toBe(404);
  expect(await all('/kits', medic)).toMatchObject([{ name: 'Crew box' }]);
  expect(await all('/waste-owed', medic)).toMatchObject([{ staffId: medic.id, amount: 50 }]);
  expect(await all(`/waste-owed?staffId=${partner.id}`, medic)).toEqual([]);
  for (const path of ['/custody-events', '/discrepancies', '/doses', '/working-set']) {
    expect((await medic.get(path)).status, path).toBe(403);
  }
});

test('the dashboard starts at zero, and counts a quarantined transfer as in transit', async () => {
  const { admin, medic } = agency;
  expect(await admin.read('/dashboard')).toEqual({
    openDiscrepancies: 0,
    expiringSoon: 0,
    activeVictims: 0,
    inTransit: 0,
  });

  const bag = await agency.receive({ expiry: '2027-02-06' });
  await agency.receive({ expiry: '2027-02-07' });
  await agency.record([handOver(bag, medic, { countedQty: 9 })[0]], { witness: medic });
  await medic.create('/victims', { tag: 'T-1', triage: 'red', locationText: 'Bus' });
  expect(await admin.read('/dashboard')).toEqual({
    openDiscrepancies: 1,
    expiringSoon: 1,
    activeVictims: 1,
    inTransit: 1,
  });
  server.clock.set('2027-01-08T06:00:00Z');
  expect((await admin.read('/dashboard')).expiringSoon).toBe(2);
});

test("an expiry is good until the company's midnight", async () => {
  const bag = await agency.receive({ expiry: '2027-01-07' });
  const flagsOfDose = async () =>
    (await agency.record([dose(bag, { amount: 100 })])).events[0].flags;
  expect(await flagsOfDose()).toEqual([]);
  server.clock.set('2027-01-08T06:00:00Z');
  expect(await flagsOfDose()).toEqual(['from_expired_stock']);
});

test('a kit is edited, but its stock moves and leaves only by signed actions', async () => {
  const { admin, ambulance, vault, drug } = agency;
  const { kit } = await agency.packKit([await agency.receive()]);
  const change = { name: 'Box 9', homeUnitId: ambulance.id, par: [{ drugId: drug.id, qty: 4 }] };
  expect((await admin.patch(`/kits/${kit.id}`, { ...change, seal: 'FORGED' })).body).toEqual({
    ...kit,
    ...change,
    unitId: vault.id,
  });
  expect((await admin.patch(`/kits/${kit.id}`, { active: false })).status).toBe(422);
  expect(
    (await admin.patch(`/kits/${kit.id}`, { par: [{ drugId: randomUUID(), qty: 1 }] })).status,
  ).toBe(422);
  expect((await admin.post('/kits', { name: 'Box 2', homeUnitId: randomUUID() })).status).toBe(404);
});

describe('scans', () => {
  const scan = (code: string) => agency.medic.create('/scans', { code });

  test("a maker's code gives its drug in every spelling, and no guessed lot", async () => {
    const { id: drugId } = await agency.addDrug({
      name: 'Morphine',
      packageBarcode: '304099094224',
    });
    for (const [code, expected] of Object.entries({
      '010030409909422417280200': { drugId, gtin: '00304099094224', expiry: '2028-02-29' },
      ']C1010030409909422410A1': { drugId, lot: 'A1' },
      '\x1d010030409909422410A1': { drugId, lot: 'A1' },
      '304099094224': { drugId },
      '0304099094224': { drugId },
      '00304099094224': { drugId },
      '01108573260055401721102910A1905221042920115956137': { drugId: null, lot: null },
    })) {
      expect(await scan(code), code).toMatchObject({ kind: 'package', ...expected });
    }
  });

  test("seals and badges resolve, an emptied item's too, but not a replaced or foreign one", async () => {
    const { admin, medic } = agency;
    const [emptied, resealed] = [await agency.receive(), await agency.receive()];
    const { kit } = await agency.packKit([await agency.receive()]);
    const reseal = {
      type: 'seal_replaced',
      ...on(resealed),
      newSeal: 'N-1',
      countedQty: 10,
      note: 'Torn',
    } as const;
    await agency.record([waste(emptied, 10), reseal], { witness: medic });
    const other = await arrangeCustody(server);

    expect(await scan(emptied.bagSeal.toLowerCase())).toEqual({ kind: 'item', id: emptied.id });
    expect(await scan('n-1')).toEqual({ kind: 'item', id: resealed.id });
    expect(await scan(kit.seal)).toEqual({ kind: 'kit', id: kit.id });
    expect(await scan((await admin.read(`/staff/${medic.id}/badge`)).qr)).toEqual({
      kind: 'badge',
      id: medic.id,
    });
    for (const code of [resealed.bagSeal, other.medic.badge, (await other.receive()).bagSeal]) {
      expect(await scan(code)).toEqual({ kind: 'unknown' });
    }
  });
});

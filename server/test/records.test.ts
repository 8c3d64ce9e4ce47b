import { randomUUID } from 'node:crypto';

import type { Item } from '@vialtrail/core/contract/stock';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { foldTotals } from '../src/reports/totals/store';

import { arrangeCustody, count, type Custody, dose, handOver, on, waste } from './support/custody';
import { cells, csvRows, everyRow } from './support/reports';
import { startServer, type TestServer } from './support/server';

const REGISTRANT = { deaNumber: 'AB1234563', address: '1 Main St' };
const OUTPOST_DEA = 'FA7654329';
const JUNE = 'from=2027-06-01&to=2027-06-30';
const LINE = ['what', 'unitsIn', 'unitsOut', 'balance'];
const RECONCILED = ['opening', 'unitsIn', 'unitsOut', 'closing', 'counted', 'result'];
const day = (date: string) => ({ at: `2027-${date}T15:00:00Z` });

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ now: '2027-06-30T20:00:00Z' });
});
afterAll(() => server.stop());

describe('two registered locations', () => {
  let a: Custody;
  let bag: Item;

  beforeAll(async () => {
    a = await arrangeCustody(server, REGISTRANT);
    const { medic, partner } = a;
    const midazolam = await a.addDrug({
      name: 'Midazolam',
      concentration: '5 mg/1 mL',
      schedule: 'IV',
    });
    await a.receive({ drugId: midazolam.id, qty: 7 }, day('05-01'));
    bag = await a.receive({ qty: 20, gtin: '00304099094224' }, day('05-20'));
    const sent = await a.receive({ qty: 5, orderNo: '222-001' }, day('06-02'));
    await a.record(
      [{ type: 'split', ...on(bag), qty: 4, newItemId: randomUUID(), newSeal: 'PART' }],
      { witness: medic, ...day('06-03') },
    );
    await a.record(handOver(sent, medic), { witness: medic, ...day('06-04') });
    const held = await a.current(sent);
    const paperwork = { amount: 60, patientRef: 'PT-9', orderType: 'verbal', reference: 'R-1' };
    const doseId = (await a.record([dose(held, paperwork)], { actor: medic, ...day('06-05') }))
      .doses[0]?.id;
    await a.record([waste(held, 0, { doseId, amount: 30, manner: 'Absorbent pouch' })], {
      actor: medic,
      witness: partner,
      ...day('06-05'),
    });
    await a.record(
      [{ type: 'amended', ...on(held), doseId, authorisedBy: 'Dr. Ode', reference: 'R-2' }],
      day('06-06'),
    );
    const destroyed = {
      method: 'destroyed',
      manner: 'Incinerated',
      place: 'County plant',
    } as const;
    await a.record([{ type: 'disposed', ...on(bag), qty: 3, countedQty: 13, ...destroyed }], {
      witness: medic,
      ...day('06-10'),
    });
    await a.record([count(bag, 12)], day('06-20'));

    // The ambulance gets its number only after the totals were folded without it.
    await foldTotals(server.db, a.company.id);
    await a.admin.patch(`/units/${a.ambulance.id}`, {
      deaNumber: OUTPOST_DEA,
      address: '9 Hill Rd',
    });
    await medic.delete('/account', { password: medic.password });
  });

  test('a move leaves one register and enters the other, with Schedule II apart', async () => {
    const own = await a.admin.read(`/records/register?${JUNE}`);
    expect(cells(own.rows, ...LINE, 'partyNumber', 'orderNo')).toEqual([
      ['Opening balance', null, null, 20, null, null],
      ['Received', 5, null, 25, a.vendor.registrationNo, '222-001'],
      ['Transferred out', null, 5, 20, OUTPOST_DEA, null],
      ['Disposed of: destroyed', null, 3, 17, null, null],
      ['Closing balance', null, null, 17, null, null],
    ]);
    expect(own.overview.citation).toBe('Holds the fields that 21 CFR 1304.04 and 1304.22 list.');

    const outpost = await a.admin.read(`/records/register?${JUNE}&location=${OUTPOST_DEA}`);
    expect(outpost.overview.issuer.lines).toEqual([
      '9 Hill Rd',
      `DEA number ${OUTPOST_DEA}`,
      'License LIC-1001',
    ]);
    expect(cells(outpost.rows, ...LINE, 'partyNumber', 'reference')).toEqual([
      ['Opening balance', null, null, 0, null, null],
      ['Transferred in', 5, null, 5, REGISTRANT.deaNumber, null],
      ['Given', null, 1, 4, null, 'R-2'],
      ['Closing balance', null, null, 4, null, null],
    ]);

    const lower = await a.admin.read(`/records/register?${JUNE}&schedule=III-V`);
    expect(cells(lower.rows, 'drug', 'balance')).toEqual([
      ['Midazolam 5 mg/1 mL', 7],
      ['Midazolam 5 mg/1 mL', 7],
    ]);

    await foldTotals(server.db, a.company.id);
    for (const limit of [1, 2, 3])
      expect(await everyRow(a.admin, `/records/register?${JUNE}`, limit)).toEqual(own.rows);
  });

  test('a unit that has records under a DEA number keeps that number', async () => {
    expect(await a.admin.patch(`/units/${a.ambulance.id}`, { deaNumber: null })).toMatchObject({
      status: 409,
      body: { fields: { deaNumber: expect.stringContaining(OUTPOST_DEA) } },
    });
  });

  test('the reconciliation sets the book against the last count within the range', async () => {
    const june = await a.admin.read(`/records/reconciliation?${JUNE}`);
    expect(cells(june.rows, ...RECONCILED)).toEqual([[20, 5, 5 + 3, 17, 12 + 4, '1 vial short']]);
    const earlier = await a.admin.read('/records/reconciliation?from=2027-06-01&to=2027-06-03');
    expect(cells(earlier.rows, ...RECONCILED, 'countedOn')).toEqual([
      [20, 5, 0, 25, 25, 'Matches', '2027-05-20'],
    ]);
  });

  test('the dose log holds the eleven fields, and only its logged export names a deleted user', async () => {
    const path = `/records/dose-log?${JUNE}&location=${OUTPOST_DEA}`;
    expect(await csvRows(a.admin, path)).toMatchObject([
      {
        Substance: 'Fentanyl',
        'Finished form': '100 mcg/2 mL, 2 mL vial',
        'Date (America/Chicago)': '2027-06-05 10:00:00',
        Patient: 'PT-9',
        'Amount given': '60 mcg',
        'Given by': 'Morgan Medic',
        'Authorized by': 'Dr. Ode',
        'Standing or verbal order': 'Verbal order',
        'Amount disposed of': '30 mcg',
        'Rest of the remainder': '10 mcg still owed',
        'Manner of disposal': 'Absorbent pouch',
        'Disposed of by': 'Morgan Medic',
        'Disposal witnessed by': 'Parker Partner',
      },
    ]);
    for (const ordinary of [
      path,
      `/reports/by-user?${JUNE}&format=csv`,
      `/reports/activity?${JUNE}&format=print`,
    ]) {
      const text = JSON.stringify(await a.admin.read(ordinary));
      expect(text).toContain('deleted user');
      expect(text).not.toContain('Morgan');
    }
    const log = cells((await a.admin.read('/activity')).rows, 'summary').flat();
    expect(log.filter((line) => String(line).includes('Dose log'))).toEqual([
      expect.stringContaining('Avery Admin exported a federal record as CSV'),
    ]);
  });

  test('the destruction record has the Form 41 facts and both signatures', async () => {
    const { rows, pictures } = await a.admin.read(`/records/destruction?${JUNE}&format=print`);
    expect(
      cells(rows, 'ndc', 'lotNo', 'container', 'qty', 'method', 'manner', 'place', 'witness'),
    ).toEqual([
      [
        '0409909422',
        'A1905',
        '2 mL vial',
        3,
        'Destroyed',
        'Incinerated',
        'County plant',
        'Morgan Medic',
      ],
    ]);
    expect(Object.keys(pictures).sort()).toEqual(
      [rows[0].signatureUrl, rows[0].witnessSignatureUrl].sort(),
    );
  });

  test('an item’s custody record has every picture of its timeline, for its own company only', async () => {
    const path = `/records/item?itemId=${bag.id}&format=print`;
    const record = await a.admin.read(path);
    const timeline = JSON.stringify(await a.admin.read(`/custody-events?itemId=${bag.id}`));
    expect(cells(record.rows, 'balance').flat()).toEqual([20, 16, 13, 13]);
    expect(new Set(Object.keys(record.pictures))).toEqual(
      new Set(timeline.match(/\/media\/[\w-]+/g)),
    );
    expect((await (await arrangeCustody(server)).admin.get(path)).status).toBe(404);
  });
});

test('editing the catalogue does not rewrite an earlier register', async () => {
  const a = await arrangeCustody(server);
  const bag = await a.receive({}, day('05-02'));
  await a.admin.patch(`/drugs/${a.drug.id}`, { name: 'Renamed', schedule: 'III' });
  await a.record([dose(bag)], day('06-02'));
  const reconciled = async (query: string) =>
    cells(
      (await a.admin.read(`/records/reconciliation?${query}`)).rows,
      'drug',
      'opening',
      'closing',
    );

  expect(await reconciled('from=2027-05-01&to=2027-05-31')).toEqual([
    ['Fentanyl 100 mcg/2 mL', 0, 10],
  ]);
  expect(await reconciled(JUNE)).toEqual([]);
  expect(await reconciled(`${JUNE}&schedule=III-V`)).toEqual([['Renamed 100 mcg/2 mL', 10, 9]]);
});

test('editing a vendor does not rewrite an earlier receipt, but fills a blank address', async () => {
  const a = await arrangeCustody(server);
  await a.receive();
  const change = { name: 'Renamed', registrationNo: OUTPOST_DEA, address: '2 Dock Rd' };
  await a.admin.patch(`/vendors/${a.vendor.id}`, change);
  const { rows } = await a.admin.read(`/records/register?${JUNE}`);
  expect(rows[1]).toMatchObject({
    party: a.vendor.name,
    partyNumber: a.vendor.registrationNo,
    partyAddress: '2 Dock Rd',
  });
});

test('an inventory needs today’s count, holds stock awaiting disposal and never changes', async () => {
  const a = await arrangeCustody(server, REGISTRANT);
  const good = await a.receive({ bagSeal: 'A' }, day('05-01'));
  const old = await a.receive({ bagSeal: 'B', qty: 3, expiry: '2027-05-31' }, day('05-01'));
  await a.record([{ type: 'expired', ...on(old) }], day('06-01'));
  await a.record([count(good, 9)]);
  expect(await a.admin.post('/inventories', { moment: 'close' })).toMatchObject({
    status: 422,
    body: { code: 'count_required', message: expect.stringContaining('HQ vault') },
  });

  await a.record([count(old, 3)]);
  await a.record([dose(good)]);
  const inventory = await a.admin.create('/inventories', { moment: 'close' });
  expect(inventory).toMatchObject({ kind: 'initial', date: '2027-06-30', nextDue: '2029-06-30' });

  await a.record([dose(good)]);
  const { overview, rows } = await a.admin.read(`/records/inventory?inventoryId=${inventory.id}`);
  expect(overview.subtitle).toBe('Schedule II · Jun 30, 2027 · Close of business');
  expect(cells(rows, 'bagSeal', 'counted', 'onHand', 'remark')).toEqual([
    ['A', 9, 8, null],
    ['B', 3, 3, 'Awaiting disposal'],
  ]);
  expect(cells(overview.summaries[0].rows, 'onHand', 'awaitingDisposal')).toEqual([[11, 3]]);
  expect(overview.summaries[1].rows).toHaveLength(2);
  expect(await a.admin.create('/inventories', { moment: 'opening' })).toMatchObject({
    kind: 'biennial',
  });
});

describe('a dose that syncs after its bag was handed over and counted one short', () => {
  let a: Custody;

  beforeAll(async () => {
    a = await arrangeCustody(server, REGISTRANT);
    const { admin, medic, ambulance, vault } = a;
    await admin.patch(`/units/${ambulance.id}`, { deaNumber: OUTPOST_DEA });
    const bag = await a.receive({ toUnitId: ambulance.id, toStaffId: medic.id }, day('06-01'));
    await a.record(handOver(bag, admin, { toUnitId: vault.id, countedQty: 9 }), {
      actor: medic,
      witness: admin,
    });
    await foldTotals(server.db, a.company.id);
    await a.record([dose(bag)], { actor: medic, queued: true, ...day('06-29') });
  });

  test('is in the register of the location where it was given', async () => {
    const { rows } = await a.admin.read(`/records/register?${JUNE}&location=${OUTPOST_DEA}`);
    expect(cells(rows, ...LINE)).toEqual([
      ['Opening balance', null, null, 0],
      ['Received', 10, null, 10],
      ['Given', null, 1, 9],
      ['Transferred out', null, 9, 0],
      ['Closing balance', null, null, 0],
    ]);
  });

  test('is logged at the unit where it was given', async () => {
    const { rows } = await a.admin.read(`/records/dose-log?${JUNE}&location=${OUTPOST_DEA}`);
    expect(cells(rows, 'unit')).toEqual([['Ambulance 7']]);
  });

  test('is in the activity report at the unit where it was given', async () => {
    const { rows } = await a.admin.read('/reports/activity?from=2027-06-29&to=2027-06-29');
    expect(cells(rows, 'unit')).toEqual([['Ambulance 7']]);
  });

  test('leaves the bag with its earlier holder in a range that ends before the hand-over', async () => {
    const { rows } = await a.admin.read('/reports/by-item?from=2027-06-01&to=2027-06-29');
    expect(cells(rows, 'custodian', 'unit')).toEqual([['Morgan Medic', 'Ambulance 7']]);
  });

  test('explains the short count in the reconciliation', async () => {
    const { rows } = await a.admin.read('/records/reconciliation?from=2027-06-30&to=2027-06-30');
    expect(cells(rows, ...RECONCILED)).toEqual([[0, 9, 0, 9, 9, 'Matches']]);
  });

  test('makes an inventory ask for a new count', async () => {
    const { body } = await a.admin.post('/inventories', { moment: 'close' });
    expect(body.message).toBe(
      'Earlier entries have arrived since the last count. Count the stock at HQ vault first.',
    );
  });
});

test('a split that is applied after a hand-over stays in its own location’s register', async () => {
  const custody = await arrangeCustody(server, REGISTRANT);
  const { admin, medic, ambulance } = custody;
  await admin.patch(`/units/${ambulance.id}`, { deaNumber: OUTPOST_DEA });
  const bag = await custody.receive({}, day('06-01'));
  await custody.record(handOver(bag, medic), { witness: medic });
  await foldTotals(server.db, custody.company.id);
  const { body: held } = await custody.attempt(
    [{ type: 'split', ...on(bag), qty: 3, newItemId: randomUUID(), newSeal: 'S-PART' }],
    { witness: medic, queued: true, ...day('06-29') },
  );
  await custody.resolve(held.discrepancies[0].id, { heldAction: 'apply' });

  const { rows } = await admin.read(`/records/register?${JUNE}`);
  expect(cells(rows, ...LINE)).toEqual([
    ['Opening balance', null, null, 0],
    ['Received', 10, null, 10],
    ['Transferred out', null, 7, 3],
    ['Closing balance', null, null, 3],
  ]);
});

test('a short count is not reconciled once a fill has been imported after it', async () => {
  const a = await arrangeCustody(server);
  const bottle = await a.receive({}, day('06-01'));
  await a.record([count(bottle, 7)]);
  await a.record([dose(bottle, { type: 'dispensed', qty: 3, fillDate: '2027-06-30' })]);
  const { rows } = await a.admin.read(`/records/reconciliation?${JUNE}`);
  expect(cells(rows, 'closing', 'counted', 'result')).toEqual([[7, null, 'Count again']]);
});

test('the register gives an imported fill’s own date', async () => {
  const a = await arrangeCustody(server);
  await a.record([dose(await a.receive(), { type: 'dispensed', fillDate: '2027-06-28' })]);
  const { rows } = await a.admin.read(`/records/register?${JUNE}`);
  expect(rows[2].details).toBe('Filled Jun 28, 2027');
});

test('a custody record’s statements name a deleted user only in an export', async () => {
  const a = await arrangeCustody(server);
  const receipt = a.receipt({ toStaffId: a.medic.id });
  const action = await a.sign([receipt]);
  action.actor.statement = 'Received for Morgan Medic';
  await a.admin.create('/custody-events', action);
  await a.medic.delete('/account', { password: a.medic.password });

  const path = `/records/item?itemId=${receipt.itemId}`;
  const screen = await a.admin.read(path);
  const exported = await a.admin.read(`${path}&format=print`);
  expect(screen.rows[0].actorStatement).toBe('Received for deleted user');
  expect(exported.rows[0].actorStatement).toBe('Received for Morgan Medic');
});

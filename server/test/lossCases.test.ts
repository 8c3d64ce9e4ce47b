import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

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
import { cells } from './support/reports';
import { startServer, type TestServer } from './support/server';

// Friday 9:30 PM in Chicago, before the Martin Luther King weekend.
const FRIDAY_NIGHT = '2027-01-16T03:30:00.000Z';

let server: TestServer;
let agency: Custody;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set('2027-01-11T15:00:00Z');
  agency = await arrangeCustody(server);
});

const cases = async (status = 'open') =>
  (await agency.admin.read(`/loss-cases?status=${status}`)).rows;
const lost = (item, qty: number, fields = {}) => ({
  type: 'lost' as const,
  ...on(item),
  qty,
  note: 'Stolen',
  ...fields,
});
const witnessed = (...entries) => agency.record(entries, { witness: agency.medic });

async function correctTo(item, counted: number) {
  const [{ id }] = (await agency.record([count(item, counted)])).discrepancies;
  await agency.resolve(id);
}

test('one theft is one case and one alert, however many items it took and however often it is sent', async () => {
  const [first, second] = [await agency.receive(), await agency.receive()];
  await witnessed(waste(first, 1), breakage(second));
  await correctTo(second, 10);
  expect((await agency.attempt([lost(first, 99)], { witness: agency.medic })).status).toBe(422);
  expect(await cases()).toEqual([]);

  server.clock.set(FRIDAY_NIGHT);
  const theft = await agency.sign([lost(first, 2), lost(second, 3)], { witness: agency.medic });
  await Promise.all([1, 2].map(() => agency.admin.create('/custody-events', theft)));

  const opened = await cases();
  expect(opened).toMatchObject([
    {
      units: 5,
      discoveredAt: FRIDAY_NIGHT,
      deadlines: { notice: '2027-01-19', form106: '2027-03-01' },
    },
  ]);
  const alerts = (await agency.admin.read('/notifications')).rows;
  expect(alerts.filter(({ kind }) => kind === 'loss_case')).toMatchObject([
    { subject: { id: opened[0].id }, body: expect.stringContaining('Tuesday, January 19') },
  ]);
});

test('a shortage was discovered when it was counted, not when it synced or was resolved', async () => {
  const bag = await agency.receive();
  const at = '2027-01-12T16:00:00.000Z';
  server.clock.set('2027-01-14T16:00:00Z');
  const [short] = (await agency.record([count(bag, 9)], { at, queued: true })).discrepancies;
  server.clock.set(FRIDAY_NIGHT);
  await agency.resolve(short.id, { cause: 'miscount' });

  expect(await cases()).toMatchObject([
    {
      units: 1,
      discoveredAt: at,
      lastCountedAt: bag.receivedAt,
      deadlines: { notice: '2027-01-13' },
    },
  ]);
});

test('a lost remainder opens a case, and so does a held loss once it is applied', async () => {
  const bag = await agency.receive();
  const [given] = (await agency.record([dose(bag, { amount: 75 })])).events;
  await witnessed(lost(bag, 0, { doseId: given.id }));
  await witnessed(...handOver(await agency.current(bag), agency.medic));
  server.clock.set(FRIDAY_NIGHT);
  const held = await agency.attempt([lost(bag, 1)], { witness: agency.medic });
  expect(await cases()).toHaveLength(1);

  server.clock.set('2027-01-25T15:00:00Z');
  await agency.resolve(held.body.discrepancies[0].id, { heldAction: 'apply' });
  expect(cells(await cases(), 'stock', 'discoveredAt')).toEqual([
    ['25 mcg of Fentanyl 100 mcg/2 mL', given.at],
    ['1 vial of Fentanyl 100 mcg/2 mL', FRIDAY_NIGHT],
  ]);
});

test('units that turn up are set against the latest loss first, and close nothing', async () => {
  const bag = await agency.receive();
  await witnessed(lost(bag, 3));
  server.clock.set(FRIDAY_NIGHT);
  await correctTo(bag, 6);
  await correctTo(bag, 8);
  expect(cells(await cases(), 'units', 'unitsBack')).toEqual([
    [3, 1],
    [1, 1],
  ]);
});

test('a case closes on both filings or on a reason, and every change is logged', async () => {
  const { admin } = agency;
  const [{ id }] = (await witnessed(lost(await agency.receive(), 2))).events;
  const mark = (body) => admin.post(`/loss-cases/${id}/marks`, body);
  server.clock.set(FRIDAY_NIGHT);

  expect((await mark({ step: 'notSignificant', note: ' ' })).body.fields).toHaveProperty('note');
  for (const doneOn of ['2027-01-10', '2027-01-16'])
    expect((await mark({ step: 'notice', doneOn })).body.fields).toHaveProperty('doneOn');

  expect((await mark({ step: 'notSignificant', note: 'No pattern' })).body).toMatchObject({
    status: 'closed',
    marks: { notSignificant: { note: 'No pattern', staffId: admin.id, at: FRIDAY_NIGHT } },
  });
  expect((await admin.delete(`/loss-cases/${id}/marks/notSignificant`)).body.status).toBe('open');
  const both = await Promise.all([1, 2].map(() => mark({ step: 'notice', doneOn: '2027-01-12' })));
  expect(both.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await cases()).toHaveLength(1);
  await mark({ step: 'form106' });
  expect([await cases(), await cases('closed')]).toMatchObject([[], [{ id }]]);

  const log = (await admin.read('/activity?limit=4')).rows.map(({ summary }) => summary);
  expect(log.reverse()).toEqual([
    expect.stringMatching(
      /^Avery Admin recorded that a loss is not significant: 2 vials.*No pattern$/,
    ),
    expect.stringContaining('withdrew the record that a loss is not significant'),
    expect.stringMatching(/written notice.*done Jan 12, 2027$/),
    expect.stringContaining('Form 106 was filed'),
  ]);
});

test("the printed facts are of the unit's own registration, with NDC and signatures", async () => {
  const { admin, ambulance, drug } = agency;
  await admin.patch(`/units/${ambulance.id}`, { deaNumber: 'AB1234563', address: '7 Bay Road' });
  await admin.patch(`/drugs/${drug.id}`, { packageBarcode: '304099094224' });
  await witnessed(lost(await agency.receive(), 1));
  const bag = await agency.receive({ toUnitId: ambulance.id });
  await witnessed(lost(bag, 1));
  server.clock.set(FRIDAY_NIGHT);
  const [{ id }] = (await witnessed(lost(bag, 2))).events;

  const { overview, rows, pictures } = await admin.read(
    `/records/loss-case?caseId=${id}&format=print`,
  );
  expect(overview.issuer.lines.slice(0, 2)).toEqual(['7 Bay Road', 'DEA number AB1234563']);
  expect(Object.fromEntries(cells(overview.facts, 'label', 'value'))).toMatchObject({
    Discovered: 'Jan 15, 2027, 9:30 PM',
    'Cases, past 2 years': '1 other, 0 filed',
  });
  expect(rows).toMatchObject([
    { quantity: '2 vials', lotNo: 'A1905', ndc: expect.stringMatching(/^0409/) },
  ]);
  expect(Object.keys(pictures)).toHaveLength(2);
});

test('a loss that is applied after a hand-over opens its case where it was signed', async () => {
  const { medic, vault } = agency;
  const item = await agency.receive();
  server.clock.set('2027-01-11T17:00:00Z');
  await witnessed(...handOver(item, medic));
  const signing = { witness: medic, queued: true, at: '2027-01-11T16:00:00Z' };
  const { body: held } = await agency.attempt([lost(item, 1)], signing);
  await agency.resolve(held.discrepancies[0].id, { heldAction: 'apply' });

  expect(await cases()).toMatchObject([{ unitId: vault.id }]);
});

import { randomUUID } from 'node:crypto';

import { workingSetSchema } from '@vialtrail/core/contract/workingSet';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { arrangeCustody, count, type Custody, dose, waste } from './support/custody';
import { startServer, type TestServer } from './support/server';

let server: TestServer;
let agency: Custody;

beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  agency = await arrangeCustody(server);
});
afterAll(() => server.stop());

const read = (since = '') => agency.admin.read(`/working-set?since=${since}`);
const idsOf = (rows) => rows.map(({ id }) => id).sort();

test('the whole set holds what is current, in the form that the contract gives', async () => {
  const { admin, medic } = agency;
  const {
    kit,
    items: [onHand],
  } = await agency.packKit([await agency.receive()]);
  const {
    items: [gone, owing, doubted],
  } = await agency.record([1, 1, 1].map((qty) => agency.receipt({ qty })));
  const { doses, discrepancies } = await agency.record(
    [waste(gone, 1), dose(owing, { amount: 62.5 }), waste(doubted, 1, { countedQty: 1 })],
    { witness: medic },
  );
  const victim = await medic.create('/victims', { tag: 'T-1', triage: 'red', locationText: 'Bus' });
  await medic.create('/victims', {
    tag: 'T-2',
    triage: 'green',
    locationText: '',
    status: 'closed',
  });

  const set = await read();
  expect(workingSetSchema.parse(set)).toEqual(set);
  expect(set).toMatchObject({
    complete: true,
    company: agency.company,
    kits: [kit],
    victims: [victim],
    doses,
    discrepancies,
  });
  expect(idsOf(set.items)).toEqual(idsOf([onHand, owing, doubted]));
  expect(set.items).toContainEqual(await agency.current(onHand));
  expect(idsOf(set.staff)).toEqual(idsOf([admin, medic, agency.partner]));
});

test('the changes bring rows that have left the set, and in time nothing else', async () => {
  const [bag] = [await agency.receive({ qty: 1 }), await agency.receive()];
  const doseId = randomUUID();
  await agency.record([dose(bag, { id: doseId, amount: 50 })]);
  // Any open transaction in the cluster holds a cursor back, and rows repeat until it ends.
  let cursor = '';
  await expect
    .poll(async () => (await read((cursor = (await read()).cursor))).items, { timeout: 30_000 })
    .toEqual([]);

  await agency.record([waste(bag, 0, { doseId, amount: 50 })], { witness: agency.medic });
  expect(await read(cursor)).toMatchObject({
    complete: false,
    staff: [],
    items: [{ id: bag.id, state: 'used' }],
    doses: [{ id: doseId, owed: 0 }],
  });
});

test('a change that commits after a later one is not missed', async () => {
  const bag = await agency.receive();
  const slow = await server.db.$client.connect();
  await slow.query('begin');
  await slow.query(`update units set name = 'Renamed', changed = default where id = $1`, [
    agency.vault.id,
  ]);
  await agency.record([count(bag, 10)]);
  const { cursor } = await read();
  await slow.query('commit');
  slow.release();

  const changes = await read(cursor);
  expect(changes.complete).toBe(false);
  expect(changes.units.map(({ name }) => name)).toContain('Renamed');
});

test('a cursor that is old, garbled, from another database or from the future gets the whole set', async () => {
  const [issuedAt, era, xmin] = (await read()).cursor.split('.');
  const cursors = [
    `1.${era}.${xmin}`,
    'nonsense',
    `${issuedAt}.abc.${xmin}`,
    `${issuedAt}.${era}.${xmin}000`,
  ];
  for (const cursor of cursors) expect((await read(cursor)).complete).toBe(true);
});

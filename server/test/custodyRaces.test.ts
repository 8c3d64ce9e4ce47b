import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { settledPosition } from '../src/custody/positions';

import {
  arrangeCustody,
  count,
  type Custody,
  dose,
  handOver,
  newSeal,
  on,
  waste,
} from './support/custody';
import { runConcurrently } from './support/locks';
import { startServer, type TestServer } from './support/server';

let server: TestServer;
let agency: Custody;

beforeAll(async () => {
  server = await startServer();
  agency = await arrangeCustody(server);
});
afterAll(() => server.stop());

async function race(...requests: [path: string, body: object][]) {
  const answers = await runConcurrently(
    server.db,
    requests.map((request) => () => agency.admin.post(...request)),
  );
  return answers.sort((a, b) => a.status - b.status);
}

async function raceActions(...entryLists) {
  const actions = await Promise.all(
    entryLists.map((entries) => agency.sign(entries, { witness: agency.medic })),
  );
  return race(...actions.map((action): [string, object] => ['/custody-events', action]));
}

const outcomes = (answers) => answers.map(({ status, body }) => body.code ?? status);

test('a double tap on a waste of 2 from 10 is one event', async () => {
  const bag = await agency.receive();
  const action = await agency.sign([waste(bag, 2)], { witness: agency.medic });
  const answers = await race(['/custody-events', action], ['/custody-events', action]);
  expect(outcomes(answers)).toEqual([201, 201]);
  expect(answers[1].body).toEqual(answers[0].body);
  expect(await agency.current(bag)).toMatchObject({ qtyUnits: 8, eventCount: 2 });
});

test('a double tap on a receipt, which has no item to lock, is one item', async () => {
  const action = await agency.sign([agency.receipt()]);
  const answers = await race(['/custody-events', action], ['/custody-events', action]);
  expect(outcomes(answers)).toEqual([201, 201]);
  expect(answers[1].body).toEqual(answers[0].body);
});

test('of two wastes of 6 from 10, one is refused', async () => {
  const bag = await agency.receive();
  expect(outcomes(await raceActions([waste(bag, 6)], [waste(bag, 6)]))).toEqual([
    201,
    'below_zero',
  ]);
  expect(await agency.current(bag)).toMatchObject({ qtyUnits: 4, state: 'in_stock' });
});

test('of accepting a transfer and taking it back, one is held', async () => {
  const { admin, medic, vault } = agency;
  const bag = await agency.receive();
  const [release, accept] = handOver(bag, medic);
  const [, takeBack] = handOver(bag, { id: admin.id, unitId: vault.id });
  await agency.record([release], { witness: medic });

  const [won, lost] = await raceActions([accept], [takeBack]);
  expect([won.status, lost.status]).toEqual([201, 409]);
  expect((await agency.current(bag)).custodianId).toBe(won.body.items[0].custodianId);
});

test('two receipts cannot share seals, in either order', async () => {
  const seals = [newSeal(), newSeal()];
  const receipts = (order: string[]) => order.map((bagSeal) => agency.receipt({ bagSeal }));
  expect(outcomes(await raceActions(receipts(seals), receipts(seals.toReversed())))).toEqual([
    201,
    'seal_used',
  ]);
});

test.each(['itemId', 'id'])('two receipts cannot share an %s', async (field) => {
  const shared = { [field]: randomUUID() };
  expect(outcomes(await raceActions([agency.receipt(shared)], [agency.receipt(shared)]))).toEqual([
    201,
    'id_in_use',
  ]);
});

test('one fill from two bottles at once deducts once', async () => {
  const bottles = [await agency.receive(), await agency.receive()];
  const fills = bottles.map((bottle) => [
    dose(bottle, { type: 'dispensed', qty: 3, reference: '0042' }),
  ]);
  expect(outcomes(await raceActions(...fills))).toEqual([201, 'fill_repeated']);
});

test('a remainder is not both wasted and drawn on from another item', async () => {
  const [first, second] = [await agency.receive(), await agency.receive()];
  const doseId = randomUUID();
  await agency.record([dose(first, { id: doseId, amount: 50 })]);
  const answers = await raceActions(
    [waste(first, 0, { doseId, amount: 50 })],
    [dose(second, { doseId, amount: 150 })],
  );
  expect(outcomes(answers)).toEqual([201, 'amount_exceeded']);
});

test('actions that name the items of two kits in opposite order both go through', async () => {
  const box = await agency.packKit([await agency.receive(), await agency.receive()]);
  const pouch = await agency.packKit([await agency.receive(), await agency.receive()], 'Pouch');
  const doses = [...box.items, ...pouch.items].map((item) => dose(item, { amount: 100 }));
  expect(outcomes(await raceActions(doses, doses.toReversed(), doses))).toEqual([201, 201, 201]);
  expect((await agency.current(box.items[0])).qtyUnits).toBe(7);
});

test('two items packed into one kit at once are both in it', async () => {
  const { id: kitId } = await agency.admin.create('/kits', {
    name: 'Box 2',
    homeUnitId: agency.vault.id,
  });
  const bags = [await agency.receive(), await agency.receive()];
  await raceActions(...bags.map((bag) => [{ type: 'packed', ...on(bag), kitId }]));
  const { itemIds } = await agency.admin.read(`/kits/${kitId}`);
  expect(itemIds.sort()).toEqual(bags.map(({ id }) => id).sort());
});

test('two resolutions of one shortage write it off once', async () => {
  const bag = await agency.receive();
  const [{ id }] = (await agency.record([count(bag, 9)])).discrepancies;
  const resolution = async (): Promise<[string, object]> => [
    `/discrepancies/${id}/resolve`,
    { note: 'Not found', signatureUrl: await agency.admin.uploadSignature() },
  ];
  expect(outcomes(await race(await resolution(), await resolution()))).toEqual([
    200,
    'already_resolved',
  ]);
  expect(await agency.current(bag)).toMatchObject({ qtyUnits: 9, openDiscrepancies: 0 });
});

test('a settled position waits for the write that is under way', async () => {
  const settled = () => settledPosition(server.db, agency.company.id);
  const action = await agency.sign([agency.receipt()]);
  const [, position] = await runConcurrently(server.db, [
    () => agency.admin.create('/custody-events', action),
    settled,
  ]);
  expect(position).toBe(await settled());
});

import { randomUUID } from 'node:crypto';

import { addHours } from '@vialtrail/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  arrangeCustody,
  breakage,
  count,
  type Custody,
  dose,
  handOver,
  waste,
} from './support/custody';
import { startServer, type TestServer } from './support/server';

let server: TestServer;
let agency: Custody;

beforeAll(async () => {
  server = await startServer();
  agency = await arrangeCustody(server);
});
afterAll(() => server.stop());

const hoursAgo = (hours: number) => addHours(server.clock.now(), -hours);

/** Two tablets hand the same bags over, and the second one's action arrives late. */
async function clashingHandOver(bagCount = 1) {
  const { admin, medic, partner } = agency;
  const { items: bags } = await agency.record(
    Array.from({ length: bagCount }, () => agency.receipt()),
    { at: hoursAgo(2) },
  );
  await agency.record(
    bags.flatMap((bag) => handOver(bag, medic)),
    { witness: medic },
  );
  const late = { witness: partner, queued: true, at: hoursAgo(1) };
  const action = await agency.sign(
    bags.flatMap((bag) => handOver(bag, partner)),
    late,
  );
  return { bags, action, held: await admin.post('/custody-events', action) };
}

test('a clash is kept whole, quarantines its item and gets the same 409 again', async () => {
  const { admin, medic } = agency;
  const { bags, action, held } = await clashingHandOver();
  expect(held.status).toBe(409);
  expect(held.body).toMatchObject({
    code: 'holder_changed',
    events: [],
    items: [{ state: 'quarantined', custodianId: medic.id }],
    discrepancies: [{ kind: 'held', heldActionId: action.id }],
  });

  const again = await admin.post('/custody-events', action);
  expect([again.status, again.body]).toEqual([409, held.body]);
  expect((await admin.read(`/discrepancies?itemId=${bags[0].id}`)).rows).toHaveLength(1);
  const detail = await admin.read(`/discrepancies/${held.body.discrepancies[0].id}`);
  expect(detail.held).toMatchObject({ action, sentBy: admin.id, items: held.body.items });
});

test('applying records it with its own time and signers, and settles all its discrepancies', async () => {
  const { admin, partner } = agency;
  const { bags, action, held } = await clashingHandOver(2);
  const [{ id }] = held.body.discrepancies;
  expect((await agency.resolve(id)).body.code).toBe('choice_required');

  const applied = await agency.resolve(id, { heldAction: 'apply' });
  expect(applied.body.discrepancies).toMatchObject([
    { heldOutcome: 'apply' },
    { heldOutcome: 'apply' },
  ]);
  for (const bag of bags) {
    expect(await agency.current(bag)).toMatchObject({ state: 'in_stock', custodianId: partner.id });
  }
  const { rows } = await admin.read(`/custody-events?actionId=${action.id}`);
  expect(rows).toHaveLength(4);
  expect(rows[0]).toMatchObject({
    at: action.at,
    witnessSignatureUrl: action.witness.signatureUrl,
    flags: expect.arrayContaining(['applied_after_review']),
  });
  expect((await admin.post('/custody-events', action)).body).toEqual(held.body);
});

test('dismissing leaves the record as it was', async () => {
  const { admin, medic } = agency;
  const { bags, held } = await clashingHandOver();
  const [{ id }] = held.body.discrepancies;
  await agency.resolve(id, { heldAction: 'dismiss' });

  expect(await agency.current(bags[0])).toMatchObject({
    state: 'in_stock',
    qtyUnits: 10,
    custodianId: medic.id,
  });
  expect(await admin.read(`/discrepancies/${id}`)).toMatchObject({
    heldOutcome: 'dismiss',
    resolvedByName: admin.name,
    resolution: { type: 'resolved', delta: 0 },
  });
});

test('a queued overdraw is held, and no review takes the book below zero', async () => {
  const bag = await agency.receive();
  const held = await agency.attempt([waste(bag, 12)], { witness: agency.medic, queued: true });
  expect(held).toMatchObject({ status: 409, body: { code: 'below_zero' } });
  const applied = await agency.resolve(held.body.discrepancies[0].id, { heldAction: 'apply' });
  expect(applied).toMatchObject({ status: 422, body: { code: 'below_zero' } });
  expect(await agency.current(bag)).toMatchObject({ qtyUnits: 10, state: 'quarantined' });
});

test('a state that forbids the entry holds it even while someone waits', async () => {
  const bag = await agency.receive();
  await agency.record([count(bag, 9)]);
  const held = await agency.attempt([breakage(bag)], { witness: agency.medic });
  expect(held).toMatchObject({ status: 409, body: { code: 'item_quarantined' } });
});

test('a late dose of a vial that was written off leaves the book only once', async () => {
  const { admin, medic } = agency;
  const bag = await agency.receive({}, { at: hoursAgo(2) });
  await agency.resolve((await agency.record([count(bag, 9)])).discrepancies[0].id);
  const victimId = randomUUID();
  const late = { actor: medic, queued: true, at: hoursAgo(1) };
  const held = await agency.attempt([dose(bag, { amount: 100, victimId })], late);
  const [{ id }] = held.body.discrepancies;
  expect(held.body.code).toBe('before_last_resolution');
  expect((await admin.read(`/discrepancies?victimId=${victimId}`)).rows).toMatchObject([{ id }]);

  expect((await agency.resolve(id, { heldAction: 'apply' })).body.code).toBe('recount_required');
  await agency.resolve(id, { heldAction: 'apply', countedQty: 9 });
  expect(await agency.current(bag)).toMatchObject({ qtyUnits: 9, state: 'in_stock' });
  expect((await admin.read(`/doses?victimId=${victimId}`)).rows).toMatchObject([
    { staffId: medic.id },
  ]);
});

test('what an admin sends for another account arrives held', async () => {
  const { admin, medic } = agency;
  const bag = await agency.receive();
  const held = await agency.attempt([dose(bag)], {
    actor: medic,
    sender: admin,
    madeBy: medic.id,
    queued: true,
  });
  expect(held).toMatchObject({ status: 409, body: { code: 'sent_by_another' } });
});

test('a queued receipt with a used seal is made, quarantined, under a label of ours', async () => {
  const { bagSeal } = await agency.receive();
  const bag = await agency.receive({ bagSeal }, { queued: true });
  expect(bag).toMatchObject({
    state: 'quarantined',
    qtyUnits: 10,
    bagSeal: expect.stringMatching(/^VT-/),
  });
  expect(await agency.admin.create('/scans', { code: bag.bagSeal })).toEqual({
    kind: 'item',
    id: bag.id,
  });
});

test('what others attested about a deleted user no longer names them', async () => {
  const { admin, medic } = agency;
  const leaver = await agency.addStaff({ name: 'Al (Sam) Fen', role: 'admin' });
  const bag = await agency.receive();
  async function breakVials(qty: number) {
    const signing = { actor: leaver, witness: medic, queued: true };
    const action = await agency.sign([breakage(bag, qty)], signing);
    action.witness.statement = 'I watched Al (Sam) Fen break it.';
    return (await leaver.post('/custody-events', action)).body;
  }
  const [recorded, held] = [await breakVials(1), await breakVials(12)];
  await leaver.delete('/account', { password: leaver.password });

  const event = await admin.read(`/custody-events/${recorded.events[0].id}`);
  const review = await admin.read(`/discrepancies/${held.discrepancies[0].id}`);
  for (const statement of [event.witnessStatement, review.held.action.witness.statement]) {
    expect(statement).toBe('I watched deleted user break it.');
  }
});

import { randomUUID } from 'node:crypto';

import { addHours } from '@vialtrail/core/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import {
  arrangeCustody,
  breakage,
  count,
  type Custody,
  dose,
  handOver,
  newSeal,
  on,
  waste,
} from './support/custody';
import { drawBlankPad, drawDot } from './support/pictures';
import { startServer, type TestServer } from './support/server';

let server: TestServer;
let agency: Custody;
let other: Custody;

beforeAll(async () => {
  server = await startServer();
  [agency, other] = await Promise.all([arrangeCustody(server), arrangeCustody(server)]);
});
afterAll(() => server.stop());

const send = (action: object) => agency.admin.post('/custody-events', action);
const timeline = async ({ id }) => (await agency.admin.read(`/custody-events?itemId=${id}`)).rows;
const noticesAbout = (id: string) =>
  server.announced.flatMap(({ message }) =>
    message.type === 'notification' && message.data.subject.id === id ? message.data : [],
  );

describe('the chain of custody', () => {
  test('a bag is received, handed over one short, resolved and wasted', async () => {
    const { admin, medic, partner, ambulance } = agency;
    const bag = await agency.receive({ bagSeal: 'S-0001' });
    expect(bag).toMatchObject({ state: 'in_stock', qtyUnits: 10, custodianId: admin.id });

    const handed = await agency.record(handOver(bag, medic, { countedQty: 9 }), { witness: medic });
    const [short] = handed.discrepancies;
    expect(handed.discrepancies).toMatchObject([{ status: 'open', expected: 10, counted: 9 }]);
    expect(handed.items).toEqual([await agency.current(bag)]);
    expect(handed.items[0]).toMatchObject({
      state: 'quarantined',
      unitId: ambulance.id,
      custodianId: medic.id,
    });
    expect(noticesAbout(short.id)).toMatchObject([
      { body: 'Fentanyl 100 mcg/2 mL · S-0001: expected 10, counted 9' },
    ]);

    const resolved = await agency.resolve(short.id);
    expect(resolved.body.discrepancies).toMatchObject([
      { status: 'resolved', adjustment: -1, selfResolved: true },
    ]);
    expect(resolved.body.items).toMatchObject([{ state: 'in_stock', qtyUnits: 9 }]);

    const wasted = await agency.record([waste(await agency.current(bag), 9)], {
      actor: medic,
      witness: partner,
    });
    expect(await agency.current(bag)).toMatchObject({ state: 'wasted', qtyUnits: 0 });
    const events = await timeline(bag);
    expect(events[0]).toEqual(wasted.events[0]);
    expect(
      events.map((event) => [event.type, event.balance, event.actorName, event.witnessName]),
    ).toEqual([
      ['wasted', 0, medic.name, partner.name],
      ['resolved', 9, admin.name, null],
      ['transfer_in', 10, admin.name, medic.name],
      ['transfer_out', 10, admin.name, medic.name],
      ['received', 10, admin.name, null],
    ]);
    const announced = server.announced.flatMap(({ message }) =>
      message.type === 'event.created' && message.data.itemId === bag.id ? message.data.id : [],
    );
    expect(announced).toEqual(events.map(({ id }) => id).reverse());
  });

  test('a count is compared with the book when it is sent, not when it was opened', async () => {
    const bag = await agency.receive();
    await agency.record([dose(bag, { amount: 100 })], { actor: agency.medic });
    const counted = await agency.record([count(bag, 9)]);
    expect(counted).toMatchObject({ discrepancies: [], items: [{ qtyUnits: 9 }] });
  });

  test('a queued count is compared with the book as it stood when it was signed', async () => {
    const now = server.clock.now();
    const bag = await agency.receive({}, { at: addHours(now, -3) });
    await agency.record([dose(bag, { amount: 100 })], { at: addHours(now, -1) });
    const counted = await agency.record([count(bag, 10)], { at: addHours(now, -2), queued: true });
    expect(counted).toMatchObject({ discrepancies: [], events: [{ expectedQty: 10, balance: 9 }] });
  });

  test('a queued count from a slow clock is not dated before the bag existed', async () => {
    const bag = await agency.receive();
    const slow = { at: addHours(bag.receivedAt, -0.1), queued: true };
    expect((await agency.record([count(bag, 10)], slow)).discrepancies).toEqual([]);
  });

  test('null stands for an optional field that is left out', async () => {
    const bag = await agency.receive();
    const unset = { amount: null, doseId: null, victimId: null, kitId: null, note: null };
    await agency.record([dose(bag, unset)], { madeBy: null });
    const [short] = (await agency.record([count(bag, 8)])).discrepancies;
    await agency.resolve(short.id, { countedQty: null, heldAction: null });
    expect(await agency.current(bag)).toMatchObject({ qtyUnits: 8, state: 'in_stock' });
  });

  test('giving 0.7 of 1 mg and wasting 0.2 and 0.1 leaves exactly nothing owed', async () => {
    const { admin, medic, partner } = agency;
    const drug = await agency.addDrug({
      name: 'Hydromorphone',
      amountPerUnit: 1,
      amountUnit: 'mg',
    });
    const bag = await agency.receive({ drugId: drug.id });
    const doseId = randomUUID();
    await agency.record([dose(bag, { id: doseId, amount: 0.7 })], { actor: medic });
    const owed = async () =>
      (await admin.read('/waste-owed')).rows.filter((row) => row.doseId === doseId);
    const wasteAmount = (amount: number) =>
      agency.attempt([waste(bag, 0, { doseId, amount })], { actor: medic, witness: partner });

    expect(await owed()).toMatchObject([{ staffId: medic.id, amount: 0.3 }]);
    await wasteAmount(0.2);
    expect(await owed()).toMatchObject([{ amount: 0.1 }]);
    expect((await wasteAmount(0.101)).body.code).toBe('amount_exceeded');
    await wasteAmount(0.1);
    expect(await owed()).toEqual([]);
    expect(await admin.read(`/doses/${doseId}`)).toMatchObject({
      given: 0.7,
      wasted: 0.3,
      owed: 0,
    });
  });

  test('admins hear of a reseal after a mismatch and of a hospital restock', async () => {
    const bag = await agency.receive({ source: 'hospital_restock' });
    const reseal = (item, scannedSeal) =>
      agency.record(
        [
          {
            type: 'seal_replaced',
            ...on(item),
            scannedSeal,
            newSeal: newSeal(),
            countedQty: 10,
            note: 'Opened',
          },
        ],
        { witness: agency.medic },
      );
    const { items } = await reseal(bag, bag.bagSeal);
    await reseal(items[0], 'S-OTHER');
    expect(noticesAbout(bag.id)).toMatchObject([
      { kind: 'hospital_restock', body: '10 vials of Fentanyl 100 mcg/2 mL' },
      {
        kind: 'seal_mismatch',
        body: expect.stringContaining(`expected ${items[0].bagSeal}, found S-OTHER`),
      },
    ]);
  });

  test('a restock alert totals the numbered vials of a drug', async () => {
    const vials = [1, 2].map(() => agency.receipt({ source: 'hospital_restock', qty: 1 }));
    await agency.record(vials);
    expect(noticesAbout(vials[0].itemId)).toMatchObject([
      { body: '2 vials of Fentanyl 100 mcg/2 mL' },
    ]);
  });

  test('leaving a wrong reading of a remainder is logged with its amounts', async () => {
    const { admin, medic } = agency;
    const bag = await agency.receive();
    await medic.create('/abandoned-counts', {
      id: randomUUID(),
      deviceId: 'tablet',
      at: server.clock.now(),
      counts: [{ itemId: bag.id, expected: 25, counted: 12.5, amountUnit: 'mcg' }],
    });

    expect((await admin.read(`/activity?itemId=${bag.id}`)).rows).toMatchObject([
      { detail: expect.stringContaining('a remainder of 25 mcg was read as 12.5 mcg') },
    ]);
  });

  test('leaving a wrong count is logged and alerted once, however often it is sent', async () => {
    const { admin, medic } = agency;
    const bag = await agency.receive();
    const counts = [{ itemId: bag.id, expected: 10, counted: 8 }];
    const left = { id: randomUUID(), deviceId: 'tablet', at: server.clock.now(), counts };
    expect((await other.admin.post('/abandoned-counts', left)).status).toBe(404);
    expect((await medic.post('/abandoned-counts', { ...left, madeBy: admin.id })).status).toBe(403);
    expect((await medic.post('/abandoned-counts', left)).status).toBe(201);
    expect((await medic.post('/abandoned-counts', { ...left, queued: true })).status).toBe(201);

    expect(noticesAbout(bag.id)).toMatchObject([{ kind: 'count_abandoned' }]);
    expect((await admin.read(`/activity?itemId=${bag.id}`)).rows).toMatchObject([
      { actorId: medic.id, summary: expect.stringContaining('counted 8') },
    ]);
  });
});

describe('sending again', () => {
  test('a lost reply gets the first answer, even after the item has moved on', async () => {
    const bag = await agency.receive();
    const action = await agency.sign([waste(bag, 10)], { witness: agency.medic });
    const first = await send(action);
    await agency.record([count(bag, 0)]);

    const again = await send({ ...action, queued: true, madeBy: agency.admin.id });
    expect([first.status, again.status]).toEqual([201, 201]);
    expect(again.body).toEqual(first.body);
    expect(await agency.current(bag)).toMatchObject({ eventCount: 3, openDiscrepancies: 0 });
  });

  test('a known id with other content is refused', async () => {
    const bag = await agency.receive();
    const action = await agency.sign([waste(bag, 2)], { witness: agency.medic });
    await send(action);
    const changed = await send({ ...action, entries: [waste(bag, 3)] });
    expect(changed).toMatchObject({ status: 422, body: { code: 'id_in_use' } });
    expect((await agency.current(bag)).qtyUnits).toBe(8);
  });

  test('a resolution with an id gets its first answer, and a second resolution a 409', async () => {
    const { admin } = agency;
    const bag = await agency.receive();
    const [{ id }] = (await agency.record([count(bag, 9)])).discrepancies;
    const resolution = {
      id: randomUUID(),
      note: 'Not found',
      signatureUrl: await admin.uploadSignature(),
    };
    const first = await admin.create(`/discrepancies/${id}/resolve`, resolution);

    expect(
      await admin.create(`/discrepancies/${id}/resolve`, { ...resolution, queued: true }),
    ).toEqual(first);
    expect(await agency.resolve(id)).toMatchObject({
      status: 409,
      body: { code: 'already_resolved' },
    });
    expect((await agency.current(bag)).qtyUnits).toBe(9);
  });
});

describe('a refusal changes nothing', () => {
  const signedWith = (action, signatureUrl) => ({
    ...action,
    actor: { ...action.actor, signatureUrl },
  });
  const withEntry = (action, fields) => ({
    ...action,
    entries: [{ ...action.entries[0], ...fields }],
  });

  test.each([
    ['no witness', 'witness_required', (action) => ({ ...action, witness: null })],
    [
      'the actor as witness',
      'witness_is_actor',
      (action) => ({ ...action, witness: { ...action.witness, staffId: agency.admin.id } }),
    ],
    [
      'an inactive witness',
      'signer_inactive',
      async (action) => {
        const { id, badge } = await agency.admin.create('/staff', {
          name: 'Leaver',
          role: 'field',
          active: false,
        });
        return { ...action, witness: { ...action.witness, staffId: id, badge } };
      },
    ],
    [
      'a wrong badge',
      'badge_replaced',
      (action) => ({ ...action, witness: { ...action.witness, badge: 'OLD' } }),
    ],
    ['12 from 10', 'below_zero', (action) => withEntry(action, { qty: 12 })],
    [
      'a good entry before a bad one',
      'below_zero',
      (action) => ({ ...action, entries: [...action.entries, { ...action.entries[0], qty: 9 }] }),
    ],
    ['a wrong seal', 'wrong_seal', (action) => withEntry(action, { scannedSeal: 'S-OTHER' })],
    [
      'a blank pad',
      'signature_blank',
      async (action) => signedWith(action, await agency.admin.upload(await drawBlankPad())),
    ],
    [
      'a dot',
      'signature_blank',
      async (action) => signedWith(action, await agency.admin.upload(await drawDot())),
    ],
    [
      'a picture never uploaded',
      'upload_missing',
      (action) => signedWith(action, 'file:///signature.png'),
    ],
    [
      "another company's picture",
      'upload_missing',
      async (action) => signedWith(action, await other.admin.uploadSignature()),
    ],
    [
      "the witness's signature, spelled in capitals",
      'upload_missing',
      (action) =>
        signedWith(
          action,
          action.witness.signatureUrl.replace(/[^/]+$/, (id) => id.toUpperCase()),
        ),
    ],
    [
      "an earlier action's signature",
      'evidence_reused',
      async (action, bag) => signedWith(action, (await timeline(bag))[0].signatureUrl),
    ],
    [
      "an earlier event's id",
      'id_in_use',
      async (action, bag) => withEntry(action, { id: (await timeline(bag))[0].id }),
    ],
    ["a person's id", 'id_in_use', (action) => ({ ...action, id: agency.medic.id })],
  ])('%s', async (_, code, spoil) => {
    const bag = await agency.receive();
    const action = await agency.sign([waste(bag, 2)], { witness: agency.medic });

    expect(await send(await spoil(action, bag))).toMatchObject({ status: 422, body: { code } });
    expect(await agency.current(bag)).toEqual(bag);
    // Neither the id nor the pictures were used up, so nobody has to sign again.
    expect((await send(action)).status).toBe(201);
  });

  test('a seal is used once in a company, whatever its case', async () => {
    const { bagSeal } = await agency.receive();
    const again = await agency.attempt([agency.receipt({ bagSeal: ` ${bagSeal.toLowerCase()} ` })]);
    expect(again).toMatchObject({ status: 422, body: { code: 'seal_used' } });
    expect((await other.receive({ bagSeal })).bagSeal).toBe(bagSeal);
  });
});

describe('companies are kept apart', () => {
  test("another company's stock, people and records are not found", async () => {
    const bag = await agency.receive();
    const { events, discrepancies, items } = await agency.record([dose(bag, { countedQty: 3 })]);
    const answers = await Promise.all([
      other.attempt([breakage(bag)], { witness: other.medic, queued: true }),
      other.attempt([other.receipt({ drugId: agency.drug.id })]),
      other.attempt([other.receipt({ toUnitId: agency.vault.id })]),
      other.attempt([other.receipt({ vendorId: agency.vendor.id })]),
      other.attempt([other.receipt()], { witness: agency.medic }),
      other.resolve(discrepancies[0].id),
      other.admin.get(`/items/${bag.id}`),
      other.admin.get(`/doses/${events[0].id}`),
      other.admin.get(`/custody-events/${events[0].id}`),
      other.admin.get(`/discrepancies/${discrepancies[0].id}`),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 404));
    for (const list of ['custody-events', 'discrepancies', 'doses']) {
      expect((await other.admin.read(`/${list}?itemId=${bag.id}`)).rows).toEqual([]);
    }
    expect((await other.admin.read(`/custody-events?staffId=${agency.admin.id}`)).rows).toEqual([]);
    expect([await agency.current(bag)]).toEqual(items);
  });

  test("another company's ids are refused, and reveal and overwrite nothing", async () => {
    const action = await agency.sign([agency.receipt()]);
    const [bag] = (await send(action)).body.items;
    const answers = [
      await other.admin.post('/custody-events', action),
      await other.attempt([other.receipt({ itemId: bag.id, qty: 1 })]),
    ];
    expect(answers.map(({ body }) => body.code)).toEqual(['id_in_use', 'id_in_use']);
    expect(await agency.current(bag)).toEqual(bag);
  });
});

test.each([
  'update events set qty = 1',
  'delete from events',
  'truncate events',
  'truncate items cascade',
  'update actions set held = null',
  'delete from used_seals',
])('PostgreSQL itself refuses: %s', async (statement) => {
  await expect(server.db.$client.query(statement)).rejects.toThrow('append-only');
});

test('events are listed by company date in a zone that only Node knows', async () => {
  const own = await arrangeCustody(server, { timeZone: 'US/Pacific-New' });
  await own.receive({}, { at: '2025-01-08T07:59:00Z' });
  const dated = (date: string) => own.admin.read(`/custody-events?from=${date}&to=${date}`);
  expect((await dated('2025-01-07')).rows).toHaveLength(1);
  expect((await dated('2025-01-08')).rows).toHaveLength(0);
});

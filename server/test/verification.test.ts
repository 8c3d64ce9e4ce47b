import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';

import { custodyEventSchema } from '@vialtrail/core/contract/events';
import { DAY_MS } from '@vialtrail/core/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { CHAIN_START, hashEvent } from '../src/custody/hashing';
import { events } from '../src/custody/tables';
import { runCompanyJobs } from '../src/jobs/runJobs';
import { mediaIdOf } from '../src/media/references';
import { foldTotals } from '../src/reports/totals/store';
import { addCheckpoint } from '../src/verification/checkpoints';
import { verifyLedger } from '../src/verification/verify';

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
import { runOnPostgres } from './support/database';
import { startServer, type TestServer } from './support/server';

let server: TestServer;
let agency: Custody;

const checkpoint = () =>
  addCheckpoint(server.db, server.secret, agency.company.id, server.clock.now());
const verify = () => verifyLedger(server, { companyId: agency.company.id });

/** What the database's owner can do: switch the guards off, and back on afterwards. */
function tamper(statements: string) {
  const guards = (state: string) =>
    ['events', 'checkpoints', 'checkpoint_heads', 'media_files', 'inventory_lines', 'daily_reports']
      .map((table) => `alter table ${table} ${state} trigger append_only;`)
      .join('');
  return runOnPostgres(
    `${guards('disable')} ${statements}; ${guards('enable')}`,
    server.databaseUrl,
  );
}

async function adminVerify() {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl, SERVER_SECRET: server.secret };
  const run = promisify(execFile)('npm', ['run', '-s', 'admin', '--', 'verify'], { env });
  const { code = 0, stdout } = await run.catch((failure) => failure);
  return { code, stdout };
}

describe('an untouched ledger', () => {
  beforeAll(async () => {
    server = await startServer({ now: '2027-01-07T14:00:00Z' });
    agency = await arrangeCustody(server);
  });
  afterAll(() => server.stop());

  test('verifies, with odd text, amounts, amendments, kits and an applied held action in it', async () => {
    const { admin, medic, partner } = agency;
    const witnessed = { witness: medic };
    const bag = await agency.receive(
      { qty: 20, note: 'Ünï "q" \\ 💉\t\n\u2028' },
      { at: '2026-03-08T01:59:59.1239-06:00' },
    );
    await checkpoint();
    const newItemId = crypto.randomUUID();
    await agency.record(
      [
        dose(bag, { amount: 0.001, reference: 'R-1' }),
        { type: 'split', ...on(bag), qty: 5, newItemId, newSeal: newSeal() },
        { type: 'amended', ...on(bag), lotNo: 'B2', expiry: '2030-02-28' },
        { type: 'seal_replaced', ...on(bag), newSeal: newSeal(), countedQty: 14, note: 'Opened' },
      ],
      witnessed,
    );
    await agency.packKit([await agency.current({ id: newItemId })]);
    const resealed = await agency.current(bag);
    await agency.record(handOver(resealed, medic), witnessed);
    const photoUrl = await admin.uploadPhoto();
    const held = await agency.attempt([breakage(resealed, 1, { photoUrl })], { witness: partner });
    await agency.resolve(held.body.discrepancies[0].id, { heldAction: 'apply' });
    const made = await Promise.all([checkpoint(), checkpoint()]);

    const lastCheckpoint = made.find(({ number }) => number === 3);
    expect(await verify()).toMatchObject({
      sound: true,
      faults: [],
      events: 12,
      items: 2,
      pictures: 19,
      lastCheckpoint,
    });
    expect(await admin.read(`/items/${bag.id}/verification`)).toMatchObject({
      sound: true,
      events: 9,
    });
    expect((await admin.read('/checkpoints?limit=1')).rows).toEqual([lastCheckpoint]);
    expect(await adminVerify()).toEqual({
      code: 0,
      stdout: expect.stringContaining(lastCheckpoint.code),
    });
  });

  test('verifies across batches, and while work and checkpoints go on', async () => {
    const bag = await agency.receive();
    await agency.record(Array.from({ length: 1500 }, () => count(bag, 10)));
    const rounds = Array.from({ length: 4 }, async () => {
      const [result] = await Promise.all([verify(), agency.record([count(bag, 10)]), checkpoint()]);
      return [...result.faults, ...(await verify()).faults];
    });
    expect((await Promise.all(rounds)).flat()).toEqual([]);
  });

  test('verifies totals in which a late dose corrects a transfer that is dated before it', async () => {
    const custody = await arrangeCustody(server);
    const { admin, medic, partner, ambulance, vault, company } = custody;
    await admin.patch(`/units/${ambulance.id}`, { deaNumber: 'FA7654329' });
    const bag = await custody.receive({}, { at: '2026-12-01T15:00:00Z' });
    await custody.record(handOver(bag, medic), { witness: medic });
    const held = await custody.attempt(handOver(bag, partner, { toUnitId: vault.id }), {
      witness: partner,
      at: '2026-12-10T15:00:00Z',
    });
    await custody.resolve(held.body.discrepancies[0].id, { heldAction: 'apply' });
    await foldTotals(server.db, company.id);
    await custody.record([dose(bag)], { queued: true, at: '2026-12-20T15:00:00Z' });
    await foldTotals(server.db, company.id);

    expect((await verifyLedger(server, { companyId: company.id })).faults).toEqual([]);
  });

  test("a company's run goes on in the background, keeps its result and can follow a dead one", async () => {
    const { admin, company } = agency;
    expect(await admin.read('/verification')).toEqual({
      running: false,
      interrupted: false,
      last: null,
    });
    await tamper(`insert into verifications values ('${company.id}', now() - interval '1 second')`);
    expect(await admin.read('/verification')).toEqual({
      running: false,
      interrupted: true,
      last: null,
    });

    expect((await admin.post('/verification')).status).toBe(202);
    await expect
      .poll(() => admin.read('/verification'), { timeout: 30_000 })
      .toMatchObject({ running: false, interrupted: false, last: { sound: true } });
  });

  test('the hash covers every field of an event but the names of people and places', async () => {
    const { id } = await agency.receive();
    const [event] = await server.db.select().from(events).where(eq(events.itemId, id));
    const uncovered = Object.keys(custodyEventSchema.shape).filter(
      (field) => hashEvent({ ...event, [field]: 'other' }, CHAIN_START) === event.hash,
    );
    expect(uncovered.join(' ')).toBe(
      'hash actorName witnessName fromStaffName toStaffName unitName fromUnitName toUnitName kitName',
    );
  });
});

test('version 1 of the canonical form stays as it is documented', () => {
  const order =
    `hashVersion previousHash picturesHash companyId id itemId seq type qty delta balance
    drugId drugName concentration schedule form unitId custodianId kitId fromUnitId fromStaffId
    toUnitId toStaffId countedQty expectedQty amount amountUnit doseId victimId note photoUrl
    details flags actionId actorId signatureUrl actorPhotoUrl actorStatement witnessId
    witnessSignatureUrl witnessPhotoUrl witnessStatement at recordedAt effectiveAt recordedBy
    deviceId`.split(/\s+/);
  const event = {
    ...Object.fromEntries(order.map((field) => [field, field])),
    details: { b: 2, a: 1 },
  };
  const canonical = JSON.stringify(order).replace('"details"', '[["a",1],["b",2]]');
  expect(hashEvent(event, 'previousHash')).toBe(hash('sha256', canonical));
});

describe("after the database's owner has been at work, verification names", () => {
  let itemId: string;
  let wasted: { id: string; signatureUrl: string };

  beforeAll(async () => {
    server = await startServer({ now: '2027-01-07T14:00:00Z' });
  });
  afterAll(() => server.stop());

  // Received 10, wasted 2, broke 1, beside a bag that nobody touches.
  beforeEach(async () => {
    agency = await arrangeCustody(server);
    const [bag] = (await agency.record([agency.receipt(), agency.receipt()])).items;
    [wasted] = (await agency.record([waste(bag, 2)], { witness: agency.medic })).events;
    await agency.record([breakage(bag)], { witness: agency.medic });
    itemId = bag.id;
  });

  const named = (result) => result.faults.map(({ record, id, message }) => [record, id, message]);
  async function faults() {
    const ofCompany = named(await verify());
    expect(named(await agency.admin.read(`/items/${itemId}/verification`))).toEqual(ofCompany);
    return ofCompany;
  }

  /** Makes the waste one of 5, with balances, hashes and the item's row all agreeing. */
  async function rewriteChain() {
    const chain = await server.db
      .select()
      .from(events)
      .where(eq(events.itemId, itemId))
      .orderBy(events.seq);
    Object.assign(chain[1], { qty: 5, delta: -5, balance: 5 });
    Object.assign(chain[2], { balance: 4 });
    let last = CHAIN_START;
    const updates = chain.map((event) => {
      last = hashEvent(event, last);
      return `update events set (qty, delta, balance, hash) =
        (${event.qty}, ${event.delta}, ${event.balance}, '${last}') where id = '${event.id}';`;
    });
    await tamper(
      `${updates.join('')} update items set qty_units = 4, last_hash = '${last}' where id = '${itemId}'`,
    );
    return last;
  }

  test('an edited event, in the admin command too', async () => {
    await tamper(`update events set note = 'Expired' where id = '${wasted.id}'`);
    expect(await faults()).toEqual([['event', wasted.id, 'Event 2 is not as it was recorded']]);
    expect(await adminVerify()).toEqual({
      code: 1,
      stdout: expect.stringContaining(`event ${wasted.id} of item ${itemId}`),
    });
  });

  test('a deleted middle event', async () => {
    await tamper(`delete from events where id = '${wasted.id}'`);
    expect(await faults()).toEqual([['item', itemId, 'Its event 2 is missing']]);
  });

  test('an event hidden from reports in the same year BC', async () => {
    await tamper(
      `update events set effective_at = (effective_at || ' BC')::timestamptz where id = '${wasted.id}'`,
    );
    expect(await faults()).toEqual([['item', itemId, 'Its event 2 is missing']]);
  });

  test('a deleted last event', async () => {
    await tamper(`delete from events where item_id = '${itemId}' and seq = 3`);
    expect(await faults()).toEqual([['item', itemId, 'Its event 3 is missing']]);
  });

  test("a deleted last event behind a checkpoint, with the item's row put back to match", async () => {
    await checkpoint();
    await tamper(`
      delete from events where item_id = '${itemId}' and seq = 3;
      update items set (qty_units, event_count, last_hash) =
        (select balance, seq, hash from events where id = '${wasted.id}') where id = '${itemId}'`);
    expect(await faults()).toEqual([
      ['item', itemId, 'Its event 3 was removed after checkpoint 1'],
    ]);
  });

  test('a swapped picture, and its event once its stored hash is swapped too', async () => {
    const id = mediaIdOf(wasted.signatureUrl);
    await tamper(`update media_files set content = 'forged' where media_id = '${id}'`);
    expect(await faults()).toEqual([['picture', id, expect.stringContaining('not the one')]]);
    await tamper(`update media set sha256 = encode(sha256('forged'), 'hex') where id = '${id}'`);
    expect(await faults()).toEqual([['event', wasted.id, expect.stringContaining('swapped')]]);
  });

  test('an edited balance, holder, lot, expiry and seal', async () => {
    const { bagSeal } = await agency.current({ id: itemId });
    await tamper(`
      update items set (qty_units, custodian_id, lot_no, expiry, bag_seal) =
        (6, '${agency.medic.id}', 'Z9', '2030-01-01', 'S-9') where id = '${itemId}'`);
    expect(await faults()).toEqual([
      ['item', itemId, 'Its balance is 6, but its events give 7'],
      ['item', itemId, 'Its custodian is not the one that its events give'],
      ['item', itemId, 'Its lot is Z9, but its events give A1905'],
      ['item', itemId, 'Its expiry is 2030-01-01, but its events give 2099-12-31'],
      ['item', itemId, `Its seal is S-9, but its events give ${bagSeal}`],
    ]);
  });

  test('a chain rewritten with fresh hashes behind a checkpoint, even once a later one builds on it', async () => {
    await checkpoint();
    await rewriteChain();
    await agency.record([count(await agency.current({ id: itemId }), 4)]);
    await checkpoint();
    expect(await faults()).toEqual([
      ['item', itemId, 'Its history was rewritten after checkpoint 1'],
    ]);
  });

  test('the checkpoint, if it is made to agree with a rewritten chain or to leave it out', async () => {
    await checkpoint();
    const changed = [['checkpoint', '1', expect.stringContaining('was changed')]];
    await tamper(
      `update checkpoint_heads set hash = '${await rewriteChain()}' where item_id = '${itemId}'`,
    );
    expect(await faults()).toEqual(changed);
    await tamper(`delete from checkpoint_heads where item_id = '${itemId}'`);
    expect(await faults()).toEqual(changed);
  });

  test('a dose whose waste owed was edited away, moved to another person or removed', async () => {
    const bag = await agency.current({ id: itemId });
    const witnessed = { witness: agency.medic };
    const give = async (fields) => (await agency.record([dose(bag, fields)])).events[0].id;
    const doseId = await give({});
    await agency.record([{ type: 'amended', ...on(bag), doseId, amount: 25 }], witnessed);
    await agency.record([waste(bag, 0, { doseId, amount: 5 })], witnessed);
    await give({ doseId, qty: 0, amount: 20 });
    await give({ doseId, amount: 60.5 });
    const ids = [];
    for (let given = 0; given < 5; given += 1) ids.push(await give({ amount: 75 }));
    expect(await faults()).toEqual([]);

    await tamper(`
      update doses set owed = 0 where id = '${ids[0]}';
      update doses set (owed, wasted) = (0, 25) where id = '${ids[1]}';
      update doses set (owed, drawn) = (0, null) where id = '${ids[2]}';
      update doses set staff_id = '${agency.medic.id}' where id = '${ids[3]}';
      delete from doses where id = '${ids[4]}'`);
    expect((await faults()).map(([record, id]) => [record, id])).toEqual(
      ids.map((id) => ['dose', id]),
    );
  });

  test('a discrepancy that was altered, closed without a resolution or removed', async () => {
    const countAs = async (counted: number) =>
      (await agency.record([count(await agency.current({ id: itemId }), counted)])).discrepancies;
    await agency.resolve((await countAs(6))[0].id);
    const [{ id }] = await countAs(4);
    await countAs(4);
    expect(await faults()).toEqual([]);

    await tamper(`update discrepancies set counted = 6 where id = '${id}'`);
    expect(await faults()).toEqual([['discrepancy', id, expect.stringContaining('figures')]]);
    await tamper(`update discrepancies set (counted, status) = (4, 'resolved') where id = '${id}'`);
    expect(await faults()).toEqual([
      ['discrepancy', id, expect.stringContaining('closed without')],
    ]);
    await tamper(`delete from discrepancies where id = '${id}'`);
    expect(await faults()).toEqual([['event', id, 'The discrepancy that event 6 opened is gone']]);
  });

  test('an edited inventory', async () => {
    const { id } = await agency.admin.create('/inventories', { moment: 'close' });
    await checkpoint();
    expect((await verify()).faults).toEqual([]);

    await tamper(`update inventory_lines set on_hand = 6 where inventory_id = '${id}'`);
    expect(named(await verify())).toEqual([
      ['report', id, expect.stringMatching(/^The inventory of .* was changed after checkpoint 1$/)],
    ]);
  });

  test('a deleted daily report', async () => {
    server.clock.advance(2 * DAY_MS);
    await runCompanyJobs(server, agency.company.id);
    const [{ id }] = (await agency.admin.read('/daily-reports')).rows;
    await checkpoint();
    expect((await verify()).faults).toEqual([]);

    await tamper(`delete from daily_reports where id = '${id}'`);
    expect(named(await verify())).toEqual([
      ['report', id, 'An inventory or a daily report was removed after checkpoint 2'],
    ]);
  });

  test.each([
    ['drug_totals', 'units_in'],
    ['staff_totals', 'signed'],
  ])('an edited row of %s', async (table, column) => {
    await foldTotals(server.db, agency.company.id);
    expect((await verify()).faults).toEqual([]);

    await tamper(
      `update ${table} set ${column} = ${column} + 1 where company_id = '${agency.company.id}'`,
    );
    expect((await verify()).faults).toMatchObject([
      { record: 'report', message: expect.stringMatching(/^The totals of Jan/) },
    ]);
  });

  test('a whole item removed', async () => {
    await checkpoint();
    await tamper(
      `delete from events where item_id = '${itemId}'; delete from items where id = '${itemId}'`,
    );
    expect(named(await verify())).toEqual([
      ['item', itemId, 'The whole item was removed after checkpoint 1'],
    ]);
  });

  test('a checkpoint made with another secret, and a deleted one', async () => {
    await addCheckpoint(server.db, 'a guess', agency.company.id, server.clock.now());
    await checkpoint();
    expect(await faults()).toEqual([
      ['checkpoint', '1', expect.stringContaining('another server secret')],
    ]);
    await tamper(
      `delete from checkpoints where company_id = '${agency.company.id}' and number = 1`,
    );
    expect(await faults()).toEqual([['checkpoint', '1', 'Checkpoint 1 is missing']]);
  });
});

import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { SETUPS } from '../src/company/setups';
import { createFirstAdmin } from '../src/staff/create';

import { type Agency, arrangeAgency, COMPANY, enrolPerson, type Person } from './support/agency';
import { equip } from './support/custody';
import { startServer, type TestServer } from './support/server';

let server: TestServer;
let agency: Agency;
let admin: Person;

beforeAll(async () => {
  server = await startServer();
  agency = await arrangeAgency(server, { setup: 'fire' });
  admin = agency.admin;
});
afterAll(() => server.stop());

const newFounder = async () =>
  enrolPerson(server.url, await createFirstAdmin(server, 'Fran Founder'));
const keysOf = (starters: { key: string }[]) => starters.map(({ key }) => key);

describe('company', () => {
  test('is set up once, even on a double tap, and starts empty', async () => {
    const founder = await newFounder();
    expect(await founder.get('/company')).toMatchObject({
      status: 404,
      body: { code: 'no_company' },
    });
    expect((await founder.read('/time-zones')).rows).toContain('America/Chicago');

    const setUp = () => founder.post('/company', { ...COMPANY, setup: 'ems' });
    const answers = await Promise.all([setUp(), setUp()]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect((await founder.read('/company')).policy).toEqual(
      SETUPS.find(({ id }) => id === 'ems')?.policy,
    );
    for (const list of ['/units', '/drugs', '/kits'])
      expect((await founder.read(list)).rows).toEqual([]);
  });

  test.each(SETUPS)(
    'takes the ticked starters of the $id setup',
    async ({ id, units, kits, drugs }) => {
      const [unticked, ...ticked] = keysOf(drugs);
      const starters = { units: keysOf(units), kits: keysOf(kits), drugs: ticked };
      const own = await arrangeAgency(server, { setup: id, starters });
      const rowsOf = async (list: string) => (await own.admin.read(list)).rows;

      expect(await rowsOf('/drugs')).toHaveLength(ticked.length);
      const made = [...(await rowsOf('/units')), ...(await rowsOf('/kits'))];
      expect(made.map(({ name, par }) => [name, par.length]).sort()).toEqual(
        [...units, ...kits]
          .map(({ name, par }) => [name, Object.keys(par).filter((key) => key !== unticked).length])
          .sort(),
      );
    },
  );

  test('refuses bad fields and then holds nothing', async () => {
    const founder = await newFounder();
    for (const bad of [
      { timeZone: 'Mars/Olympus' },
      { timeZone: 'CST' },
      { reportTime: '25:00' },
      { setup: 'zoo' },
      { deaNumber: 'AB1234567' },
      { starters: { drugs: ['unobtainium'] } },
    ]) {
      const { body } = await founder.post('/company', { ...COMPANY, ...bad });
      expect(Object.keys(body.fields)).toEqual(Object.keys(bad));
    }
    expect((await founder.get('/company')).status).toBe(404);
  });

  test('a change to part of the policy keeps the rest', async () => {
    await admin.patch('/company', { policy: { wasteDueHours: 3 } });
    expect((await admin.read('/company')).policy).toEqual({
      ...agency.company.policy,
      wasteDueHours: 3,
    });
  });
});

describe('units and vendors', () => {
  test('pages give every row once, through equal and very long names', async () => {
    const own = await arrangeAgency(server);
    const names = [
      'Bay',
      'Bay',
      'Bay',
      '駅'.repeat(120),
      `a${'\u0001'.repeat(119)}`,
      '駅'.repeat(120),
    ];
    const made = await Promise.all(names.map((name) => own.addUnit({ name })));
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await own.admin.read(`/units?limit=1&cursor=${cursor}`);
      seen.push(...page.rows.map(({ id }) => id));
      cursor = page.next;
    }
    expect(seen.sort()).toEqual(made.map(({ id }) => id).sort());
  });

  test('an edit is logged and announced, and an empty one logs nothing', async () => {
    const unit = await agency.addUnit({ name: 'Medic 1' });
    server.announced.length = 0;
    await admin.patch(`/units/${unit.id}`, { name: 'Medic 2', active: false });
    expect(server.announced).toContainEqual({
      companyId: unit.companyId,
      message: { type: 'records.changed' },
    });
    expect((await admin.patch(`/units/${unit.id}`, {})).body.name).toBe('Medic 2');
    expect((await admin.read('/activity')).rows[0].summary).toBe(
      'Avery Admin changed the unit Medic 2: name from Medic 1 to Medic 2, active from yes to no',
    );
  });

  test('par levels name each of our drugs at most once', async () => {
    const line = { drugId: (await agency.addDrug()).id, qty: 4 };
    const { id, par } = await agency.addUnit({ par: [line] });
    expect(par).toEqual([line]);
    for (const bad of [[line, line], [{ ...line, drugId: randomUUID() }]]) {
      expect((await admin.patch(`/units/${id}`, { par: bad })).body.fields).toHaveProperty('par');
    }
  });

  test('only a number shaped like a DEA number must pass its check digit', async () => {
    const { id } = await agency.addVendor({ registrationNo: 'TX-WHL-0042' });
    const change = (registrationNo: string) => admin.patch(`/vendors/${id}`, { registrationNo });
    expect((await change('AB1234563')).status).toBe(200);
    expect((await change('AB1234564')).body.fields.registrationNo).toMatch(/check digit/);
  });
});

describe('drugs', () => {
  test('a barcode belongs to one drug in any spelling, until that drug gives it up', async () => {
    const spellings = ['304099094224', '00304099094224'];
    const drugs = [await agency.addDrug(), await agency.addDrug()];
    const claim = (n: number) =>
      admin.patch(`/drugs/${drugs[n].id}`, { packageBarcode: spellings[n] });
    const statuses = (await Promise.all([claim(0), claim(1)])).map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([200, 409]);

    await admin.patch(`/drugs/${drugs[statuses.indexOf(200)].id}`, { packageBarcode: '' });
    expect((await claim(statuses.indexOf(409))).status).toBe(200);
  });

  test('strength and form freeze once stock is received, but a blank can be filled', async () => {
    const drug = await agency.addDrug({ volumeMl: null });
    const change = async (fields: object) =>
      (await admin.patch(`/drugs/${drug.id}`, fields)).status;
    expect(await change({ amountPerUnit: 50 })).toBe(200);
    await (await equip(agency, server.clock)).receive({ drugId: drug.id });

    for (const frozen of [
      { amountPerUnit: 100 },
      { amountUnit: 'mg' },
      { form: 'ampule' },
      { concentration: '1 mg' },
    ]) {
      expect(await change(frozen)).toBe(409);
    }
    expect(await change({ name: 'Fentanyl citrate', amountPerUnit: 50, volumeMl: 1 })).toBe(200);
  });
});

test('a strength cannot change while the first receipt is being written', async () => {
  const own = await equip(await arrangeAgency(server), server.clock);
  const receipt = await own.sign([own.receipt()]);
  const blocker = await server.db.$client.connect();
  const waiting = async () =>
    (
      await server.db.$client.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      )
    ).rowCount;
  await blocker.query('begin; lock table events in share mode');
  const received = own.admin.post('/custody-events', receipt);
  await expect.poll(waiting, { timeout: 10_000 }).toBe(1);

  let answered = false;
  const edited = own.admin
    .patch(`/drugs/${own.drug.id}`, { amountPerUnit: 50 })
    .finally(() => (answered = true));
  await expect
    .poll(async () => answered || (await waiting()) === 2, { timeout: 10_000 })
    .toBe(true);
  await blocker.query('commit');
  blocker.release();
  expect([(await received).status, (await edited).status]).toEqual([201, 409]);
});

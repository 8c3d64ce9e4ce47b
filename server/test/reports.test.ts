import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { PRINT_LIMITS } from '../src/reports/machinery/printable';
import { foldTotals } from '../src/reports/totals/store';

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
import { cells, csvRows, everyRow } from './support/reports';
import { startServer, type TestServer } from './support/server';

// Chicago's clocks go forward on March 14, so that day runs from 06:00Z to 05:00Z.
const MARCH = 'from=2027-03-13&to=2027-03-16';
const FIGURES = ['usage', 'waste', 'breakage', 'expired', 'lost', 'discrepancies'];
const FORMULA = '=HYPERLINK("x")\n+1, "é"';

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ now: '2027-03-16T18:00:00Z' });
});
afterAll(() => server.stop());

describe('a few days of work', () => {
  let a: Custody;

  beforeAll(async () => {
    a = await arrangeCustody(server);
    const { medic, partner } = a;
    const midazolam = await a.addDrug({
      name: 'Midazolam',
      concentration: '5 mg/1 mL',
      schedule: 'IV',
    });
    const start = { at: '2027-03-12T15:00:00Z' };
    const bag = await a.receive({ qty: 20, bagSeal: 'BAG' }, start);
    const old = await a.receive(
      { drugId: midazolam.id, qty: 6, bagSeal: 'OLD', expiry: '2027-03-13' },
      start,
    );

    const given = await a.record([dose(bag, { amount: 75 })], {
      actor: medic,
      at: '2027-03-14T05:59:59Z',
    });
    const remainder = { doseId: given.doses[0]?.id, amount: 25 };
    await a.record([waste(bag, 0, remainder)], {
      actor: medic,
      witness: partner,
      at: '2027-03-14T06:00:00Z',
    });
    await a.record([waste(await a.current(bag), 2)], {
      witness: medic,
      at: '2027-03-14T12:00:00Z',
    });
    await foldTotals(server.db, a.company.id);
    await a.record([breakage(old)], { witness: medic, at: '2027-03-15T04:59:59Z' });
    await a.record([{ type: 'expired', ...on(old) }], { at: '2027-03-15T05:00:00Z' });
    await a.record([{ type: 'lost', ...on(bag), qty: 3, note: 'Missing' }], { witness: medic });
    const short = await a.record(handOver(await a.current(bag), medic, { countedQty: 13 }), {
      witness: medic,
    });
    await a.resolve(short.discrepancies[0]?.id ?? '', { note: FORMULA });
  });

  test('the daily report counts by the company’s days, folded or not', async () => {
    const partlyFolded = await a.admin.read(`/reports/daily?${MARCH}`);
    expect(cells(partlyFolded.rows, 'date', ...FIGURES)).toEqual([
      ['2027-03-13', 1, 0, 0, 0, 0, 0],
      ['2027-03-14', 0, 2, 1, 0, 0, 0],
      ['2027-03-15', 0, 0, 0, 5, 0, 0],
      ['2027-03-16', 0, 0, 0, 0, 3 + 1, 1],
    ]);
    expect(cells(partlyFolded.rows[1].lines, 'drug', 'waste', 'breakage', 'remainders')).toEqual([
      ['Fentanyl 100 mcg/2 mL', 2, 0, '25 mcg wasted'],
      ['Midazolam 5 mg/1 mL', 0, 1, null],
    ]);
    expect(partlyFolded.overview.chart.bars[1]).toEqual({
      label: 'Mar 14',
      values: [0, 2, 1, 0, 0],
    });

    await Promise.all([foldTotals(server.db, a.company.id), foldTotals(server.db, a.company.id)]);
    expect(await a.admin.read(`/reports/daily?${MARCH}`)).toEqual(partlyFolded);
  });

  test('custody by item stops at the end of the range', async () => {
    const keys = ['bagSeal', 'custodian', 'handOvers', 'received', 'usage', 'otherOut', 'balance'];
    expect(cells((await a.admin.read(`/reports/by-item?${MARCH}`)).rows, ...keys)).toEqual([
      ['BAG', 'Morgan Medic', 1, 0, 1, 2 + 3 + 1, 13],
      ['OLD', 'Avery Admin', 0, 0, 0, 1, 5],
    ]);
    const early = await a.admin.read('/reports/by-item?from=2027-03-12&to=2027-03-13');
    expect(cells(early.rows, ...keys)).toEqual([
      ['BAG', 'Avery Admin', 0, 20, 1, 0, 19],
      ['OLD', 'Avery Admin', 0, 6, 0, 0, 6],
    ]);
  });

  test('custody by user does not blame a resolver for the shortage', async () => {
    const { rows } = await a.admin.read(`/reports/by-user?${MARCH}`);
    expect(
      cells(rows, 'name', 'signed', 'witnessed', 'usage', 'waste', 'breakage', 'lost'),
    ).toEqual([
      ['Avery Admin', 7, 0, 0, 2, 1, 3],
      ['Morgan Medic', 2, 5, 1, 0, 0, 0],
      ['Parker Partner', 0, 1, 0, 0, 0, 0],
    ]);
    const witnessed = await a.admin.read(`/reports/activity?${MARCH}&staffId=${a.partner.id}`);
    expect(cells(witnessed.rows, 'what')).toEqual([['25 mcg wasted: contaminated']]);
  });

  test('a CSV keeps users’ text as text and gives the company’s time', async () => {
    expect(await csvRows(a.admin, `/reports/discrepancies?${MARCH}`)).toMatchObject([
      {
        'Opened (America/Chicago)': '2027-03-16 13:00:00',
        Expected: '14',
        Counted: '13',
        'Change to the record': '-1',
        Note: `'${FORMULA}`,
        Remark: 'Resolved by someone involved',
      },
    ]);
  });

  test.each(['daily', 'by-item', 'by-user', 'discrepancies', 'activity'])(
    '%s has the same rows in every format',
    async (report) => {
      const path = `/reports/${report}?${MARCH}`;
      const paged = await everyRow(a.admin, path, 1);
      expect((await a.admin.read(`${path}&format=print&limit=1`)).rows).toEqual(paged);
      const lines = paged.flatMap((row) => [row, ...(row.lines ?? [])]);
      expect(await csvRows(a.admin, `${path}&limit=1`)).toHaveLength(lines.length);
      expect((await a.admin.get(`${path}&cursor=nonsense`)).status).toBe(400);
    },
  );

  test('another company sees none of it', async () => {
    const { admin } = await arrangeCustody(server);
    for (const report of ['by-item', 'by-user', 'discrepancies', 'activity']) {
      expect((await admin.read(`/reports/${report}?${MARCH}`)).rows).toEqual([]);
    }
    expect(cells((await admin.read(`/reports/daily?${MARCH}`)).rows, 'lines').flat(2)).toEqual([]);
    expect((await admin.get(`/reports/activity?${MARCH}&staffId=${a.medic.id}`)).status).toBe(404);
  });

  test.each([
    ['from=2027-03-16&to=2027-03-13', 'The last day is before the first'],
    ['from=2027-02-01&to=2027-02-30', 'Enter a real date'],
    ['from=1990-01-01&to=2027-01-01', 'Choose at most 20 years'],
  ])('%s is refused', async (range, message) => {
    expect(await a.admin.get(`/reports/daily?${range}`)).toMatchObject({
      status: 400,
      body: { fields: { to: message } },
    });
  });
});

test('days follow a change of time zone at once, and after the totals are rebuilt', async () => {
  const a = await arrangeCustody(server);
  const bag = await a.receive({}, { at: '2027-03-01T00:00:00Z' });
  await a.record([dose(bag)], { at: '2027-03-14T03:00:00Z' });
  await foldTotals(server.db, a.company.id);
  const usage = async () =>
    cells((await a.admin.read(`/reports/daily?${MARCH}`)).rows, 'usage').flat();
  expect(await usage()).toEqual([1, 0, 0, 0]);

  await a.admin.patch('/company', { timeZone: 'Asia/Calcutta' });
  expect(await usage()).toEqual([0, 1, 0, 0]);
  await foldTotals(server.db, a.company.id);
  expect(await usage()).toEqual([0, 1, 0, 0]);

  await a.record([dose(bag)], { at: '2027-03-14T04:00:00Z', queued: true });
  await foldTotals(server.db, a.company.id);
  expect(await usage()).toEqual([0, 2, 0, 0]);
});

test('past the print limit a PDF is refused with the cure, and the CSV holds every row', async () => {
  const a = await arrangeCustody(server);
  const bag = await a.receive();
  await a.record([count(bag, 10)]);
  await server.db.execute(sql`
    insert into events overriding system value
    select copy.* from events, generate_series(3, ${PRINT_LIMITS.rows + 1}) n,
      jsonb_populate_record(events, jsonb_build_object('id', md5(n::text), 'seq', n, 'position', 1000 + n)) copy
    where events.item_id = ${bag.id} and events.seq = 2`);
  await server.db.execute(sql`analyze events`);

  const refused = await a.admin.get(`/reports/activity?${MARCH}&format=print`);
  expect(refused).toMatchObject({ status: 422, body: { code: 'too_long_to_print' } });
  expect(refused.body.message).toContain('Choose a shorter range');
  expect(await csvRows(a.admin, `/reports/activity?${MARCH}`)).toHaveLength(PRINT_LIMITS.rows + 1);
});

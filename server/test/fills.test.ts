import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { fileForm } from './support/client';
import { arrangeCustody, count, on } from './support/custody';
import { startServer, type TestServer } from './support/server';

const OPENED = '2027-02-01T15:00:00Z';
const NOW = '2027-03-05T20:00:00Z';
const NDC = '0406-0552-01';
const HEADER = 'Date,Rx number,Fill number,NDC,Quantity';

const fill = (rx: number | string, qty: number | string, date = '2027-03-04', ndc = NDC) =>
  `${date},${rx},0,${ndc},${qty}`;
const csv = (...rows: string[]) => [HEADER, ...rows].join('\n');

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ now: NOW });
});
afterAll(() => server.stop());

/** Two bottles of oxycodone. The one that expires sooner holds 40. */
async function arrangePharmacy(inLaterBottle = 100) {
  const custody = await arrangeCustody(server, { setup: 'pharmacy' });
  const { admin } = custody;
  const tablets = { form: 'tablet', amountPerUnit: 5, amountUnit: 'mg', volumeMl: null } as const;
  const { id: drugId } = await custody.addDrug({
    name: 'Oxycodone',
    concentration: '5 mg',
    packageBarcode: NDC,
    ...tablets,
  });
  const later = await custody.receive({ drugId, qty: inLaterBottle }, { at: OPENED });
  const sooner = await custody.receive(
    { drugId, qty: 40, lotNo: 'B1', expiry: '2027-09-30' },
    { at: OPENED },
  );

  const preview = async (file: string, query = '') =>
    admin.create(`/fills/import/preview${query}`, fileForm(file));
  const signed = async (rows: object[]) => ({ ...(await custody.sign([])), rows });
  const send = async (file: string) =>
    admin.create('/fills/import', await signed((await preview(file)).rows));
  const balances = async () =>
    (await Promise.all([sooner, later].map(custody.current))).map((item) => item.qtyUnits);
  return { ...custody, sooner, later, preview, signed, send, balances };
}

describe('reading', () => {
  let pharmacy: Awaited<ReturnType<typeof arrangePharmacy>>;
  beforeAll(async () => {
    pharmacy = await arrangePharmacy(5000);
  });

  test.each([
    csv(fill(71, 30)),
    'Daily log\r\n\r\nQTY;Patient;Rx #;Refill #;Date Filled;NDC\r\n30,000;Doe, J;71;00;04.03.2027;406055201',
    'RX_NBR\tFILL_NO\tFILL_DATE\tNDC11\tQty\tQty Dispensed\n71\t\t20270304\t00406055201\t90\t30.000',
    csv(fill('71.0', '30.0', '3/4/27 2:15 PM', '00406-0552-01')),
    csv(fill("'71", 30, '4-Mar-27', '406055201.0')),
    csv(fill(71, 30, '"Thursday, March 4, 2027"', '0406055201')),
    csv(fill(71, 30, '46450')),
    csv(fill(71, 30, '2027-03-05T03:00:00Z')),
  ])('reads %j', async (file) => {
    expect(await pharmacy.preview(file)).toMatchObject({
      rows: [{ reference: '71', fillNo: 0, fillDate: '2027-03-04', qty: 30, standing: 'new' }],
      errors: [],
    });
  });

  test('asks about day and month only where the file leaves it open', async () => {
    const open = csv(fill(1, 5, '02/03/2027'));
    const dates = async (...given: Parameters<typeof pharmacy.preview>) =>
      (await pharmacy.preview(...given)).rows.map((row) => row.fillDate);
    expect(await pharmacy.preview(open)).toMatchObject({
      rows: [],
      dateQuestion: { line: 2, monthFirst: '2027-02-03', dayFirst: '2027-03-02' },
    });
    expect(await dates(open, '?dateOrder=dayFirst')).toEqual(['2027-03-02']);
    expect(await dates(`${open}\n${fill(2, 5, '02/25/2027')}`)).toEqual([
      '2027-02-03',
      '2027-02-25',
    ]);
    expect(await dates(csv(fill(1, 5, '03/03/2027')))).toEqual(['2027-03-03']);
  });

  test('knows an Rx number however a spreadsheet has grouped it', async () => {
    const spellings = ['604211', '"604,211"', '604.211', '604 211', '604211.000', 'Rx #604211'];
    const { rows } = await pharmacy.preview(csv(...spellings.map((rx) => fill(rx, 5))));
    expect(rows.map((row) => row.reference)).toEqual(spellings.map(() => '604211'));
  });

  test('tells thousands from decimals by the rest of the column', async () => {
    const first = async (...quantities: string[]) =>
      (await pharmacy.preview(csv(...quantities.map((qty, rx) => fill(rx, `"${qty}"`))))).rows[0]
        .qty;
    expect(await first('1,000', '30')).toBe(1000);
    expect(await first('1,000', '30,000')).toBe(1);
    expect(await first('1.000', '30.000')).toBe(1);
    expect(await first('1,000.000')).toBe(1000);
  });

  test.each([
    [fill(1, '"1,000"'), /thousands or decimals/],
    [fill(1, 7.5), /not a whole number/],
    [fill(1, -30), /reverses a fill/],
    [fill('n/a', 30), /not an Rx number/],
    [fill('', 30), /Rx number is missing/],
    [fill(1, 30, '2027-02-30'), /not a date/],
    [fill(1, 30, '2027-03-06'), /in the future/],
    [fill(1, 30, undefined, '4.06E+08'), /spreadsheet has cut the NDC/],
  ])('names the fault in %s', async (row, message) => {
    expect(await pharmacy.preview(csv(row))).toMatchObject({
      rows: [],
      errors: [{ line: 2, message: expect.stringMatching(message) }],
    });
  });
});

test('fills draw on the earliest expiry, and a bad row changes nothing', async () => {
  const { addDrug, preview, send, balances } = await arrangePharmacy();
  await addDrug({ name: 'Alprazolam', packageBarcode: '12345-678-09' });
  await addDrug({ name: 'Tramadol', packageBarcode: '12345-0678-9' });
  const file = csv(
    fill(1, 60),
    fill(2, 81),
    fill(3, 5, undefined, '9999-9999-99'),
    fill(4, 5, undefined, '12345067809'),
    fill(5, 10),
  );

  expect((await preview(file)).errors).toEqual([
    { line: 3, message: expect.stringMatching(/Rx 2 takes 81 tablets.*only 80/) },
    { line: 4, message: expect.stringMatching(/No drug/), unknownNdc: '9999-9999-99' },
    { line: 5, message: expect.stringMatching(/fits Alprazolam.* and Tramadol/) },
  ]);
  expect(await balances()).toEqual([40, 100]);
  expect(await send(file)).toEqual({ imported: 2, errors: [] });
  expect(await balances()).toEqual([0, 70]);
});

test.each([
  ['skips a recalled lot', fill(1, 30, '2027-03-05'), [40, 70]],
  ['draws on a recalled lot once the others are empty', fill(1, 110, '2027-03-05'), [30, 0]],
  ['dated before a recall draws on the lot as usual', fill(1, 30, '2027-03-04'), [10, 100]],
])('a fill %s', async (_, row, expected) => {
  const { admin, sooner, send, balances } = await arrangePharmacy();
  await admin.post(`/drugs/${sooner.drugId}/recalls`, { lotNo: sooner.lotNo, recalled: true });
  await send(csv(row));
  expect(await balances()).toEqual(expected);
});

test('a fill deducts once: in a file, across files and against a typed one', async () => {
  const { admin, record, later, preview, send, balances } = await arrangePharmacy();
  const doseId = randomUUID();
  await record([{ type: 'dispensed', id: doseId, ...on(later), qty: 20, reference: '17' }]);
  await record([{ type: 'amended', ...on(later), doseId, reference: '0071' }]);

  const file = csv(
    fill(71, 20, '2027-03-05'),
    fill(72, 10),
    fill('072', 10, undefined, '406055201'),
  );
  expect((await send(file)).imported).toBe(1);
  expect((await send(file)).imported).toBe(0);
  expect(await balances()).toEqual([30, 80]);
  expect((await preview(csv(fill(72, 15)))).errors[0].message).toMatch(/with 10 tablets.*says 15/);
  expect((await admin.read('/doses?reference=71')).rows).toMatchObject([{ id: doseId }]);
  expect(await admin.read(`/items/${later.id}/verification`)).toMatchObject({ sound: true });
});

test('overlapping imports at the same moment deduct each fill once, and a resend none', async () => {
  const { admin, preview, signed, balances } = await arrangePharmacy();
  const { rows } = await preview(csv(fill(1, 30), fill(2, 30), fill(3, 30)));
  const bodies = await Promise.all([rows.slice(0, 2), rows.slice(1), rows].map(signed));
  const sendAll = () => Promise.all(bodies.map((body) => admin.create('/fills/import', body)));

  const answers = await sendAll();
  expect(answers.reduce((sum, { imported }) => sum + imported, 0)).toBe(3);
  expect(await sendAll()).toEqual(answers);
  expect(await balances()).toEqual([0, 50]);
});

test('a fill explains a shortage that is still open, so nothing is written off', async () => {
  const { record, resolve, later, send, balances } = await arrangePharmacy();
  const { discrepancies } = await record([count(later, 70)]);
  await send(csv(fill(1, 30)));
  const resolved = await resolve(discrepancies[0].id, { countedQty: 70 });
  expect(resolved.body.discrepancies).toMatchObject([{ adjustment: 0 }]);
  expect(await balances()).toEqual([40, 70]);
});

test('a fill from before a resolved shortage, or the opening balance, is left out unless insisted on', async () => {
  const { admin, record, resolve, later, preview, signed, send, balances } =
    await arrangePharmacy();
  expect((await preview(csv(fill(9, 5, '2027-01-31')))).rows[0].standing).toBe('counted');
  await resolve((await record([count(later, 90)])).discrepancies[0].id);

  const file = csv(fill(1, 4), fill(2, 6, '2027-03-05'), fill(3, 30, '2027-03-05'));
  const { rows } = await preview(file);
  expect(rows.map((row) => row.standing)).toEqual(['counted', 'counted', 'new']);
  await send(file);
  expect(await balances()).toEqual([10, 90]);
  await admin.create('/fills/import', await signed([{ ...rows[1], despiteCount: true }]));
  expect(await balances()).toEqual([4, 90]);
});

test('5,000 fills go in under one signature', { timeout: 60_000 }, async () => {
  const { send, balances } = await arrangePharmacy(20_000);
  const file = csv(...Array.from({ length: 5000 }, (_, rx) => fill(rx, 3)));
  expect((await send(file)).imported).toBe(5000);
  expect(await balances()).toEqual([0, 5040]);
});

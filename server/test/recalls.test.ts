import { afterAll, beforeAll, expect, test } from 'vitest';

import { arrangeCustody, type Custody } from './support/custody';
import { startServer, type TestServer } from './support/server';

let server: TestServer;
let custody: Custody;

beforeAll(async () => {
  server = await startServer();
  custody = await arrangeCustody(server);
});
afterAll(() => server.stop());

async function arrangeDrug(name: string) {
  const { admin } = custody;
  const { id: drugId } = await custody.addDrug({ name, concentration: '1 mg' });
  const item = await custody.receive({ drugId, lotNo: 'R1' });
  return {
    item,
    setRecall: (lotNo: string, recalled: boolean) =>
      admin.post(`/drugs/${drugId}/recalls`, { lotNo, recalled }),
    readRecalledLots: async () =>
      (await admin.read(`/drugs/${drugId}`)).recalls.map(({ lotNo }) => lotNo).sort(),
  };
}

test('a recall is lifted by its lot number in any letter case', async () => {
  const { setRecall, readRecalledLots } = await arrangeDrug('Ketamine');
  await setRecall('R1', true);
  expect(await readRecalledLots()).toEqual(['R1']);
  await setRecall('r1', false);
  expect(await readRecalledLots()).toEqual([]);
});

test('each change is logged once, even if its request is repeated', async () => {
  const { setRecall } = await arrangeDrug('Morphine');
  for (const recalled of [true, true, false, false]) await setRecall('R1', recalled);

  const { rows } = await custody.admin.read('/activity?limit=3');
  expect(rows.map(({ summary }) => summary)).toEqual([
    expect.stringContaining('lifted the recall of lot R1 of Morphine 1 mg'),
    expect.stringContaining('marked lot R1 of Morphine 1 mg as recalled'),
    expect.stringContaining('added the drug Morphine'),
  ]);
});

test('a recall leaves the items of the lot unchanged', async () => {
  const { item, setRecall } = await arrangeDrug('Lorazepam');
  const before = await custody.current(item);
  expect((await setRecall('R1', true)).status).toBe(200);
  expect(await custody.current(item)).toEqual(before);
});

test('concurrent recalls of two lots are both saved', async () => {
  const { item, setRecall, readRecalledLots } = await arrangeDrug('Diazepam');
  await custody.receive({ drugId: item.drugId, lotNo: 'R2' });
  await Promise.all([setRecall('R1', true), setRecall('R2', true)]);
  expect(await readRecalledLots()).toEqual(['R1', 'R2']);
});

test('a lot number that belongs only to another drug is rejected', async () => {
  const { setRecall } = await arrangeDrug('Midazolam');
  await custody.receive({ lotNo: 'OTHER' });
  expect(await setRecall('OTHER', true)).toMatchObject({
    status: 422,
    body: { fields: { lotNo: 'This drug has no such lot on the record' } },
  });
});

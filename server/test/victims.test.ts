import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { arrangeAgency } from './support/agency';
import { arrangeCustody, dose } from './support/custody';
import { startServer, type TestServer } from './support/server';

const VICTIM = { tag: 'T-1', triage: 'red', locationText: 'North stairwell' };

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test('a resent report makes no second victim and undoes no later change', async () => {
  const { admin, addStaff } = await arrangeAgency(server);
  const medic = await addStaff();
  const report = { ...VICTIM, id: randomUUID() };
  expect(await medic.create('/victims', report)).toMatchObject({
    ...report,
    status: 'active',
    reportedBy: medic.id,
  });
  await admin.patch(`/victims/${report.id}`, { status: 'closed' });
  await medic.create('/victims', report);

  expect((await admin.read('/victims')).rows).toMatchObject([{ id: report.id, status: 'closed' }]);
  expect((await admin.read('/victims?status=open')).rows).toEqual([]);
});

test('a victim is hidden from other field staff and from other companies', async () => {
  const { addStaff } = await arrangeAgency(server);
  const { id } = await (await addStaff()).create('/victims', VICTIM);
  for (const outsider of [await addStaff(), (await arrangeAgency(server)).admin]) {
    expect((await outsider.read('/victims')).rows).toEqual([]);
    expect((await outsider.get(`/victims/${id}`)).status).toBe(404);
    expect((await outsider.patch(`/victims/${id}`, { status: 'closed' })).status).toBe(404);
    expect((await outsider.post('/victims', { ...VICTIM, id })).status).toBe(404);
  }
});

test.each([
  ['t-20', ['T-200']],
  ['stair', ['T-1']],
  ['bus 200', ['T-200']],
  ['bus stair', []],
  ['%%%', []],
])('a search for %s matches part of a tag or location', async (search, expectedTags) => {
  const { admin } = await arrangeAgency(server);
  await admin.create('/victims', { ...VICTIM, status: 'closed' });
  await admin.create('/victims', {
    ...VICTIM,
    tag: 'T-200',
    locationText: 'Bus',
    status: 'closed',
  });

  const { rows } = await admin.read(`/victims?status=closed&search=${encodeURIComponent(search)}`);
  expect(rows.map(({ tag }) => tag)).toEqual(expectedTags);
});

test('a victim lists the drugs given, and a held dose until it is reviewed', async () => {
  const { admin, medic, receive, record, attempt, resolve, drug } = await arrangeCustody(server);
  const item = await receive({ qty: 1 });
  const { id: victimId } = await medic.create('/victims', VICTIM);
  await record([dose(item, { victimId, amount: 75 })]);
  expect(
    (await attempt([dose(item, { victimId, amount: 50 })], { actor: medic, queued: true })).status,
  ).toBe(409);

  const { doses, heldDoses } = await admin.read(`/victims/${victimId}`);
  expect(doses).toMatchObject([{ drugId: drug.id, given: 75, staffId: admin.id }]);
  expect(heldDoses).toMatchObject([{ drugId: drug.id, given: 50, staffId: medic.id }]);
  expect(await medic.read(`/victims/${victimId}`)).toMatchObject({ doses: [], heldDoses });

  await resolve(heldDoses[0].discrepancyId, { heldAction: 'dismiss' });
  expect((await admin.read('/victims')).rows).toMatchObject([{ doses, heldDoses: [] }]);
});

import { afterAll, beforeAll, expect, test } from 'vitest';

import { type Agency, arrangeAgency } from './support/agency';
import { startServer, type TestServer } from './support/server';

let server: TestServer;
let agency: Agency;

beforeAll(async () => {
  server = await startServer();
  agency = await arrangeAgency(server);
});
afterAll(() => server.stop());

const readLatestActivity = async () => (await agency.admin.read('/activity?limit=1')).rows[0];

test('the actor, action and detail are separate fields, even if a name has a colon', async () => {
  const unit = await agency.addUnit({ name: 'Base: first aid' });
  await agency.admin.patch(`/units/${unit.id}`, { active: false });

  expect(await readLatestActivity()).toMatchObject({
    actorName: 'Avery Admin',
    action: 'changed the unit Base: first aid',
    detail: 'active from yes to no',
  });
});

test('a unit type is logged by its label', async () => {
  const unit = await agency.addUnit({ type: 'hq' });
  await agency.admin.patch(`/units/${unit.id}`, { type: 'vault' });

  expect((await readLatestActivity()).detail).toBe('type from Headquarters to Vault or safe');
});

test('a policy change names each rule that changed', async () => {
  await agency.admin.patch('/company', { policy: { countNeedsWitness: true, wasteDueHours: 72 } });

  expect((await readLatestActivity()).detail).toBe(
    'witness for counts from no to yes, hours allowed for waste from 24 to 72',
  );
});

test('no field holds a present or earlier name of a deleted account', async () => {
  const leaver = await agency.addStaff({ name: 'Robin Earlier', role: 'admin' });
  await leaver.patch(`/staff/${leaver.id}`, { name: 'Robin Later' });
  expect(await readLatestActivity()).toMatchObject({ detail: 'was Robin Earlier' });

  await leaver.delete('/account', { password: leaver.password });

  expect(JSON.stringify(await agency.admin.read('/activity'))).not.toContain('Robin');
});

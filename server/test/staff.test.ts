import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { staff } from '../src/staff/tables';

import { type Agency, arrangeAgency, enrolPerson, PASSWORD, type Person } from './support/agency';
import { clientOf } from './support/client';
import { startServer, type TestServer } from './support/server';

let server: TestServer;
let agency: Agency;
let admin: Person;

beforeAll(async () => {
  server = await startServer();
  agency = await arrangeAgency(server);
  admin = agency.admin;
});
afterAll(() => server.stop());

const signIn = (name: object) =>
  clientOf(server.url).post('/auth/signin', { password: PASSWORD, ...name });
const latestActivity = async (limit: number) =>
  (await admin.read(`/activity?limit=${limit}`)).rows.map((row) => row.summary);

describe('managing staff', () => {
  test('a temporary password is given once, and no later read holds a secret', async () => {
    const created = await admin.create('/staff', { name: 'Zoë O’Neill', role: 'field' });
    expect(created.userId).toMatch(/^zoneill\d{4}$/);
    const reads = JSON.stringify([
      await admin.read(`/staff/${created.id}`),
      await admin.read('/staff'),
    ]);
    expect(reads).toContain(created.userId);
    for (const secret of [created.temporaryPassword, created.enrolToken, created.badge, 'argon2']) {
      expect(reads).not.toContain(secret);
    }
  });

  test('a chosen user ID must be free, whatever its case', async () => {
    const answer = await admin.post('/staff', {
      name: 'Twin',
      role: 'field',
      userId: admin.userId.toUpperCase(),
    });
    expect(answer).toMatchObject({
      status: 409,
      body: { fields: { userId: 'This user ID is taken' } },
    });
  });

  test('a change of role applies to the token already held', async () => {
    const person = await agency.addStaff({ name: 'Robin Role' });
    await admin.patch(`/staff/${person.id}`, { role: 'admin' });
    expect((await person.get('/staff')).status).toBe(200);
    await admin.patch(`/staff/${person.id}`, { role: 'field' });
    expect((await person.get('/staff')).status).toBe(403);
    expect(await latestActivity(1)).toEqual([
      'Avery Admin changed the role of Robin Role: from admin to field',
    ]);
  });

  test('deactivating ends every sign-in, and reactivating revives none', async () => {
    const { id, userId, get } = await agency.addStaff();
    await admin.patch(`/staff/${id}`, { active: false });
    expect((await get('/units')).status).toBe(401);
    expect((await signIn({ userId })).body.code).toBe('deactivated');
    expect(server.announced.map(({ message }) => message)).toContainEqual({
      type: 'access.changed',
      staffId: id,
    });

    await admin.patch(`/staff/${id}`, { active: true });
    expect((await get('/units')).status).toBe(401);
    expect((await signIn({ userId })).status).toBe(200);
  });

  test('replacing a badge voids its code and its enrolment token', async () => {
    const lost = await admin.create('/staff', { name: 'Lou Lost', role: 'field' });
    const replacement = await admin.create(`/staff/${lost.id}/badge`);
    await expect(enrolPerson(server.url, lost)).rejects.toThrow('410');
    await enrolPerson(server.url, { ...lost, ...replacement });
    expect((await signIn({ badge: lost.badge })).status).toBe(401);
    expect((await signIn({ badge: replacement.badge })).status).toBe(200);
  });

  test('resetting a password signs the person out and lets them enrol again', async () => {
    const { id, userId, get } = await agency.addStaff({ name: 'Fay Forgot' });
    const reset = await admin.create(`/staff/${id}/reset-password`);
    expect((await get('/units')).status).toBe(401);
    expect((await signIn({ userId })).status).toBe(401);
    await enrolPerson(server.url, reset);
    expect(await latestActivity(2)).toEqual([
      'Fay Forgot set their own password',
      'Avery Admin reset the password of Fay Forgot',
    ]);
  });

  test('notification preferences belong to one account', async () => {
    const other = await agency.addStaff();
    await other.put('/account/preferences', { mutedNotifications: ['expiry'] });
    expect(await other.read('/account/preferences')).toEqual({ mutedNotifications: ['expiry'] });
    expect(await admin.read('/account/preferences')).toEqual({ mutedNotifications: [] });
  });
});

test('a deleted account loses its sign-in, name and photo, and the name is kept aside', async () => {
  const photoUrl = await admin.uploadPhoto();
  const leaver = await agency.addStaff({ name: 'Lee Leaver', role: 'admin', photoUrl });
  await admin.patch(`/staff/${leaver.id}`, { name: 'Leigh Leaver' });
  expect((await admin.get(photoUrl)).status).toBe(200);

  expect((await leaver.delete('/account', { password: 'a guess' })).status).toBe(401);
  expect((await leaver.delete('/account', { password: PASSWORD })).status).toBe(204);

  expect((await leaver.get('/units')).status).toBe(401);
  expect((await signIn({ userId: leaver.userId })).status).toBe(401);
  expect((await admin.get(photoUrl)).status).toBe(404);
  expect((await admin.patch(`/staff/${leaver.id}`, { active: true })).status).toBe(409);
  expect((await admin.post(`/staff/${leaver.id}/reset-password`)).status).toBe(409);
  expect(await admin.read(`/staff/${leaver.id}`)).toMatchObject({
    name: 'deleted user',
    active: false,
    photoUrl: null,
  });
  expect(JSON.stringify([await admin.read('/staff'), await latestActivity(200)])).not.toMatch(
    /leaver/i,
  );
  const [row] = await server.db.select().from(staff).where(eq(staff.id, leaver.id));
  expect(row.retainedName).toBe('Leigh Leaver');
});

describe('the last admin', () => {
  const ways = Object.entries({
    deletion: (person: Person) => person.delete('/account', { password: PASSWORD }),
    deactivation: (person: Person) => person.patch(`/staff/${person.id}`, { active: false }),
    'a change of role': (person: Person) => person.patch(`/staff/${person.id}`, { role: 'field' }),
  });

  test.each(ways)('is not lost by %s, even when three leave at once', async (_way, leave) => {
    const own = await arrangeAgency(server);
    const admins = [
      own.admin,
      await own.addStaff({ role: 'admin' }),
      await own.addStaff({ role: 'admin' }),
    ];
    const answers = await Promise.all(admins.map(leave));

    expect(answers.filter(({ status }) => status >= 300)).toMatchObject([
      { status: 409, body: { code: 'last_admin' } },
    ]);
    const remaining = admins[answers.findIndex(({ status }) => status === 409)];
    expect((await remaining.get('/staff')).status).toBe(200);
  });
});

import { DAY_MS, HOUR_MS } from '@vialtrail/core/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { credentials } from '../src/auth/tables';

import { type Agency, arrangeAgency, PASSWORD } from './support/agency';
import { type Client, clientOf, send } from './support/client';
import { startServer, type TestServer } from './support/server';

const MINUTE_MS = 60_000;

let server: TestServer;
let agency: Agency;
let anonymous: Client;

beforeAll(async () => {
  server = await startServer({ now: '2027-01-07T14:00:00Z' });
  agency = await arrangeAgency(server);
  anonymous = clientOf(server.url);
});
afterAll(() => server.stop());

const addNewcomer = () => agency.admin.create('/staff', { name: 'New Comer', role: 'field' });
const signIn = (body: object) => anonymous.post('/auth/signin', body);
const refresh = (refreshToken: string) => anonymous.post('/auth/refresh', { refreshToken });
const enrol = (body: object) => anonymous.post('/auth/enrol', { newPassword: PASSWORD, ...body });
const readUnits = (accessToken: string) => clientOf(server.url, accessToken).get('/units');
const refusal = (status: number, code: string) => ({ status, body: { code } });

describe('signing in', () => {
  test('takes a user ID in any case, a badge QR, or the code typed from under it', async () => {
    const { id, userId, qr, badge, temporaryPassword: password } = await addNewcomer();
    const typed = `${badge.slice(0, 5)}-${badge.slice(5)}`.toLowerCase();
    for (const name of [{ userId: ` ${userId.toUpperCase()} ` }, { badge: qr }, { badge: typed }]) {
      expect(await signIn({ ...name, password })).toMatchObject({ body: { staff: { id } } });
    }
  });

  test('answers a wrong password and an unknown user alike', async () => {
    const wrong = await signIn({ userId: agency.admin.userId, password: 'not the password' });
    const unknown = await signIn({ userId: 'nobody1234', password: 'not the password' });
    expect([wrong.status, unknown.status]).toEqual([401, 401]);
    expect(wrong.body).toEqual(unknown.body);
  });

  test('keeps every password as an argon2id hash', async () => {
    await addNewcomer();
    const rows = await server.db.select().from(credentials);
    expect(new Set(rows.map((row) => row.passwordHash.split('$')[1]))).toEqual(
      new Set(['argon2id']),
    );
  });

  test('sign-out accepts a JSON content type with an empty body', async () => {
    const { accessToken } = await agency.addStaff();
    const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
    await send(`${server.url}/auth/signout`, 'POST', undefined, headers);
    expect(await readUnits(accessToken)).toMatchObject(refusal(401, 'signed_out'));
  });

  test('signing out ends that sign-in only', async () => {
    const medic = await agency.addStaff();
    const other = await signIn({ userId: medic.userId, password: PASSWORD });
    expect((await medic.post('/auth/signout')).status).toBe(204);
    expect(await medic.get('/units')).toMatchObject(refusal(401, 'signed_out'));
    expect((await refresh(medic.refreshToken)).status).toBe(401);
    expect((await readUnits(other.body.accessToken)).status).toBe(200);
  });
});

describe('changing a password', () => {
  test('a temporary password opens nothing until it is changed', async () => {
    const newcomer = await addNewcomer();
    const { userId, temporaryPassword: currentPassword } = newcomer;
    const first = await signIn({ userId, password: currentPassword });
    expect(first.body.mustChangePassword).toBe(true);
    const client = clientOf(server.url, first.body.accessToken);
    const change = (newPassword: string) =>
      client.post('/auth/change-password', { currentPassword, newPassword });

    expect(await client.get('/units')).toMatchObject(refusal(403, 'must_change_password'));
    expect((await refresh(first.body.refreshToken)).body.mustChangePassword).toBe(true);
    expect((await change('too short')).body.fields).toEqual({
      newPassword: 'Use at least 10 characters',
    });
    expect((await change(currentPassword)).body.fields).toHaveProperty('newPassword');

    const changed = await change(PASSWORD);
    expect(changed.body.mustChangePassword).toBe(false);
    expect((await readUnits(changed.body.accessToken)).status).toBe(200);
    expect((await signIn({ userId, password: currentPassword })).status).toBe(401);
    expect((await enrol(newcomer)).status).toBe(410);
  });

  test('a temporary password lapses after 14 days, until an admin resets it', async () => {
    const { id, userId, temporaryPassword: password } = await addNewcomer();
    server.clock.advance(14 * DAY_MS - 1);
    const early = clientOf(server.url, (await signIn({ userId, password })).body.accessToken);
    server.clock.advance(1);
    const lapsed = {
      status: 401,
      body: { message: expect.stringMatching(/password has expired/) },
    };
    expect(await signIn({ userId, password })).toMatchObject(lapsed);
    const change = { currentPassword: password, newPassword: PASSWORD };
    expect(await early.post('/auth/change-password', change)).toMatchObject(lapsed);

    await enrol(await agency.admin.create(`/staff/${id}/reset-password`));
    server.clock.advance(15 * DAY_MS);
    expect((await signIn({ userId, password: PASSWORD })).status).toBe(200);
  });

  test('needs the current one, and signs other devices out', async () => {
    const medic = await agency.addStaff();
    const other = await signIn({ userId: medic.userId, password: PASSWORD });
    const change = (currentPassword: string) =>
      medic.post('/auth/change-password', { currentPassword, newPassword: 'caf\u00e9 au lait' });

    expect(await change('a guess')).toMatchObject(refusal(401, 'wrong_password'));
    expect((await change(PASSWORD)).status).toBe(200);
    expect((await medic.get('/units')).status).toBe(200);
    expect((await readUnits(other.body.accessToken)).status).toBe(401);
    expect((await signIn({ userId: medic.userId, password: 'cafe\u0301 au lait' })).status).toBe(
      200,
    );
  });
});

describe('enrolment', () => {
  test('needs the temporary password, and works once even in a race', async () => {
    const newcomer = await addNewcomer();
    expect((await enrol({ ...newcomer, temporaryPassword: 'a guess' })).status).toBe(401);
    const answers = await Promise.all([enrol(newcomer), enrol(newcomer), enrol(newcomer)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
  });

  test('lasts 72 hours, after which the badge lives on without its token', async () => {
    const [prompt, late] = [await addNewcomer(), await addNewcomer()];
    expect(late.qr).toContain(late.enrolToken);
    server.clock.advance(72 * HOUR_MS - 1);
    expect((await enrol(prompt)).status).toBe(200);
    server.clock.advance(1);
    expect((await enrol(late)).status).toBe(410);

    const badge = await agency.admin.read(`/staff/${late.id}/badge`);
    expect(badge).toMatchObject({ badge: late.badge, enrolToken: null });
    expect(badge.qr).not.toContain(late.enrolToken);
  });
});

describe('tokens', () => {
  test('an access token expires in 15 minutes, and a refresh replaces both', async () => {
    const { accessToken, refreshToken } = await agency.addStaff();
    server.clock.advance(15 * MINUTE_MS);
    expect(await readUnits(accessToken)).toMatchObject(refusal(401, 'token_expired'));
    const { body } = await refresh(refreshToken);
    expect(body.refreshToken).not.toBe(refreshToken);
    expect((await readUnits(body.accessToken)).status).toBe(200);
  });

  test('lost replies do not sign a tablet out, however late it tries again', async () => {
    const { refreshToken } = await agency.addStaff();
    const [first, second] = await Promise.all([refresh(refreshToken), refresh(refreshToken)]);
    expect(second.body.refreshToken).toBe(first.body.refreshToken);
    server.clock.advance(2 * DAY_MS);
    const late = await refresh(refreshToken);
    expect((await refresh(late.body.refreshToken)).status).toBe(200);
  });

  test('reusing a token whose successor was used ends the sign-in', async () => {
    const { refreshToken } = await agency.addStaff();
    const latest = await refresh((await refresh(refreshToken)).body.refreshToken);
    expect((await refresh(refreshToken)).status).toBe(401);
    expect((await readUnits(latest.body.accessToken)).status).toBe(401);
    expect((await refresh(latest.body.refreshToken)).status).toBe(401);
  });

  test('two devices cannot go on sharing one token', async () => {
    const { refreshToken } = await agency.addStaff();
    const original = await refresh(refreshToken);
    server.clock.advance(5 * MINUTE_MS);
    const copy = await refresh(refreshToken);
    expect((await refresh(original.body.refreshToken)).status).toBe(401);
    expect((await refresh(copy.body.refreshToken)).status).toBe(401);
  });

  test('an altered token is refused and ends nothing', async () => {
    const { accessToken, refreshToken } = await agency.addStaff();
    expect((await refresh(refreshToken.replace('.0.', '.7.'))).status).toBe(401);
    expect((await readUnits(accessToken.replace(/[^.]+$/, ''))).status).toBe(401);
    expect((await refresh(refreshToken)).status).toBe(200);
  });

  test('a sign-in unused for 30 days has ended', async () => {
    const { refreshToken } = await agency.addStaff();
    server.clock.advance(30 * DAY_MS);
    expect((await refresh(refreshToken)).status).toBe(401);
  });
});

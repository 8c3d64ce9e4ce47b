import { afterAll, beforeAll, expect, test } from 'vitest';

import { GUESS_LIMITS } from '../src/auth/guesses';
import { passwordGuesses } from '../src/auth/tables';

import { type Agency, arrangeAgency, PASSWORD } from './support/agency';
import { send } from './support/client';
import { startServer, type TestServer } from './support/server';

const now = '2027-01-07T14:00:00Z';

let proxied: TestServer;
let direct: TestServer;
let agency: Agency;

beforeAll(async () => {
  proxied = await startServer({ now, trustedProxies: '127.0.0.1' });
  direct = await startServer({ now, databaseUrl: proxied.databaseUrl });
  agency = await arrangeAgency(direct);
});
afterAll(async () => {
  await direct.stop();
  await proxied.stop();
});

function signIn(server: TestServer, userId: string, password: string, forwardedFor = '127.0.0.1') {
  return send(
    `${server.url}/auth/signin`,
    'POST',
    { userId, password },
    { 'x-forwarded-for': forwardedFor },
  );
}
const times = <Result>(length: number, call: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length }, (_, index) => call(index)));

test('guesses spread over two servers count together, until the window has passed', async () => {
  const { userId } = await agency.addStaff();
  await times(GUESS_LIMITS.accountFromAddress, (n) =>
    signIn(n % 2 ? proxied : direct, userId, `guess ${n}`),
  );

  const refused = await signIn(proxied, userId, PASSWORD);
  expect(refused.status).toBe(429);
  expect(refused.body.message).toBe('Too many wrong passwords. Try again in 15 minutes.');
  expect(refused.headers.get('retry-after')).toBe('900');
  expect((await signIn(proxied, userId, PASSWORD, '127.0.0.2')).status).toBe(200);
  expect((await signIn(direct, userId, PASSWORD, '127.0.0.2')).status).toBe(429);

  for (const { clock } of [proxied, direct]) clock.advance(900_000);
  expect((await signIn(proxied, userId, 'one more slip')).status).toBe(401);
  expect((await signIn(proxied, userId, PASSWORD)).status).toBe(200);
});

test('guesses sent all at once get no more answers, and a reset lets the owner back in', async () => {
  const { id, userId } = await agency.addStaff();
  const answers = await times(60, (n) => signIn(direct, userId, `guess ${n}`));
  expect(answers.filter(({ status }) => status === 401)).toHaveLength(
    GUESS_LIMITS.accountFromAddress,
  );

  const { temporaryPassword } = await agency.admin.create(`/staff/${id}/reset-password`);
  expect((await signIn(direct, userId, temporaryPassword)).status).toBe(200);
});

test.each(['account', 'address'] as const)(
  'guesses are also capped for a whole %s',
  async (scope) => {
    const { id, userId } = await agency.addStaff();
    const key = scope === 'account' ? `${id}@` : '@127.0.0.4';
    await direct.db
      .insert(passwordGuesses)
      .values({ key, count: GUESS_LIMITS[scope] - 1, expiresAt: '2027-01-08T00:00:00.000Z' });

    const [guessedId, ownAddress] =
      scope === 'account' ? [userId, '127.0.0.5'] : ['nobody1234', '127.0.0.4'];
    const guessedFrom = scope === 'account' ? '127.0.0.3' : ownAddress;
    expect((await signIn(proxied, guessedId, 'a guess', guessedFrom)).status).toBe(401);
    expect((await signIn(proxied, userId, PASSWORD, ownAddress)).status).toBe(429);
  },
);

test('50 tablets behind one address all get in, each after a slip', async () => {
  const rows = Array.from({ length: 50 }, (_, n) => ({
    name: `Crew ${n}`,
    role: 'field',
    unit: '',
  }));
  const { created } = await agency.admin.create('/staff/import', { rows });
  const own = await times(50, async (n) => {
    await signIn(direct, created[n].userId, 'a slip');
    return signIn(direct, created[n].userId, created[n].temporaryPassword);
  });
  const shared = await times(50, () => signIn(direct, agency.admin.userId, PASSWORD));
  expect([...own, ...shared].map(({ status }) => status)).toEqual(Array(100).fill(200));
});

test('one address gets 1,200 calls a minute', async () => {
  const call = () =>
    direct.app.inject({ method: 'POST', url: '/auth/signin', remoteAddress: '127.0.0.6' });
  expect(new Set((await times(1200, call)).map(({ statusCode }) => statusCode))).toEqual(
    new Set([400]),
  );
  expect((await call()).json()).toEqual({
    code: 'too_many_requests',
    message: 'Too many requests. Try again in a minute.',
  });
});

import { LIMITS } from '@vialtrail/core/limits';
import { HEARTBEAT_MS, LIVE_CLOSE } from '@vialtrail/core/liveSocket';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { arrangeAgency } from './support/agency';
import { arrangeCustody, count, type Custody } from './support/custody';
import { greet, listen } from './support/live';
import { startServer, type TestServer } from './support/server';
import { waitUntil } from './support/waitUntil';

const VICTIM = { tag: 'T-1', triage: 'red', locationText: 'North stairwell' };
const LISTENING = sql`from pg_stat_activity
  where datname = current_database() and application_name = 'vialtrail live' and state = 'idle' and query <> ''`;

let first: TestServer;
let second: TestServer;
let agency: Custody;

beforeAll(async () => {
  first = await startServer();
  second = await startServer({ databaseUrl: first.databaseUrl });
  agency = await arrangeCustody(first);
});
afterAll(async () => {
  await second.stop();
  await first.stop();
});

test("news reaches a company's admins on every server, once, and no other company", async () => {
  const other = await arrangeAgency(first);
  const outsider = await listen(second, other.admin);
  const tablets = [await listen(first, agency.admin), await listen(second, agency.admin)];

  const item = await agency.receive();
  await agency.record([count(item, 9)], { witness: agency.medic });
  const victim = await agency.medic.create('/victims', VICTIM);
  for (const { got } of tablets) {
    await waitUntil(() => got('victim.updated')).toEqual([
      { type: 'victim.updated', data: victim },
    ]);
    expect(got('event.created')).toMatchObject([
      { data: { type: 'received', itemId: item.id } },
      { data: { type: 'count' } },
    ]);
    expect(got('notification')).toMatchObject([{ data: { kind: 'discrepancy' } }]);
  }

  const own = await other.admin.create('/victims', VICTIM);
  await waitUntil(() => outsider.messages.filter((message) => 'data' in message)).toEqual([
    { type: 'victim.updated', data: own },
  ]);
});

test('news larger than a NOTIFY payload arrives whole and in order', async () => {
  const { got } = await listen(second, agency.admin);
  const { events } = await agency.record(Array.from({ length: 150 }, () => agency.receipt()));
  const locationText = '\u0001界'.repeat(LIMITS.note / 2);
  await agency.medic.create('/victims', { ...VICTIM, locationText });

  await waitUntil(() => got('victim.updated')).toMatchObject([{ data: { locationText } }]);
  expect(got('event.created')).toMatchObject(events.map(({ id }) => ({ data: { id } })));
});

test('a server whose database connection is cut recovers, and has its tablets refetch', async () => {
  const { got } = await listen(second, agency.admin);
  await first.db.execute(sql`select pg_terminate_backend(pid) ${LISTENING}`);
  await waitUntil(() => got('ready')).toHaveLength(2);

  await agency.medic.create('/victims', VICTIM);
  await waitUntil(() => got('victim.updated')).toHaveLength(1);
});

test('only an admin with a good token is let in', async () => {
  const turnedAway = [
    [await listen(first, agency.medic), LIVE_CLOSE.forbidden],
    [await listen(first, { accessToken: 'not a token' }), LIVE_CLOSE.unauthenticated],
    [await greet(first, 'hello'), LIVE_CLOSE.badGreeting],
  ] as const;
  for (const [{ closed, messages }, code] of turnedAway) {
    expect([await closed, messages]).toEqual([code, []]);
  }
});

test.each([
  ['deactivated', { active: false }],
  ['made field staff', { role: 'field' }],
  ['signed out', null],
])('the socket of an admin who is %s closes, on another server too', async (_, change) => {
  const leaver = await agency.addStaff({ role: 'admin' });
  const { closed } = await listen(second, leaver);
  await (change ? agency.admin.patch(`/staff/${leaver.id}`, change) : leaver.post('/auth/signout'));
  expect([LIVE_CLOSE.unauthenticated, LIVE_CLOSE.forbidden]).toContain(await closed);
});

test('heartbeats go out, and a tablet that answers no ping is dropped', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const server = await startServer({ databaseUrl: first.databaseUrl });
  onTestFinished(() => server.stop().finally(vi.useRealTimers));
  const { got, closed } = await listen(server, agency.admin, { autoPong: false });

  vi.advanceTimersByTime(HEARTBEAT_MS);
  await waitUntil(() => got('heartbeat')).toHaveLength(1);
  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(await closed).toBe(1006);
});

import { readFile } from 'node:fs/promises';

import { addHours, DAY_MS } from '@vialtrail/core/time';
import { expect, onTestFinished, test } from 'vitest';

import { openDatabase } from '../../src/db/connection';
import { verifyLedger } from '../../src/verification/verify';
import { clientOf } from '../support/client';
import { arrangeCustody, dose, handOver, waste } from '../support/custody';
import { listen } from '../support/live';
import { holdLock, MID_WRITE, runConcurrently } from '../support/locks';
import { createScopedDatabase, spawnScopedServer, startScopedServer } from '../support/testScoped';
import { waitUntil } from '../support/waitUntil';

import { bundleServer } from './bundle';

const bundle = await bundleServer();

async function arrangePair() {
  const observer = await startScopedServer();
  const start = () => spawnScopedServer(observer.databaseUrl, bundle);
  const [agency, ...processes] = await Promise.all([arrangeCustody(observer), start(), start()]);
  const servers = processes.map((server) => ({
    ...server,
    tablet: clientOf(server.url, agency.admin.accessToken),
  }));
  return { observer, agency, servers };
}

test('two that start together on an empty database run each migration once', async () => {
  const { url } = await createScopedDatabase();
  const db = openDatabase(url, 2);
  onTestFinished(() => db.$client.end());
  const start = () => spawnScopedServer(url, bundle);

  // The first to migrate stops at the journal, until the second has come as far as it can.
  await db.$client.query(`
    create schema drizzle;
    create table drizzle.__drizzle_migrations (id serial, hash text, created_at bigint)`);
  const servers = await runConcurrently(
    db,
    [start, start],
    'lock table drizzle.__drizzle_migrations',
  );

  for (const server of servers) {
    expect(await clientOf(server.url).read('/health')).toEqual({ status: 'ok' });
  }
  const journal = new URL('../../migrations/meta/_journal.json', import.meta.url);
  const { entries } = JSON.parse(await readFile(journal, 'utf8'));
  const { rowCount } = await db.$client.query('table drizzle.__drizzle_migrations');
  expect(rowCount).toBe(entries.length);
});

test('races between them have one winner, and the tablets of both hear of it', async () => {
  const { observer, agency, servers } = await arrangePair();
  const { admin, medic, partner, receive } = agency;
  const [bag, handed] = [await receive(), await receive()];
  const box = await agency.packKit([await receive(), await receive()]);
  const pouch = await agency.packKit([await receive(), await receive()], 'Pouch');
  const sockets = await Promise.all(servers.map((server) => listen(server, admin)));

  const recorded = new Set<string>();
  const sign = (entries, witness = medic) => agency.sign(entries, { witness });
  async function race(...actions) {
    const answers = await runConcurrently(
      observer.db,
      servers.map(
        ({ tablet }, index) =>
          () =>
            tablet.post('/custody-events', actions[index]),
      ),
    );
    for (const { id } of answers.flatMap(({ body }) => body.events ?? [])) recorded.add(id);
    return answers.map(({ status }) => status).sort();
  }

  const resent = await sign([waste(bag, 1)]);
  expect(await race(resent, resent)).toEqual([201, 201]);
  const wasteSix = async () => sign([waste(await agency.current(bag), 6)]);
  expect(await race(await wasteSix(), await wasteSix())).toEqual([201, 422]);
  expect(await agency.current(bag)).toMatchObject({ qtyUnits: 3, state: 'in_stock' });

  const handTo = (receiver) => sign(handOver(handed, receiver), receiver);
  expect(await race(await handTo(medic), await handTo(partner))).toEqual([201, 409]);

  const doses = [...box.items, ...pouch.items].map((item) => dose(item, { amount: 100 }));
  expect(await race(await sign(doses), await sign(doses.toReversed()))).toEqual([201, 201]);
  expect((await agency.current(pouch.items[1])).qtyUnits).toBe(8);

  for (const { got } of sockets) {
    const heard = () =>
      got('event.created')
        .map(({ data }) => data.id)
        .filter((id) => recorded.has(id));
    await waitUntil(() => heard().sort()).toEqual([...recorded].sort());
  }
  expect((await verifyLedger(observer, { companyId: agency.company.id })).faults).toEqual([]);
});

test('a daily report that is due is made by one of them', async () => {
  const observer = await startScopedServer();
  observer.clock.advance(-DAY_MS);
  // The spawned servers use the system clock. One report fell due an hour ago, at any time of day.
  const reportTime = addHours(observer.clock.now(), -1).slice(11, 16);
  const { admin } = await arrangeCustody(observer, { timeZone: 'UTC', reportTime });

  const servers = await holdLock(
    observer.db,
    'lock table daily_reports',
    async (waitForBlocked) => {
      const started = await Promise.all(
        [1, 2].map(() => spawnScopedServer(observer.databaseUrl, bundle)),
      );
      await waitForBlocked(1);
      return started;
    },
  );
  // A server finishes its jobs before it stops.
  for (const { stop } of servers) expect((await stop()).stdout).not.toContain('a job failed');

  expect((await admin.read('/daily-reports')).rows).toHaveLength(1);
  expect((await admin.read('/checkpoints')).rows).toHaveLength(1);
  expect((await admin.read('/notifications')).rows).toMatchObject([{ kind: 'daily_report' }]);
});

test('on SIGTERM one finishes the write in hand, tells the other, and exits', async () => {
  const { observer, agency, servers } = await arrangePair();
  const [leaving] = servers;
  const [onLeaving, onStaying] = await Promise.all(
    servers.map((server) => listen(server, agency.admin)),
  );
  const action = await agency.sign([agency.receipt()]);

  const [answer, ended] = await holdLock(observer.db, MID_WRITE, async (waitForBlocked) => {
    const writing = leaving.tablet.post('/custody-events', action);
    await waitForBlocked(1);
    const ending = leaving.stop();
    await onLeaving.closed;
    await expect(leaving.tablet.read('/health')).rejects.toThrow();
    return [writing, ending];
  });

  expect(await answer).toMatchObject({ status: 201 });
  expect(await ended).toMatchObject({ code: 0, stderr: '' });
  await waitUntil(() => onStaying.got('event.created')).toMatchObject([
    { data: { actionId: action.id } },
  ]);
});

test('on SIGTERM one gives up a write that cannot finish, and the other takes it', async () => {
  const { observer, agency, servers } = await arrangePair();
  const [leaving, staying] = servers;
  const action = await agency.sign([agency.receipt()]);

  await holdLock(observer.db, MID_WRITE, async (waitForBlocked) => {
    const writing = leaving.tablet.post('/custody-events', action).catch(() => 'no answer');
    await waitForBlocked(1);
    expect((await leaving.stop()).code).toBe(1);
    expect(await writing).toBe('no answer');
  });

  await staying.tablet.create('/custody-events', action);
  expect((await agency.admin.read('/custody-events')).rows).toMatchObject([
    { actionId: action.id },
  ]);
});

import type { Action } from '@vialtrail/core/contract/actions';
import { expect, test } from 'vitest';

import { verifyLedger } from '../../src/verification/verify';
import { clientOf } from '../support/client';
import { arrangeCustody, dose } from '../support/custody';
import { listen } from '../support/live';
import { holdLock, MID_WRITE } from '../support/locks';
import { spawnScopedServer, startScopedServer } from '../support/testScoped';
import { waitUntil } from '../support/waitUntil';

import { bundleServer } from './bundle';

const KILLS = 50;
const CUTS = 15;
const TABLETS = 3;
const BAG_SIZE = 100;

const IN_COMMIT = 'select pg_advisory_xact_lock(1)';
const MAKE_COMMITS_WAIT = `
  create function wait_to_commit() returns trigger language plpgsql
    as 'begin perform pg_advisory_xact_lock_shared(1); return null; end';
  create constraint trigger wait_to_commit after insert on actions
    initially deferred for each row execute function wait_to_commit()`;
/** Where writes stand when the blow falls. With no lock, it falls as the first answer comes. */
const MOMENTS = [MID_WRITE, IN_COMMIT, null];

const bundle = await bundleServer();

/** Tablets that each sign for two bags at a time, and send an action until it is acknowledged. */
async function arrangeTablets() {
  const observer = await startScopedServer();
  const { $client: pool } = observer.db;
  const agency = await arrangeCustody(observer);
  const receive = () => agency.receive({ qty: BAG_SIZE });
  const pairs = await Promise.all(
    Array.from({ length: TABLETS }, () => Promise.all([receive(), receive()])),
  );
  await pool.query(MAKE_COMMITS_WAIT);

  const waiting = new Set<Action>();
  const acknowledged: string[] = [];
  const unanswered = { committed: 0, rolledBack: 0 };
  let rounds = 0;

  const send = (url: string) =>
    [...waiting].map(async (action) => {
      const tablet = clientOf(url, agency.admin.accessToken);
      const answer = await tablet.post('/custody-events', action).catch(() => null);
      if (!answer || answer.status === 503) return;
      expect(answer).toMatchObject({ status: 201 });
      waiting.delete(action);
      acknowledged.push(action.id);
    });

  /** How many events each action has. */
  async function stored(): Promise<Record<string, number>> {
    const { rows } = await pool.query(
      `select action_id, count(*)::int from events where type = 'administered' group by 1`,
    );
    return Object.fromEntries(rows.map((row) => [row.action_id, row.count]));
  }
  const wholeAndOnce = () => Object.fromEntries(acknowledged.map((id) => [id, 2]));

  async function sign() {
    rounds += 1;
    const signing = pairs.map((bags) => agency.sign(bags.map((bag) => dose(bag, { amount: 100 }))));
    for (const action of await Promise.all(signing)) waiting.add(action);
  }

  async function writeThrough(url: string, blow: () => Promise<unknown>) {
    await sign();
    const lock = MOMENTS[rounds % MOMENTS.length];
    const sending = await holdLock(observer.db, lock ?? 'select', async (waitForBlocked) => {
      const requests = send(url);
      await (lock ? waitForBlocked(TABLETS) : Promise.race(requests));
      await blow();
      return requests;
    });
    await Promise.all(sending);

    const events = await stored();
    expect(events).toMatchObject(wholeAndOnce());
    for (const { id } of waiting) unanswered[events[id] ? 'committed' : 'rolledBack'] += 1;
  }

  async function expectRecovery(url: string) {
    await sign();
    await waitUntil(() => Promise.all(send(url)).then(() => waiting.size)).toBe(0);
    expect(acknowledged).toHaveLength(rounds * TABLETS);
    expect(await stored()).toEqual(wholeAndOnce());
    for (const bag of pairs.flat()) {
      expect(await agency.current(bag)).toMatchObject({
        qtyUnits: BAG_SIZE - rounds,
        state: 'in_stock',
      });
    }
    expect((await verifyLedger(observer, { companyId: agency.company.id })).faults).toEqual([]);
  }

  return { observer, agency, unanswered, writeThrough, expectRecovery };
}

test(
  `a server killed in mid-write ${KILLS} times loses and repeats nothing`,
  { timeout: 300_000 },
  async () => {
    const { observer, unanswered, writeThrough, expectRecovery } = await arrangeTablets();
    const start = () => spawnScopedServer(observer.databaseUrl, bundle);

    // Starting is the slow part, so the next one is always on its way.
    let next = start();
    for (let kills = 0; kills < KILLS; kills++) {
      const doomed = next;
      next = start();
      const { url, stop } = await doomed;
      await writeThrough(url, () => stop('SIGKILL'));
    }

    expect(unanswered.committed).toBeGreaterThan(0);
    expect(unanswered.rolledBack).toBeGreaterThan(0);
    await expectRecovery((await next).url);
  },
);

test('a server whose database connections are cut in mid-write recovers, live feed and all', async () => {
  const { observer, agency, unanswered, writeThrough, expectRecovery } = await arrangeTablets();
  const marked = new URL(observer.databaseUrl);
  marked.searchParams.set('application_name', 'doomed');
  const server = await spawnScopedServer(marked.href, bundle);
  const { got } = await listen(server, agency.admin);
  const itsConnections = `from pg_stat_activity
    where datname = current_database() and application_name = 'doomed'`;
  const run = (statement: string) => observer.db.$client.query(statement);

  for (let cuts = 0; cuts < CUTS; cuts++) {
    await writeThrough(server.url, () => run(`select pg_terminate_backend(pid) ${itsConnections}`));
  }
  expect(unanswered.rolledBack).toBeGreaterThan(0);
  await expectRecovery(server.url);

  const listening = `select ${itsConnections} and query like 'listen %' and state = 'idle'`;
  await waitUntil(() => run(listening)).toMatchObject({ rowCount: 1 });
  const { id: itemId } = await agency.receive();
  await waitUntil(() => got('event.created').at(-1)).toMatchObject({ data: { itemId } });
  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
});

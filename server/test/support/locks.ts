import { type Database, inTransaction } from '../../src/db/connection';

import { waitUntil } from './waitUntil';

/** Stops a write after it has locked its items, and before it has committed. */
export const MID_WRITE = 'lock table actions in share mode';

const WAITING = `
  select count(*)::int, pg_stat_clear_snapshot() from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

/** Holds a lock for as long as `work` runs. `waitForBlocked` waits for connections to queue up. */
export function holdLock<Result>(
  db: Database,
  lock: string,
  work: (waitForBlocked: (connections: number) => Promise<void>) => Promise<Result>,
) {
  return inTransaction(db, async ({ $client: gate }) => {
    await gate.query(lock);
    const waiting = async () => (await gate.query(WAITING)).rows[0].count;
    return work(async (connections) => {
      await waitUntil(waiting).toBeGreaterThanOrEqual(connections);
    });
  });
}

/** Holds every write back until all the tasks are waiting in PostgreSQL, so they truly overlap. */
export async function runConcurrently(db: Database, tasks, lock = MID_WRITE) {
  const started = [];
  await holdLock(db, lock, async (waitForBlocked) => {
    for (const task of tasks) await waitForBlocked(started.push(task()));
  });
  return Promise.all(started);
}

import { type Announcement, createAnnouncer } from '../../src/announcer';
import { buildServer, type ServerOptions } from '../../src/buildServer';
import { openDatabase } from '../../src/db/connection';
import { migrateDatabase } from '../../src/db/migrate';

import { createTestClock } from './clock';
import { createDatabase } from './database';

export const TEST_SECRET = 'a secret that only the tests ever use';
const POOL_SIZE = 4;

interface Options extends Pick<ServerOptions, 'log' | 'trustedProxies' | 'scheduleJobs'> {
  now?: string;
  port?: number;
  /** Another server's database, to run beside it. */
  databaseUrl?: string;
}

/** The real server on a loopback port, with a throw-away database and a clock that can be set. */
export async function startServer({ now, port = 0, databaseUrl, ...options }: Options = {}) {
  const database = databaseUrl ? { url: databaseUrl, drop: undefined } : await createDatabase();
  const db = openDatabase(database.url, POOL_SIZE);
  await migrateDatabase(db);

  const clock = createTestClock(now);
  const services = { db, clock, secret: TEST_SECRET, announcer: createAnnouncer() };
  const announced: Announcement[] = [];
  services.announcer.subscribe((announcement) => announced.push(announcement));

  const app = await buildServer({
    ...services,
    log: { level: 'error' },
    scheduleJobs: false,
    ...options,
  });
  const url = await app.listen({ host: '127.0.0.1', port });

  async function stop() {
    await app.close();
    await db.$client.end();
    await database.drop?.();
  }
  return { ...services, app, url, databaseUrl: database.url, announced, stop };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

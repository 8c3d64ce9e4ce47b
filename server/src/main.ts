import { once } from 'node:events';

import { buildServer } from './buildServer';
import { openDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { exitWithFailure } from './exit';
import { systemClock } from './services';
import { readSettings } from './settings';

const SHUTDOWN_GRACE_MS = 10_000;

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  await migrateDatabase(db);

  const app = await buildServer({
    db,
    clock: systemClock,
    secret: settings.SERVER_SECRET,
    log: { level: settings.LOG_LEVEL },
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  const stopRequested = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await app.listen({ host: settings.HOST, port: settings.PORT });

  await stopRequested;
  app.log.info('Shutting down');
  // A kept-alive connection would otherwise stay open after its last answer.
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  // PostgreSQL rolls an unfinished write back, and its tablet sends it again.
  const giveUp = (): never => exitWithFailure('Stopped with requests still unanswered.');
  setTimeout(giveUp, SHUTDOWN_GRACE_MS).unref();
  await app.close();
  await db.$client.end();
}

serve().catch(exitWithFailure);

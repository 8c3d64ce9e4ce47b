// Each of these is cleared away when the test that asked for it ends.
import { onTestFinished } from 'vitest';

import { createDatabase } from './database';
import { spawnServer } from './processes';
import { startServer } from './server';

export async function createScopedDatabase() {
  const database = await createDatabase();
  onTestFinished(async () => void (await database.drop()));
  return database;
}

export async function startScopedServer(databaseUrl?: string) {
  const server = await startServer({ databaseUrl });
  onTestFinished(server.stop);
  return server;
}

export function spawnScopedServer(databaseUrl: string, bundle?: string) {
  const starting = spawnServer({ DATABASE_URL: databaseUrl }, bundle);
  onTestFinished(async () => void (await (await starting).stop('SIGKILL')));
  return starting;
}

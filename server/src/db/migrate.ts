import { fileURLToPath } from 'node:url';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';

import type { Database } from './connection';

export const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));
const JOURNAL = 'drizzle.__drizzle_migrations';

/** Drizzle's migrator needs the right to create tables even with nothing to do. The server may lack it. */
async function isUpToDate(client: pg.PoolClient): Promise<boolean> {
  const journal = await client.query(`select where to_regclass('${JOURNAL}') is not null`);
  if (!journal.rowCount) return false;
  const newest = readMigrationFiles({ migrationsFolder }).at(-1)?.folderMillis;
  const applied = await client.query(`select from ${JOURNAL} where created_at >= $1`, [newest]);
  return Boolean(applied.rowCount);
}

/** Servers that start together take turns, so each migration runs once. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('vialtrail migrations'))`);
    if (!(await isUpToDate(client))) await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

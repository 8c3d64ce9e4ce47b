import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const postgresUrl =
  process.env.DATABASE_URL ??
  `postgres://${process.env.PGUSER ?? userInfo().username}@127.0.0.1:5432/postgres`;

export function getDatabaseUrl(name: string) {
  const url = new URL(postgresUrl);
  url.pathname = name;
  return url.href;
}

export async function runOnPostgres(statement: string, url = getDatabaseUrl('postgres')) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** An empty database of its own, on the PostgreSQL that DATABASE_URL names. */
export async function createDatabase() {
  const name = `vialtrail_test_${randomBytes(6).toString('hex')}`;
  await runOnPostgres(`create database ${name} template template0 encoding 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runOnPostgres(`drop database ${name} with (force)`),
  };
}

import { promisify } from 'node:util';

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** One connection inside a transaction. The same connection is always the same object. */
export type Transaction = NodePgDatabase & { $client: Pick<pg.PoolClient, 'query' | 'end'> };
/** The pool or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_WAIT_MS = 10_000;
// If this machine loses power in mid-write, PostgreSQL would otherwise keep its locks for two hours.
const NOTICE_DEAD_PEER = `
  set tcp_keepalives_idle = 15; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3;
  set tcp_user_timeout = 30000;`;
// On a large ledger, cost estimates trigger a JIT compilation that takes longer than the query.
const DISABLE_JIT = 'set jit = off;';
export const casing = 'snake_case';

export function openDatabase(url: string, poolSize = 10): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    keepAlive: true,
    application_name: 'vialtrail',
    onConnect: (client) => client.query(NOTICE_DEAD_PEER + DISABLE_JIT),
  });
  // A cut connection fails its query, which is reported there. Unheard, its event ends the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return drizzle(pool, { casing });
}

const BEGIN_STATEMENTS = {
  readWrite: 'begin',
  snapshot: 'begin isolation level repeatable read read only',
};

/**
 * Queries through pg's callback API. Its promise API creates a closure that V8 allocates in the old
 * generation, which retains every result until a major collection: 100 MB during a long export.
 */
function wrapClient(client: pg.PoolClient): Transaction {
  const sendQuery: (...args: never[]) => Promise<unknown> = promisify(client.query.bind(client));
  const query = (...args: never[]): Promise<unknown> =>
    sendQuery(...args).catch((error: Error) => {
      // Replaces the socket handler's stack with the caller's.
      Error.captureStackTrace(error);
      throw error;
    });
  const wrapper = { query, end: () => client.end() };
  return drizzle({ client: wrapper as pg.PoolClient, casing });
}

const connections = new WeakMap<pg.PoolClient, Transaction>();

/** Use this, not `db.transaction`, which never frees a connection that was cut before BEGIN. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
  mode: keyof typeof BEGIN_STATEMENTS = 'readWrite',
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = connections.get(client) ?? wrapClient(client);
  connections.set(client, tx);
  try {
    await client.query(BEGIN_STATEMENTS[mode]);
    const result = await work(tx);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}

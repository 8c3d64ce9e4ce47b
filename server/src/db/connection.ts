import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** One connection inside a transaction. The same connection is always the same object. */
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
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

const connections = new WeakMap<pg.PoolClient, Transaction>();

/** Use this, not `db.transaction`, which never frees a connection that was cut before BEGIN. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = connections.get(client) ?? drizzle(client, { casing });
  connections.set(client, tx);
  try {
    return await tx.transaction(() => work(tx), config);
  } finally {
    client.release();
  }
}

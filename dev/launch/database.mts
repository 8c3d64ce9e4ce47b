import { userInfo } from 'node:os';

import pg from 'pg';

import { type Database, openDatabase } from '../../server/src/db/connection';
import { migrateDatabase } from '../../server/src/db/migrate';
import { loadSamples, type Samples } from '../samples/loadSamples.mts';

const NO_SUCH_DATABASE = '3D000';
// A database made here bears this comment until its samples are in, so a cut-off run starts over.
const UNFINISHED = 'Vialtrail is loading samples';

const address =
  process.env.DATABASE_URL ??
  `postgres://${process.env.PGUSER ?? userInfo().username}@127.0.0.1:5432/vialtrail_dev`;

const quotedName = (): string =>
  pg.escapeIdentifier(decodeURIComponent(new URL(address).pathname.slice(1)));

async function queryOnce(url: string, statement: string): Promise<pg.QueryResult> {
  const pool = openDatabase(url).$client;
  return pool.query(statement).finally(() => pool.end());
}

async function isMissingOrUnfinished(): Promise<boolean> {
  try {
    const { rows } = await queryOnce(
      address,
      `select shobj_description(oid, 'pg_database') as comment from pg_database where datname = current_database()`,
    );
    return rows[0].comment === UNFINISHED;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE) return true;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL is not reachable (${message || code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/vialtrail_dev`,
    );
  }
}

async function createAfresh(): Promise<void> {
  const postgres = new URL(address);
  postgres.pathname = 'postgres';
  for (const statement of [
    `drop database if exists ${quotedName()}`,
    `create database ${quotedName()} template template0 encoding 'UTF8'`,
    `comment on database ${quotedName()} is '${UNFINISHED}'`,
  ]) {
    await queryOnce(postgres.href, statement);
  }
}

export async function prepareDatabase(secret: string): Promise<Samples & { db: Database }> {
  const isNew = await isMissingOrUnfinished();
  console.log(
    isNew ? 'Loading the samples and building the app. This takes a minute or so.' : 'Starting.',
  );
  if (isNew) await createAfresh();
  const db = openDatabase(address);
  await migrateDatabase(db);
  const samples = await loadSamples({ db, secret });
  if (isNew) await db.$client.query(`comment on database ${quotedName()} is null`);
  return { db, ...samples };
}

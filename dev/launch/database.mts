import { inArray } from 'drizzle-orm';
import pg from 'pg';

import { companies } from '../../server/src/company/tables';
import { type Database, openDatabase } from '../../server/src/db/connection';
import { migrateDatabase } from '../../server/src/db/migrate';
import { staff } from '../../server/src/staff/tables';
import { loadSamples, SAMPLE_ADMIN_USER_IDS, type Samples } from '../samples/loadSamples.mts';

const NO_SUCH_DATABASE = '3D000';
// A database made here bears this comment until its samples are in, so a cut-off run starts over.
const UNFINISHED = 'Vialtrail is loading samples';

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function queryOnce(url: string, statement: string): Promise<pg.QueryResult> {
  const pool = openDatabase(url).$client;
  return pool.query(statement).finally(() => pool.end());
}

async function isMissingOrUnfinished(databaseUrl: string): Promise<boolean> {
  try {
    const { rows } = await queryOnce(
      databaseUrl,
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

async function recreateDatabase(databaseUrl: string): Promise<void> {
  const name = getQuotedName(databaseUrl);
  const postgres = new URL(databaseUrl);
  postgres.pathname = 'postgres';
  for (const statement of [
    `drop database if exists ${name}`,
    `create database ${name} template template0 encoding 'UTF8'`,
    `comment on database ${name} is '${UNFINISHED}'`,
  ]) {
    await queryOnce(postgres.href, statement);
  }
}

/** True if the database has companies and none of the samples. It may not be migrated yet. */
async function isProductionDatabase(db: Database): Promise<boolean> {
  const companiesTable = await db.$client.query(
    `select where to_regclass('companies') is not null`,
  );
  if (companiesTable.rowCount === 0) return false;
  const companyCount = await db.$count(companies);
  const sampleAdminCount = await db.$count(staff, inArray(staff.userId, SAMPLE_ADMIN_USER_IDS));
  return companyCount > 0 && sampleAdminCount === 0;
}

export async function prepareDatabase(
  databaseUrl: string,
  secret: string,
): Promise<Samples & { db: Database }> {
  const isNew = await isMissingOrUnfinished(databaseUrl);
  console.log(
    isNew ? 'Loading the samples and building the app. This takes a minute or so.' : 'Starting.',
  );
  if (isNew) await recreateDatabase(databaseUrl);
  const db = openDatabase(databaseUrl);
  // Checked before any write: migrations, test logins, or checkpoints keyed with the dev secret.
  if (await isProductionDatabase(db)) {
    await db.$client.end();
    throw new Error(
      'DATABASE_URL names a database that has companies and no sample data, so it was not changed. Unset it, or name a new database.',
    );
  }
  await migrateDatabase(db);
  const samples = await loadSamples({ db, secret });
  if (isNew) await db.$client.query(`comment on database ${getQuotedName(databaseUrl)} is null`);
  return { db, ...samples };
}

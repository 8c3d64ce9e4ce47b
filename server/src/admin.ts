import { parseArgs } from 'node:util';

import { name as nameSchema } from '@vialtrail/core/contract/common';
import type { CredentialedStaff } from '@vialtrail/core/contract/staff';

import { type Database, inTransaction, openDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { exitWithFailure } from './exit';
import { found } from './http/errors';
import { systemClock as clock } from './services';
import { readDatabaseUrl, readSettings } from './settings';
import { resetPassword } from './staff/changes';
import { createFirstAdmin } from './staff/create';
import { hasUserId, requireAccount } from './staff/queries';
import { staff } from './staff/tables';
import { verifyEveryLedger } from './verification/command';

const USAGE = `Usage: npm run -s admin -- COMMAND

  create --name NAME [--json]     Make a first admin, who then sets a company up
  reset-password USERID [--json]  Issue a new temporary password
  verify                          Verify every ledger; exit 1 if a record fails
  migrate                         Bring the database up to this release`;

interface Input {
  name?: string;
  json?: boolean;
  operand?: string;
}

function print(line: string): void {
  process.stdout.write(`${line}\n`);
}

function printCredentials({ userId, temporaryPassword }: CredentialedStaff, json = false): void {
  if (json) print(JSON.stringify({ userId, temporaryPassword }));
  else print(`User ID: ${userId}\nTemporary password: ${temporaryPassword}`);
}

const COMMANDS: Record<string, (db: Database, input: Input) => Promise<void>> = {
  async create(db, { name, json }) {
    const { data, error } = nameSchema.safeParse(name);
    if (error) throw new Error(`--name: ${error.issues[0]?.message}`);
    printCredentials(await createFirstAdmin({ db, clock }, data), json);
  },

  async 'reset-password'(db, { operand: userId, json }) {
    if (!userId) throw new Error(USAGE);
    const account = await inTransaction(db, async (tx) => {
      const rows = await tx.select().from(staff).where(hasUserId(userId));
      return resetPassword(tx, requireAccount(found(rows, 'user ID')), null, clock.now());
    });
    printCredentials(account, json);
  },

  async verify(db) {
    const secret = readSettings(process.env).SERVER_SECRET;
    if (!(await verifyEveryLedger({ db, clock, secret }, print))) process.exitCode = 1;
  },

  // Every command migrates first.
  migrate: async () => print('The database is up to date.'),
};

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { name: { type: 'string' }, json: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help) return print(USAGE);
  const [commandName = '', operand] = positionals;
  const command = Object.hasOwn(COMMANDS, commandName) && COMMANDS[commandName];
  if (!command) throw new Error(USAGE);

  const db = openDatabase(readDatabaseUrl(process.env));
  await migrateDatabase(db);
  await command(db, { ...values, operand });
  await db.$client.end();
}

run().catch(exitWithFailure);

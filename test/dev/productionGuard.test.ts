import { expect, test } from 'vitest';

import { prepareDatabase } from '../../dev/launch/database.mts';
import { staff } from '../../server/src/staff/tables';
import { arrangeAgency } from '../../server/test/support/agency';
import { startScopedServer } from '../../server/test/support/testScoped';

test('test logins are never added to a database that holds a real company', async () => {
  const server = await startScopedServer();
  await arrangeAgency(server);

  await expect(prepareDatabase(server.databaseUrl, server.secret)).rejects.toThrow(/DATABASE_URL/);
  expect(await server.db.$count(staff)).toBe(1);
});

test('pending migrations are never run on a database that holds a real company', async () => {
  const server = await startScopedServer();
  await arrangeAgency(server);
  const client = server.db.$client;
  await client.query('drop schema drizzle cascade');

  await expect(prepareDatabase(server.databaseUrl, server.secret)).rejects.toThrow(/DATABASE_URL/);
  const { rows } = await client.query(`select to_regnamespace('drizzle') as "journalSchema"`);
  expect(rows).toEqual([{ journalSchema: null }]);
});

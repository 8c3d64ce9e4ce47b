import { expect, test } from 'vitest';

import { loadSamples } from '../../dev/samples/loadSamples.mts';
import { staff } from '../../server/src/staff/tables';
import { arrangeAgency } from '../../server/test/support/agency';
import { startScopedServer } from '../../server/test/support/testScoped';

test('test logins are never added to a database that holds a real company', async () => {
  const server = await startScopedServer();
  await arrangeAgency(server);

  await expect(loadSamples(server)).rejects.toThrow(/DATABASE_URL/);
  expect(await server.db.$count(staff)).toBe(1);
});

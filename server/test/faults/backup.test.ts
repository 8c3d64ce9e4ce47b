import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DAY_MS } from '@vialtrail/core/time';
import { expect, onTestFinished, test } from 'vitest';

import { runJobs } from '../../src/jobs/runJobs';
import { verifyLedger } from '../../src/verification/verify';
import { dumpDatabase, restoreDatabase } from '../support/backups';
import { clientOf } from '../support/client';
import { runOnPostgres } from '../support/database';
import { arrangeHistory } from '../support/history';
import { createScopedDatabase, startScopedServer } from '../support/testScoped';

async function everyTable(url: string) {
  const { rows } = await runOnPostgres(
    `select tablename from pg_tables where schemaname = 'public'`,
    url,
  );
  const tables = rows.map(
    ({ tablename }) =>
      `array(select whole::text from ${tablename} whole order by 1) as ${tablename}`,
  );
  return (await runOnPostgres(`select ${tables.join()}`, url)).rows[0];
}

test('a restored dump lacks nothing, verifies, and carries on', async () => {
  const original = await startScopedServer();
  const agency = await arrangeHistory(original);
  const ledger = { companyId: agency.company.id };
  const unsent = await agency.sign([agency.receipt()]);
  const { cursor } = await agency.admin.read('/working-set');

  const folder = await mkdtemp(path.join(tmpdir(), 'vialtrail-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const dump = path.join(folder, 'vialtrail.dump');
  const { url } = await createScopedDatabase();
  await dumpDatabase(original.databaseUrl, dump);
  await restoreDatabase(dump, url);

  expect(await everyTable(url)).toEqual(await everyTable(original.databaseUrl));
  await expect(runOnPostgres('delete from events', url)).rejects.toThrow('append-only');
  const restored = await startScopedServer(url);
  restored.clock.set(original.clock.now());
  const before = await verifyLedger(original, ledger);
  expect(before).toMatchObject({ sound: true, lastCheckpoint: { number: 2 } });
  expect(before.pictures).toBeGreaterThan(0);
  expect(await verifyLedger(restored, ledger)).toEqual(before);

  // A tablet stays signed in, and replaces its copy, which may be ahead of the dump.
  const tablet = clientOf(restored.url, agency.admin.accessToken);
  expect(await tablet.read(`/working-set?since=${cursor}`)).toMatchObject({ complete: true });
  await tablet.create('/custody-events', unsent);
  restored.clock.advance(DAY_MS);
  await runJobs(restored);
  expect(await verifyLedger(restored, ledger)).toMatchObject({
    faults: [],
    events: before.events + 1,
    lastCheckpoint: { number: 3 },
  });
});

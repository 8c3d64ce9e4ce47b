import { readFile } from 'node:fs/promises';

import { DAY_MS } from '@vialtrail/core/time';
import { expect, onTestFinished, test } from 'vitest';

import { runJobs } from '../src/jobs/runJobs';

import { arrangeAgency, PASSWORD } from './support/agency';
import { clientOf } from './support/client';
import { arrangeCustody, dose, handOver } from './support/custody';
import { createDatabase, runOnPostgres } from './support/database';
import { runAdminCommand, spawnServer } from './support/processes';
import { startServer } from './support/server';
import { createScopedDatabase, startScopedServer } from './support/testScoped';

test('the admin command makes a first admin on an empty database, and resets a password', async () => {
  const { url } = await createScopedDatabase();
  const admin = (...args: string[]) =>
    runAdminCommand({ DATABASE_URL: url, SERVER_SECRET: undefined }, ...args);
  const { userId, temporaryPassword } = JSON.parse(
    (await admin('create', '--name', 'Dana Reyes', '--json')).stdout,
  );

  const anonymous = clientOf((await startScopedServer(url)).url);
  const signIn = async (password: string) =>
    (await anonymous.post('/auth/signin', { userId, password })).status;
  expect(await signIn(temporaryPassword)).toBe(200);

  const [reset, unknown] = await Promise.all([
    admin('reset-password', userId),
    admin('reset-password', 'nobody1234'),
  ]);
  expect(await signIn(temporaryPassword)).toBe(401);
  expect(await signIn(/password: (.+)/.exec(reset.stdout)[1])).toBe(200);
  expect(unknown).toMatchObject({ code: 1, stderr: 'This user ID was not found\n' });
});

test('the server names each setting that is missing or wrong', async () => {
  await expect(spawnServer({ DATABASE_URL: undefined, SERVER_SECRET: 'short' })).rejects.toThrow(
    /^DATABASE_URL: set it .*\nSERVER_SECRET: set it to 32 or more/,
  );
});

test('with its database gone the server answers 503, and recovers by itself', async () => {
  const { name, url } = await createScopedDatabase();
  const server = await startServer({ databaseUrl: url, log: undefined });
  onTestFinished(server.stop);
  const { admin } = await arrangeAgency(server);
  const addUnits = () =>
    Promise.all(
      Array.from({ length: 12 }, () => admin.post('/units', { name: 'Bay', type: 'station' })),
    );
  const statusesOf = (answers) => [...new Set(answers.map(({ status }) => status))];

  await runOnPostgres(`alter database ${name} allow_connections false`);
  await runOnPostgres(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  expect(statusesOf([...(await addUnits()), await admin.get('/health')])).toEqual([503]);

  await runOnPostgres(`alter database ${name} allow_connections true`);
  expect(statusesOf(await addUnits())).toEqual([201]);
});

test('a role with the least rights runs the product, and cannot alter its history', async () => {
  const { name: role, url: ownerUrl, drop } = await createDatabase();
  await runOnPostgres(`create role ${role} login password '${role}'`);
  onTestFinished(async () => {
    await drop();
    await runOnPostgres(`drop role ${role}`);
  });
  await runAdminCommand({ DATABASE_URL: ownerUrl }, 'migrate');
  const grants = await readFile(new URL('../least-rights.sql', import.meta.url), 'utf8');
  await runOnPostgres(grants.replaceAll(':"role"', role), ownerUrl);

  const url = Object.assign(new URL(ownerUrl), { username: role, password: role }).href;
  const server = await startScopedServer(url);
  const custody = await arrangeCustody(server);
  const { admin, medic } = custody;
  const item = await custody.receive();
  const short = await custody.record(handOver(item, medic, { countedQty: 9 }), { witness: medic });
  expect((await custody.resolve(short.discrepancies[0].id)).status).toBeLessThan(300);
  await custody.record([dose(await custody.current(item), { amount: 50 })], { actor: medic });
  await custody.packKit([await custody.receive()]);
  const leaver = await custody.addStaff({ photoUrl: await admin.uploadPhoto() });
  expect((await leaver.delete('/account', { password: 'a slip' })).status).toBe(401);
  expect((await leaver.delete('/account', { password: PASSWORD })).status).toBe(204);
  server.clock.advance(2 * DAY_MS);
  await runJobs(server);
  expect((await admin.read('/daily-reports')).rows).not.toEqual([]);

  for (const statement of [
    'alter table events disable trigger user',
    'delete from items',
    'delete from activity',
    `update media_files set content = ''`,
  ]) {
    await expect(runOnPostgres(statement, url)).rejects.toThrow(/permission denied|must be owner/);
  }
});

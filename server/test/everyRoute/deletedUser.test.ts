import { DAY_MS } from '@vialtrail/core/time';
import { expect, onTestFinished, test } from 'vitest';

import { runJobs } from '../../src/jobs/runJobs';
import { dose, handOver } from '../support/custody';
import { startServer } from '../support/server';

import { call, operationsOf } from './operations';
import { NOW, sampleOf, variationsOf } from './samples';
import { arrangeTenant } from './tenant';

/** Federal records must name who gave or witnessed a dose. */
const FEDERAL_RECORDS = /^\/records\//;

test("no route but the federal records gives a deleted user's name", async () => {
  const server = await startServer({ now: NOW });
  onTestFinished(server.stop);
  const tenant = await arrangeTenant(server, 'OURS');
  const { admin, medic } = tenant;
  const leaver = await tenant.addStaff({ name: 'Quincy Quitter', role: 'admin' });
  const signing = { actor: leaver, witness: medic };

  await tenant.record([dose(await tenant.receive(), { amount: 1 })], signing);
  await tenant.record(
    handOver(await tenant.receive({ toStaffId: leaver.id }), medic).slice(0, 1),
    signing,
  );
  const short = await tenant.record(
    handOver(await tenant.receive(), medic, { countedQty: 9 }),
    signing,
  );
  await tenant.resolve(short.discrepancies[0].id, {}, leaver);
  await leaver.create('/victims', { tag: 'T-1', triage: 'red', locationText: 'Bus' });
  server.clock.advance(2 * DAY_MS);
  await runJobs(server);

  const reads = (await operationsOf(server.url)).filter(
    ({ method, path }) => method === 'GET' && !FEDERAL_RECORDS.test(path),
  );
  const ids = await tenant.recordIds();
  const everyChoice = (field: string, schema) => (field === 'id' ? ids : (schema.enum ?? []));
  async function routesNamingLeaver() {
    const naming = new Set<string>();
    for (const operation of reads) {
      const varied = [...variationsOf(operation.request, tenant.hint, everyChoice)];
      for (const request of [
        sampleOf(operation.request, tenant.hint),
        ...varied.map(({ value }) => value),
      ]) {
        const { body } = await call(admin, operation, request);
        if (/quitter/i.test(JSON.stringify(body))) naming.add(operation.name);
      }
    }
    return [...naming];
  }

  expect(await routesNamingLeaver()).toContain('GET /custody-events');
  await leaver.delete('/account', { password: leaver.password });
  expect(await routesNamingLeaver()).toEqual([]);
});

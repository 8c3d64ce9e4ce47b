import { DAY_MS } from '@vialtrail/core/time';

import { runJobs } from '../../src/jobs/runJobs';

import { arrangeCustody, breakage, dose, handOver, waste } from './custody';
import type { TestServer } from './server';

/** Two days of varied work, ending now, each closed by a daily report and its checkpoint. */
export async function arrangeHistory(server: TestServer) {
  async function closeDay() {
    server.clock.advance(DAY_MS);
    await runJobs(server);
  }

  server.clock.advance(-2 * DAY_MS);
  // In UTC every day has 24 hours, so each DAY_MS crosses the report time exactly once.
  const agency = await arrangeCustody(server, { timeZone: 'UTC' });
  const { admin, medic, receive, record, current } = agency;
  const [bag, wasted] = [await receive(), await receive()];
  await agency.packKit([await receive(), await receive()]);
  const short = await record(handOver(bag, medic, { countedQty: 9 }), { witness: medic });
  await agency.resolve(short.discrepancies[0].id);
  await closeDay();

  const victim = await medic.create('/victims', { tag: 'T-1', triage: 'red', locationText: 'Bay' });
  await record([dose(await current(bag), { amount: 75, victimId: victim.id })], { actor: medic });
  await record([waste(wasted, 8)], { witness: medic });
  await agency.attempt([breakage(wasted, 5)], { witness: medic, sender: admin, queued: true });
  await closeDay();
  return agency;
}

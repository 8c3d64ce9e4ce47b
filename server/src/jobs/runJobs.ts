import { eq } from 'drizzle-orm';

import { companies } from '../company/tables';
import { inTransaction } from '../db/connection';
import { notifyAdmins } from '../notifications/notify';
import { openScope } from '../reports/machinery/scope';
import { foldTotals } from '../reports/totals/store';
import { foldReview } from '../review/fold';
import type { Services } from '../services';

import { makeDailyReports } from './dailyReport';
import { flagExpiry } from './expiry';
import { alertOverdueTransfers, alertOverdueWaste } from './overdue';
import { jobRuns } from './tables';
import { sweepUploads } from './uploads';

const JOBS = [makeDailyReports, flagExpiry, alertOverdueTransfers, alertOverdueWaste, sweepUploads];

/** Does all that is due for one company by the server's clock, unless another server is doing it. */
export async function runCompanyJobs(services: Services, companyId: string): Promise<void> {
  const { db, clock } = services;
  const firstRun = db
    .select({ companyId: companies.id, ranAt: companies.createdAt })
    .from(companies)
    .where(eq(companies.id, companyId));
  await db.insert(jobRuns).select(firstRun).onConflictDoNothing();

  const announce = await inTransaction(db, async (tx) => {
    const isOurs = eq(jobRuns.companyId, companyId);
    const [last] = await tx
      .select()
      .from(jobRuns)
      .where(isOurs)
      .for('update', { skipLocked: true });
    if (!last) return undefined;

    const run = { ...(await openScope(tx, companyId)), now: clock.now(), lastRanAt: last.ranAt };
    const notices = [];
    for (const job of JOBS) notices.push(...(await job(run, services)));
    await tx.update(jobRuns).set({ ranAt: run.now }).where(isOurs);
    return notifyAdmins(tx, services, companyId, notices);
  });
  if (!announce) return;
  announce();
  await foldTotals(db, companyId);
  await foldReview(db, companyId);
}

/** One company's failure does not keep the others from their turn. */
export async function runJobs(services: Services): Promise<void> {
  const failures: unknown[] = [];
  for (const { id } of await services.db.select({ id: companies.id }).from(companies)) {
    await runCompanyJobs(services, id).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}

import { eq, max, type Placeholder, type SQL, sql } from 'drizzle-orm';

import { type Database, inTransaction, type Queryable } from '../db/connection';

import { events } from './tables';

/** The advisory lock that a company's writers share from before they insert until they commit. */
export function writersLock(companyId: string | Placeholder): SQL {
  return sql`hashtextextended('writers ' || ${companyId}::uuid, 0)`;
}

/** Waits for the custody writes in hand, and keeps new ones out until the transaction ends. */
export async function pauseWriters(tx: Queryable, companyId: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${writersLock(companyId)})`);
}

/**
 * A position up to which all of the company's events have committed. Positions are handed out
 * before commit, so the highest one in sight may have gaps below it until the writers are done.
 */
export function settledPosition(db: Database, companyId: string): Promise<number> {
  return inTransaction(db, async (tx) => {
    await pauseWriters(tx, companyId);
    const [last] = await tx
      .select({ position: max(events.position) })
      .from(events)
      .where(eq(events.companyId, companyId));
    return last?.position ?? 0;
  });
}

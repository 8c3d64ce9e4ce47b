import type { VerificationStatus } from '@vialtrail/core/contract/verification';
import { countText } from '@vialtrail/core/words/quantities';
import { eq, not, sql } from 'drizzle-orm';

import { type Author, editRecords } from '../activity/log';
import type { Queryable } from '../db/connection';
import type { Services } from '../services';

import { verifications } from './tables';
import { verifyLedger } from './verify';

const RENEW_EVERY_MS = 10_000;
// By the database's clock, which every server shares. A server that dies just stops renewing.
const renewed = { leaseEnds: sql`now() + interval '30 seconds'` };
const isRunning = sql<boolean>`coalesce(${verifications.leaseEnds} > now(), false)`;

interface VerificationRuns {
  /** Starts a run of the company's ledger in the background, unless any server has one going. */
  start(author: Author): Promise<void>;
  stopAll(): Promise<void>;
}

export async function verificationStatus(
  db: Queryable,
  companyId: string,
): Promise<VerificationStatus> {
  const [run] = await db
    .select({ running: isRunning, leaseEnds: verifications.leaseEnds, last: verifications.last })
    .from(verifications)
    .where(eq(verifications.companyId, companyId));
  const { running = false, leaseEnds = null, last = null } = run ?? {};
  return { running, interrupted: !running && leaseEnds !== null, last };
}

export function createVerificationRuns(
  services: Services,
  onFailure: (error: unknown) => void,
): VerificationRuns {
  const { db } = services;
  const stopping = new AbortController();
  // Runs take turns, so that they never hold more than two of the pool's connections.
  let queue = Promise.resolve();

  async function run(author: Author, renewal: NodeJS.Timeout): Promise<void> {
    const { companyId } = author;
    const last = await verifyLedger(services, { companyId }, stopping.signal).finally(() =>
      clearInterval(renewal),
    );
    await editRecords(services, author, async ({ tx, log }) => {
      await tx
        .update(verifications)
        .set({ last, leaseEnds: null })
        .where(eq(verifications.companyId, companyId));
      const detail = `${countText(last.events, 'event')}, ${countText(last.faultCount, 'fault')}`;
      await log({ topic: 'records', did: 'verified the ledger', detail });
    });
  }

  return {
    async start(author) {
      const { companyId } = author;
      const { rowCount } = await db
        .insert(verifications)
        .values({ companyId, ...renewed })
        .onConflictDoUpdate({
          target: verifications.companyId,
          set: renewed,
          setWhere: not(isRunning),
        });
      if (!rowCount) return;

      const ownLease = sql`${verifications.companyId} = ${companyId} and ${verifications.leaseEnds} is not null`;
      const renewal = setInterval(
        () => db.update(verifications).set(renewed).where(ownLease).catch(onFailure),
        RENEW_EVERY_MS,
      );
      queue = queue.then(() => run(author, renewal)).catch(onFailure);
    },
    async stopAll() {
      stopping.abort();
      await queue;
    },
  };
}

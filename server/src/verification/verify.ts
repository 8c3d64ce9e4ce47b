import type { Fault, Verification } from '@vialtrail/core/contract/verification';

import { type Database, inTransaction, type Transaction } from '../db/connection';
import type { Services } from '../services';
import { loadItemLabels } from '../stock/itemLabels';

import { checkChains, ITEM_PARTITIONS } from './checkChains';
import { checkCheckpoints } from './checkCheckpoints';
import { checkDiscrepancies } from './checkDiscrepancies';
import { checkDoses } from './checkDoses';
import { checkPictures } from './checkPictures';
import { listCheckpoints } from './checkpoints';
import { checkTotals } from './checkTotals';
import { type Finding, Findings, type Scope } from './findings';

export type Verifier = Pick<Services, 'db' | 'clock' | 'secret'>;

/** One snapshot, so that work recorded meanwhile cannot look like tampering. */
function inSnapshot(
  db: Database,
  stop: AbortSignal | undefined,
  check: (tx: Transaction) => Promise<void>,
): Promise<void> {
  async function work(tx: Transaction): Promise<void> {
    stop?.throwIfAborted();
    // A statement may run for minutes, and only hanging up ends the wait for it.
    const hangUp = (): void => void tx.$client.end();
    stop?.addEventListener('abort', hangUp);
    await check(tx).finally(() => stop?.removeEventListener('abort', hangUp));
  }
  return inTransaction(db, work, 'snapshot');
}

export async function checkAllChains(
  db: Database,
  scope: Scope,
  findings: Findings,
  stop?: AbortSignal,
): Promise<void> {
  await Promise.all(
    ITEM_PARTITIONS.map((partition) =>
      inSnapshot(db, stop, (tx) => checkChains(tx, scope, findings, partition)),
    ),
  );
}

async function labelFaults(db: Database, companyId: string, faults: Finding[]): Promise<Fault[]> {
  const itemIds = faults.flatMap(({ itemId }) => itemId ?? []);
  const labels = await loadItemLabels(db, companyId, itemIds);
  return faults.map((fault) => {
    const label = labels.get(fault.itemId ?? '');
    return { ...fault, drug: label?.drug ?? null, seal: label?.seal ?? null };
  });
}

export async function verifyLedger(
  { db, clock, secret }: Verifier,
  scope: Scope,
  stop?: AbortSignal,
): Promise<Verification> {
  const at = clock.now();
  const {
    rows: [lastCheckpoint = null],
  } = await listCheckpoints(db, scope.companyId, { limit: 1 });
  const findings = new Findings();
  await checkAllChains(db, scope, findings, stop);
  await Promise.all([
    inSnapshot(db, stop, async (tx) => {
      await checkCheckpoints(tx, secret, scope, findings);
      await checkPictures(tx, scope, findings);
    }),
    inSnapshot(db, stop, async (tx) => {
      await checkDoses(tx, scope, findings);
      await checkDiscrepancies(tx, scope, findings);
      if (!scope.itemId) await checkTotals(tx, scope.companyId, findings);
    }),
  ]);
  const { faults, ...counts } = findings;
  return {
    ...counts,
    sound: faults.length === 0,
    at,
    lastCheckpoint,
    faults: await labelFaults(db, scope.companyId, faults),
  };
}

import type { Activity } from '@vialtrail/core/contract/activity';

import { inTransaction, type Queryable, type Transaction } from '../db/connection';
import type { Services } from '../services';

import { activity } from './tables';

/** Reads "<actor> <did> <staff>: <detail>". People go by id, so that a deleted one is not named. */
export interface Deed {
  topic: Activity['topic'];
  did: string;
  staffId?: string;
  itemId?: string;
  detail?: string;
}

export interface Author {
  companyId: string;
  /** Null for the admin command. */
  staffId: string | null;
}

export async function logActivity(
  db: Queryable,
  { companyId, staffId: actorId }: Author,
  at: string,
  ...deeds: Deed[]
): Promise<void> {
  if (deeds.length === 0) return;
  await db.insert(activity).values(deeds.map((deed) => ({ ...deed, companyId, actorId, at })));
}

export interface Edit {
  tx: Transaction;
  companyId: string;
  now: string;
  log(...deeds: Deed[]): Promise<void>;
}

/** Commits a change together with its log lines, then tells the company's tablets. */
export async function editRecords<Result>(
  { db, clock, announcer }: Services,
  author: Author,
  work: (edit: Edit) => Promise<Result>,
): Promise<Result> {
  const { companyId } = author;
  const now = clock.now();
  const result = await inTransaction(db, (tx) =>
    work({ tx, companyId, now, log: (...deeds) => logActivity(tx, author, now, ...deeds) }),
  );
  announcer.announce(companyId, { type: 'records.changed' });
  return result;
}

import type { Action } from '@vialtrail/core/contract/actions';
import type { ErrorBody } from '@vialtrail/core/contract/common';
import type { Recorded } from '@vialtrail/core/contract/discrepancies';
import type { Decision } from '@vialtrail/core/custody/decision';
import type { Facts } from '@vialtrail/core/custody/facts';
import { refusal } from '@vialtrail/core/custody/refusals';
import { inArray } from 'drizzle-orm';
import pg from 'pg';

import { inTransaction, type Transaction } from '../db/connection';
import { withoutQuery } from '../db/failures';
import { openLossCases } from '../lossCases/open';
import { notifyAdmins } from '../notifications/notify';
import type { Services } from '../services';

import { lockAndLoad, type Needs, type Sender } from './facts';
import { hideLeaversInEvents } from './leavers';
import { withNames } from './names';
import { noticesOf } from './notices';
import { refused } from './refused';
import { events, type KeptAnswer } from './tables';
import { checkUploads, type Evidence, uploadIdsOf } from './uploads';
import { writeChanges } from './write';

const UNIQUE_VIOLATION = '23505';
const DEADLOCK = '40P01';
const ATTEMPTS = 3;

/** An action or a resolution on its way into the ledger. */
interface Submission {
  id: string;
  contentHash: string;
  evidence: Evidence;
  needs: Omit<Needs, 'actionId' | 'uploadIds'>;
  decide(facts: Facts): Decision;
  /** What to keep for review if it is held. */
  action?: Action;
}

export interface Answer extends Recorded {
  heldBecause?: ErrorBody;
}

interface Outcome {
  answer: Answer;
  afterCommit?(): void;
}

async function answerAgain(tx: Transaction, { eventIds, ...kept }: KeptAnswer): Promise<Answer> {
  const rows = await tx
    .select()
    .from(events)
    .where(inArray(events.id, eventIds))
    .orderBy(events.position);
  return { ...kept, events: await withNames(tx, rows) };
}

async function decideAndWrite(
  tx: Transaction,
  services: Services,
  sender: Sender,
  submission: Submission,
): Promise<Outcome> {
  const { companyId, staffId: sentBy } = sender;
  const { id, contentHash, evidence } = submission;
  const needs = { ...submission.needs, actionId: id, uploadIds: uploadIdsOf(evidence) };
  const loaded = await lockAndLoad(tx, services.clock, sender, needs);
  const { facts, earlier } = loaded;
  if (earlier?.contentHash === contentHash)
    return { answer: await answerAgain(tx, earlier.answer) };
  if (earlier) throw refused(refusal('id_in_use'));

  const decision = submission.decide(facts);
  if (decision.outcome === 'refused') throw refused(decision.refusal);
  checkUploads(evidence, loaded);

  const { changes } = decision;
  const { events, seals, ...changed } = changes;
  const heldBecause =
    decision.outcome === 'held'
      ? { code: decision.refusal.code, message: decision.refusal.message }
      : undefined;
  const row = {
    id,
    companyId,
    sentBy,
    contentHash,
    receivedAt: facts.now,
    answer: { ...changed, heldBecause, eventIds: events.map((event) => event.id) },
    held: heldBecause && submission.action,
  };
  const named = await writeChanges(tx, row, changes, loaded);
  const announceNotices = await notifyAdmins(tx, services, companyId, [
    ...noticesOf({ ...changed, events: named }, facts),
    ...(await openLossCases(tx, companyId, facts, named)),
  ]);

  return {
    answer: { ...changed, heldBecause, events: await hideLeaversInEvents(tx, named) },
    afterCommit() {
      const { announcer } = services;
      for (const { id, actionId, itemId, type, qty, at } of events) {
        announcer.announce(companyId, {
          type: 'event.created',
          data: { id, actionId, itemId, type, qty, at },
        });
      }
      if (heldBecause) announcer.announce(companyId, { type: 'records.changed' });
      announceNotices();
    },
  };
}

/** The one way into the ledger. Throws an HttpError for a refusal, which changes nothing. */
export async function submit(
  services: Services,
  sender: Sender,
  submission: Submission,
): Promise<Answer> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      const outcome = await inTransaction(services.db, (tx) =>
        decideAndWrite(tx, services, sender, submission),
      );
      outcome.afterCommit?.();
      return outcome.answer;
    } catch (error) {
      // Whoever loses a race for a seal or an id tries again, and the rules then see the winner.
      const cause = withoutQuery(error);
      const code = cause instanceof pg.DatabaseError ? cause.code : undefined;
      if (attempt < ATTEMPTS && (code === UNIQUE_VIOLATION || code === DEADLOCK)) continue;
      // What still clashes is an id out of their sight: an older event's, or another company's.
      throw code === UNIQUE_VIOLATION ? refused(refusal('id_in_use')) : error;
    }
  }
}

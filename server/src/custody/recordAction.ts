import type { Action } from '@vialtrail/core/contract/actions';
import { decideAction } from '@vialtrail/core/custody/decide';
import { factsNeeded, type FactsNeeded } from '@vialtrail/core/custody/facts';
import { toInstant } from '@vialtrail/core/time';

import { companyById } from '../company/queries';
import type { Queryable } from '../db/connection';
import type { Services } from '../services';

import type { Sender } from './facts';
import { hashRequest } from './hashing';
import { type Answer, submit } from './submit';
import { evidenceOf } from './uploads';

export async function needsOf(
  db: Queryable,
  companyId: string,
  action: Action,
): Promise<FactsNeeded> {
  // Only a fill's key depends on the time zone, so other actions save the round trip.
  const hasFills = action.entries.some((entry) => entry.type === 'dispensed');
  return factsNeeded(action, hasFills ? (await companyById(db, companyId)).timeZone : 'UTC');
}

export async function recordAction(
  services: Services,
  sender: Sender,
  action: Action,
): Promise<Answer> {
  const needs = await needsOf(services.db, sender.companyId, action);
  return submit(services, sender, {
    id: action.id,
    contentHash: hashRequest(sender.companyId, action),
    evidence: evidenceOf(action),
    needs: { ...needs, signedAt: action.queued ? toInstant(action.at) : undefined },
    decide: (facts) => decideAction(facts, action),
    action,
  });
}

import { randomUUID } from 'node:crypto';

import type { Resolution } from '@vialtrail/core/contract/actions';
import { decideResolution } from '@vialtrail/core/custody/resolve';
import { toInstant } from '@vialtrail/core/time';

import type { Sender } from '../custody/facts';
import { hashRequest } from '../custody/hashing';
import { needsOf } from '../custody/recordAction';
import { type Answer, submit } from '../custody/submit';
import type { Services } from '../services';

import { discrepancyById } from './queries';

export async function resolveDiscrepancy(
  services: Services,
  sender: Sender,
  discrepancyId: string,
  { id = randomUUID(), ...fields }: Resolution,
): Promise<Answer> {
  const { db } = services;
  const { companyId } = sender;
  const resolution = { ...fields, id, discrepancyId };
  const { discrepancy, held } = await discrepancyById(db, companyId, discrepancyId);
  const { itemId } = discrepancy;
  const action = held?.action ?? undefined;

  return submit(services, sender, {
    id,
    contentHash: hashRequest(companyId, resolution),
    evidence: { signatures: [resolution.signatureUrl], photos: [] },
    needs: action
      ? {
          ...(await needsOf(db, companyId, action)),
          heldActionId: action.id,
          signedAt: toInstant(action.at),
        }
      : { items: new Set([itemId]) },
    decide(facts) {
      // It was read before its item was locked, so the facts say whether it is still open.
      const open = facts.openDiscrepancies.get(itemId)?.find((other) => other.id === discrepancyId);
      return decideResolution(
        facts,
        open ?? { ...discrepancy, status: 'resolved' },
        resolution,
        action,
      );
    },
  });
}

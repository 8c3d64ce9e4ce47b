import { hash } from 'node:crypto';

import type { LedgerEvent } from '@vialtrail/core/contract/events';
import { sql } from 'drizzle-orm';

export const HASH_VERSION = 1;
/** What an item's first event is chained to. */
export const CHAIN_START = '';

interface HashedContent extends LedgerEvent {
  companyId: string;
  picturesHash: string;
  hashVersion: number;
}

export interface ChainedEvent extends HashedContent {
  hash: string;
}

function sortedEntries(value: object): [string, unknown][] {
  return Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1));
}

/** Stored hashes rest on this list and its order. Any change to it needs a new version beside it. */
export function hashEvent(event: HashedContent, previousHash: string): string {
  const canonical = [
    event.hashVersion,
    previousHash,
    event.picturesHash,
    event.companyId,
    event.id,
    event.itemId,
    event.seq,
    event.type,
    event.qty,
    event.delta,
    event.balance,
    event.drugId,
    event.drugName,
    event.concentration,
    event.schedule,
    event.form,
    event.unitId,
    event.custodianId,
    event.kitId,
    event.fromUnitId,
    event.fromStaffId,
    event.toUnitId,
    event.toStaffId,
    event.countedQty,
    event.expectedQty,
    event.amount,
    event.amountUnit,
    event.doseId,
    event.victimId,
    event.note,
    event.photoUrl,
    sortedEntries(event.details),
    event.flags,
    event.actionId,
    event.actorId,
    event.signatureUrl,
    event.actorPhotoUrl,
    event.actorStatement,
    event.witnessId,
    event.witnessSignatureUrl,
    event.witnessPhotoUrl,
    event.witnessStatement,
    event.at,
    event.recordedAt,
    event.effectiveAt,
    event.recordedBy,
    event.deviceId,
  ];
  return hash('sha256', JSON.stringify(canonical));
}

/** An aggregate over the `media` rows of one action. */
export const picturesHash = sql<string>`
  encode(sha256(convert_to(string_agg(id || ':' || sha256, ',' order by id), 'UTF8')), 'hex')`;

/** The same for every sending of one request, whatever its key order and whoever waits for it. */
export function hashRequest(
  companyId: string,
  request: { queued?: boolean; madeBy?: string },
): string {
  const { queued, madeBy, ...content } = request;
  const canonical = JSON.stringify([companyId, content], (_, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(sortedEntries(value).filter(([, field]) => field !== null))
      : value,
  );
  return hash('sha256', canonical);
}

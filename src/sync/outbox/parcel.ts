import type { Staff } from '@vialtrail/core/contract/staff';

import type { Reason, Work } from './work';

export type Sender = Pick<Staff, 'id' | 'companyId'>;

/** One piece of signed work, as the device stores it. A change of shape needs a new version. */
export interface Parcel {
  version: 1;
  /** The id of its work. */
  id: string;
  /** Its place in the order of sending. */
  seq: number;
  maker: Sender;
  /** Who sends it: its maker, or an admin who took it over. */
  senderId: string;
  work: Work;
  /** The ids of the items, kits and discrepancies that it touches. */
  subjects: string[];
  /** The names of its picture files. */
  pictures: string[];
  /** By file name. A resend must carry the same URLs to count as the same action. */
  uploads: Record<string, string>;
  /** Set before it is posted: from then on the server may have it, answer or no answer. */
  posted: boolean;
  status: 'waiting' | 'recorded' | 'held' | 'refused';
  /** Why it is held or refused, or why it is stuck while it waits. */
  reason: Reason | null;
}

/** Sent for another account, it will arrive held, so it moves no stock yet. */
export function countsInBalances(parcel: Parcel, accountId: string): boolean {
  return (
    parcel.status === 'recorded' || (parcel.status === 'waiting' && parcel.maker.id === accountId)
  );
}

/** Where a parcel stands, for whoever is signed in. */
export type Standing = Parcel['status'] | 'stuck' | 'leftBehind';

export function standingOf({ status, senderId, reason }: Parcel, accountId: string): Standing {
  if (status !== 'waiting') return status;
  if (senderId !== accountId) return 'leftBehind';
  return reason ? 'stuck' : 'waiting';
}

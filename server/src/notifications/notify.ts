import type { Notification } from '@vialtrail/core/contract/live';

import type { Queryable } from '../db/connection';
import type { Services } from '../services';

import { notifications } from './tables';

export interface Notice extends Omit<Notification, 'id' | 'createdAt'> {
  /** A company gets one notification for each kind and key. */
  dedupeKey: string;
}

/** Stores notices for a company's admins. Call the function that it returns after the commit. */
export async function notifyAdmins(
  tx: Queryable,
  { clock, announcer }: Pick<Services, 'clock' | 'announcer'>,
  companyId: string,
  notices: Notice[],
): Promise<() => void> {
  const rows = notices.map((notice) => ({ ...notice, companyId, createdAt: clock.now() }));
  const stored =
    rows.length > 0
      ? await tx.insert(notifications).values(rows).onConflictDoNothing().returning()
      : [];
  return () => {
    for (const { companyId, dedupeKey, ...data } of stored) {
      announcer.announce(companyId, { type: 'notification', data });
    }
  };
}

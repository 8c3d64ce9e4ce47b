import type { AbandonedCount } from '@vialtrail/core/contract/actions';
import { refusal } from '@vialtrail/core/custody/refusals';
import { dotted } from '@vialtrail/core/words/phrases';
import { amountText } from '@vialtrail/core/words/quantities';
import { and, eq } from 'drizzle-orm';

import { type Deed, logActivity } from '../activity/log';
import { inTransaction, type Transaction } from '../db/connection';
import { found } from '../http/errors';
import { notifyAdmins } from '../notifications/notify';
import type { Services } from '../services';
import { people } from '../staff/queries';
import { loadItemLabels } from '../stock/itemLabels';

import type { Sender } from './facts';
import { hashRequest } from './hashing';
import { andOthers, countedText } from './notices';
import { refused } from './refused';
import { actions } from './tables';

const NO_CHANGES = { eventIds: [], items: [], kits: [], doses: [], discrepancies: [] };

/** False for a resend. */
async function takeIn(
  tx: Transaction,
  sender: Sender,
  now: string,
  count: AbandonedCount,
): Promise<boolean> {
  const { companyId, staffId: sentBy } = sender;
  const contentHash = hashRequest(companyId, count);
  const { rowCount } = await tx
    .insert(actions)
    .values({ id: count.id, companyId, sentBy, receivedAt: now, contentHash, answer: NO_CHANGES })
    .onConflictDoNothing();
  if (rowCount) return true;
  const same = await tx.$count(
    actions,
    and(eq(actions.id, count.id), eq(actions.contentHash, contentHash)),
  );
  if (!same) throw refused(refusal('id_in_use'));
  return false;
}

function describeMismatch(count: AbandonedCount['counts'][number]): string {
  if (!('amountUnit' in count)) return countedText(count);
  return `a remainder of ${amountText(count.expected, count)} was read as ${amountText(count.counted, count)}`;
}

async function describeCounts(
  tx: Transaction,
  companyId: string,
  { counts }: AbandonedCount,
): Promise<{ itemId: string; text: string }[]> {
  const itemIds = counts.map(({ itemId }) => itemId);
  const labels = await loadItemLabels(tx, companyId, itemIds);
  return counts.flatMap((count) => {
    const label = labels.get(count.itemId);
    if (!label) return [];
    return {
      itemId: count.itemId,
      text: `${dotted(label.drug, label.seal)}: ${describeMismatch(count)}`,
    };
  });
}

/** Walking away from a wrong count must leave a trace, or a blind count could be probed for free. */
export async function recordAbandonedCount(
  services: Services,
  sender: Sender,
  count: AbandonedCount,
): Promise<void> {
  const { companyId } = sender;
  const { madeBy = sender.staffId } = count;
  const now = services.clock.now();
  const announce = await inTransaction(services.db, async (tx) => {
    if (!(await takeIn(tx, sender, now, count))) return undefined;
    if (madeBy !== sender.staffId && sender.role !== 'admin')
      throw refused(refusal('account_must_sign'));
    await people.get(tx, companyId, madeBy);

    const lines = await describeCounts(tx, companyId, count);
    const first = found(lines, 'item');
    const logEntries = lines.map(({ itemId, text }): Deed => ({
      topic: 'stock',
      did: 'left a count that did not match',
      itemId,
      detail: text,
    }));
    await logActivity(tx, { companyId, staffId: madeBy }, now, ...logEntries);
    return notifyAdmins(tx, services, companyId, [
      {
        kind: 'count_abandoned',
        title: 'A count was left after a mismatch',
        body: andOthers(first.text, lines),
        subject: { type: 'item', id: first.itemId },
        dedupeKey: count.id,
      },
    ]);
  });
  announce?.();
}

import type { Discrepancy } from '@vialtrail/core/contract/discrepancies';
import type { Handler } from '@vialtrail/core/contract/history';
import { and, between, eq } from 'drizzle-orm';

import { loadNames } from '../custody/names';
import { events } from '../custody/tables';
import type { Queryable } from '../db/connection';

/** Who held or signed for the stock from its last good count until the discrepancy, latest first. */
export async function handlersOf(db: Queryable, discrepancy: Discrepancy): Promise<Handler[]> {
  const { itemId, eventId, lastGoodCountAt, openedAt } = discrepancy;
  const period = await db
    .select()
    .from(events)
    .where(and(eq(events.itemId, itemId), between(events.effectiveAt, lastGoodCountAt, openedAt)))
    .orderBy(events.effectiveAt, events.seq);
  // A count that synced late is older than its discrepancy, and says nothing of what came after it.
  const opening = period.findIndex((event) => event.id === eventId);
  const history = opening < 0 ? period : period.slice(0, opening + 1);
  const goodCount = history.findLastIndex(
    ({ effectiveAt, seq, countedQty, flags }) =>
      effectiveAt === lastGoodCountAt &&
      (seq === 1 || (countedQty !== null && !flags.includes('count_mismatch'))),
  );

  const handlers = new Map<string, Omit<Handler, 'name'>>();
  function seen(staffId: string, lastAt: string): Omit<Handler, 'name'> {
    const handler = { staffId, wasCustodian: false, signed: [], ...handlers.get(staffId), lastAt };
    handlers.set(staffId, handler);
    return handler;
  }
  const counted = history[goodCount];
  if (counted) seen(counted.custodianId, lastGoodCountAt).wasCustodian = true;
  for (const event of history.slice(goodCount + 1)) {
    for (const staffId of [event.fromStaffId, event.custodianId]) {
      if (staffId) seen(staffId, event.effectiveAt).wasCustodian = true;
    }
    for (const staffId of [event.actorId, event.witnessId]) {
      if (staffId) seen(staffId, event.effectiveAt).signed.push(event.type);
    }
  }

  const names = await loadNames(db, [...handlers.keys()]);
  return [...handlers.values()]
    .map((handler) => ({
      ...handler,
      signed: [...new Set(handler.signed)],
      name: names[handler.staffId] ?? '',
    }))
    .sort((a, b) => b.lastAt.localeCompare(a.lastAt));
}

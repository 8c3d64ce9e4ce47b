import type { Discrepancy } from '@vialtrail/core/contract/discrepancies';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { DiscrepancyDetail } from '@vialtrail/core/contract/history';
import { and, eq, inArray, or, sql } from 'drizzle-orm';

import { hideLeaversInAction } from '../custody/leavers';
import { withNames } from '../custody/names';
import { events } from '../custody/tables';
import type { Queryable } from '../db/connection';
import { items } from '../stock/tables';

import { handlersOf } from './handlers';
import { discrepancyById } from './queries';

async function eventsOf(
  db: Queryable,
  { id, itemId, eventId }: Discrepancy,
): Promise<CustodyEvent[]> {
  const resolvedIt = sql`${events.details} ->> 'discrepancyId' = ${id}`;
  const rows = await db
    .select()
    .from(events)
    .where(
      and(eq(events.itemId, itemId), or(resolvedIt, eventId ? eq(events.id, eventId) : undefined)),
    )
    .orderBy(events.seq);
  return withNames(db, rows);
}

export async function discrepancyDetail(
  db: Queryable,
  companyId: string,
  id: string,
): Promise<DiscrepancyDetail> {
  const { discrepancy, held, ...rest } = await discrepancyById(db, companyId, id);
  const action = held?.action && (await hideLeaversInAction(db, companyId, held.action));
  const heldItemIds = action?.entries.map((entry) => entry.itemId) ?? [];
  const [ownEvents, handlers, heldItems] = await Promise.all([
    eventsOf(db, discrepancy),
    handlersOf(db, discrepancy),
    db
      .select()
      .from(items)
      .where(and(eq(items.companyId, companyId), inArray(items.id, heldItemIds))),
  ]);
  return {
    ...discrepancy,
    ...rest,
    event: ownEvents.find((event) => event.id === discrepancy.eventId) ?? null,
    resolution: ownEvents.findLast((event) => event.type === 'resolved') ?? null,
    held: held && action ? { ...held, action, items: heldItems } : null,
    handlers,
  };
}

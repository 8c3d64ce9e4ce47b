import type { Page } from '@vialtrail/core/contract/common';
import type { LossCase, LossCaseQuery } from '@vialtrail/core/contract/lossCases';
import { recoveriesIn } from '@vialtrail/core/lossCases/recoveries';
import { groupBy } from '@vialtrail/core/stock/balances';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { events } from '../custody/tables';
import type { Queryable } from '../db/connection';
import { type Keyset, keyset } from '../db/paging';
import { ofType } from '../reports/totals/measures';

import { type LossCaseRow, lossCases } from './tables';

const ORDERS: Record<LossCase['status'], Keyset<'id' | 'dueOn' | 'discoveredAt'>> = {
  open: keyset({ dueOn: lossCases.dueOn, id: lossCases.id }),
  closed: keyset({ discoveredAt: lossCases.discoveredAt, id: lossCases.id }, 'desc'),
};

export function isCase(companyId: string, id: string): SQL | undefined {
  return and(eq(lossCases.companyId, companyId), eq(lossCases.id, id));
}

/** Gives a function that says how many units of some of these cases' events have come back. */
export async function loadRecoveries(
  db: Queryable,
  cases: LossCaseRow[],
): Promise<(eventIds: string[]) => number> {
  const { id, itemId, type, delta } = events;
  const itemIds = cases.flatMap((row) => row.itemIds);
  const corrections = await db
    .select({ id, itemId, type, delta })
    .from(events)
    .where(and(sql`${itemId} = any(${sql.param(itemIds)})`, ofType('lost', 'resolved')))
    .orderBy(events.seq);
  const chains = [...groupBy(corrections, (event) => event.itemId).values()];
  const back = new Map(chains.flatMap((chain) => [...recoveriesIn(chain)]));
  return (eventIds) => eventIds.reduce((sum, eventId) => sum + (back.get(eventId) ?? 0), 0);
}

export async function listLossCases(
  db: Queryable,
  companyId: string,
  { status, cursor, limit }: LossCaseQuery,
): Promise<Page<LossCase>> {
  const order = ORDERS[status];
  const cases = await db
    .select()
    .from(lossCases)
    .where(
      and(eq(lossCases.companyId, companyId), eq(lossCases.status, status), order.after(cursor)),
    )
    .orderBy(...order.orderBy)
    .limit(limit + 1);
  const unitsBackOf = await loadRecoveries(db, cases);
  return order.page(
    cases.map((row) => ({ ...row, unitsBack: unitsBackOf(row.eventIds) })),
    limit,
  );
}

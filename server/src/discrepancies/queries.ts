import type { Action } from '@vialtrail/core/contract/actions';
import type { Page } from '@vialtrail/core/contract/common';
import type { Discrepancy } from '@vialtrail/core/contract/discrepancies';
import type { DiscrepancyQuery, ListedDiscrepancy } from '@vialtrail/core/contract/history';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { actions } from '../custody/tables';
import type { Queryable } from '../db/connection';
import { equalIfGiven } from '../db/filters';
import { keyset } from '../db/paging';
import { found } from '../http/errors';
import { staff } from '../staff/tables';
import { items } from '../stock/tables';

import { discrepancies } from './tables';

interface Found extends Pick<ListedDiscrepancy, 'item' | 'resolvedByName'> {
  discrepancy: Discrepancy;
  held: { sentBy: string; receivedAt: string; action: Action | null } | null;
}

const newestFirst = keyset({ openedAt: discrepancies.openedAt, id: discrepancies.id }, 'desc');
const listed = { discrepancy: discrepancies, item: items, resolvedByName: staff.name };
const itsItem = eq(items.id, discrepancies.itemId);
const itsResolver = eq(staff.id, discrepancies.resolvedBy);
const itsHeldAction = eq(actions.id, discrepancies.heldActionId);

export async function listDiscrepancies(
  db: Queryable,
  companyId: string,
  query: DiscrepancyQuery,
): Promise<Page<ListedDiscrepancy>> {
  const { victimId, cursor, limit } = query;
  const holdsDose = sql`${isNotNull(discrepancies.heldActionId)} and exists (
    select from ${actions}
    where ${itsHeldAction} and ${actions.held} @> ${JSON.stringify({ entries: [{ victimId }] })})`;
  const rows = await db
    .select(listed)
    .from(discrepancies)
    .innerJoin(items, itsItem)
    .leftJoin(staff, itsResolver)
    .where(
      and(
        eq(discrepancies.companyId, companyId),
        ...equalIfGiven(discrepancies, query, ['status', 'itemId']),
        holdsDose.if(victimId),
        newestFirst.after(cursor),
      ),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  return newestFirst.page(
    rows.map(({ discrepancy, ...rest }) => ({ ...discrepancy, ...rest })),
    limit,
  );
}

export async function discrepancyById(
  db: Queryable,
  companyId: string,
  id: string,
): Promise<Found> {
  const held = { sentBy: actions.sentBy, receivedAt: actions.receivedAt, action: actions.held };
  const rows = await db
    .select({ ...listed, held })
    .from(discrepancies)
    .innerJoin(items, itsItem)
    .leftJoin(staff, itsResolver)
    .leftJoin(actions, itsHeldAction)
    .where(and(eq(discrepancies.id, id), eq(discrepancies.companyId, companyId)));
  return found(rows, 'discrepancy');
}

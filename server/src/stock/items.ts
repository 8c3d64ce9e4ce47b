import type { Page } from '@vialtrail/core/contract/common';
import type { ItemQuery } from '@vialtrail/core/contract/history';
import type { Item } from '@vialtrail/core/contract/stock';
import { getDayEnd } from '@vialtrail/core/wallClock';
import { and, eq, ilike, inArray, isNotNull, lt, or, type SQL, sql } from 'drizzle-orm';

import type { Caller } from '../auth/access';
import { companyById } from '../company/queries';
import type { Queryable } from '../db/connection';
import { containsText, equalIfGiven, escapeLike, whether } from '../db/filters';
import { type Keyset, keyset } from '../db/paging';
import { drugs } from '../directory/tables';
import { found } from '../http/errors';

import { isOnHand } from './conditions';
import { items } from './tables';

const newestFirst = keyset({ receivedAt: items.receivedAt, id: items.id }, 'desc');
const earliestExpiryFirst = keyset({ expiry: items.expiry, id: items.id });

/** A field account sees what it or its unit holds, and what is on its way to either. */
export function visibleTo({ companyId, role, staffId, unitId }: Caller): SQL | undefined {
  if (role === 'admin') return eq(items.companyId, companyId);
  const held = sql`${items.custodianId} = ${staffId} or ${items.unitId} = ${unitId}`;
  const addressed = sql`(${items.toStaffId} = ${staffId} or ${items.toUnitId} = ${unitId})`;
  return and(eq(items.companyId, companyId), or(held, and(isNotNull(items.releasedAt), addressed)));
}

export function isOfLot(lotNo: string | undefined): SQL | undefined {
  return sql`upper(${items.lotNo}) = upper(${lotNo})`.if(lotNo);
}

async function matches(db: Queryable, companyId: string, search: string): Promise<SQL | undefined> {
  // Read first, so that the planner knows whether any drug matches at all.
  const named = await db
    .select({ id: drugs.id })
    .from(drugs)
    .where(and(eq(drugs.companyId, companyId), ilike(drugs.name, `%${escapeLike(search)}%`)));
  return or(
    containsText(sql`(${items.bagSeal} || ' ' || ${items.lotNo})`, search),
    inArray(
      items.drugId,
      named.map(({ id }) => id),
    ),
  );
}

async function isReceivedUntil(db: Queryable, companyId: string, date: string): Promise<SQL> {
  const { timeZone } = await companyById(db, companyId);
  return lt(items.receivedAt, getDayEnd(timeZone, date));
}

export async function listItems(
  db: Queryable,
  caller: Caller,
  query: ItemQuery,
): Promise<Page<Item>> {
  const { expiresBefore, receivedUntil, search, cursor, limit } = query;
  const order: Keyset<'expiry' | 'receivedAt' | 'id'> = expiresBefore
    ? earliestExpiryFirst
    : newestFirst;
  const rows = await db
    .select()
    .from(items)
    .where(
      and(
        visibleTo(caller),
        ...equalIfGiven(items, query, ['unitId', 'drugId', 'custodianId', 'state']),
        whether(query.onHand, isOnHand),
        isOfLot(query.lotNo),
        expiresBefore ? lt(items.expiry, expiresBefore) : undefined,
        receivedUntil ? await isReceivedUntil(db, caller.companyId, receivedUntil) : undefined,
        search ? await matches(db, caller.companyId, search) : undefined,
        order.after(cursor),
      ),
    )
    .orderBy(...order.orderBy)
    .limit(limit + 1);
  return order.page(rows, limit);
}

export async function itemById(db: Queryable, caller: Caller, id: string): Promise<Item> {
  return found(
    await db
      .select()
      .from(items)
      .where(and(eq(items.id, id), visibleTo(caller))),
    'item',
  );
}

import type { Page } from '@vialtrail/core/contract/common';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { EventQuery } from '@vialtrail/core/contract/history';
import { toInstant } from '@vialtrail/core/time';
import { getDayEnd, instantAt } from '@vialtrail/core/wallClock';
import { and, arrayContains, eq, gte, lt, lte, ne, or, type SQL, sql } from 'drizzle-orm';

import { companyById } from '../company/queries';
import type { Queryable } from '../db/connection';
import { equalIfGiven } from '../db/filters';
import { type Keyset, keyset } from '../db/paging';
import { found } from '../http/errors';

import { withNames } from './names';
import { events } from './tables';

const newestFirst = keyset({ effectiveAt: events.effectiveAt, position: events.position }, 'desc');
// An item's timeline follows its chain, so that each balance leads on from the one below it.
const chainOrder = keyset({ seq: events.seq }, 'desc');

async function within(db: Queryable, companyId: string, { from, to }: EventQuery): Promise<SQL[]> {
  if (!from && !to) return [];
  const { timeZone } = await companyById(db, companyId);
  const isDate = (bound: string): boolean => !bound.includes('T');
  const at = events.effectiveAt;
  const bounds: SQL[] = [];
  if (from) bounds.push(gte(at, isDate(from) ? instantAt(timeZone, from) : toInstant(from)));
  if (to) bounds.push(isDate(to) ? lt(at, getDayEnd(timeZone, to)) : lte(at, toInstant(to)));
  return bounds;
}

/** One condition for each role, since each has its own index. An `or` would sort all their events. */
function listRoleConditions(staffId: string): (SQL | undefined)[] {
  return [
    eq(events.actorId, staffId),
    eq(events.witnessId, staffId),
    and(eq(events.fromStaffId, staffId), ne(events.fromStaffId, events.actorId)),
    and(eq(events.toStaffId, staffId), ne(events.toStaffId, events.actorId)),
  ];
}

export async function listEvents(
  db: Queryable,
  companyId: string,
  query: EventQuery,
): Promise<Page<CustodyEvent>> {
  const { itemId, staffId, doseId, flag, cursor, limit } = query;
  const order: Keyset<'seq' | 'effectiveAt' | 'position'> = itemId ? chainOrder : newestFirst;
  const conditions = and(
    eq(events.companyId, companyId),
    ...equalIfGiven(events, query, [
      'itemId',
      'kitId',
      'actorId',
      'witnessId',
      'victimId',
      'actionId',
      'type',
    ]),
    doseId ? or(eq(events.id, doseId), eq(events.doseId, doseId)) : undefined,
    flag && and(sql`${events.flags} <> '{}'`, arrayContains(events.flags, [flag])),
    ...(await within(db, companyId, query)),
    order.after(cursor),
  );
  // Selecting only positions first lets PostgreSQL filter by flag in an index-only scan.
  const pages = (staffId ? listRoleConditions(staffId) : [undefined]).map(
    (role) => sql`(
      select ${events.position} from ${events} where ${and(role, conditions)}
      order by ${sql.join(order.orderBy, sql`, `)} limit ${limit + 1})`,
  );
  const isOnPage = sql`${events.position} = any(array(${sql.join(pages, sql` union all `)}))`;
  const rows = await db
    .select()
    .from(events)
    .where(and(eq(events.companyId, companyId), isOnPage))
    .orderBy(...order.orderBy)
    .limit(limit + 1);
  const page = order.page(rows, limit);
  return { ...page, rows: await withNames(db, page.rows) };
}

export async function eventById(
  db: Queryable,
  companyId: string,
  id: string,
): Promise<CustodyEvent> {
  const rows = await db
    .select()
    .from(events)
    .where(and(eq(events.id, id), eq(events.companyId, companyId)));
  return found(await withNames(db, rows), 'event');
}

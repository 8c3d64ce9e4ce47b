import { and, desc, eq, gte, isNotNull, lt, or, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import { events } from '../custody/tables';
import { items } from '../stock/tables';

export const BEFORE = sql.placeholder('before');

/** To join laterally to `items`: each one's last signed count before `BEFORE`. Its first entry is one. */
export const lastCount = new QueryBuilder({ casing: 'snake_case' })
  .select({
    eventId: events.id,
    countedAt: events.effectiveAt,
    counted: sql<number>`coalesce(${events.countedQty}, ${events.balance})`.as('counted'),
    // A resolution makes the book match its count.
    difference: sql<number>`case when ${events.type} = 'resolved' then 0
      else coalesce(${events.countedQty} - ${events.expectedQty}, 0) end`.as('difference'),
  })
  .from(events)
  .where(
    and(
      eq(events.itemId, items.id),
      lt(events.effectiveAt, BEFORE),
      or(isNotNull(events.countedQty), eq(events.seq, 1)),
      // An older count that synced late is last in the chain, but vouches for nothing after it.
      or(
        gte(events.effectiveAt, items.lastCountedAt),
        gte(items.lastCountedAt, BEFORE),
        eq(events.type, 'resolved'),
      ),
    ),
  )
  .orderBy(desc(events.seq))
  .limit(1)
  .as('last_count');

import { and, desc, eq, gte, isNotNull, lt, or, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import { events } from '../custody/tables';
import { items } from '../stock/tables';

export const BEFORE = sql.placeholder('before');

// A resolution makes the book match its count.
const difference = sql<number>`(case when ${events.type} = 'resolved' then 0
  else coalesce(${events.countedQty} - ${events.expectedQty}, 0) end)`;

const laterInChain = sql`
  from ${events} later where later.item_id = ${events.itemId} and later.seq > ${events.seq}`;

// After a count that matched, an earlier timestamp shows only that a device's clock is slow.
const lateDelta = sql<number>`(case when ${difference} <> 0 or ${events.type} = 'resolved'
  then (select coalesce(sum(later.delta), 0)::int ${laterInChain} and later.effective_at < ${events.effectiveAt})
  else 0 end)`;

const hasLaterImport = sql<boolean>`(${difference} <> 0
  and exists (select ${laterInChain} and later.details ? 'fillDate'))`;

/** To join laterally to `items`: each one's last signed count before `BEFORE`. Its first entry is one. */
export const lastCount = new QueryBuilder({ casing: 'snake_case' })
  .select({
    eventId: events.id,
    countedAt: events.effectiveAt,
    counted: sql<number>`coalesce(${events.countedQty}, ${events.balance})`.as('counted'),
    // Nested, because Drizzle drops the table name from a selected expression's top-level columns.
    difference: sql<number>`${difference}`.as('difference'),
    /** The sum of the deltas that were signed before the count and recorded after it. */
    lateDelta: sql<number>`${lateDelta}`.as('late_delta'),
    /** An imported fill has no time of day, so it may or may not explain the difference. */
    hasLaterImport: sql<boolean>`${hasLaterImport}`.as('has_later_import'),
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

import type { CustodyEvent, LedgerEvent } from '@vialtrail/core/contract/events';
import { type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../db/connection';
import { units } from '../directory/tables';
import { staff } from '../staff/tables';
import { kits } from '../stock/tables';

import { hideLeaversInEvents } from './leavers';

type StoredEvent = LedgerEvent & { hash: string };
export type Names = Record<string, string>;

export function namedIds(events: LedgerEvent[]): string[] {
  const ids = new Set<string | null>();
  for (const event of events) {
    ids.add(event.actorId).add(event.witnessId).add(event.fromStaffId).add(event.toStaffId);
    ids.add(event.unitId).add(event.fromUnitId).add(event.toUnitId).add(event.kitId);
  }
  return [...ids].filter((id) => id !== null);
}

/** Looks each id up by primary key. With `id = any(...)`, PostgreSQL scans all units and kits. */
export function selectNames(ids: SQL): SQL {
  const lookups = [staff, units, kits].map(
    (table) => sql`(select name from ${table} where id = named.id)`,
  );
  const name = sql`coalesce(${sql.join(lookups, sql`, `)})`;
  return sql`
    select coalesce(json_strip_nulls(json_object_agg(id, ${name})), '{}') as names
    from unnest(${ids}) named (id)`;
}

export function nameEvent(event: StoredEvent, names: Names): CustodyEvent {
  const nameOf = (id: string | null): string | null => (id && names[id]) ?? null;
  return {
    actorName: nameOf(event.actorId) ?? '',
    witnessName: nameOf(event.witnessId),
    fromStaffName: nameOf(event.fromStaffId),
    toStaffName: nameOf(event.toStaffId),
    unitName: nameOf(event.unitId) ?? '',
    fromUnitName: nameOf(event.fromUnitId),
    toUnitName: nameOf(event.toUnitId),
    kitName: nameOf(event.kitId),
    // Last, because Node 20 is many times slower at adding fields after a leading spread.
    ...event,
  };
}

/** The names of these staff, units and kits as they read today. */
export async function loadNames(db: Queryable, ids: string[]): Promise<Names> {
  if (ids.length === 0) return {};
  const { rows } = await db.execute<{ names: Names }>(selectNames(sql`${sql.param(ids)}::uuid[]`));
  return rows[0]?.names ?? {};
}

export async function withNames(db: Queryable, events: StoredEvent[]): Promise<CustodyEvent[]> {
  const names = await loadNames(db, namedIds(events));
  return hideLeaversInEvents(
    db,
    events.map((event) => nameEvent(event, names)),
  );
}

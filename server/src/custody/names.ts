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
  const ids = events.flatMap((event) => [
    event.actorId,
    event.witnessId,
    event.fromStaffId,
    event.toStaffId,
    event.unitId,
    event.fromUnitId,
    event.toUnitId,
    event.kitId,
  ]);
  return [...new Set(ids)].filter((id) => id !== null);
}

export function selectNames(ids: SQL): SQL {
  const named = [staff, units, kits].map(
    (table) => sql`select id, name from ${table} where id = any(${ids})`,
  );
  return sql`
    select coalesce(json_object_agg(id, name), '{}') as names
    from (${sql.join(named, sql` union all `)}) named`;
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

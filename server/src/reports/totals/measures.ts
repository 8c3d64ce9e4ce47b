// What one event adds to each figure of a report.
import { COMPANY_LOCATION } from '@vialtrail/core/records/locations';
import type { EventType } from '@vialtrail/core/vocabulary';
import { inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { events } from '../../custody/tables';
import type { Scope } from '../machinery/scope';

import { getNetDelta, SIGNING_UNIT_ID, TRANSFERRED_UNITS } from './lateEvents';

export const ofType = (...types: EventType[]): SQL => inArray(events.type, types);

export const IS_LOSS = sql`(${ofType('lost')} or (${ofType('resolved')} and ${events.delta} < 0))`;

/** Spelled as the condition of the index `events_moving_drug`, so that PostgreSQL uses it. */
export const MOVES_STOCK = sql`(${events.delta} <> 0 or ${events.fromUnitId} <> ${events.unitId})`;

export function total(value: SQLWrapper, where?: SQL): SQL<number> {
  return sql`coalesce(sum(${value}) ${where && sql`filter (where ${where})`}, 0)`.mapWith(Number);
}

/** By unit id, the location of each unit that has a registration of its own. */
export function ownRegistrations({ locations }: Scope): string {
  const pairs = locations
    .filter(({ key }) => key !== COMPANY_LOCATION)
    .flatMap(({ key, unitIds }) => unitIds.map((unitId) => [unitId, key]));
  return JSON.stringify(Object.fromEntries(pairs.sort()));
}

export function locationOf(scope: Scope, unitId: SQLWrapper): SQL {
  return sql`coalesce(${ownRegistrations(scope)}::jsonb ->> ${unitId}::text, ${COMPANY_LOCATION})`;
}

/** What an event adds to a registered location's stock. Stock moves when it is accepted. */
export function changeAt(scope: Scope, location: string): SQL<number> {
  const isHere = (unitId: SQLWrapper): SQL =>
    sql`(${locationOf(scope, unitId)} = ${location})::int`;
  const direction = sql`(${isHere(events.unitId)} - ${isHere(events.fromUnitId)})`;
  return sql`(case
    when ${events.type} <> 'transfer_in' then ${getNetDelta(events)} * ${isHere(SIGNING_UNIT_ID)}
    when ${direction} = 0 then 0
    else ${direction} * ${TRANSFERRED_UNITS} end)`;
}

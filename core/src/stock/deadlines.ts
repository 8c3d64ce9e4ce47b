import type { Policy } from '../contract/company';
import type { Unit } from '../contract/directory';
import type { Dose, Item, Kit } from '../contract/stock';
import { addHours, earlier, HOUR_MS } from '../time';

import { groupBy } from './balances';

const TRANSIT_ALERT_HOURS = 24;

export function isTransitOverdue(item: Pick<Item, 'releasedAt'>, now: string): boolean {
  return item.releasedAt !== null && addHours(item.releasedAt, TRANSIT_ALERT_HOURS) <= now;
}

export function isWasteOverdue(
  dose: Pick<Dose, 'at' | 'owed'>,
  policy: Policy,
  now: string,
): boolean {
  return dose.owed > 0 && addHours(dose.at, policy.wasteDueHours) <= now;
}

export interface CountSchedule {
  /** When its longest-uncounted item was counted. */
  countedAt: string;
  /** Null where no rhythm is set. */
  dueAt: string | null;
  status: 'counted' | 'due' | 'overdue';
}

// Shifts never change on the minute: a count is due for a twelfth of its period on either side.
const LEEWAY = 1 / 12;

export function countSchedule(
  items: Item[],
  everyHours: number | null,
  now: string,
): CountSchedule {
  const countedAt = items.map((item) => item.lastCountedAt).reduce(earlier, now);
  if (everyHours === null || items.length === 0)
    return { countedAt, dueAt: null, status: 'counted' };
  const dueAt = addHours(countedAt, everyHours);
  const overdueMs = Date.parse(now) - Date.parse(dueAt);
  const leewayMs = Math.round(everyHours * HOUR_MS * LEEWAY);
  if (overdueMs > leewayMs) return { countedAt, dueAt, status: 'overdue' };
  return { countedAt, dueAt, status: overdueMs >= -leewayMs ? 'due' : 'counted' };
}

/** A kit, or the loose stock at a unit: what is counted as one action. */
export interface Countable extends CountSchedule {
  kind: 'kit' | 'unit';
  id: string;
  name: string;
  items: Item[];
}

interface Holdings {
  units: Iterable<Unit>;
  kits: Iterable<Kit>;
  items: Iterable<Item>;
}

/** Everything there is to count, soonest due first. Stock in transit is counted when it is accepted. */
export function countables(
  { units, kits, items }: Holdings,
  policy: Policy,
  now: string,
): Countable[] {
  const byPlace = groupBy(items, (item) =>
    item.qtyUnits === 0 || item.releasedAt ? null : (item.kitId ?? item.unitId),
  );
  const countable = (
    kind: Countable['kind'],
    { id, name }: Kit | Unit,
    everyHours: number | null,
  ): Countable[] => {
    const held = byPlace.get(id);
    return held ? [{ kind, id, name, items: held, ...countSchedule(held, everyHours, now) }] : [];
  };
  const dueTime = ({ dueAt }: Countable): number =>
    dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER;
  return [
    ...[...kits].flatMap((kit) => countable('kit', kit, policy.kitCountEveryHours)),
    ...[...units].flatMap((unit) => countable('unit', unit, unit.countEveryHours)),
  ].sort((a, b) => dueTime(a) - dueTime(b));
}

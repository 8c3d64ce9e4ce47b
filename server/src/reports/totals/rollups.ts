import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { events } from '../../custody/tables';
import type { Scope } from '../machinery/scope';
import { drugTotals, staffTotals } from '../tables';

import { getNetDelta, SIGNING_UNIT_ID, TRANSFER_CORRECTIONS } from './lateEvents';
import { IS_LOSS, locationOf, ofType, total } from './measures';

/** How events add up to the rows of a table of totals, which also has a company and a date. */
export interface Rollup {
  table: typeof drugTotals | typeof staffTotals;
  /** The rows, named `share`, that one event is counted under. Column `at` dates each. */
  shares: SQL;
  keys: Record<string, SQLWrapper>;
  sums: Record<string, SQL>;
}

/** A share at each end of a transfer between locations: the event's own, or one that it corrects. */
function selectTransferShares(scope: Scope): SQL {
  const origin = locationOf(scope, sql`transfer.from_unit_id`);
  const destination = locationOf(scope, sql`transfer.to_unit_id`);
  return sql`
    select endpoint.location, transfer.at, 0, endpoint.units_in, endpoint.units_out
    from (
      select ${events.fromUnitId}, ${events.unitId}, ${events.effectiveAt}, ${events.balance}
      where ${ofType('transfer_in')}
      union all ${TRANSFER_CORRECTIONS}
    ) transfer (from_unit_id, to_unit_id, at, units)
    cross join lateral (
      values (${origin}, 0, transfer.units), (${destination}, transfer.units, 0)
    ) endpoint (location, units_in, units_out)
    where ${origin} <> ${destination}`;
}

export function byDrug(scope: Scope): Rollup {
  const delta = getNetDelta(events);
  const entryShare = sql`
    select ${locationOf(scope, SIGNING_UNIT_ID)} as location, ${events.effectiveAt} as at,
      1 as entries, greatest(${delta}, 0) as units_in, greatest(-${delta}, 0) as units_out`;
  const entryUnits = sql`${events.qty} * share.entries`;
  return {
    table: drugTotals,
    shares:
      scope.locations.length > 1
        ? sql`${entryShare} union all ${selectTransferShares(scope)}`
        : entryShare,
    keys: {
      drugId: events.drugId,
      location: sql`share.location`,
      drugName: events.drugName,
      concentration: events.concentration,
      schedule: events.schedule,
    },
    sums: {
      usage: total(entryUnits, ofType('administered', 'dispensed')),
      waste: total(entryUnits, ofType('wasted')),
      breakage: total(entryUnits, ofType('broken')),
      expired: total(entryUnits, ofType('expired')),
      lost: total(entryUnits, IS_LOSS),
      amountWasted: total(events.amount, sql`${ofType('wasted')} and ${events.qty} = 0`),
      amountLost: total(events.amount, sql`${ofType('lost')} and ${events.qty} = 0`),
      unitsIn: total(sql`share.units_in`),
      unitsOut: total(sql`share.units_out`),
      entries: total(sql`share.entries`),
    },
  };
}

const signedUnits = sql`${events.qty} * share.signs`;

export const BY_STAFF: Rollup = {
  table: staffTotals,
  shares: sql`
    select ${events.actorId} as staff_id, 1 as signs, ${events.effectiveAt} as at
    union all select ${events.witnessId}, 0, ${events.effectiveAt} where ${events.witnessId} is not null`,
  keys: { staffId: sql`share.staff_id` },
  sums: {
    signed: total(sql`share.signs`),
    witnessed: total(sql`1 - share.signs`),
    usage: total(signedUnits, ofType('administered', 'dispensed')),
    waste: total(signedUnits, ofType('wasted')),
    breakage: total(signedUnits, ofType('broken')),
    // A shortage that an admin writes off is not that admin's loss.
    lost: total(signedUnits, ofType('lost')),
  },
};

import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { events } from '../../custody/tables';
import type { Scope } from '../machinery/scope';
import { drugTotals, staffTotals } from '../tables';

import { changeAt, IS_LOSS, locationOf, ofType, total } from './measures';

/** How events add up to the rows of a table of totals, which also has a company and a date. */
export interface Rollup {
  table: typeof drugTotals | typeof staffTotals;
  /** The rows, named `share`, that one event is counted under. */
  shares: SQL;
  keys: Record<string, SQLWrapper>;
  sums: Record<string, SQL>;
}

export function byDrug(scope: Scope): Rollup {
  const here = locationOf(scope, events.unitId);
  const origin = locationOf(scope, events.fromUnitId);
  const crosses = sql`${ofType('transfer_in')} and ${origin} <> ${here}`;
  const change = changeAt(scope, sql`share.location`);
  return {
    table: drugTotals,
    shares: sql`
      select ${here} as location
      union all select ${origin} where ${crosses}`,
    keys: {
      drugId: events.drugId,
      location: sql`share.location`,
      drugName: events.drugName,
      concentration: events.concentration,
      schedule: events.schedule,
    },
    sums: {
      usage: total(events.qty, ofType('administered', 'dispensed')),
      waste: total(events.qty, ofType('wasted')),
      breakage: total(events.qty, ofType('broken')),
      expired: total(events.qty, ofType('expired')),
      lost: total(events.qty, IS_LOSS),
      amountWasted: total(events.amount, sql`${ofType('wasted')} and ${events.qty} = 0`),
      amountLost: total(events.amount, sql`${ofType('lost')} and ${events.qty} = 0`),
      unitsIn: total(sql`greatest(${change}, 0)`),
      unitsOut: total(sql`greatest(-${change}, 0)`),
      entries: total(sql`1`, sql`share.location = ${here}`),
    },
  };
}

const signedUnits = sql`${events.qty} * share.signs`;

export const BY_STAFF: Rollup = {
  table: staffTotals,
  shares: sql`
    select ${events.actorId} as staff_id, 1 as signs
    union all select ${events.witnessId}, 0 where ${events.witnessId} is not null`,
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

import { and, sql } from 'drizzle-orm';

import { events } from '../custody/tables';
import type { Transaction } from '../db/connection';
import { equalIfGiven } from '../db/filters';
import { drugs } from '../directory/tables';
import { doses } from '../stock/tables';

import type { Findings, Scope } from './findings';

interface FaultyDose {
  id: string;
  itemId: string;
  seq: number;
  isGone: boolean;
}

/** Checks each dose's row, which says what waste is owed and by whom, against its events. */
export async function checkDoses(tx: Transaction, scope: Scope, findings: Findings): Promise<void> {
  // A repeat dose's row says how much it carried over, and is checked in its turn.
  const since = sql`
    select
      max(later.amount) filter (where later.type = 'amended') as given,
      coalesce(sum(later.amount) filter (where later.type = 'wasted'), 0) as wasted,
      coalesce(sum(later.amount) filter (where later.type = 'lost'), 0) as lost,
      coalesce(sum((select drawn from ${doses} where id = later.id) - later.qty * amount_per_unit)
        filter (where later.type in ('administered', 'dispensed')), 0) as redosed
    from ${events} later where later.dose_id = events.id`;
  const carried = sql`dose.drawn - events.qty * amount_per_unit`;
  // A drug can be given its amount per unit after its first doses, and keeps it from then on.
  const mayBeWholeUnits = sql`
    amount_per_unit is null or events.amount_unit is null
    or (events.type = 'dispensed' and events.amount is null)
    or not exists (
      select from ${events} prior join ${doses} on doses.id = prior.id
      where prior.drug_id = events.drug_id and prior.delta <> 0 and doses.drawn is not null
        and prior.effective_at <= events.effective_at and prior.position < events.position)`;
  const agrees = sql`
    (dose.company_id, dose.item_id, dose.staff_id, dose.at, dose.qty)
      = (events.company_id, events.item_id, events.actor_id, events.effective_at, events.qty)
    and (dose.wasted, dose.lost, dose.redosed) = (since.wasted, since.lost, since.redosed)
    and dose.given is not distinct from coalesce(events.amount, since.given)
    and dose.owed = coalesce(dose.drawn - dose.given - dose.redosed - dose.wasted - dose.lost, 0)
    and case
      when dose.drawn is null then ${mayBeWholeUnits}
      when events.dose_id is null then ${carried} = 0
      else ${carried} between 0 and coalesce(dose.given, 0) end`;

  await findings.addEach<FaultyDose>(
    tx,
    sql`
      select events.id, events.item_id as "itemId", events.seq, dose.id is null as "isGone"
      from ${events}
        left join ${doses} dose on dose.id = events.id
        left join ${drugs} on drugs.id = events.drug_id
        cross join lateral (${since}) since
      where ${and(...equalIfGiven(events, scope, ['companyId', 'itemId']))}
        and events.type in ('administered', 'dispensed') and (${agrees}) is not true
      order by events.position`,
    ({ id, itemId, seq, isGone }) => ({
      record: 'dose',
      id,
      itemId,
      message: `The dose record of event ${seq} ${isGone ? 'is gone' : 'is not what its events give'}`,
    }),
  );
}

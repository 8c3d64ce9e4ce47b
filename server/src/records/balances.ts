import type { RecordQuery } from '@vialtrail/core/contract/reports';
import { SCHEDULES_IN } from '@vialtrail/core/records/schedules';
import { groupBy } from '@vialtrail/core/stock/balances';
import type { Schedule } from '@vialtrail/core/vocabulary';
import { drugLabel } from '@vialtrail/core/words/phrases';
import { and, desc, eq, gte, lt, lte, max, min, sql } from 'drizzle-orm';

import { sumOf } from '../reports/machinery/charts';
import type { Scope } from '../reports/machinery/scope';
import { drugTotals } from '../reports/tables';
import { total } from '../reports/totals/measures';
import { byDrug } from '../reports/totals/rollups';
import { currentTotals } from '../reports/totals/store';

import { locationNumbered } from './registration';

export interface Balance {
  drugId: string;
  drug: string;
  schedule: Schedule;
  opening: number;
  unitsIn: number;
  unitsOut: number;
  closing: number;
}

/** Each drug that a location held or moved in a range, by name. */
export async function balancesOf(scope: Scope, query: RecordQuery): Promise<Balance[]> {
  const { date, drugId, drugName, concentration, schedule, unitsIn, unitsOut } = drugTotals;
  const inRange = gte(date, query.from);
  // A drug has one of these for each name and schedule that it has had, the latest first.
  const editions = await scope.db
    .with(await currentTotals(scope, byDrug(scope)))
    .select({
      drugId,
      drugName,
      concentration,
      schedule,
      opening: total(sql`${unitsIn} - ${unitsOut}`, lt(date, query.from)),
      unitsIn: total(unitsIn, inRange),
      unitsOut: total(unitsOut, inRange),
      closing: total(sql`${unitsIn} - ${unitsOut}`),
    })
    .from(drugTotals)
    .where(
      and(
        lte(date, query.to),
        eq(drugTotals.location, locationNumbered(scope, query.location).key),
        query.drugId ? eq(drugId, query.drugId) : undefined,
      ),
    )
    .groupBy(drugId, drugName, concentration, schedule)
    .orderBy(desc(max(date)), desc(min(date)));

  const balances = [...groupBy(editions, (edition) => edition.drugId).values()].flatMap((all) => {
    const opening = sumOf(all, 'opening');
    const moved = all.filter((edition) => edition.unitsIn + edition.unitsOut > 0);
    // A drug that was rescheduled within the range is printed whole in both registers.
    const current = moved.length > 0 || opening === 0 ? moved : all.slice(0, 1);
    const edition = current.find((each) => SCHEDULES_IN[query.schedule].includes(each.schedule));
    if (!edition) return [];
    return {
      drugId: edition.drugId,
      drug: drugLabel(edition),
      schedule: edition.schedule,
      opening,
      unitsIn: sumOf(all, 'unitsIn'),
      unitsOut: sumOf(all, 'unitsOut'),
      closing: sumOf(all, 'closing'),
    };
  });
  return balances.sort((a, b) => a.drug.localeCompare(b.drug) || a.drugId.localeCompare(b.drugId));
}

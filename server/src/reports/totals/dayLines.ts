import type { DayFigures, DrugLine, ReportFact } from '@vialtrail/core/contract/reports';
import type { DateRange } from '@vialtrail/core/records/ranges';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { amountText, numberText } from '@vialtrail/core/words/quantities';
import { and, between, count, eq, type SQL, sql, type WithSubquery } from 'drizzle-orm';

import { discrepancies } from '../../discrepancies/tables';
import { items } from '../../stock/tables';
import { dateOf, during, type Period, periodOf } from '../days';
import { sumOf } from '../machinery/charts';
import { column } from '../machinery/columns';
import type { Scope } from '../machinery/scope';
import { drugTotals } from '../tables';

import { total } from './measures';
import { byDrug } from './rollups';
import { currentTotals } from './store';

export const UNIT_FIGURES = {
  usage: 'Used',
  waste: 'Wasted',
  breakage: 'Broken',
  lost: 'Lost',
  expired: 'Expired',
};

export const FIGURE_COLUMNS = [
  ...Object.entries(UNIT_FIGURES).map(([key, label]) => column.tally(key, label)),
  column.tally('discrepancies', 'Discrepancies', { width: 120 }),
];

export function figuresOf(lines: DayFigures[]): DayFigures {
  return {
    usage: sumOf(lines, 'usage'),
    waste: sumOf(lines, 'waste'),
    breakage: sumOf(lines, 'breakage'),
    expired: sumOf(lines, 'expired'),
    lost: sumOf(lines, 'lost'),
    discrepancies: sumOf(lines, 'discrepancies'),
  };
}

export function factsOf(lines: DayFigures[]): ReportFact[] {
  const figures: Record<string, number> = figuresOf(lines);
  return FIGURE_COLUMNS.map(({ key, label }) => ({ label, value: numberText(figures[key] ?? 0) }));
}

const UNIT_TOTALS = {
  usage: total(drugTotals.usage),
  waste: total(drugTotals.waste),
  breakage: total(drugTotals.breakage),
  expired: total(drugTotals.expired),
  lost: total(drugTotals.lost),
};

export function discrepanciesOpened({ company }: Scope, period: Period): SQL | undefined {
  return and(eq(discrepancies.companyId, company.id), during(discrepancies.openedAt, period));
}

type DayLine = DrugLine & { date: string };

interface Days {
  totals: WithSubquery;
  range: DateRange;
  period: Period;
  /** The date that a discrepancy is counted under. */
  openedOn: SQL<string>;
}

/** A line for each day and drug that has something to report, in order of drug. */
export async function linesOfDays(
  scope: Scope,
  { totals, range, period, openedOn }: Days,
): Promise<DayLine[]> {
  const { db } = scope;
  const { date, drugId, usage, waste, breakage, expired, lost, amountWasted, amountLost } =
    drugTotals;
  const moved = await db
    .with(totals)
    .select({
      date,
      drugId,
      name: sql<string>`max(${drugTotals.drugName})`,
      concentration: sql<string>`max(${drugTotals.concentration})`,
      wasted: total(amountWasted),
      missing: total(amountLost),
      units: UNIT_TOTALS,
    })
    .from(drugTotals)
    .where(
      and(
        between(date, range.from, range.to),
        sql`greatest${[usage, waste, breakage, expired, lost, amountWasted, amountLost]} > 0`,
      ),
    )
    .groupBy(date, drugId);
  // A subquery, because PostgreSQL plans a join as a scan of all items.
  const itemDrugId = db
    .select({ drugId: items.drugId })
    .from(items)
    .where(eq(items.id, discrepancies.itemId));
  const opened = await db
    .select({ date: openedOn, drugId: sql<string>`${itemDrugId}`, discrepancies: count() })
    .from(discrepancies)
    .where(discrepanciesOpened(scope, period))
    .groupBy(sql`1, 2`);

  const lines = new Map<string, DayLine>();
  for (const row of moved) {
    const { amountUnit } = scope.drug(row.drugId);
    const remainders = dotted(
      row.wasted > 0 && `${amountText(row.wasted, { amountUnit })} wasted`,
      row.missing > 0 && `${amountText(row.missing, { amountUnit })} lost`,
    );
    lines.set(row.date + row.drugId, {
      date: row.date,
      drugId: row.drugId,
      drug: drugLabel(row),
      remainders: remainders || null,
      discrepancies: 0,
      ...row.units,
    });
  }
  for (const row of opened) {
    const key = row.date + row.drugId;
    const line = lines.get(key);
    if (line) {
      line.discrepancies = row.discrepancies;
    } else {
      const drug = drugLabel(scope.drug(row.drugId));
      lines.set(key, { drug, remainders: null, ...figuresOf([]), ...row });
    }
  }
  return [...lines.values()].sort((a, b) => a.drug.localeCompare(b.drug));
}

export async function linesOfRange(scope: Scope, range: DateRange): Promise<DayLine[]> {
  const { timeZone } = scope.company;
  return linesOfDays(scope, {
    totals: await currentTotals(scope, byDrug(scope)),
    range,
    period: periodOf(timeZone, range),
    openedOn: dateOf(discrepancies.openedAt, timeZone, range),
  });
}

interface RangeTotals {
  facts: ReportFact[];
  groups: (Omit<DayFigures, 'discrepancies'> & { key: string })[];
}

/** A range's totals, whole and for each day or drug. */
export async function totalsOfRange(
  scope: Scope,
  range: DateRange,
  by: 'date' | 'drugId',
): Promise<RangeTotals> {
  const groups = await scope.db
    .with(await currentTotals(scope, byDrug(scope)))
    .select({ key: drugTotals[by], ...UNIT_TOTALS })
    .from(drugTotals)
    .where(between(drugTotals.date, range.from, range.to))
    .groupBy(drugTotals[by]);
  const opened = await scope.db.$count(
    discrepancies,
    discrepanciesOpened(scope, periodOf(scope.company.timeZone, range)),
  );
  const units = figuresOf(groups.map((group) => ({ ...group, discrepancies: 0 })));
  return { facts: factsOf([{ ...units, discrepancies: opened }]), groups };
}

import type { DailyReport } from '@vialtrail/core/contract/reports';
import { getDayEnd, instantAt } from '@vialtrail/core/wallClock';
import { and, arrayContains, between, eq, lt, lte, or, type SQL, sql } from 'drizzle-orm';

import { events } from '../custody/tables';
import { found } from '../http/errors';

import { during } from './days';
import type { Scope } from './machinery/scope';
import { dailyReports } from './tables';
import { figuresOf, linesOfDays } from './totals/dayLines';
import { IS_LOSS, total } from './totals/measures';
import { byDrug } from './totals/rollups';
import { totalsOfEvents } from './totals/store';

export const DAILY_REPORT_PATH = '/reports/daily-report';

export type StoredReport = typeof dailyReports.$inferSelect;
type Extent = Pick<
  StoredReport,
  'companyId' | 'startsAt' | 'endsAt' | 'afterPosition' | 'throughPosition'
>;

const IS_SELF_RESOLVED = arrayContains(events.flags, ['self_resolved']);

// `is true` is not indexable, which keeps PostgreSQL from scanning all earlier events by time.
const isLate = (extent: Extent): SQL | undefined =>
  and(
    between(events.position, extent.afterPosition + 1, extent.throughPosition),
    sql`(${lt(events.effectiveAt, extent.startsAt)}) is true`,
  );

const knownTo = (extent: Extent): SQL | undefined =>
  and(eq(events.companyId, extent.companyId), lte(events.position, extent.throughPosition));

/** The entries that a report lists: those that synced late, and its day's losses and self-resolutions. */
export function listedIn(extent: Extent): SQL | undefined {
  return and(
    knownTo(extent),
    or(isLate(extent), and(during(events.effectiveAt, extent), or(IS_LOSS, IS_SELF_RESOLVED))),
  );
}

/** Makes and stores a day's report. It never changes afterwards: what syncs later goes in a later one. */
export async function storeDailyReport(
  scope: Scope,
  previous: StoredReport | undefined,
  made: Pick<StoredReport, 'date' | 'throughPosition' | 'checkpoint' | 'createdAt'>,
): Promise<StoredReport> {
  const { db, company } = scope;
  const extent: Extent = {
    companyId: company.id,
    startsAt: previous?.endsAt ?? instantAt(company.timeZone, made.date),
    endsAt: getDayEnd(company.timeZone, made.date),
    afterPosition: previous?.throughPosition ?? 0,
    throughPosition: made.throughPosition,
  };
  const date = sql<string>`${made.date}::date`;
  const where = and(knownTo(extent), during(events.effectiveAt, extent));
  const lines = await linesOfDays(scope, {
    totals: totalsOfEvents(scope, byDrug(scope), { where, date }),
    range: { from: made.date, to: made.date },
    period: extent,
    openedOn: date,
  });
  const listed = await db
    .select({
      lateEntries: total(sql`1`, isLate(extent)),
      selfResolved: total(sql`1`, IS_SELF_RESOLVED),
    })
    .from(events)
    .where(listedIn(extent));
  const report = { ...extent, ...made, ...found(listed, 'daily report'), lines };
  return found(await db.insert(dailyReports).values(report).returning(), 'daily report');
}

export function toDailyReport(report: StoredReport): DailyReport {
  return {
    ...report,
    ...figuresOf(report.lines),
    fileUrl: `${DAILY_REPORT_PATH}?date=${report.date}&format=csv`,
  };
}

import { dayTotalsText } from '@vialtrail/core/records/dayTotals';
import { datesOf } from '@vialtrail/core/records/ranges';
import { addDays, dateIn } from '@vialtrail/core/time';
import { instantAt } from '@vialtrail/core/wallClock';
import { dateText } from '@vialtrail/core/words/dates';
import { countText, numberText } from '@vialtrail/core/words/quantities';
import { desc, eq } from 'drizzle-orm';

import { settledPosition } from '../custody/positions';
import { storeDailyReport, type StoredReport, toDailyReport } from '../reports/dailyReports';
import { dailyReports } from '../reports/tables';
import { addCheckpoint } from '../verification/checkpoints';

import type { Job, Run } from './job';

/** A day is reported at the report time of the day after. */
function dueAt({ company }: Run, date: string): string {
  return instantAt(company.timeZone, addDays(date, 1), company.reportTime);
}

function lastDayDue(run: Run, instant: string): string {
  const yesterday = addDays(dateIn(run.company.timeZone, instant), -1);
  return dueAt(run, yesterday) <= instant ? yesterday : addDays(yesterday, -1);
}

function inWords(report: StoredReport, madeUp: number): string {
  const { lateEntries, selfResolved } = report;
  const sentences = [
    dayTotalsText(toDailyReport(report)),
    lateEntries > 0 && `${countText(lateEntries, 'entry', 'entries')} synced late`,
    selfResolved > 0 && `${numberText(selfResolved)} resolved by someone involved`,
    madeUp > 0 && `${countText(madeUp, 'earlier report is', 'earlier reports are')} also ready`,
  ];
  return `${sentences.filter(Boolean).join('. ')}.`;
}

export const makeDailyReports: Job = async (run, { db: pool, secret }) => {
  const { db, company, now, lastRanAt } = run;
  let [latest] = await db
    .select()
    .from(dailyReports)
    .where(eq(dailyReports.companyId, company.id))
    .orderBy(desc(dailyReports.date))
    .limit(1);
  const from = addDays(latest?.date ?? lastDayDue(run, company.createdAt), 1);
  const missing = datesOf({ from, to: lastDayDue(run, now) });

  if (missing.length > 0) {
    const throughPosition = await settledPosition(pool, company.id);
    const { code } = await addCheckpoint(pool, secret, company.id, now);
    for (const date of missing) {
      latest = await storeDailyReport(run, latest, {
        date,
        throughPosition,
        checkpoint: code,
        createdAt: now,
      });
    }
  }
  if (!latest) return [];

  // A report time that was moved to later today comes round again for a report that is already made.
  const due = dueAt(run, latest.date);
  if (missing.length === 0 && !(lastRanAt < due && due <= now)) return [];
  return [
    {
      kind: 'daily_report',
      dedupeKey: due,
      title: `Daily report for ${dateText(latest.date, 'monthDay')}`,
      body: inWords(latest, missing.length - 1),
      subject: { type: 'daily_report', id: latest.date },
    },
  ];
};

import { dailyReportQuery } from '@vialtrail/core/contract/reports';
import { isLoss } from '@vialtrail/core/custody/losses';
import { dateText, dateTimeText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import { and, eq, sql } from 'drizzle-orm';

import { events } from '../../custody/tables';
import { found } from '../../http/errors';
import { DAILY_REPORT_PATH, listedIn, type StoredReport } from '../dailyReports';
import { ENTRY_COLUMNS, entryRow, pageOfEntries } from '../eventRows';
import { column } from '../machinery/columns';
import { defineReport } from '../machinery/definition';
import type { Scope } from '../machinery/scope';
import { dailyReports } from '../tables';
import { factsOf, FIGURE_COLUMNS, figuresOf } from '../totals/dayLines';

import { REMAINDERS_COLUMN } from './daily';

async function reportOn({ db, company }: Scope, date: string): Promise<StoredReport> {
  const reports = await db
    .select()
    .from(dailyReports)
    .where(and(eq(dailyReports.companyId, company.id), eq(dailyReports.date, date)));
  return found(reports, 'daily report');
}

export const storedDailyReport = defineReport({
  path: DAILY_REPORT_PATH,
  title: 'Daily report',
  query: dailyReportQuery,
  csvHoldsSummaries: true,
  table: {
    title: 'To review',
    note: 'Losses, discrepancies resolved by someone involved, and entries of earlier days that synced late. Late entries are not in this day’s totals.',
    empty: 'Nothing to review',
    columns: ENTRY_COLUMNS.toSpliced(1, 0, column.text('listedAs', 'Listed as', { under: true })),
  },

  async summary(scope, { date }) {
    const { lines, checkpoint, createdAt } = await reportOn(scope, date);
    return {
      subtitle: dateText(date, 'long'),
      facts: factsOf(lines),
      summaries: [
        {
          title: 'Totals in whole units',
          note: `Made ${dateTimeText(createdAt, scope.company.timeZone)}, with ledger checkpoint ${checkpoint}.`,
          columns: [
            column.text('drug', 'Drug', { width: 220 }),
            REMAINDERS_COLUMN,
            ...FIGURE_COLUMNS,
          ],
          rows: [
            ...lines.map((line) => ({ ...line, id: line.drugId })),
            { id: 'total', drug: 'All drugs', strong: true, ...figuresOf(lines) },
          ],
        },
      ],
    };
  },

  async rows(scope, query) {
    const report = await reportOn(scope, query.date);
    // Gathered first, or PostgreSQL would look for these few among all events in order of time.
    const listed = sql`${events.id} = any(array(select ${events.id} from ${events} where ${listedIn(report)}))`;
    const page = await pageOfEntries(scope, query, listed);
    const rows = page.rows.map((entry) =>
      entryRow(entry, {
        listedAs: dotted(
          entry.event.effectiveAt < report.startsAt && 'Synced late',
          isLoss(entry.event) && 'Loss',
        ),
      }),
    );
    return { ...page, rows };
  },
});

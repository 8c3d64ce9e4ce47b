import type { ReportOverview, ReportRow } from '@vialtrail/core/contract/reports';
import { wallClock } from '@vialtrail/core/wallClock';
import { stringify } from 'csv-stringify/sync';

import type { Column } from './columns';

// Without the byte-order mark, Excel garbles accented names.
const BYTE_ORDER_MARK = '\uFEFF';

function csvLines(records: unknown[][]): string {
  return stringify(records, {
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
  });
}

function headerLine(columns: Column[], timeZone: string): string {
  return csvLines([
    columns.map(({ label, kind }) => (kind === 'time' ? `${label} (${timeZone})` : label)),
  ]);
}

function rowLines(columns: Column[], rows: ReportRow[], timeZone: string): string {
  /** A row's sub-line inherits the cells that it lacks from `parent`. */
  const toRecord = (line: Record<string, unknown>, parent: ReportRow): unknown[] =>
    columns.map(({ key, kind, csvBlank }) => {
      const value = (key in line ? line[key] : parent[key]) ?? csvBlank;
      return kind === 'time' && typeof value === 'string' ? wallClock(timeZone, value) : value;
    });
  return csvLines(
    rows.flatMap((row) => [row, ...(row.lines ?? [])].map((line) => toRecord(line, row))),
  );
}

/** The text of a CSV file, a batch of rows at a time. */
export async function* csvOf(
  { summaries, timeZone }: Pick<ReportOverview, 'summaries' | 'timeZone'>,
  columns: Column[],
  batches: AsyncIterable<ReportRow[]>,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  for (const table of summaries) {
    yield `${headerLine(table.columns, timeZone)}${rowLines(table.columns, table.rows, timeZone)}\r\n`;
  }
  yield headerLine(columns, timeZone);
  for await (const rows of batches) yield rowLines(columns, rows, timeZone);
}

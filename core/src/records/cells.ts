// How a report's values read, on a screen and on paper alike.
import type { ReportColumn, ReportRow } from '../contract/reports';
import { dateIn } from '../time';
import { dateText, timeText } from '../words/dates';
import { dotted } from '../words/phrases';
import { numberText } from '../words/quantities';

/** A column, followed by those that share its cell. */
export type ColumnGroup = readonly [ReportColumn, ...ReportColumn[]];

export function groupColumns(columns: readonly ReportColumn[]): ColumnGroup[] {
  const groups: [ReportColumn, ...ReportColumn[]][] = [];
  for (const column of columns) {
    if (column.under) groups.at(-1)?.push(column);
    else groups.push([column]);
  }
  return groups;
}

export function leastWidth(groups: readonly ColumnGroup[]): number {
  return groups.reduce((sum, [lead]) => sum + lead.width, 0);
}

/** A row's per-drug lines as rows of their own, without the lead value that they share with it. */
export function linesOf(row: ReportRow, groups: readonly ColumnGroup[]): ReportRow[] {
  const lead = groups[0]?.[0].key ?? '';
  return (row.lines ?? []).map((line, index) => ({ ...line, [lead]: null, id: `${index}` }));
}

function wordsOf(
  { key, kind, prefix = '' }: ReportColumn,
  row: ReportRow,
  timeZone: string,
): string[] {
  const value = row[key];
  if (typeof value === 'number') return [prefix + numberText(value)];
  if (typeof value !== 'string' || value === '' || kind === 'picture') return [];
  if (kind === 'time') return [dateText(dateIn(timeZone, value)), timeText(value, timeZone)];
  return [prefix + (kind === 'date' ? dateText(value) : value)];
}

interface Cell {
  text: string;
  /** Smaller, under the text. */
  detail: string;
  pictures: { label: string; url: string }[];
  isQuiet: boolean;
}

export function cellOf(group: ColumnGroup, row: ReportRow, timeZone: string): Cell {
  const [text = '', ...details] = group.flatMap((column) => wordsOf(column, row, timeZone));
  const pictures = group
    .filter(({ key, kind }) => kind === 'picture' && row[key])
    .map(({ key, label }) => ({ label, url: String(row[key]) }));
  const [{ key, quietZero = false }] = group;
  return { text, detail: dotted(...details), pictures, isQuiet: quietZero && row[key] === 0 };
}

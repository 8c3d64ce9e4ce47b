import type { ReportChart } from '@vialtrail/core/contract/reports';
import { type DateRange, datesOf } from '@vialtrail/core/records/ranges';
import { groupBy } from '@vialtrail/core/stock/balances';
import { dateText } from '@vialtrail/core/words/dates';

const RANKED_BARS = 6;

/** A label for each figure that a bar stacks. */
type Series<Key extends string> = Record<Key, string>;

interface Step {
  name: string;
  keyOf(date: string, index: number): string | number;
  labelOf(firstDate: string): string;
}

const shortDate = (date: string): string => dateText(date, 'short');
const yearOf = (date: string): string => date.slice(0, 4);

function stepFor(days: number): Step {
  if (days <= 31) return { name: 'day', keyOf: (date) => date, labelOf: shortDate };
  if (days <= 182)
    return { name: 'week', keyOf: (_, index) => Math.floor(index / 7), labelOf: shortDate };
  if (days > 1000) return { name: 'year', keyOf: yearOf, labelOf: yearOf };
  return {
    name: 'month',
    keyOf: (date) => date.slice(0, 7),
    labelOf: (date) => `${shortDate(date).slice(0, 3)} ${yearOf(date)}`,
  };
}

export function sumOf<Key extends string>(rows: Record<Key, number>[], key: Key): number {
  return rows.reduce((sum, row) => sum + row[key], 0);
}

function valuesOf<Key extends string>(series: Series<Key>, rows: Record<Key, number>[]): number[] {
  return (Object.keys(series) as Key[]).map((key) => sumOf(rows, key));
}

/** A bar for each day, week, month or year, whichever keeps the range readable. */
export function chartOverTime<Key extends string>(
  subject: string,
  series: Series<Key>,
  range: DateRange,
  rows: NoInfer<Record<Key, number> & { date: string }>[],
): ReportChart {
  const dates = datesOf(range);
  const step = stepFor(dates.length);
  const rowsOn = groupBy(rows, (row) => row.date);
  const spans = groupBy(dates.entries(), ([index, date]) => step.keyOf(date, index));
  return {
    title: `${subject} by ${step.name}`,
    series: Object.values(series),
    bars: [...spans.values()].map((span) => ({
      label: step.labelOf(span[0]?.[1] ?? range.from),
      values: valuesOf(
        series,
        span.flatMap(([, date]) => rowsOn.get(date) ?? []),
      ),
    })),
  };
}

/** The few largest rows, largest first. */
export function chartOfLargest<Key extends string>(
  title: string,
  series: Series<Key>,
  rows: NoInfer<Record<Key, number> & { label: string }>[],
): ReportChart {
  const height = ({ values }: { values: number[] }): number =>
    values.reduce((sum, value) => sum + value, 0);
  const bars = rows
    .map((row) => ({ label: row.label, values: valuesOf(series, [row]) }))
    .filter((bar) => height(bar) > 0)
    .sort((a, b) => height(b) - height(a) || a.label.localeCompare(b.label));
  return {
    title,
    isRanking: true,
    series: Object.values(series),
    bars: bars.slice(0, RANKED_BARS),
  };
}

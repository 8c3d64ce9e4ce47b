import { addDays, DAY_MS } from '../time';
import { dateText } from '../words/dates';

const LONGEST_RANGE_YEARS = 20;

/** Calendar dates, both included. */
export interface DateRange {
  from: string;
  to: string;
}

/** February 29 becomes February 28, so that a deadline is never late. */
export function addYears(date: string, years: number): string {
  return `${Number(date.slice(0, 4)) + years}${date.slice(4).replace('-02-29', '-02-28')}`;
}

export function datesOf({ from, to }: DateRange): string[] {
  const length = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  return Array.from({ length }, (_, days) => addDays(from, days));
}

export function rangeProblem({ from, to }: DateRange): string | undefined {
  if (to < from) return 'The last day is before the first';
  if (to > addYears(from, LONGEST_RANGE_YEARS))
    return `Choose at most ${LONGEST_RANGE_YEARS} years`;
  return undefined;
}

export function rangeText({ from, to }: DateRange): string {
  return from === to ? dateText(from) : `${dateText(from)} to ${dateText(to)}`;
}

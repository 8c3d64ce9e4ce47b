import type { DateRange } from '../records/ranges';
import { addDays } from '../time';

/** The first day of the date's month, or of one some months away. */
export function monthStart(date: string, monthsOn = 0): string {
  const first = new Date(`${date.slice(0, 7)}-01`);
  first.setUTCMonth(first.getUTCMonth() + monthsOn);
  return first.toISOString().slice(0, 10);
}

export function wholeMonths({ from, to }: DateRange): DateRange {
  return { from: monthStart(from), to: addDays(monthStart(to, 1), -1) };
}

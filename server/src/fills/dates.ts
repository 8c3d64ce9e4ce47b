import { calendarDate, instant } from '@vialtrail/core/contract/common';
import type { DateOrder, DateQuestion } from '@vialtrail/core/contract/fills';
import { addDays, dateIn } from '@vialtrail/core/time';

/** What a cell means under each order of day and month. Null where it is no date. */
type Readings = Record<DateOrder, string | null>;

const ORDERS = ['monthFirst', 'dayFirst'] as const;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/i;
const TIME_OF_DAY = /(T|,? )\d{1,2}:\d{2}.*$/;

function dateOf(year: string, month: string | number, day: string): string | null {
  const twoDigits = (part: string | number): string => String(part).padStart(2, '0');
  const date = `${year.length === 2 ? '20' : ''}${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return calendarDate.safeParse(date).data ?? null;
}

const monthNamed = (word: string): number => MONTHS.indexOf(word.slice(0, 3).toLowerCase()) + 1;

export function readingsOf(cell: string, timeZone: string): Readings {
  const only = (date: string | null): Readings => ({ monthFirst: date, dayFirst: date });
  if (instant.safeParse(cell).success) return only(dateIn(timeZone, cell));
  if (/^[4-6]\d{4}([.,]\d+)?$/.test(cell))
    return only(addDays(SPREADSHEET_DAY_ZERO, parseInt(cell)));

  const [first = '', second = '', third = '', ...more] = cell
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .split(/[-/., ]+/);
  if (more.length > 0) return only(null);
  if (monthNamed(first)) return only(dateOf(third, monthNamed(first), second));
  if (first.length === 4) return only(dateOf(first, monthNamed(second) || second, third));
  if (monthNamed(second)) return only(dateOf(third, monthNamed(second), first));
  return { monthFirst: dateOf(third, first, second), dayFirst: dateOf(third, second, first) };
}

interface DatedRow {
  line: number;
  text: string;
  readings: Readings;
}

/**
 * The order that a file's dates are in, or the question to ask where the file leaves it open. An
 * order is ruled out by a cell that only the other makes a real day, today or earlier.
 */
export function orderOf(rows: DatedRow[], today: string): DateOrder | DateQuestion {
  const hasCome = (date: string | null): boolean => date !== null && date <= today;
  const telling = rows.filter(({ readings }) => Object.values(readings).some(hasCome));
  const [order, rival] = ORDERS.filter((candidate) =>
    telling.every(({ readings }) => hasCome(readings[candidate])),
  );
  if (order && !rival) return order;

  for (const { line, text, readings } of telling) {
    const { monthFirst, dayFirst } = readings;
    if (monthFirst && dayFirst && monthFirst !== dayFirst)
      return { line, text, monthFirst, dayFirst };
  }
  return 'monthFirst';
}

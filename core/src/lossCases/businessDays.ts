import { addDays } from '../time';

const [SUNDAY, MONDAY, THURSDAY, FRIDAY, SATURDAY] = [0, 1, 4, 5, 6];

// The eleven holidays of 5 U.S.C. 6103(a).
const FIXED_HOLIDAYS = ['01-01', '06-19', '07-04', '11-11', '12-25'];
const FLOATING_HOLIDAYS = [
  { weekday: MONDAY, from: '01-15', to: '01-21' }, // Martin Luther King, Jr.
  { weekday: MONDAY, from: '02-15', to: '02-21' }, // Washington's Birthday
  { weekday: MONDAY, from: '05-25', to: '05-31' }, // Memorial Day
  { weekday: MONDAY, from: '09-01', to: '09-07' }, // Labor Day
  { weekday: MONDAY, from: '10-08', to: '10-14' }, // Columbus Day
  { weekday: THURSDAY, from: '11-22', to: '11-28' }, // Thanksgiving
];

const isFixedHoliday = (date: string): boolean => FIXED_HOLIDAYS.includes(date.slice(5));

export function isBusinessDay(date: string): boolean {
  const day = new Date(date).getUTCDay();
  if (day === SATURDAY || day === SUNDAY || isFixedHoliday(date)) return false;
  // A holiday on a weekend is observed on the nearest weekday.
  if (day === FRIDAY && isFixedHoliday(addDays(date, 1))) return false;
  if (day === MONDAY && isFixedHoliday(addDays(date, -1))) return false;
  const monthDay = date.slice(5);
  return !FLOATING_HOLIDAYS.some(
    ({ weekday, from, to }) => weekday === day && from <= monthDay && monthDay <= to,
  );
}

export function nextBusinessDay(date: string): string {
  const next = addDays(date, 1);
  return isBusinessDay(next) ? next : nextBusinessDay(next);
}

import { addDays, DAY_MS } from './time';

// Building a formatter costs far more than using one.
const formats = new Map<string, Intl.DateTimeFormat>();

/** What a zone's clocks show at an instant: "2027-01-07 14:03:00". */
export function wallClock(timeZone: string, instant: string | number): string {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
  formats.set(timeZone, format);
  const [month, day, year, ...time] = format.format(new Date(instant)).split(/\D+/);
  return `${year}-${month}-${day} ${time.join(':')}`;
}

/**
 * The instant at which a zone's clocks show a date and time (HH:mm). A time that a clock change
 * repeats is taken the first time, and one that it skips moves forward with the clocks.
 */
export function instantAt(timeZone: string, date: string, time = '00:00'): string {
  const shown = Date.parse(`${date}T${time}Z`);
  const offsetAt = (ms: number): number =>
    Date.parse(`${wallClock(timeZone, ms).replace(' ', 'T')}Z`) - ms;
  const before = offsetAt(shown - DAY_MS);
  const after = offsetAt(shown + DAY_MS);
  const holds = (offset: number): boolean => offsetAt(shown - offset) === offset;
  const hasChanged = before !== after && !holds(before) && holds(after);
  return new Date(shown - (hasChanged ? after : before)).toISOString();
}

/** The exclusive end of `date` in `timeZone`: the first instant of the next day. */
export function getDayEnd(timeZone: string, date: string): string {
  return instantAt(timeZone, addDays(date, 1));
}

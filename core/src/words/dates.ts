import { addDays, dateIn, DAY_MS, HOUR_MS } from '../time';

import { countText } from './quantities';

const MINUTE_MS = 60_000;

const STYLES = {
  short: { month: 'short', day: 'numeric' },
  medium: { month: 'short', day: 'numeric', year: 'numeric' },
  monthDay: { month: 'long', day: 'numeric' },
  long: { month: 'long', day: 'numeric', year: 'numeric' },
  weekday: { weekday: 'long', month: 'long', day: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  exactTime: { hour: 'numeric', minute: '2-digit', second: '2-digit', timeZoneName: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type Style = keyof typeof STYLES;
type DateStyle = Exclude<Style, 'time' | 'exactTime'>;

// Building a formatter costs far more than using one.
const formats = new Map<string, Intl.DateTimeFormat>();

function written(style: Style, timeZone: string, time: string): string {
  const key = `${style} ${timeZone}`;
  const format =
    formats.get(key) ?? new Intl.DateTimeFormat('en-US', { ...STYLES[style], timeZone });
  formats.set(key, format);
  // Engines differ on which kind of space goes before "AM".
  return format.format(new Date(time)).replace(/\s/g, ' ');
}

/** "Mar 31, 2028". A calendar date parses as midnight UTC, so in UTC it reads the same everywhere. */
export function dateText(date: string, style: DateStyle = 'medium'): string {
  return written(style, 'UTC', date);
}

/** "3:42 PM" */
export function timeText(instant: string, timeZone: string): string {
  return written('time', timeZone, instant);
}

/** "07:00" becomes "7:00 AM". */
export function clockText(time: string): string {
  return timeText(`1970-01-01T${time}:00Z`, 'UTC');
}

/** "Jan 6, 2027, 3:42 PM" */
export function dateTimeText(instant: string, timeZone: string, style?: DateStyle): string {
  return `${dateText(dateIn(timeZone, instant), style)}, ${timeText(instant, timeZone)}`;
}

/** "January 6, 2027, 3:42:10 PM CST" */
export function exactTimeText(instant: string, timeZone: string): string {
  return `${dateText(dateIn(timeZone, instant), 'long')}, ${written('exactTime', timeZone, instant)}`;
}

/** Omits the year if `date` and `today` share it. */
function getDateStyle(date: string, today: string): DateStyle {
  return date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium';
}

/** "Jan 6, 3:42 PM", with the year if it is not this one */
export function stampText(instant: string, timeZone: string, now: string): string {
  const style = getDateStyle(dateIn(timeZone, instant), dateIn(timeZone, now));
  return dateTimeText(instant, timeZone, style);
}

/** "today 7:04 AM", "yesterday 7:11 AM", "Jan 4, 9:10 AM" */
export function whenText(instant: string, timeZone: string, now: string): string {
  const date = dateIn(timeZone, instant);
  const today = dateIn(timeZone, now);
  if (date === today) return `today ${timeText(instant, timeZone)}`;
  if (date === addDays(today, -1)) return `yesterday ${timeText(instant, timeZone)}`;
  return stampText(instant, timeZone, now);
}

/** "Today", "Yesterday", "Jan 4", with the year if it is not that of `today` */
export function formatDay(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  return dateText(date, getDateStyle(date, today));
}

/** "5 minutes", "26 hours", "3 days" */
function durationText(ms: number): string {
  if (ms >= 2 * DAY_MS) return countText(Math.floor(ms / DAY_MS), 'day');
  if (ms >= HOUR_MS) return countText(Math.floor(ms / HOUR_MS), 'hour');
  return countText(Math.max(1, Math.floor(ms / MINUTE_MS)), 'minute');
}

/** "just now", "2 hours ago" */
export function agoText(instant: string, now: string): string {
  const ms = Date.parse(now) - Date.parse(instant);
  return ms < MINUTE_MS ? 'just now' : `${durationText(ms)} ago`;
}

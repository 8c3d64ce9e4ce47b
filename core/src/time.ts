export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

// Building a formatter costs far more than using one.
const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** The calendar date (YYYY-MM-DD) that an instant falls on in a time zone. */
export function dateIn(timeZone: string, instant: string | Date): string {
  let format = dayFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dayFormats.set(timeZone, format);
  }
  const [month, day, year] = format.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function addHours(instant: string, hours: number): string {
  return new Date(Date.parse(instant) + hours * HOUR_MS).toISOString();
}

/** Instants in the ledger are all in this one form, so they compare as text. */
export function toInstant(time: string | Date): string {
  return new Date(time).toISOString();
}

export function earlier(a: string, b: string): string {
  return a < b ? a : b;
}

export function later(a: string, b: string): string {
  return a > b ? a : b;
}

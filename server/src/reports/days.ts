import { type DateRange, datesOf } from '@vialtrail/core/records/ranges';
import { getDayEnd, instantAt } from '@vialtrail/core/wallClock';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

// Days are cut here and not with AT TIME ZONE: PostgreSQL's list of zones differs from Node's.

export interface Period {
  startsAt: string;
  /** Not included. */
  endsAt: string;
}

export function periodOf(timeZone: string, { from, to }: DateRange): Period {
  return { startsAt: instantAt(timeZone, from), endsAt: getDayEnd(timeZone, to) };
}

export function during(instant: SQLWrapper, { startsAt, endsAt }: Period): SQL {
  return sql`(${instant} >= ${startsAt} and ${instant} < ${endsAt})`;
}

/** The date of an instant that is known to lie in the range. */
export function dateOf(instant: SQLWrapper, timeZone: string, range: DateRange): SQL<string> {
  const starts = sql.param(datesOf(range).map((date) => instantAt(timeZone, date)));
  return sql`(${range.from}::date + width_bucket(${instant}, ${starts}::timestamptz[]) - 1)`;
}

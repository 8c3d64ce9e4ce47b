import { drugMatcher } from '@vialtrail/core/codes/catalogue';
import type { Drug } from '@vialtrail/core/contract/directory';
import type { FillRow } from '@vialtrail/core/contract/fills';
import type { Dose, Item } from '@vialtrail/core/contract/stock';
import { fillKey } from '@vialtrail/core/custody/fills';
import { joinParts } from '@vialtrail/core/stock/fillParts';
import { byEarliestExpiry } from '@vialtrail/core/stock/picking';
import { addDays, dateIn, earlier, toInstant } from '@vialtrail/core/time';
import { and, eq, gte, inArray, isNull, ne, not, sql } from 'drizzle-orm';

import { companyById } from '../company/queries';
import { events } from '../custody/tables';
import type { Queryable } from '../db/connection';
import { equalIfGiven } from '../db/filters';
import { drugs, units } from '../directory/tables';
import { found } from '../http/errors';
import type { Services } from '../services';
import { isOnHand } from '../stock/conditions';
import { doses, items } from '../stock/tables';

/** Whose stock an import draws on, and when. */
interface Scope {
  companyId: string;
  unitId?: string;
  timeZone: string;
  today: string;
}

/** As much of the record as decides an import. */
export interface Book extends Scope {
  drugs: Drug[];
  /** Of the rows' drugs: loose and on hand, earliest expiry first. */
  bottles: Item[];
  /** The fills on the record that share a key with one of the rows. */
  fills: Dose[];
  /** What resolutions have added and taken since the earliest row. */
  corrections: { drugId: string; date: string; delta: number }[];
}

export async function scopeOf(
  { db, clock }: Services,
  companyId: string,
  unitId: string | undefined,
): Promise<Scope> {
  const { timeZone } = await companyById(db, companyId);
  if (unitId) {
    const ownUnit = and(eq(units.id, unitId), eq(units.companyId, companyId));
    found(await db.select({ id: units.id }).from(units).where(ownUnit), 'unit');
  }
  return { companyId, unitId, timeZone, today: dateIn(timeZone, clock.now()) };
}

export const keyOf = (row: FillRow): string | null => fillKey(row, row.fillDate, 'UTC');

export async function bookFor(db: Queryable, scope: Scope, rows: FillRow[]): Promise<Book> {
  const { companyId, timeZone, today } = scope;
  // No zone's day starts before the day before it does in UTC.
  const since = addDays(rows.map((row) => row.fillDate).reduce(earlier, today), -1);

  const catalogue = await db.select().from(drugs).where(eq(drugs.companyId, companyId));
  const findDrugs = drugMatcher(catalogue);
  const drugIds = new Set(rows.flatMap(({ ndc }) => findDrugs(ndc)).map(({ drugId }) => drugId));
  // Before the fills, so that a fill that lands in between is seen as a repeat, not as an overdraw.
  const bottles = await db
    .select()
    .from(items)
    .where(
      and(
        eq(items.companyId, companyId),
        inArray(items.drugId, [...drugIds]),
        isOnHand,
        isNull(items.kitId),
        isNull(items.releasedAt),
        not(items.confirmedExpired),
        ...equalIfGiven(items, scope, ['unitId']),
      ),
    );
  const fills = await db
    .select()
    .from(doses)
    .where(
      and(
        eq(doses.companyId, companyId),
        sql`${doses.fillKey} = any(${sql.param(rows.map(keyOf))}::text[])`,
      ),
    );
  const resolutions = await db
    .select({ drugId: events.drugId, at: events.effectiveAt, delta: events.delta })
    .from(events)
    .where(
      and(
        eq(events.companyId, companyId),
        eq(events.type, 'resolved'),
        gte(events.effectiveAt, toInstant(since)),
        ne(events.delta, 0),
        ...equalIfGiven(events, scope, ['unitId']),
      ),
    );

  return {
    ...scope,
    drugs: catalogue,
    bottles: bottles.sort(byEarliestExpiry),
    fills: joinParts(fills),
    corrections: resolutions.map(({ at, ...change }) => ({
      ...change,
      date: dateIn(timeZone, at),
    })),
  };
}

import type { Page } from '@vialtrail/core/contract/common';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { FigureEventsQuery, ReviewedPerson } from '@vialtrail/core/contract/review';
import type { DateRange } from '@vialtrail/core/records/ranges';
import { monthStart, wholeMonths } from '@vialtrail/core/review/months';
import { type Conduct, reviewOf } from '@vialtrail/core/review/review';
import { WITNESSES_WEIGHED } from '@vialtrail/core/review/witnesses';
import { addHours } from '@vialtrail/core/time';
import { and, eq, lte, type SQL, sql } from 'drizzle-orm';

import { withNames } from '../custody/names';
import { events } from '../custody/tables';
import { equalIfGiven } from '../db/filters';
import { keyset } from '../db/paging';
import { units } from '../directory/tables';
import { during, periodOf } from '../reports/days';
import type { Scope } from '../reports/machinery/scope';
import { staff } from '../staff/tables';
import { isOwed } from '../stock/conditions';
import { doses } from '../stock/tables';

import { reviewHits, reviewPairings, reviewTallies } from './tables';

const NEWEST_FIRST = keyset({ effectiveAt: events.effectiveAt, position: events.position }, 'desc');

export interface Reviewing extends Pick<Scope, 'db' | 'company'> {
  now: string;
}

function inMonths({ company }: Reviewing, { from, to }: DateRange): SQL {
  return sql`company_id = ${company.id} and month between ${monthStart(from)} and ${to}`;
}

/** Waste that is overdue and still owed has no event to sum, so it is read from the doses. */
function stillOverdue({ company, now }: Reviewing, range: DateRange): SQL | undefined {
  return and(
    eq(doses.companyId, company.id),
    isOwed,
    during(doses.at, periodOf(company.timeZone, wholeMonths(range))),
    lte(doses.at, addHours(now, -company.policy.wasteDueHours)),
  );
}

function talliesByPerson(scope: Reviewing, range: DateRange): SQL {
  return sql`
    select staff_id, json_object_agg(measure, json_build_object('hits', hits, 'occasions', occasions)) as tallies
    from (
      select staff_id, measure, sum(hits) as hits, sum(occasions) as occasions
      from (
        select staff_id, measure, hits, occasions from ${reviewTallies} where ${inMonths(scope, range)}
        union all select staff_id, 'lateWaste', 1, 1 from ${doses} where ${stillOverdue(scope, range)}
      ) parts group by staff_id, measure
    ) sums group by staff_id`;
}

function circlesByPerson(scope: Reviewing, range: DateRange): SQL {
  return sql`
    select staff_id, json_build_object(
      'witnessed', sum(witnessed),
      'routine', sum(routine),
      'pairings', json_agg(json_build_object('otherId', other_id, 'witnessed', witnessed, 'routine', routine))
        filter (where place <= ${WITNESSES_WEIGHED})) as circle
    from (
      select staff_id, other_id, sum(witnessed)::int as witnessed, sum(routine)::int as routine,
        row_number() over (partition by staff_id order by sum(witnessed) desc, other_id) as place
      from ${reviewPairings} where ${inMonths(scope, range)} group by staff_id, other_id
    ) sums group by staff_id`;
}

/** Everyone who did anything in the months that the range touches. */
export async function reviewPeople(scope: Reviewing, range: DateRange): Promise<ReviewedPerson[]> {
  const people = await scope.db
    .select({
      id: staff.id,
      name: staff.name,
      role: staff.role,
      unit: { id: units.id, type: units.type },
      tallies: sql<Conduct['tallies']>`coalesce(tallies, '{}')`,
      circle: sql<Conduct['circle']>`circle`,
    })
    .from(staff)
    .leftJoin(units, eq(units.id, staff.unitId))
    .leftJoin(
      sql`(${talliesByPerson(scope, range)}) measured`,
      sql`measured.staff_id = ${staff.id}`,
    )
    .leftJoin(sql`(${circlesByPerson(scope, range)}) paired`, sql`paired.staff_id = ${staff.id}`)
    .where(eq(staff.companyId, scope.company.id))
    .orderBy(staff.id);
  return reviewOf(people);
}

/** One event for each hit of a figure. */
export async function figureEvents(
  scope: Reviewing,
  query: FigureEventsQuery,
): Promise<Page<CustodyEvent>> {
  const { staffId, measure, cursor, limit } = query;
  const hits = sql`
    select event_id from ${reviewHits}
    where ${inMonths(scope, query)} and staff_id = ${staffId} and measure = ${measure}
    union all select id from ${doses}
    where ${stillOverdue(scope, query)} and staff_id = ${staffId} and ${measure === 'lateWaste'}`;
  const rows = await scope.db
    .select()
    .from(events)
    .where(
      and(
        sql`${events.id} = any(array(${hits}))`,
        ...equalIfGiven(events, query, ['witnessId']),
        NEWEST_FIRST.after(cursor),
      ),
    )
    .orderBy(...NEWEST_FIRST.orderBy)
    .limit(limit + 1);
  const page = NEWEST_FIRST.page(rows, limit);
  return { ...page, rows: await withNames(scope.db, page.rows) };
}

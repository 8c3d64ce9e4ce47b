// Every federal record is of one registered location and one group of schedules.
import type { RecordQuery } from '@vialtrail/core/contract/reports';
import { locationKey, type RegisteredLocation } from '@vialtrail/core/records/locations';
import { rangeText } from '@vialtrail/core/records/ranges';
import { SCHEDULE_GROUP_LABELS, SCHEDULES_IN } from '@vialtrail/core/records/schedules';
import type { EventType } from '@vialtrail/core/vocabulary';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { events } from '../custody/tables';
import { found } from '../http/errors';
import { during, periodOf } from '../reports/days';
import type { Summary } from '../reports/machinery/definition';
import type { Scope } from '../reports/machinery/scope';
import { SIGNING_UNIT_ID } from '../reports/totals/lateEvents';

export function locationNumbered(
  { company, locations }: Scope,
  deaNumber: string,
): RegisteredLocation {
  const wanted = locationKey(company, deaNumber);
  return found(
    locations.filter(({ key }) => key === wanted),
    'registered location',
  );
}

export function locationHolding({ locations }: Scope, unitId: string): RegisteredLocation {
  return found(
    locations.filter(({ unitIds }) => unitIds.includes(unitId)),
    'registered location',
  );
}

export function recordHeading(scope: Scope, query: RecordQuery): Summary {
  const { location, schedule, drugId } = query;
  return {
    location: locationNumbered(scope, location),
    subtitle: dotted(
      SCHEDULE_GROUP_LABELS[schedule],
      drugId && drugLabel(scope.drug(drugId)),
      rangeText(query),
    ),
  };
}

/** The events of one type that belong in a record, by the schedule that each had on its day. */
export function eventsInRecord(scope: Scope, query: RecordQuery, type: EventType): SQL | undefined {
  return and(
    eq(events.type, type),
    during(events.effectiveAt, periodOf(scope.company.timeZone, query)),
    inArray(events.schedule, SCHEDULES_IN[query.schedule]),
    inArray(SIGNING_UNIT_ID, locationNumbered(scope, query.location).unitIds),
    query.drugId ? eq(events.drugId, query.drugId) : undefined,
  );
}

import type { LossCaseDetail, LostStock } from '@vialtrail/core/contract/lossCases';
import type { ReportFact } from '@vialtrail/core/contract/reports';
import { getSigningUnit } from '@vialtrail/core/custody/holders';
import { addYears } from '@vialtrail/core/records/ranges';
import { dateIn } from '@vialtrail/core/time';
import { instantAt } from '@vialtrail/core/wallClock';
import { dateTimeText } from '@vialtrail/core/words/dates';
import { measureOf } from '@vialtrail/core/words/events';
import { CAUSE_LABELS } from '@vialtrail/core/words/labels';
import { dotted, midSentence } from '@vialtrail/core/words/phrases';
import { countText, numberText } from '@vialtrail/core/words/quantities';
import { and, between, eq, inArray, ne, sql } from 'drizzle-orm';

import { events } from '../custody/tables';
import { found } from '../http/errors';
import { containerText, ndcOf } from '../records/particulars';
import { locationHolding } from '../records/registration';
import { pageOfEntries } from '../reports/eventRows';
import type { Scope } from '../reports/machinery/scope';
import { total } from '../reports/totals/measures';

import { isCase, loadRecoveries } from './queries';
import { type LossCaseRow, lossCases } from './tables';

/** Form 106 asks how many thefts and losses the registrant has had in 24 months. */
async function earlierCasesText(scope: Scope, row: LossCaseRow): Promise<string> {
  const { timeZone } = scope.company;
  const since = instantAt(timeZone, addYears(dateIn(timeZone, row.discoveredAt), -2));
  const [others] = await scope.db
    .select({ all: total(sql`1`), filed: total(sql`1`, sql`${lossCases.marks} ? 'form106'`) })
    .from(lossCases)
    .where(
      and(
        eq(lossCases.companyId, row.companyId),
        between(lossCases.discoveredAt, since, row.discoveredAt),
        inArray(lossCases.unitId, locationHolding(scope, row.unitId).unitIds),
        ne(lossCases.id, row.id),
      ),
    );
  if (!others?.all) return 'No other';
  return `${countText(others.all, 'other')}, ${numberText(others.filed)} filed`;
}

async function factsOf(scope: Scope, row: LossCaseRow, lines: LostStock[]): Promise<ReportFact[]> {
  const { timeZone } = scope.company;
  const { event } = found(lines, 'event');
  const { details } = event;
  const facts = {
    Discovered: dateTimeText(row.discoveredAt, timeZone),
    'Last good count': row.units > 0 && dateTimeText(row.lastCountedAt, timeZone),
    Place: dotted(getSigningUnit(event).name, row.inTransit && 'in transit'),
    'Recorded as': details.cause
      ? `Shortage: ${midSentence(CAUSE_LABELS[details.cause])}`
      : 'Stolen or missing',
    'Cases, past 2 years': await earlierCasesText(scope, row),
  };
  return Object.entries(facts).flatMap(([label, value]) => (value ? { label, value } : []));
}

export async function lossCaseDetail(scope: Scope, id: string): Promise<LossCaseDetail> {
  const { db, company } = scope;
  const row = found(await db.select().from(lossCases).where(isCase(company.id, id)), 'loss case');
  const { eventIds } = row;
  const unitsBackOf = await loadRecoveries(db, [row]);
  const entries = await pageOfEntries(
    scope,
    { limit: eventIds.length },
    inArray(events.id, eventIds),
  );
  const lines = entries.rows.map(({ event, item: { gtin, ...item } }) => ({
    ...item,
    event,
    quantity: measureOf(event),
    ndc: ndcOf(scope.drug(event.drugId), gtin),
    container: containerText(scope.drug(event.drugId), gtin),
    unitsBack: unitsBackOf([event.id]),
  }));
  return {
    ...row,
    lines,
    unitsBack: unitsBackOf(eventIds),
    registrant: locationHolding(scope, row.unitId),
    facts: await factsOf(scope, row, lines),
  };
}

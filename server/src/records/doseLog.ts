import type { CustodyEvent } from '@vialtrail/core/contract/events';
import { recordQuery } from '@vialtrail/core/contract/reports';
import { groupBy } from '@vialtrail/core/stock/balances';
import { ORDER_TYPE_LABELS } from '@vialtrail/core/words/labels';
import { dotted } from '@vialtrail/core/words/phrases';
import { amountText, quantityText } from '@vialtrail/core/words/quantities';
import { and, eq, inArray } from 'drizzle-orm';

import { events } from '../custody/tables';
import { found } from '../http/errors';
import { entryBasics, pageOfEntries } from '../reports/eventRows';
import { column } from '../reports/machinery/columns';
import { defineReport } from '../reports/machinery/definition';
import { namesOf, type Scope, withNamedEvents } from '../reports/machinery/scope';
import { SIGNING_UNIT_ID } from '../reports/totals/lateEvents';
import { doses } from '../stock/tables';
import { victims } from '../victims/tables';

import { formText } from './particulars';
import { eventsInRecord, recordHeading } from './registration';

const MISSING = 'Not recorded';

async function wastesByDose(
  scope: Scope,
  doseIds: string[],
): Promise<Map<string | null, CustodyEvent[]>> {
  const rows = await scope.db
    .select({ event: events })
    .from(events)
    .where(and(inArray(events.doseId, doseIds), eq(events.type, 'wasted')))
    .orderBy(events.seq);
  const wastes = (await withNamedEvents(scope, rows)).map((row) => row.event);
  return groupBy(wastes, (waste) => waste.doseId);
}

export const doseLog = defineReport({
  path: '/records/dose-log',
  title: 'Dose log',
  query: recordQuery,
  federal: { sections: ['1304.27(a)'] },
  table: {
    title: 'Doses given',
    note: 'Paperwork is shown as last amended. Each item’s custody record keeps the original.',
    empty: 'No dose of these schedules was given in this range',
    columns: [
      column.time('at', 'Date'),
      column.text('substance', 'Substance', { width: 166 }),
      column.text('finishedForm', 'Finished form', { under: true }),
      column.text('patient', 'Patient', { width: 104 }),
      column.text('reference', 'Reference', { under: true, prefix: 'Ref. ' }),
      column.text('given', 'Amount given', { width: 100 }),
      column.text('actor', 'Given by', { collapsedPrefix: 'By ' }),
      column.text('unit', 'Unit', { under: true }),
      column.text('authorisedBy', 'Authorized by', { width: 120 }),
      column.text('order', 'Standing or verbal order', { under: true }),
      column.text('disposed', 'Amount disposed of', { width: 110 }),
      column.text('remainder', 'Rest of the remainder', { under: true }),
      column.text('manner', 'Manner of disposal', { collapsedPrefix: '' }),
      column.text('disposer', 'Disposed of by', { width: 160, collapsedPrefix: 'By ' }),
      column.text('disposalWitness', 'Disposal witnessed by', { under: true, prefix: 'Witness: ' }),
      column.text('lotNo', 'Lot', { csvOnly: true }),
      column.text('bagSeal', 'Seal', { csvOnly: true }),
    ],
  },
  summary: async (scope, query) => recordHeading(scope, query),

  async rows(scope, query) {
    const page = await pageOfEntries(scope, query, eventsInRecord(scope, query, 'administered'));
    const ids = page.rows.map(({ event }) => event.id);
    const wastesOf = await wastesByDose(scope, ids);
    const records = await scope.db
      .select({ dose: doses, tag: victims.tag, unitId: SIGNING_UNIT_ID })
      .from(doses)
      .innerJoin(events, eq(events.id, doses.id))
      .leftJoin(
        victims,
        and(eq(victims.id, doses.victimId), eq(victims.companyId, doses.companyId)),
      )
      .where(inArray(doses.id, ids));
    const recordsOf = groupBy(records, (record) => record.dose.id);
    const unitNames = await namesOf(
      scope,
      records.map((record) => record.unitId),
    );

    const rows = page.rows.map((entry) => {
      const { event } = entry;
      const { dose, tag, unitId } = found(recordsOf.get(event.id) ?? [], 'dose');
      const { patientRef, reference, authorisedBy, orderType } = dose.paperwork;
      const amount = (value: number): string => amountText(value, event);
      const ofWastes = (read: (waste: CustodyEvent) => string | null): string =>
        [...new Set(wastesOf.get(dose.id)?.map(read))].join('; ');
      const wholeUnits = dose.drawn === null ? quantityText(dose.qty, event.form) : MISSING;
      return entryBasics(entry, {
        unit: unitNames[unitId],
        substance: event.drugName,
        finishedForm: `${event.concentration}, ${formText(scope.drug(event.drugId))}`,
        patient: dotted(patientRef, tag && `Tag ${tag}`) || MISSING,
        reference,
        given: dose.given === null ? wholeUnits : amount(dose.given),
        authorisedBy: authorisedBy ?? MISSING,
        order: orderType && ORDER_TYPE_LABELS[orderType],
        disposed: dose.wasted > 0 ? amount(dose.wasted) : 'None',
        remainder: dotted(
          dose.owed > 0 && `${amount(dose.owed)} still owed`,
          dose.lost > 0 && `${amount(dose.lost)} lost`,
          dose.redosed > 0 && `${amount(dose.redosed)} given in a later dose`,
        ),
        manner: ofWastes((waste) => waste.details.manner || waste.note),
        disposer: ofWastes((waste) => waste.actorName),
        disposalWitness: ofWastes((waste) => waste.witnessName),
      });
    });
    return { ...page, rows };
  },
});

import { type LossCase, lossRecordQuery } from '@vialtrail/core/contract/lossCases';
import type { ReportTable } from '@vialtrail/core/contract/reports';
import { LEFT_TO_THE_FILER, LOSS_STEP_LABELS, LOSS_STEPS } from '@vialtrail/core/lossCases/steps';
import { SCHEDULE_LABELS } from '@vialtrail/core/words/labels';

import { locationHolding } from '../records/registration';
import { SIGNATURE_COLUMNS, signaturesOf } from '../records/signatures';
import { column } from '../reports/machinery/columns';
import { defineReport } from '../reports/machinery/definition';
import { pageOfList } from '../reports/machinery/pageOfList';
import { namesOf, type Scope } from '../reports/machinery/scope';

import { lossCaseDetail } from './detail';

async function stepsTable(scope: Scope, { marks, deadlines }: LossCase): Promise<ReportTable> {
  const names = await namesOf(
    scope,
    Object.values(marks).map((mark) => mark.staffId),
  );
  const steps = LOSS_STEPS.filter((step) => step !== 'notSignificant' || marks[step]);
  return {
    title: 'Steps under 21 CFR 1301.76(b)',
    columns: [
      column.text('step', 'Step'),
      column.date('dueOn', 'Due'),
      column.date('doneOn', 'Done'),
      column.text('by', 'Recorded by'),
      column.time('at', 'Recorded'),
      column.text('note', 'Note', { width: 300 }),
    ],
    rows: steps.map((step) => ({
      ...marks[step],
      id: step,
      step: LOSS_STEP_LABELS[step],
      dueOn: step === 'notSignificant' ? null : deadlines[step],
      by: marks[step] && names[marks[step].staffId],
    })),
  };
}

export const lossRecord = defineReport({
  path: '/records/loss-case',
  title: 'Facts for Form 106',
  query: lossRecordQuery,
  federal: { sections: [] },
  csvHoldsSummaries: true,
  table: {
    title: 'Substances lost',
    note: LEFT_TO_THE_FILER,
    empty: 'Nothing is recorded for this case',
    columns: [
      column.text('drugName', 'Substance'),
      column.text('schedule', 'Schedule', { under: true }),
      column.text('concentration', 'Strength'),
      column.text('container', 'Form', { under: true }),
      column.text('ndc', 'NDC', { width: 110 }),
      column.text('lotNo', 'Lot', { width: 100 }),
      column.text('bagSeal', 'Seal', { under: true }),
      column.text('quantity', 'Lost', { width: 80 }),
      column.tally('unitsBack', 'Back on the book', { width: 80 }),
      column.text('holder', 'Custodian when recorded', { width: 170 }),
      column.text('note', 'Note', { under: true }),
      ...SIGNATURE_COLUMNS,
    ],
  },

  async summary(scope, { caseId }) {
    const detail = await lossCaseDetail(scope, caseId);
    return {
      subtitle: detail.stock,
      location: locationHolding(scope, detail.unitId),
      facts: detail.facts,
      summaries: [await stepsTable(scope, detail)],
    };
  },

  async rows(scope, query) {
    const { lines } = await lossCaseDetail(scope, query.caseId);
    const rows = lines.map(({ event, ...line }) => {
      const { id, itemId, drugName, concentration, note, fromStaffName: holder } = event;
      const schedule = SCHEDULE_LABELS[event.schedule];
      return {
        ...line,
        ...signaturesOf(event),
        id,
        itemId,
        drugName,
        concentration,
        schedule,
        holder,
        note,
      };
    });
    return pageOfList(rows, query);
  },
});

import {
  type RangeQuery,
  rangeQuery,
  type ReportRow,
  type ReportTable,
} from '@vialtrail/core/contract/reports';
import type { ReviewedPerson } from '@vialtrail/core/contract/review';
import { rangeText } from '@vialtrail/core/records/ranges';
import { isRaised, MEASURES } from '@vialtrail/core/review/measures';
import { wholeMonths } from '@vialtrail/core/review/months';
import {
  MEASURE_WORDS,
  rateText,
  READING_LABELS,
  REVIEW_CAUTION,
  sampleText,
} from '@vialtrail/core/review/words';
import { dateIn } from '@vialtrail/core/time';
import { ROLE_LABELS } from '@vialtrail/core/words/labels';
import { numberText } from '@vialtrail/core/words/quantities';

import { column } from '../reports/machinery/columns';
import type { Report } from '../reports/machinery/definition';
import { pageOfList } from '../reports/machinery/pageOfList';
import { namesOf, type Scope } from '../reports/machinery/scope';
import type { Clock } from '../services';

import type { RecentReviews } from './recentReviews';

const MEASURE_COLUMNS = MEASURES.flatMap((measure) => {
  const { label } = MEASURE_WORDS[measure];
  return [
    column.tally(measure, label, { width: 120 }),
    column.number(`${measure}Of`, `${label}: out of`, { under: true, prefix: 'of ' }),
    column.text(`${measure}Peers`, `${label}: peers`, { under: true, prefix: 'peers\u00A0' }),
    column.text(`${measure}Reading`, `${label}: reading`, { under: true }),
  ];
});

function rowOf({ id, name, role, figures }: ReviewedPerson): ReportRow {
  const row: ReportRow = { id, staffId: id, name, role: ROLE_LABELS[role] };
  for (const figure of figures.filter(({ occasions }) => occasions > 0)) {
    const { measure, comparison } = figure;
    row[measure] = figure.hits;
    row[`${measure}Of`] = figure.occasions;
    row[`${measure}Peers`] = comparison && rateText(comparison.peerRate);
    row[`${measure}Reading`] = isRaised(figure) ? READING_LABELS[figure.reading] : null;
  }
  return row;
}

async function standingOut(scope: Scope, people: ReviewedPerson[]): Promise<ReportTable> {
  const figures = people.flatMap(({ id, name, figures }) =>
    figures
      .filter(({ reading }) => reading === 'standsOut')
      .map((figure) => ({ ...figure, id, name })),
  );
  const names = await namesOf(
    scope,
    figures.map(({ witnessId }) => witnessId),
  );
  return {
    title: READING_LABELS.standsOut,
    note: REVIEW_CAUTION,
    columns: [
      column.text('name', 'Person', { width: 180 }),
      column.text('measure', 'Measure', { width: 200 }),
      column.text('witness', 'Witness', { under: true, prefix: 'With ' }),
      column.text('sample', 'How often', { width: 260 }),
      column.text('rate', 'Their rate', { width: 90 }),
      column.text('peerRate', 'Peers’ rate', { width: 90 }),
      column.number('peers', 'Peers'),
    ],
    rows: figures.map(({ id, name, measure, witnessId, hits, occasions, comparison }) => ({
      id: `${id} ${measure}`,
      name,
      measure: MEASURE_WORDS[measure].label,
      witness: witnessId && names[witnessId],
      sample: sampleText({ measure, hits, occasions }),
      rate: rateText(hits / occasions),
      peerRate: comparison && rateText(comparison.peerRate),
      peers: comparison?.peers,
    })),
  };
}

export function diversionReport(reviews: RecentReviews, clock: Clock): Report<RangeQuery> {
  return {
    path: '/reports/diversion',
    title: 'Diversion review',
    query: rangeQuery,
    table: {
      title: 'Everyone',
      note: 'Each figure counts signed actions, out of those in which it could have happened. It accuses nobody.',
      empty: 'Nobody signed anything in these months',
      columns: [
        column.text('name', 'Person', { width: 170 }),
        column.text('role', 'Role', { under: true }),
        ...MEASURE_COLUMNS,
      ],
    },

    async summary(scope, query) {
      const now = clock.now();
      const people = await reviews.fresh({ ...scope, now }, query);
      const flagged = people.filter(({ reading }) => reading === 'standsOut');
      const { from, to } = wholeMonths(query);
      const today = dateIn(scope.company.timeZone, now);
      return {
        subtitle: rangeText({ from, to: from <= today && today < to ? today : to }),
        facts: [
          { label: 'People', value: numberText(people.length) },
          { label: READING_LABELS.standsOut, value: numberText(flagged.length) },
        ],
        summaries: [await standingOut(scope, flagged)],
      };
    },

    async rows(scope, query) {
      const page = pageOfList(await reviews.latest({ ...scope, now: clock.now() }, query), query);
      return { ...page, rows: page.rows.map(rowOf) };
    },
  };
}

import { rangeQuery } from '@vialtrail/core/contract/reports';
import { datesOf, rangeText } from '@vialtrail/core/records/ranges';
import { groupBy } from '@vialtrail/core/stock/balances';

import { chartOverTime } from '../machinery/charts';
import { column } from '../machinery/columns';
import { defineReport } from '../machinery/definition';
import { pageOfList } from '../machinery/pageOfList';
import {
  FIGURE_COLUMNS,
  figuresOf,
  linesOfRange,
  totalsOfRange,
  UNIT_FIGURES,
} from '../totals/dayLines';

export const REMAINDERS_COLUMN = column.text('remainders', 'Remainders', {
  under: true,
  prefix: 'Remainders: ',
});

export const dailyUsage = defineReport({
  path: '/reports/daily',
  title: 'Daily usage, loss and expiry',
  query: rangeQuery,
  table: {
    title: 'Day by day',
    note: 'In whole units. What was left in an opened unit is listed as a remainder.',
    empty: 'No days in this range',
    columns: [
      column.date('date', 'Date', { width: 220 }),
      column.text('drug', 'Drug', { under: true, csvBlank: 'All drugs' }),
      REMAINDERS_COLUMN,
      ...FIGURE_COLUMNS,
    ],
  },

  async summary(scope, range) {
    const { facts, groups } = await totalsOfRange(scope, range, 'date');
    const days = groups.map((day) => ({ ...day, date: day.key }));
    return {
      subtitle: rangeText(range),
      facts,
      chart: chartOverTime('Units', UNIT_FIGURES, range, days),
    };
  },

  async rows(scope, query) {
    const { rows: days, next } = pageOfList(
      datesOf(query).map((id) => ({ id })),
      query,
    );
    const range = { from: days[0]?.id ?? query.from, to: days.at(-1)?.id ?? query.to };
    const linesOn = groupBy(await linesOfRange(scope, range), (line) => line.date);
    const rows = days.map(({ id }) => {
      const lines = linesOn.get(id) ?? [];
      return { id, date: id, strong: lines.length > 0, ...figuresOf(lines), lines };
    });
    return { rows, next };
  },
});

import type { Page } from '@vialtrail/core/contract/common';
import { type RecordQuery, recordQuery, type ReportRow } from '@vialtrail/core/contract/reports';
import { SCHEDULE_LABELS } from '@vialtrail/core/words/labels';
import { dotted } from '@vialtrail/core/words/phrases';

import { column } from '../reports/machinery/columns';
import { defineReport } from '../reports/machinery/definition';
import { foreignCursor } from '../reports/machinery/pageOfList';
import type { Scope } from '../reports/machinery/scope';

import { type Balance, balancesOf } from './balances';
import { pageOfMovements } from './movements';
import { formText } from './particulars';
import { reconcile, RECONCILIATION_TABLE } from './reconciliation';
import { recordHeading } from './registration';

/** Where a page starts: at one of a drug's three parts, with the balance so far. */
interface Bookmark {
  drugId: string;
  part: 'opening' | 'movements' | 'closing';
  balance: number;
  /** Among the movements. */
  cursor?: string;
}

function writeBookmark({ drugId, part, balance, cursor }: Bookmark): string {
  return [drugId, part, balance, cursor].join('.');
}

function readBookmark(text: string): Bookmark {
  const [drugId = '', part, balance, cursor] = text.split('.');
  const isPart = part === 'opening' || part === 'movements' || part === 'closing';
  if (!isPart || !Number.isSafeInteger(Number(balance))) throw foreignCursor();
  return { drugId, part, balance: Number(balance), cursor };
}

function startOf(section: Balance | undefined): Bookmark | undefined {
  return section && { drugId: section.drugId, part: 'opening', balance: section.opening };
}

async function pageOfRegister(scope: Scope, query: RecordQuery): Promise<Page<ReportRow>> {
  const sections = await balancesOf(scope, query);
  const rows: ReportRow[] = [];
  let place = query.cursor ? readBookmark(query.cursor) : startOf(sections[0]);

  while (place && rows.length < query.limit) {
    const { drugId, part, cursor }: Bookmark = place;
    let { balance }: Bookmark = place;
    const index = sections.findIndex((section) => section.drugId === drugId);
    const { drug, schedule } = sections[index] ?? {};
    if (!schedule) throw foreignCursor();
    const product = { drugId, drug, schedule, form: formText(scope.drug(drugId)) };
    const total = { ...product, id: `${drugId} ${part}`, strong: true, balance };

    if (part === 'opening') {
      rows.push({
        ...total,
        what: 'Opening balance',
        heading: dotted(drug, product.form, SCHEDULE_LABELS[schedule]),
      });
      place = { drugId, part: 'movements', balance };
    } else if (part === 'movements') {
      const page = await pageOfMovements(
        scope,
        { ...query, cursor, limit: query.limit - rows.length },
        drugId,
      );
      for (const { row, change } of page.rows) {
        balance += change;
        rows.push({ balance, ...product, ...row });
      }
      place = {
        drugId,
        part: page.next ? 'movements' : 'closing',
        balance,
        cursor: page.next ?? undefined,
      };
    } else {
      rows.push({ ...total, what: 'Closing balance' });
      place = startOf(sections[index + 1]);
    }
  }
  return { rows, next: place ? writeBookmark(place) : null };
}

export const register = defineReport({
  path: '/records/register',
  title: 'Controlled substance register',
  query: recordQuery,
  federal: { sections: ['1304.04', '1304.22'] },
  table: {
    title: 'Movements',
    empty: 'No stock of these schedules was held in this range',
    columns: [
      column.text('drug', 'Drug', { csvOnly: true }),
      column.text('form', 'Form', { csvOnly: true }),
      column.text('schedule', 'Schedule', { csvOnly: true }),
      column.time('at', 'When'),
      column.text('what', 'Movement', { width: 210 }),
      column.text('party', 'Other party', { under: true }),
      column.text('partyAddress', 'Their address', { under: true }),
      column.text('partyNumber', 'Their DEA number', { under: true, prefix: 'DEA ' }),
      column.text('orderNo', 'Order number', { under: true, prefix: 'Order ' }),
      column.text('reference', 'Reference', { under: true, prefix: 'Ref. ' }),
      column.text('details', 'Details', { under: true }),
      column.text('lotNo', 'Lot', { under: true, prefix: 'Lot ' }),
      column.text('bagSeal', 'Seal', { csvOnly: true }),
      column.text('actor', 'Signed by'),
      column.text('unit', 'Unit', { under: true }),
      column.text('witness', 'Witness', { under: true, prefix: 'With ' }),
      column.number('unitsIn', 'In', { width: 60 }),
      column.number('unitsOut', 'Out', { width: 60 }),
      column.number('balance', 'Balance', { width: 80 }),
    ],
  },
  summary: async (scope, query) => ({
    ...recordHeading(scope, query),
    summaries: [{ ...RECONCILIATION_TABLE, rows: await reconcile(scope, query) }],
  }),
  rows: pageOfRegister,
});

import { recordQuery } from '@vialtrail/core/contract/reports';
import { getSigningUnit } from '@vialtrail/core/custody/holders';
import { DISPOSAL_METHOD_LABELS } from '@vialtrail/core/words/labels';

import { entryBasics, pageOfEntries } from '../reports/eventRows';
import { column } from '../reports/machinery/columns';
import { defineReport } from '../reports/machinery/definition';

import { containerText, loadVendorParties, ndcOf } from './particulars';
import { eventsInRecord, recordHeading } from './registration';
import { SIGNATURE_COLUMNS, signaturesOf } from './signatures';

export const destructionRecord = defineReport({
  path: '/records/destruction',
  title: 'Destruction record',
  query: recordQuery,
  federal: { sections: ['1304.21(e)', '1317.95'] },
  table: {
    title: 'Stock destroyed or sent away',
    empty: 'No stock of these schedules was disposed of in this range',
    columns: [
      column.time('at', 'Date'),
      column.text('drug', 'Drug and strength', { width: 180 }),
      column.text('container', 'Form', { under: true }),
      column.text('ndc', 'NDC', { under: true, prefix: 'NDC ' }),
      column.text('lotNo', 'Lot', { under: true, prefix: 'Lot ' }),
      column.text('bagSeal', 'Seal', { csvOnly: true }),
      column.number('qty', 'Quantity', { width: 84 }),
      column.text('method', 'Method', { width: 150 }),
      column.text('manner', 'Manner', { under: true }),
      column.text('note', 'Reason', { under: true }),
      column.text('place', 'Place or recipient', { width: 170, collapsedPrefix: '' }),
      column.text('partyAddress', 'Their address', { under: true }),
      column.text('partyNumber', 'Their DEA number', { under: true, prefix: 'DEA ' }),
      column.text('orderNo', 'Order number', { under: true, prefix: 'Order ' }),
      ...SIGNATURE_COLUMNS,
    ],
  },
  summary: async (scope, query) => recordHeading(scope, query),

  async rows(scope, query) {
    const page = await pageOfEntries(scope, query, eventsInRecord(scope, query, 'disposed'));
    const getVendorParty = await loadVendorParties(scope);
    const rows = page.rows.map((entry) => {
      const { event, item } = entry;
      const { method, manner, place, orderNo } = event.details;
      const drug = scope.drug(event.drugId);
      const recipient = getVendorParty(event.details);
      return entryBasics(entry, {
        container: containerText(drug, item.gtin),
        ndc: ndcOf(drug, item.gtin) ?? 'not on file',
        qty: event.qty,
        method: method && DISPOSAL_METHOD_LABELS[method],
        manner,
        place: [recipient?.party, place].filter(Boolean).join(', ') || getSigningUnit(event).name,
        orderNo,
        ...signaturesOf(event),
        ...recipient,
      });
    });
    return { ...page, rows };
  },
});

import type { CustodyEvent } from '@vialtrail/core/contract/events';
import { itemRecordQuery } from '@vialtrail/core/contract/reports';
import { dateText } from '@vialtrail/core/words/dates';
import {
  DISPOSAL_METHOD_LABELS,
  ITEM_STATE_LABELS,
  ORDER_TYPE_LABELS,
  SCHEDULE_LABELS,
} from '@vialtrail/core/words/labels';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { amountText, numberText, quantityText } from '@vialtrail/core/words/quantities';
import { and, eq } from 'drizzle-orm';

import { hideLeaversInEvents } from '../custody/leavers';
import { events } from '../custody/tables';
import { found } from '../http/errors';
import { entryRow, pageOfEntries } from '../reports/eventRows';
import { column } from '../reports/machinery/columns';
import { defineReport } from '../reports/machinery/definition';
import { namesOf } from '../reports/machinery/scope';
import { items } from '../stock/tables';

import { containerText, loadVendorParties, ndcOf } from './particulars';
import { locationHolding } from './registration';
import { signaturesOf } from './signatures';

const PRINTED_HASH_LENGTH = 12;

function paperworkText(event: CustodyEvent): string {
  const { details } = event;
  const { lotNo, previousLotNo, expiry, previousExpiry, firstCountedQty } = details;
  const was = (before: string | undefined): string => (before ? `, was ${before}` : '');
  return dotted(
    details.scannedSeal && `Seal read ${details.scannedSeal}`,
    event.seq === 1 && `Sealed or labeled ${details.newSeal}`,
    firstCountedQty !== undefined && `First counted ${numberText(firstCountedQty)}`,
    lotNo && `Lot ${lotNo}${was(previousLotNo)}`,
    expiry && `Expires ${dateText(expiry)}${was(previousExpiry && dateText(previousExpiry))}`,
    event.type === 'amended' && event.amount !== null && `${amountText(event.amount, event)} given`,
    details.orderNo && `Order ${details.orderNo}`,
    details.patientRef && `Patient ${details.patientRef}`,
    details.authorisedBy && `Authorized by ${details.authorisedBy}`,
    details.orderType && ORDER_TYPE_LABELS[details.orderType],
    details.method && DISPOSAL_METHOD_LABELS[details.method],
    details.manner,
    details.place,
  );
}

export const itemRecord = defineReport({
  path: '/records/item',
  title: 'Custody record',
  query: itemRecordQuery,
  federal: { sections: [] },
  table: {
    title: 'Chain of custody',
    note: 'In the order in which the entries reached the server. Each hash covers its entry, its pictures and the entry before it.',
    empty: 'Nothing is recorded for this item',
    columns: [
      column.number('seq', 'No.', { width: 44 }),
      column.time('at', 'When', { width: 130 }),
      column.text('shortHash', 'Start of hash', { under: true }),
      column.text('what', 'Entry', { width: 250 }),
      column.text('unit', 'Unit', { under: true }),
      column.text('note', 'Note', { under: true }),
      column.text('paperwork', 'Details', { under: true }),
      column.text('remarks', 'Remarks', { under: true }),
      column.number('balance', 'Left', { width: 56 }),
      column.text('actor', 'Signed by', { width: 250 }),
      column.text('actorStatement', 'What they attested', { under: true }),
      column.picture('actorPhotoUrl', 'Signer’s photo', { under: true }),
      column.picture('signatureUrl', 'Signature', { under: true }),
      column.text('witness', 'Second signer', { width: 250 }),
      column.text('witnessStatement', 'What the second signer attested', { under: true }),
      column.picture('witnessPhotoUrl', 'Second signer’s photo', { under: true }),
      column.picture('witnessSignatureUrl', 'Second signature', { under: true }),
      column.picture('photoUrl', 'Photo', { width: 90 }),
      column.time('recordedAt', 'Reached the server', { csvOnly: true }),
      column.text('hash', 'Hash', { csvOnly: true }),
    ],
  },

  async summary(scope, { itemId }) {
    const item = found(
      await scope.db
        .select()
        .from(items)
        .where(and(eq(items.id, itemId), eq(items.companyId, scope.company.id))),
      'item',
    );
    const drug = scope.drug(item.drugId);
    const names = await namesOf(scope, [item.unitId, item.custodianId]);
    const getVendorParty = await loadVendorParties(scope);
    const facts = {
      Drug: dotted(SCHEDULE_LABELS[drug.schedule], containerText(drug, item.gtin)),
      NDC: ndcOf(drug, item.gtin),
      Lot: item.lotNo,
      Expires: dateText(item.expiry),
      Vendor: item.vendorId && getVendorParty({ vendorId: item.vendorId })?.party,
      State: dotted(ITEM_STATE_LABELS[item.state], quantityText(item.qtyUnits, drug.form)),
      'Last held by': `${names[item.custodianId]} at ${names[item.unitId]}`,
    };
    return {
      subtitle: dotted(drugLabel(drug), item.bagSeal),
      location: locationHolding(scope, item.unitId),
      facts: Object.entries(facts).flatMap(([label, value]) => (value ? { label, value } : [])),
    };
  },

  async rows(scope, query) {
    const page = await pageOfEntries(scope, query, eq(events.itemId, query.itemId), 'chain');
    // An export has restored deleted users' names, so its statements stay as they were signed.
    const shownEvents = await hideLeaversInEvents(
      scope.db,
      page.rows.map((entry) => entry.event),
    );
    const rows = page.rows.map((entry, index) => {
      const { seq, hash, photoUrl, actorPhotoUrl, witnessPhotoUrl } = entry.event;
      const { actorStatement, witnessStatement } = shownEvents[index] ?? {};
      return entryRow(entry, {
        paperwork: paperworkText(entry.event),
        ...signaturesOf(entry.event),
        seq,
        hash,
        shortHash: hash.slice(0, PRINTED_HASH_LENGTH),
        photoUrl,
        actorPhotoUrl,
        actorStatement,
        witnessPhotoUrl,
        witnessStatement,
      });
    });
    return { ...page, rows };
  },
});

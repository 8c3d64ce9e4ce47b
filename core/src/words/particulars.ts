import type { Policy } from '../contract/company';
import type { CustodyEvent } from '../contract/events';

import { dateText } from './dates';
import {
  DISPOSAL_METHOD_LABELS,
  ORDER_TYPE_LABELS,
  paperworkLabels,
  RECEIPT_SOURCE_LABELS,
} from './labels';
import { dotted } from './phrases';
import { numberText, quantityText } from './quantities';

function describeRecount({
  countedQty,
  details: { firstCountedQty },
}: CustodyEvent): string | null {
  if (firstCountedQty === undefined) return null;
  return firstCountedQty === countedQty
    ? 'Counted twice'
    : `First counted ${numberText(firstCountedQty)}`;
}

/** All else that an event records, for the line under its headline and byline. */
export function eventParticulars(
  event: CustodyEvent,
  words: Policy['words'],
  vendorName?: string,
): string {
  const { details, form, type } = event;
  const labels = paperworkLabels(words);
  const paperwork = (['reference', 'orderNo', 'patientRef', 'authorisedBy'] as const).map(
    (field) => details[field] && `${labels[field]} ${details[field]}`,
  );
  return dotted(
    details.source && details.source !== 'vendor' && RECEIPT_SOURCE_LABELS[details.source],
    details.method && DISPOSAL_METHOD_LABELS[details.method],
    vendorName && `${type === 'received' ? 'From' : 'To'} ${vendorName}`,
    event.amount !== null && event.qty > 0 && `From ${quantityText(event.qty, form)}`,
    type === 'amended' &&
      event.amount !== null &&
      `${labels.amount} ${numberText(event.amount)} ${event.amountUnit}`,
    ...paperwork,
    details.orderType && ORDER_TYPE_LABELS[details.orderType],
    details.fillNo !== undefined && `Fill ${details.fillNo}`,
    details.shortBy !== undefined && `${quantityText(details.shortBy, form)} did not come`,
    details.manner,
    details.place,
    details.previousSeal && `Was seal ${details.previousSeal}`,
    event.flags.includes('seal_mismatch') &&
      details.scannedSeal &&
      `Found seal ${details.scannedSeal}`,
    details.suspectTampering && 'Tampering suspected',
    details.previousLotNo && `Lot ${details.previousLotNo} corrected to ${details.lotNo}`,
    details.previousExpiry &&
      details.expiry &&
      `Expiry ${dateText(details.previousExpiry)} corrected to ${dateText(details.expiry)}`,
    describeRecount(event),
    type === 'resolved' &&
      event.delta !== 0 &&
      `Record changed from ${numberText(event.balance - event.delta)} to ${numberText(event.balance)}`,
  );
}

import type { EntryOf } from '../../contract/actions';
import type { Hearing } from '../hearing';
import { refuse } from '../refusals';

import { itemInHand, record, takeUnits } from './steps';
import { getVendorDetails } from './vendors';

export function writeOff(hearing: Hearing, entry: EntryOf<'wasted' | 'broken' | 'lost'>): void {
  if (entry.qty === 0) refuse('quantity_required', { itemId: entry.itemId });
  const item = itemInHand(hearing, entry);
  record(hearing, entry, item, {
    ...takeUnits(hearing, item, entry.qty),
    ifEmptied: entry.type,
    details: { manner: 'manner' in entry ? entry.manner : undefined },
  });
}

export function confirmExpiry(hearing: Hearing, entry: EntryOf<'expired'>): void {
  const item = itemInHand(hearing, entry);
  // Applied after review, a second confirmation must not count the same units again.
  const qty = item.confirmedExpired ? 0 : item.qtyUnits;
  item.confirmedExpired = true;
  record(hearing, entry, item, { qty });
}

export function dispose(hearing: Hearing, entry: EntryOf<'disposed'>): void {
  const { itemId, method, vendorId = null, orderNo, manner, place } = entry;
  const vendorDetails = getVendorDetails(hearing, vendorId);
  if (!vendorId && method !== 'destroyed') refuse('vendor_required', { itemId });
  const item = itemInHand(hearing, entry);
  record(hearing, entry, item, {
    ...takeUnits(hearing, item, entry.qty),
    ifEmptied: 'disposed',
    details: { method, orderNo, manner, place, ...vendorDetails },
  });
}

import type { EntryOf } from '../../contract/actions';
import type { Hearing } from '../hearing';
import { found, refuse } from '../refusals';

import { itemInHand, record, takeUnits } from './steps';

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
  const { itemId, method, vendorId, orderNo, manner, place } = entry;
  if (vendorId) found(hearing.facts.vendors.get(vendorId), 'vendor');
  else if (method !== 'destroyed') refuse('vendor_required', { itemId });
  const item = itemInHand(hearing, entry);
  record(hearing, entry, item, {
    ...takeUnits(hearing, item, entry.qty),
    ifEmptied: 'disposed',
    details: { method, vendorId, orderNo, manner, place },
  });
}

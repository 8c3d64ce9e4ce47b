import type { EntryOf } from '../../contract/actions';
import type { Item } from '../../contract/stock';
import type { Hearing } from '../hearing';
import { refuse } from '../refusals';
import { ownLabel } from '../seals';

import { claimSeal, isSealUsed, usedSealMessage } from './sealing';
import { checkReach, getHolderAtSigning, itemInHand, record, takeUnits } from './steps';
import { checkDestination } from './transfers';
import { getVendorDetails } from './vendors';

type Origin = Pick<
  Item,
  | 'id'
  | 'drugId'
  | 'vendorId'
  | 'gtin'
  | 'lotNo'
  | 'expiry'
  | 'bagSeal'
  | 'unsealed'
  | 'unitId'
  | 'custodianId'
  | 'confirmedExpired'
>;

/** An item that is still empty: its first event brings the `qty` in. */
function startItem(hearing: Hearing, origin: Origin, qty: number): Item {
  const { facts, draft, signing } = hearing;
  if (facts.items.get(origin.id) ?? draft.items.get(origin.id))
    refuse('id_in_use', { itemId: origin.id });
  const item: Item = {
    ...origin,
    bagSeal: claimSeal(hearing, origin.id, origin.bagSeal),
    qtyUnits: 0,
    state: 'in_stock',
    kitId: null,
    releasedAt: null,
    toUnitId: null,
    toStaffId: null,
    endedAs: null,
    openDiscrepancies: 0,
    lastCountedQty: qty,
    lastCountedAt: signing.effectiveAt,
    lastGoodCountAt: signing.effectiveAt,
    correctedAt: null,
    writtenOff: 0,
    receivedAt: signing.effectiveAt,
    eventCount: 0,
  };
  draft.items.set(item.id, item);
  return item;
}

export function receive(hearing: Hearing, entry: EntryOf<'received'>): void {
  const { itemId, drugId, lotNo, expiry, qty, toUnitId, toStaffId, vendorId = null } = entry;
  const { source = 'vendor', gtin, orderNo, shortBy, reference, unsealed = false } = entry;
  const vendorDetails = getVendorDetails(hearing, vendorId);
  if (!vendorId && (source === 'vendor' || source === 'hospital_restock'))
    refuse('vendor_required', { itemId });
  checkDestination(hearing, itemId, toUnitId, toStaffId);
  checkReach(hearing, itemId, hearing.concerns(toStaffId, toUnitId));

  // The stock is on the shelf already, so it goes on the book even if its seal cannot.
  const relabelled = hearing.delayed && isSealUsed(hearing, entry.bagSeal);
  const bagSeal = relabelled ? ownLabel(itemId) : entry.bagSeal;
  const holder = { unitId: toUnitId, custodianId: toStaffId };
  const item = startItem(
    hearing,
    {
      id: itemId,
      drugId,
      vendorId,
      gtin: gtin ?? null,
      lotNo,
      expiry,
      bagSeal,
      unsealed,
      confirmedExpired: false,
      ...holder,
    },
    qty,
  );
  const event = record(hearing, entry, item, {
    qty,
    delta: qty,
    toUnitId,
    toStaffId,
    details: {
      source,
      gtin,
      orderNo,
      shortBy,
      reference,
      lotNo,
      expiry,
      newSeal: item.bagSeal,
      scannedSeal: relabelled ? entry.bagSeal : undefined,
      ...vendorDetails,
    },
    flags: { short_delivery: shortBy },
  });
  if (relabelled)
    hearing.doubts.set(itemId, { kind: 'receipt', event, reason: usedSealMessage(entry.bagSeal) });
}

export function split(hearing: Hearing, entry: EntryOf<'split'>): void {
  const { qty, newItemId } = entry;
  const source = itemInHand(hearing, entry);
  if (qty === source.qtyUnits) hearing.object('split_takes_all', source.id);
  record(hearing, entry, source, {
    ...takeUnits(hearing, source, qty),
    details: { linkedItemId: newItemId },
  });

  const part = startItem(
    hearing,
    {
      ...source,
      ...getHolderAtSigning(hearing, entry, source),
      id: newItemId,
      bagSeal: entry.newSeal,
      unsealed: entry.unsealed ?? source.unsealed,
    },
    qty,
  );
  hearing.draft.append(part, hearing.signing, {
    id: newItemId,
    type: 'split',
    qty,
    delta: qty,
    toUnitId: part.unitId,
    toStaffId: part.custodianId,
    note: entry.note,
    details: {
      linkedItemId: source.id,
      lotNo: part.lotNo,
      expiry: part.expiry,
      newSeal: part.bagSeal,
    },
    flags: [...hearing.flags],
  });
}

import type { Entry } from '@vialtrail/core/contract/actions';
import { ownLabel } from '@vialtrail/core/custody/seals';
import type { ReceiptSource } from '@vialtrail/core/vocabulary';

import { numberRange } from './numberRange';

export interface Lot {
  drugId: string | null;
  gtin: string | null;
  packCount: number | null;
  lotNo: string;
  expiry: string;
}

/** What becomes one item. Without a seal it gets a label of ours. */
export interface Bag {
  key: string;
  qty: number | null;
  seal?: string;
  typed?: boolean;
}

export interface Packing {
  way: 'sealed' | 'numbered' | 'unsealed';
  sealed: Bag[];
  unsealed: Bag[];
  firstNo: string;
  lastNo: string;
}

export interface Delivery {
  source: ReceiptSource;
  vendorId: string | null;
  orderNo: string;
  ordered: number | null;
  reference: string;
  toUnitId: string | null;
  toStaffId: string;
}

export function bagsOf(packing: Packing): Bag[] {
  if (packing.way !== 'numbered') return packing[packing.way];
  const { numbers } = numberRange(packing.firstNo, packing.lastNo);
  return numbers.map((seal) => ({ key: seal, seal, qty: 1 }));
}

export const totalOf = (bags: Bag[]): number => bags.reduce((sum, { qty }) => sum + (qty ?? 0), 0);

export const hasSupplier = (source: ReceiptSource): boolean =>
  source === 'vendor' || source === 'hospital_restock';

export function shortfallOf({ source, ordered }: Delivery, received: number): number {
  return source === 'vendor' ? Math.max(0, (ordered ?? 0) - received) : 0;
}

export function receiptEntries(
  { drugId, gtin, lotNo, expiry }: Lot,
  packing: Packing,
  delivery: Delivery,
  idFor: (key: string) => string,
): Entry[] {
  const { source, vendorId, orderNo, reference, toUnitId, toStaffId } = delivery;
  if (!drugId || !toUnitId) return [];
  const bags = bagsOf(packing);
  const shortBy = shortfallOf(delivery, totalOf(bags));

  return bags.map(({ key, qty, seal, typed }, index) => ({
    type: 'received',
    itemId: idFor(`bag ${key}`),
    drugId,
    gtin: gtin ?? undefined,
    lotNo: lotNo.trim(),
    expiry,
    bagSeal: seal ?? ownLabel(idFor(`bag ${key}`)),
    sealTyped: typed,
    unsealed: packing.way !== 'sealed',
    qty: qty ?? 0,
    toUnitId,
    toStaffId,
    source,
    vendorId: hasSupplier(source) ? vendorId : null,
    orderNo: (hasSupplier(source) && orderNo.trim()) || undefined,
    reference: (source === 'return_to_stock' && reference.trim()) || undefined,
    // The order came short once, however many bags it fills.
    shortBy: (index === 0 && shortBy) || undefined,
  }));
}

import type { Entry } from '@vialtrail/core/contract/actions';
import type { Drug } from '@vialtrail/core/contract/directory';
import type { Item } from '@vialtrail/core/contract/stock';
import { isOwnLabel, ownLabel } from '@vialtrail/core/custody/seals';
import { LIMITS } from '@vialtrail/core/limits';
import type { ReceiptSource } from '@vialtrail/core/vocabulary';
import { dateText } from '@vialtrail/core/words/dates';
import { naturalOrder } from '@vialtrail/core/words/search';

import { numberAfter, numberRange } from './numberRange';

export interface Lot {
  drugId: string | null;
  gtin: string | null;
  packCount: number | null;
  lotNo: string;
  expiry: string;
}

export const UNKNOWN_LOT: Lot = {
  drugId: null,
  gtin: null,
  packCount: null,
  lotNo: '',
  expiry: '',
};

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

/** One lot on a receipt, with the items that it becomes. */
export interface ReceiptLine {
  key: string;
  drug: Drug;
  lot: Lot;
  packing: Packing;
}

/** The fields that all lines of a receipt share. */
export interface Delivery {
  source: ReceiptSource;
  vendorId: string | null;
  orderNo: string;
  /** By drug id, because one order line can arrive as several lots. */
  orderedQty: Record<string, number | null>;
  reference: string;
  fillDate: string;
  toUnitId: string | null;
  toStaffId: string;
}

export function getBags(packing: Packing): Bag[] {
  if (packing.way !== 'numbered') return packing[packing.way];
  const { numbers } = numberRange(packing.firstNo, packing.lastNo);
  return numbers.map((seal) => ({ key: seal, seal, qty: 1 }));
}

export function getTotalQty(packing: Packing): number {
  return getBags(packing).reduce((sum, { qty }) => sum + (qty ?? 0), 0);
}

export function getDistinctDrugs(lines: ReceiptLine[]): Drug[] {
  return [...new Map(lines.map(({ drug }) => [drug.id, drug])).values()];
}

/** The number after the drug's highest control number in `items` and `lines`. Empty if it has none. */
export function suggestFirstNumber(
  drugId: string,
  items: Iterable<Item>,
  lines: ReceiptLine[],
): string {
  const numbersOnHand = [...items]
    .filter((item) => item.drugId === drugId && item.unsealed && !isOwnLabel(item.bagSeal))
    .map(({ bagSeal }) => bagSeal);
  const numbersOnReceipt = lines
    .filter(({ drug, packing }) => drug.id === drugId && packing.way === 'numbered')
    .flatMap(({ packing }) => numberRange(packing.firstNo, packing.lastNo).numbers);
  const highest = [...numbersOnHand, ...numbersOnReceipt].sort(naturalOrder).at(-1);
  return numberAfter(highest ?? '', 1);
}

export const hasSupplier = (source: ReceiptSource): boolean =>
  source === 'vendor' || source === 'hospital_restock';

export function isValidOrderedQty(qty: number | null = null): boolean {
  return qty === null || (qty > 0 && qty <= LIMITS.quantity);
}

/** The units of `drugId` that were ordered and are on none of `lines`. */
export function getShortfall(lines: ReceiptLine[], delivery: Delivery, drugId: string): number {
  if (delivery.source !== 'vendor') return 0;
  const receivedQty = lines
    .filter(({ drug }) => drug.id === drugId)
    .reduce((sum, { packing }) => sum + getTotalQty(packing), 0);
  return Math.max(0, (delivery.orderedQty[drugId] ?? 0) - receivedQty);
}

export function buildReceiptEntries(
  lines: ReceiptLine[],
  delivery: Delivery,
  idFor: (key: string) => string,
): Entry[] {
  const { source, vendorId, orderNo, reference, fillDate, toUnitId, toStaffId } = delivery;
  if (!toUnitId) return [];
  const isReturn = source === 'return_to_stock';

  return lines.flatMap((line) => {
    const { drug, lot, packing } = line;
    // A drug's shortfall is recorded once, on its first entry.
    const isFirstOfDrug = line === lines.find((other) => other.drug.id === drug.id);
    const shortBy = isFirstOfDrug ? getShortfall(lines, delivery, drug.id) : 0;

    return getBags(packing).map(({ key, qty, seal, typed }, index): Entry => {
      const itemId = idFor(`line ${line.key} bag ${key}`);
      return {
        type: 'received',
        itemId,
        drugId: drug.id,
        gtin: lot.gtin ?? undefined,
        lotNo: lot.lotNo.trim(),
        expiry: lot.expiry,
        bagSeal: seal ?? ownLabel(itemId),
        sealTyped: typed,
        unsealed: packing.way !== 'sealed',
        qty: qty ?? 0,
        toUnitId,
        toStaffId,
        source,
        vendorId: hasSupplier(source) ? vendorId : null,
        orderNo: (hasSupplier(source) && orderNo.trim()) || undefined,
        reference: (isReturn && reference.trim()) || undefined,
        note: isReturn && fillDate ? `Filled ${dateText(fillDate)}` : undefined,
        shortBy: (index === 0 && shortBy) || undefined,
      };
    });
  });
}

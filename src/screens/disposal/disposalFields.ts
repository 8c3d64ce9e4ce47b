import type { Entry } from '@vialtrail/core/contract/actions';
import type { Item } from '@vialtrail/core/contract/stock';
import type { DisposalMethod } from '@vialtrail/core/vocabulary';

import { placeOf } from '../witnessing';

export interface DisposalFields {
  method: DisposalMethod;
  vendorId: string | null;
  orderNo: string;
  manner: string;
  place: string;
  /** Of a single item. Null is all of it. */
  qty: number | null;
  note: string;
}

export function disposalEntries(items: Item[], fields: DisposalFields): Entry[] {
  const { method, vendorId, qty } = fields;
  const typed = (name: 'orderNo' | 'manner' | 'place' | 'note'): string | undefined =>
    fields[name].trim() || undefined;
  const particulars =
    method === 'destroyed'
      ? { manner: typed('manner'), place: typed('place') }
      : { vendorId: vendorId ?? undefined, orderNo: typed('orderNo') };
  return items.map((item) => ({
    type: 'disposed',
    ...placeOf(item),
    qty: qty ?? item.qtyUnits,
    method,
    note: typed('note'),
    ...particulars,
  }));
}

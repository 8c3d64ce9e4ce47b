import type { Item } from '../contract/stock';

import { groupBy, isUsable } from './balances';
import type { DrugsById } from './recalls';

export interface Want {
  drugId: string;
  qty: number;
}

export interface Picked<Line extends Want = Want> {
  want: Line;
  item: Item;
  qty: number;
  /** It takes all that is left of the item, so nothing needs splitting off. */
  whole: boolean;
}

export interface PickList<Line extends Want = Want> {
  picks: Picked<Line>[];
  /** Each want that the stock cannot meet, with the `qty` that is still lacking. */
  unmet: Line[];
}

export function byEarliestExpiry(a: Item, b: Item): number {
  if (a.expiry !== b.expiry) return a.expiry < b.expiry ? -1 : 1;
  if (a.receivedAt !== b.receivedAt) return a.receivedAt < b.receivedAt ? -1 : 1;
  return a.bagSeal < b.bagSeal ? -1 : 1;
}

/** Meets each want in turn from the loose, usable stock among `stock`, earliest expiry first. */
export function pickList<Line extends Want>(
  wants: Line[],
  stock: Iterable<Item>,
  drugs: DrugsById,
  today: string,
): PickList<Line> {
  const loose = [...stock].filter(
    (item) => !item.kitId && !item.releasedAt && isUsable(item, drugs, today),
  );
  const shelves = groupBy(
    loose.sort(byEarliestExpiry).map((item) => ({ item, left: item.qtyUnits })),
    ({ item }) => item.drugId,
  );
  const list: PickList<Line> = { picks: [], unmet: [] };
  for (const want of wants) {
    let lacking = want.qty;
    for (const source of shelves.get(want.drugId) ?? []) {
      const qty = Math.min(lacking, source.left);
      if (qty === 0) continue;
      source.left -= qty;
      lacking -= qty;
      list.picks.push({ want, item: source.item, qty, whole: source.left === 0 });
    }
    if (lacking > 0) list.unmet.push({ ...want, qty: lacking });
  }
  return list;
}

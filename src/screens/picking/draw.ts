import type { Entry } from '@vialtrail/core/contract/actions';
import type { Item } from '@vialtrail/core/contract/stock';
import { ownLabel } from '@vialtrail/core/custody/seals';
import type { Picked, Want } from '@vialtrail/core/stock/picking';

import { placeOf } from '../witnessing/logic/stock';

interface Draw<Line extends Want = Want> {
  splits: Entry[];
  /** Each pick as the item that it is once the splits are made. */
  parts: { want: Line; item: Item }[];
  /** The sealed bags that must be cut open. */
  opened: Item[];
}

/** Takes picks off the shelf, splitting wherever an item holds more than is wanted. */
export function drawPicks<Line extends Want>(
  picks: Picked<Line>[],
  idFor: (key: string) => string,
): Draw<Line> {
  const splits: Entry[] = [];
  const opened = new Set<Item>();
  const parts = picks.map(({ want, item, qty, whole }, place) => {
    if (whole) return { want, item: { ...item, qtyUnits: qty } };
    const id = idFor(`part ${place}`);
    const bagSeal = ownLabel(id);
    splits.push({
      type: 'split',
      ...placeOf(item),
      qty,
      newItemId: id,
      newSeal: bagSeal,
      unsealed: true,
    });
    if (!item.unsealed) opened.add(item);
    return { want, item: { ...item, id, bagSeal, unsealed: true, qtyUnits: qty } };
  });
  return { splits, parts, opened: [...opened] };
}

import type { Item } from '@vialtrail/core/contract/stock';
import { isOffered, type Move } from '@vialtrail/core/custody/conditions';
import { useState } from 'react';

export interface Ticks {
  /** Only items whose state allows the move. */
  ids: string[];
  isAllowed: (item: Item) => boolean;
  isTicked: (item: Item) => boolean;
  tick: (itemId: string, ticked: boolean) => void;
  tickAll: (ticked: boolean) => void;
}

/** Which of the items to act on. All start ticked. */
export function useTicks(items: Item[], move: Move): Ticks {
  const [{ usual, exceptions }, setTicks] = useState({
    usual: true,
    exceptions: {} as Partial<Record<string, boolean>>,
  });
  const isAllowed = (item: Item): boolean => isOffered(move, item);
  const isTicked = (item: Item): boolean => isAllowed(item) && (exceptions[item.id] ?? usual);
  return {
    ids: items.filter(isTicked).map(({ id }) => id),
    isAllowed,
    isTicked,
    tick: (itemId, ticked) => setTicks({ usual, exceptions: { ...exceptions, [itemId]: ticked } }),
    tickAll: (ticked) => setTicks({ usual: ticked, exceptions: {} }),
  };
}

import type { Item } from '../contract/stock';
import { sumAmounts, timesUnits } from '../custody/amounts';

export interface Draw {
  item: Item;
  qty: number;
}

export interface Drawing<Part extends Draw = Draw> {
  draws: Part[];
  /** The units that the sources do not hold. */
  lacking: number;
}

/** Takes units from each source in turn, until there are enough. */
export function drawUnits(
  qty: number,
  sources: Iterable<Item>,
  holds = (item: Item): number => item.qtyUnits,
): Drawing {
  const drawing: Drawing = { draws: [], lacking: qty };
  for (const item of sources) {
    const taken = Math.min(drawing.lacking, holds(item));
    if (taken <= 0) continue;
    drawing.draws.push({ item, qty: taken });
    drawing.lacking -= taken;
  }
  return drawing;
}

export interface DoseDraw extends Draw {
  amount?: number;
}

/**
 * Opens as few units as hold the amount, and shares the amount among their items. A `remainder`
 * that was drawn from the first source earlier is used up first.
 */
export function drawAmount(
  amount: number,
  amountPerUnit: number,
  sources: [Item, ...Item[]],
  remainder = 0,
): Drawing<DoseDraw> {
  const fresh = Math.max(0, sumAmounts(amount, -remainder));
  const nearest = Math.round(fresh / amountPerUnit);
  const units = timesUnits(amountPerUnit, nearest) < fresh ? nearest + 1 : nearest;
  const { draws, lacking } = drawUnits(units, sources);
  const [first] = sources;
  if (remainder > 0 && draws[0]?.item !== first) draws.unshift({ item: first, qty: 0 });

  let unshared = amount;
  const withShare = ({ item, qty }: Draw): DoseDraw => {
    const held = sumAmounts(timesUnits(amountPerUnit, qty), item === first ? remainder : 0);
    const share = Math.min(unshared, held);
    unshared = sumAmounts(unshared, -share);
    return { item, qty, amount: share };
  };
  return { draws: draws.map(withShare), lacking };
}

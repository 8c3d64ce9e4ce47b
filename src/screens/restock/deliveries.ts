import type { Unit } from '@vialtrail/core/contract/directory';
import type { Item } from '@vialtrail/core/contract/stock';
import type { LowUnit } from '@vialtrail/core/stock/par';
import { type PickList, pickList, type Want } from '@vialtrail/core/stock/picking';
import type { DrugsById } from '@vialtrail/core/stock/recalls';

export interface Delivery extends PickList<Want & { unit: Unit }> {
  unit: Unit;
}

/** One pick list over the same stock, shared out among the units in their order. */
export function deliveriesFor(
  low: LowUnit[],
  stock: Item[],
  drugs: DrugsById,
  today: string,
): Delivery[] {
  const wants = low.flatMap(({ unit, shortfalls }) =>
    shortfalls.map((line) => ({ ...line, unit })),
  );
  const { picks, unmet } = pickList(wants, stock, drugs, today);
  return low.map(({ unit }) => ({
    unit,
    picks: picks.filter(({ want }) => want.unit === unit),
    unmet: unmet.filter((want) => want.unit === unit),
  }));
}

import type { Par, Unit } from '../contract/directory';
import type { Item } from '../contract/stock';

import { groupBy, isUsable, unitsByDrug } from './balances';
import type { DrugsById } from './recalls';

export interface Shortfall {
  drugId: string;
  par: number;
  onHand: number;
  /** The units that would bring it to par. */
  qty: number;
}

export function shortfalls(par: Par, items: Item[], drugs: DrugsById, today: string): Shortfall[] {
  const usable = unitsByDrug(items.filter((item) => isUsable(item, drugs, today)));
  return par
    .map(({ drugId, qty }) => {
      const onHand = usable.get(drugId) ?? 0;
      return { drugId, par: qty, onHand, qty: qty - onHand };
    })
    .filter((line) => line.qty > 0);
}

export interface LowUnit {
  unit: Unit;
  shortfalls: Shortfall[];
}

/** Stock on its way counts for where it is going, so nothing is sent twice. Kits have their own par. */
export function unitsBelowPar(
  units: Iterable<Unit>,
  items: Iterable<Item>,
  drugs: DrugsById,
  today: string,
): LowUnit[] {
  const byUnit = groupBy(items, (item) => (item.kitId ? null : (item.toUnitId ?? item.unitId)));
  return [...units]
    .filter((unit) => unit.active)
    .map((unit) => ({
      unit,
      shortfalls: shortfalls(unit.par, byUnit.get(unit.id) ?? [], drugs, today),
    }))
    .filter((low) => low.shortfalls.length > 0);
}

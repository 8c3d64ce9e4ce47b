import type { Ledger } from '../../sync/ledger/ledger';

/** The id of the shelf unit that holds all stock of every drug in `drugIds`, if there is one. */
export function findShelfId(
  drugIds: string[],
  { items, units }: Pick<Ledger, 'items' | 'units'>,
): string | undefined {
  const stock = [...items.values()].filter(({ drugId }) => drugIds.includes(drugId));
  const isEveryDrugStocked = drugIds.every((id) => stock.some(({ drugId }) => drugId === id));
  const [unitId, secondUnitId] = new Set(stock.map((item) => item.unitId));
  if (!isEveryDrugStocked || !unitId || secondUnitId) return undefined;
  return units.get(unitId)?.type === 'shelf' ? unitId : undefined;
}

import type { Entry } from '@vialtrail/core/contract/actions';
import type { Dose, Item, Kit } from '@vialtrail/core/contract/stock';

interface OnItem {
  itemId: string;
  fromUnitId: string;
  fromStaffId: string;
  scannedSeal: string;
}

export function on(item: Item, kit?: Kit): OnItem {
  return {
    itemId: item.id,
    fromUnitId: item.unitId,
    fromStaffId: item.custodianId,
    scannedSeal: kit?.seal ?? item.bagSeal,
  };
}

interface Destination {
  toUnitId: string;
  toStaffId?: string;
}

export function transfers(
  type: 'transfer_out' | 'transfer_in',
  items: Item[],
  to: Destination,
  kit?: Kit,
): Entry[] {
  return items.map((item) => ({ type, ...on(item, kit), ...to, countedQty: item.qtyUnits }));
}

export function handOver(items: Item[], to: Destination, kit?: Kit): Entry[] {
  return [
    ...transfers('transfer_out', items, to, kit),
    ...transfers('transfer_in', items, to, kit),
  ];
}

export function wasteOfRemainder(dose: Pick<Dose, 'id' | 'owed'>, item: Item): Entry {
  return {
    type: 'wasted',
    ...on(item),
    qty: 0,
    doseId: dose.id,
    amount: dose.owed,
    note: 'Left over from a dose',
    manner: 'Drug disposal container',
  };
}

/** The rows in turn, round and round. */
export function inTurn<Row>(rows: readonly Row[], turn: number): Row {
  const row = rows[turn % rows.length];
  if (row === undefined) throw new Error('There is nothing to choose from');
  return row;
}

import type { CustodyEvent } from '../contract/events';
import type { Item } from '../contract/stock';

export type Holder = Pick<Item, 'unitId' | 'custodianId'>;

/** Whether `holder` is the unit and custodian that the device wrote on the entry. */
export function isHolderOnEntry(
  holder: Holder,
  entry: { fromUnitId: string; fromStaffId: string },
): boolean {
  return holder.unitId === entry.fromUnitId && holder.custodianId === entry.fromStaffId;
}

/** Where an event was signed. Its `unitId` differs if the item had moved before it was recorded. */
export function getSigningUnit(event: CustodyEvent): { id: string; name: string } {
  if (event.type === 'transfer_in' || event.fromUnitId === null) {
    return { id: event.unitId, name: event.unitName };
  }
  return { id: event.fromUnitId, name: event.fromUnitName ?? '' };
}

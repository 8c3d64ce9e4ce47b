import type { Entry, EntryOf } from '../../contract/actions';
import type { Item } from '../../contract/stock';
import type { Hearing } from '../hearing';

import { itemInHand, record } from './steps';

/** Whether the action has an entry of this type on everything in the item's kit. Objects if not. */
export function namesWholeKit(hearing: Hearing, item: Item, type: Entry['type']): boolean {
  const whole =
    !item.kitId || hearing.draft.kit(item.kitId).itemIds.every((id) => hearing.entryOn(id, type));
  if (!whole) hearing.object('kit_incomplete', item.id);
  return whole;
}

function unpack(hearing: Hearing, entry: EntryOf<'packed'>): void {
  const item = itemInHand(hearing, entry, 'unpacked');
  if (item.kitId) hearing.draft.kit(item.kitId).opened = true;
  else hearing.object('not_packed', item.id);
  record(hearing, entry, item, { details: { unpacked: true } });
  hearing.draft.leaveKit(item);
}

export function pack(hearing: Hearing, entry: EntryOf<'packed'>): void {
  if (!entry.kitId) return unpack(hearing, entry);

  const item = itemInHand(hearing, entry);
  const fromStaffId = item.custodianId;
  if (item.kitId) hearing.object('already_packed', item.id);
  hearing.draft.leaveKit(item);

  const kit = hearing.draft.kit(entry.kitId);
  // An empty box holds nothing controlled, so it is wherever it gets packed.
  if (kit.itemIds.length === 0)
    Object.assign(kit, { unitId: item.unitId, custodianId: fromStaffId });
  if (!kit.active) hearing.object('destination_inactive', item.id);
  if (kit.unitId !== item.unitId || kit.inTransit || item.releasedAt)
    hearing.object('kit_elsewhere', item.id);

  kit.itemIds = [...kit.itemIds, item.id];
  kit.opened = true;
  item.kitId = kit.id;
  item.custodianId = kit.custodianId ?? fromStaffId;
  record(hearing, entry, item, {
    fromStaffId,
    toStaffId: item.custodianId,
    flags: {
      for_absent_custodian: !hearing.signedBy(fromStaffId) || !hearing.signedBy(item.custodianId),
    },
  });
}

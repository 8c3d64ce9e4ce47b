import type { EntryOf } from '../../contract/actions';
import type { Item, Kit } from '../../contract/stock';
import type { Hearing } from '../hearing';
import { found, refuse } from '../refusals';

import { namesWholeKit } from './packing';
import { itemInHand, record } from './steps';

type Transfer = EntryOf<'transfer_out' | 'transfer_in'>;

export function checkDestination(
  hearing: Hearing,
  itemId: string,
  unitId: string | null,
  staffId: string | null,
): void {
  const { units, staff } = hearing.facts;
  const unitActive = !unitId || found(units.get(unitId), 'unit').active;
  const staffActive = !staffId || found(staff.get(staffId), 'staff member').active;
  if (!unitActive || !staffActive) hearing.object('destination_inactive', itemId);
}

/** The kit that moves with the item. If a reviewer applies a move of part of a kit, that part leaves it. */
function travellingKit(hearing: Hearing, entry: Transfer, item: Item): Kit | undefined {
  if (!namesWholeKit(hearing, item, entry.type)) hearing.draft.leaveKit(item);
  return item.kitId ? hearing.draft.kit(item.kitId) : undefined;
}

/** The receiver's device may sync first, and a reviewer then applies the release after its acceptance. */
function hasArrived(release: Transfer, { unitId, custodianId }: Item): boolean {
  const hasLeft = unitId !== release.fromUnitId || custodianId !== release.fromStaffId;
  return (
    hasLeft &&
    (release.toUnitId ?? unitId) === unitId &&
    (release.toStaffId ?? custodianId) === custodianId
  );
}

export function release(hearing: Hearing, entry: Transfer): void {
  const { itemId, fromUnitId, fromStaffId, toUnitId = null, toStaffId = null } = entry;
  const staysPut = toStaffId === fromStaffId && (toUnitId ?? fromUnitId) === fromUnitId;
  if (staysPut || (!toUnitId && !toStaffId)) refuse('destination_required', { itemId });

  const item = itemInHand(hearing, entry);
  checkDestination(hearing, itemId, toUnitId, toStaffId);
  if (!hasArrived(entry, item)) {
    const kit = travellingKit(hearing, entry, item);
    if (kit) kit.inTransit = true;
    Object.assign(item, { releasedAt: hearing.signing.effectiveAt, toUnitId, toStaffId });
  }
  record(hearing, entry, item, {
    toUnitId,
    toStaffId,
    details: { faceToFace: hearing.entryOn(itemId, 'transfer_in') && true },
  });
}

export function accept(hearing: Hearing, entry: Transfer): void {
  const { actorId, witnessId, effectiveAt } = hearing.signing;
  const item = itemInHand(hearing, entry);
  const { id: itemId, unitId: fromUnitId, custodianId: fromStaffId } = item;
  const faceToFace = hearing.entryOn(itemId, 'transfer_out') && true;

  const toStaffId = entry.toStaffId ?? item.toStaffId ?? (faceToFace ? witnessId : actorId);
  const receiver =
    hearing.signers.find((signer) => signer.id === toStaffId) ??
    refuse('custodian_must_sign', { itemId });
  const toUnitId = entry.toUnitId ?? item.toUnitId ?? receiver.unitId ?? fromUnitId;
  if (entry.toUnitId) found(hearing.facts.units.get(entry.toUnitId), 'unit');

  const asAddressed = toUnitId === item.toUnitId || receiver.id === item.toStaffId;
  const takenBack = toUnitId === fromUnitId && (receiver.id === fromStaffId || !asAddressed);
  if (item.releasedAt && !asAddressed && !takenBack) hearing.object('wrong_destination', itemId);

  const holder = { unitId: toUnitId, custodianId: receiver.id };
  const kit = travellingKit(hearing, entry, item);
  if (kit)
    Object.assign(kit, holder, {
      inTransit: false,
      handedOverAt: takenBack ? kit.handedOverAt : effectiveAt,
    });
  Object.assign(item, holder, { releasedAt: null, toUnitId: null, toStaffId: null });
  record(hearing, entry, item, {
    fromUnitId,
    fromStaffId,
    toUnitId,
    toStaffId: receiver.id,
    details: { faceToFace, takenBack: takenBack || undefined },
    // The custodian of an acceptance is `receiver`, who is always a signer.
    flags: { for_absent_custodian: false },
  });
}

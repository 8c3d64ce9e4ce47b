import type { Entry } from '@vialtrail/core/contract/actions';
import type { Item, Kit } from '@vialtrail/core/contract/stock';

import { placeOf } from '../witnessing/logic/stock';

/** Under a seal that nothing on the record has cut. */
export function isShut({ seal, opened, itemIds }: Kit): boolean {
  return seal !== null && !opened && itemIds.length > 0;
}

/** Where a kit gets packed. An empty one is brought to the stock. */
export function packingUnitId(kit: Kit, added: Item[]): string {
  return kit.itemIds.length === 0 && added[0] ? added[0].unitId : kit.unitId;
}

/** Packs items into a kit. Those at another unit are first handed over to `receiverId`. */
export function packInto(
  kit: Kit,
  added: Item[],
  receiverId: string,
): { entries: Entry[]; packed: Item[] } {
  const toUnitId = packingUnitId(kit, added);
  const elsewhere = added.filter(({ unitId }) => unitId !== toUnitId);
  const brought = added.map((item) =>
    item.unitId === toUnitId ? item : { ...item, unitId: toUnitId, custodianId: receiverId },
  );
  const holderId = kit.itemIds.length > 0 ? kit.custodianId : added[0]?.custodianId;
  return {
    entries: [
      ...(['transfer_out', 'transfer_in'] as const).flatMap((type) =>
        elsewhere.map((item): Entry => ({
          type,
          ...placeOf(item),
          toUnitId,
          toStaffId: receiverId,
        })),
      ),
      ...brought.map((item): Entry => ({ type: 'packed', ...placeOf(item), kitId: kit.id })),
    ],
    packed: brought.map((item) => ({ ...item, custodianId: holderId ?? item.custodianId })),
  };
}

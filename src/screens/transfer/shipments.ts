import type { Item } from '@vialtrail/core/contract/stock';
import { groupBy } from '@vialtrail/core/stock/balances';
import { drugLabel, listText } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';

import type { Ledger } from '../../sync/ledger/ledger';

const MOST_NAMED = 2;

/** "Medic C at Medic 3", with whichever of the two is known */
export function holderWords(
  { staff, units }: Pick<Ledger, 'staff' | 'units'>,
  staffId: string | null | undefined,
  unitId: string | null | undefined,
): string {
  return [staff.get(staffId ?? '')?.name, units.get(unitId ?? '')?.name]
    .filter(Boolean)
    .join(' at ');
}

/** What is in transit, grouped as it was released, oldest first. */
export function shipmentsOf(items: Iterable<Item>): Item[][] {
  const travelling = [...items].filter(({ releasedAt }) => releasedAt !== null);
  const groups = groupBy(travelling, (item) =>
    [item.releasedAt, item.unitId, item.custodianId, item.toUnitId, item.toStaffId].join(),
  );
  return [...groups].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, shipment]) => shipment);
}

/** Names what travels but not how much, because whoever accepts it counts blind. */
export function contentsOf(items: Item[], { kits, drugs }: Ledger): string {
  const nameOf = ({ kitId, drugId, bagSeal }: Item): string => {
    const drug = drugs.get(drugId);
    return kits.get(kitId ?? '')?.name ?? (drug ? drugLabel(drug) : bagSeal);
  };
  const names = [...new Set(items.map(nameOf))];
  return names.length > MOST_NAMED ? countText(names.length, 'drug') : listText(names);
}

import type { Item } from '@vialtrail/core/contract/stock';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { quantityText } from '@vialtrail/core/words/quantities';

import type { Ledger } from '../../sync/ledger/ledger';

interface ItemWords {
  /** "Fentanyl 100 mcg/2 mL" */
  title: string;
  /** "S-0412 · Station 1" */
  subtitle: string;
  /** "8 vials" */
  value: string;
}

/** The unit or person that an item in transit is addressed to. */
export function destinationOf(item: Item, { units, staff }: Ledger): string | undefined {
  return (units.get(item.toUnitId ?? '') ?? staff.get(item.toStaffId ?? ''))?.name;
}

/** "Medic 1 box", "HQ vault" or, in transit, "to Station 2". */
export function getLocationText(item: Item, ledger: Ledger): string | undefined {
  if (item.releasedAt) return `to ${destinationOf(item, ledger)}`;
  return (ledger.kits.get(item.kitId ?? '') ?? ledger.units.get(item.unitId))?.name;
}

export function itemWords(item: Item, ledger: Ledger): ItemWords {
  const drug = ledger.drugs.get(item.drugId);
  return {
    title: drug ? drugLabel(drug) : item.bagSeal,
    subtitle: dotted(item.bagSeal, getLocationText(item, ledger)),
    value: quantityText(item.qtyUnits, drug?.form ?? 'unit'),
  };
}

import { scannedText } from '@vialtrail/core/codes/gs1';
import type { Item, Kit } from '@vialtrail/core/contract/stock';
import { LIMITS } from '@vialtrail/core/limits';
import { capitalised, dotted, drugLabel, midSentence } from '@vialtrail/core/words/phrases';

import type { Scan } from '../../../components/capture/Scanner';
import type { Ledger } from '../../../sync/ledger/ledger';

type Holdings = Pick<Ledger, 'items' | 'kits' | 'drugs'>;

/** What one seal stands for: an item, or a kit with all that is in it. */
export interface Stock {
  id: string;
  name: string;
  kit: Kit | null;
  items: [Item, ...Item[]];
  /** Null for a kit that has never been sealed. */
  seal: string | null;
  sealWord: 'seal' | 'label';
}

/** Takes an item's id or a kit's. An empty kit is no stock. */
export function stockById({ items, kits, drugs }: Holdings, id: string): Stock | null {
  const kit = kits.get(id);
  if (kit) {
    const [first, ...others] = kit.itemIds.flatMap((itemId) => items.get(itemId) ?? []);
    if (!first) return null;
    return { id, name: kit.name, kit, items: [first, ...others], seal: kit.seal, sealWord: 'seal' };
  }
  const item = items.get(id);
  const drug = item && drugs.get(item.drugId);
  if (!drug) return null;
  return {
    id,
    name: drugLabel(drug),
    kit: null,
    items: [item],
    seal: item.bagSeal,
    sealWord: item.unsealed ? 'label' : 'seal',
  };
}

/** The item or kit that has this seal or label on the record. */
export function findStockBySeal(ledger: Ledger, code: string): Stock | null {
  const found = ledger.itemBySeal(code) ?? ledger.kitBySeal(code);
  return found ? stockById(ledger, found.id) : null;
}

/** The fields of an entry that say where this device believes the item is. */
export function placeOf(item: Item): { itemId: string; fromUnitId: string; fromStaffId: string } {
  return { itemId: item.id, fromUnitId: item.unitId, fromStaffId: item.custodianId };
}

/** "Seal S-0412 · lot 39-118 · Station 1 · Captain E". With no figure, it can precede a count. */
export function whereabouts(
  { units, staff }: Pick<Ledger, 'units' | 'staff'>,
  { seal, sealWord, kit, items: [item] }: Stock,
): string {
  const holder = dotted(units.get(item.unitId)?.name, staff.get(item.custodianId)?.name);
  return dotted(
    seal && `${capitalised(sealWord)} ${seal}`,
    !kit && `lot ${item.lotNo}`,
    item.releasedAt ? 'in transit' : holder,
  );
}

/** "label" if all of `stocks` are unsealed, otherwise "seal". */
export function getCommonSealWord(stocks: Stock[]): Stock['sealWord'] {
  return stocks.every(({ sealWord }) => sealWord === 'label') ? 'label' : 'seal';
}

/** A kit's name is a proper name, and a drug's is not. */
export function nameInSentence({ kit, name }: Stock): string {
  return kit ? name : name.replace(/^\S+/, midSentence);
}

/** A scan as a seal number. */
export function asSeal({ code, typed }: Scan): Scan {
  return { code: scannedText(code).slice(0, LIMITS.code), typed };
}

import type { Item } from '@vialtrail/core/contract/stock';
import type { Want } from '@vialtrail/core/stock/picking';
import { dateText } from '@vialtrail/core/words/dates';
import { dotted, drugLabel } from '@vialtrail/core/words/phrases';
import { quantityText } from '@vialtrail/core/words/quantities';

import type { Ledger } from '../../sync/ledger/ledger';
import { contentsOf } from '../transfer/shipments';

const MAX_DRUGS_NAMED = 3;

/** "Fentanyl 100 mcg/2 mL" and "4 vials" */
export function wantWords(
  { drugId, qty }: Want,
  drugs: Ledger['drugs'],
): { title: string; value: string } {
  const drug = drugs.get(drugId);
  return { title: drug ? drugLabel(drug) : '', value: quantityText(qty, drug?.form ?? 'unit') };
}

/** "lot 39-118 · expires Mar 31, 2028" */
export function getLotText({ lotNo, expiry }: Pick<Item, 'lotNo' | 'expiry'>): string {
  return dotted(`lot ${lotNo}`, `expires ${dateText(expiry)}`);
}

/** "S-0412 · lot 39-118 · expires Mar 31, 2028" */
export function shelfWords(item: Item): string {
  return dotted(item.bagSeal, getLotText(item));
}

/** "Fentanyl · Ketamine · Lorazepam · 2 more". It omits balances, since a unit's count is blind. */
export function listShortfallDrugs(shortfalls: Want[], drugs: Ledger['drugs']): string {
  const names = [...new Set(shortfalls.map(({ drugId }) => drugs.get(drugId)?.name))];
  const omittedCount = names.length - MAX_DRUGS_NAMED;
  return dotted(...names.slice(0, MAX_DRUGS_NAMED), omittedCount > 0 && `${omittedCount} more`);
}

/** Names the drugs themselves, even where they are in a kit, and gives no quantity. */
export function drugsIn(items: Item[], ledger: Ledger): string {
  return contentsOf(
    items.map((item) => ({ ...item, kitId: null })),
    ledger,
  );
}

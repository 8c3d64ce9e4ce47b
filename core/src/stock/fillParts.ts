import type { Dose } from '../contract/stock';

import { groupBy } from './balances';

/** A fill that drew on several bottles has a record for each. They share this key. */
export function partsKey({ id, actionId, drugId, fillKey, paperwork }: Dose): string {
  return fillKey ? [actionId, drugId, fillKey, paperwork.ndc].join(' ') : id;
}

/** Gives each fill once, as its first record with the quantity of them all. */
export function joinParts<Part extends Dose>(doses: Iterable<Part>): Part[] {
  return [...groupBy(doses, partsKey).values()].map((parts) =>
    parts.reduce((whole, part) => ({ ...whole, qty: whole.qty + part.qty })),
  );
}

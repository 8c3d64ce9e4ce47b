import type { Discrepancy } from '../contract/discrepancies';
import type { LedgerEvent } from '../contract/events';
import type { Dose, Item, Kit } from '../contract/stock';

import type { Refusal } from './refusals';

/** Rows to write, each whole, whether it is new or changed. */
export interface Changes {
  events: LedgerEvent[];
  items: Item[];
  kits: Kit[];
  doses: Dose[];
  discrepancies: Discrepancy[];
  /** Keys of the seals that are now used. */
  seals: string[];
}

export type Decision =
  | { outcome: 'recorded'; changes: Changes }
  /** The action is kept for review. The changes only quarantine the items that it clashed with. */
  | { outcome: 'held'; refusal: Refusal; changes: Changes }
  | { outcome: 'refused'; refusal: Refusal };

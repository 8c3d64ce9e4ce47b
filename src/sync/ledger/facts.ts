import type { Facts } from '@vialtrail/core/custody/facts';

import { discrepanciesByItem, dosesByFill, kitsBySeal } from './indexes';
import { itemBySeal, type Records } from './records';

/** The device knows no history, so retired seals and finished fills are for the server to catch. */
export function factsOf(records: Records, account: Facts['account'], now: string): Facts {
  let made = 0;
  return {
    ...records,
    now,
    account,
    openDiscrepancies: discrepanciesByItem(records.discrepancies),
    fills: { get: (key) => dosesByFill(records.doses).get(key) },
    usedSeals: {
      has: (key) => itemBySeal(records, key) !== undefined || kitsBySeal(records.kits).has(key),
    },
    movedSince: new Map(),
    earlierHolders: new Map(),
    // These stand only until the server makes the real ones.
    newId: () => `pending-${Date.parse(now)}${++made}`,
  };
}

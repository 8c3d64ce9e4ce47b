import type { Discrepancy } from '@vialtrail/core/contract/discrepancies';
import type { BadgedStaff } from '@vialtrail/core/contract/staff';
import type { Dose, Kit } from '@vialtrail/core/contract/stock';
import { badgeKey } from '@vialtrail/core/custody/badges';
import { sealKey } from '@vialtrail/core/custody/seals';

import { memoizeByTable } from './memoizeByTable';

type Index<Row> = (table: ReadonlyMap<string, Row>) => ReadonlyMap<string, Row[]>;

function indexBy<Row>(getKey: (row: Row) => string | null): Index<Row> {
  return memoizeByTable((table) => {
    const index = new Map<string, Row[]>();
    for (const row of table.values()) {
      const key = getKey(row);
      if (key) index.set(key, index.get(key)?.concat([row]) ?? [row]);
    }
    return index;
  });
}

export const kitsBySeal = indexBy<Kit>((kit) => kit.seal && sealKey(kit.seal));
export const staffByBadge = indexBy<BadgedStaff>((person) => badgeKey(person.badge));
export const discrepanciesByItem = indexBy<Discrepancy>((discrepancy) => discrepancy.itemId);
export const dosesByFill = indexBy<Dose>((dose) => dose.fillKey);
export const dosesByVictim = indexBy<Dose>((dose) => dose.victimId);

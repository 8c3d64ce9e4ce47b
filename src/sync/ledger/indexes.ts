import type { Discrepancy } from '@vialtrail/core/contract/discrepancies';
import type { BadgedStaff } from '@vialtrail/core/contract/staff';
import type { Dose, Kit } from '@vialtrail/core/contract/stock';
import { badgeKey } from '@vialtrail/core/custody/badges';
import { sealKey } from '@vialtrail/core/custody/seals';

type Index<Row> = (table: ReadonlyMap<string, Row>) => ReadonlyMap<string, Row[]>;

/** Built on first use, once for each version of a table. */
function indexBy<Row>(keyOf: (row: Row) => string | null): Index<Row> {
  const built = new WeakMap<object, Map<string, Row[]>>();
  return (table) => {
    const known = built.get(table);
    if (known) return known;
    const index = new Map<string, Row[]>();
    for (const row of table.values()) {
      const key = keyOf(row);
      if (key) index.set(key, index.get(key)?.concat([row]) ?? [row]);
    }
    built.set(table, index);
    return index;
  };
}

export const kitsBySeal = indexBy<Kit>((kit) => kit.seal && sealKey(kit.seal));
export const staffByBadge = indexBy<BadgedStaff>((person) => badgeKey(person.badge));
export const discrepanciesByItem = indexBy<Discrepancy>((discrepancy) => discrepancy.itemId);
export const dosesByFill = indexBy<Dose>((dose) => dose.fillKey);

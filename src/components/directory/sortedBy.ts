import { naturalOrder } from '@vialtrail/core/words/search';

export function sortedBy<Row>(rows: Iterable<Row>, nameOf: (row: Row) => string): Row[] {
  return [...rows].sort((a, b) => naturalOrder(nameOf(a), nameOf(b)));
}

const sortedTables = new WeakMap<object, readonly { name: string }[]>();

/** Sorts once for each version of a ledger table, since collating 2,000 names is slow on a tablet. */
export function sortTableByName<Row extends { name: string }>(
  table: ReadonlyMap<string, Row>,
): readonly Row[] {
  if (!sortedTables.has(table))
    sortedTables.set(
      table,
      sortedBy(table.values(), ({ name }) => name),
    );
  return sortedTables.get(table) as readonly Row[];
}

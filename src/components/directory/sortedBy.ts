import { naturalOrder } from '@vialtrail/core/words/search';

import { memoizeByTable } from '../../sync/ledger/memoizeByTable';

export function sortedBy<Row>(rows: Iterable<Row>, nameOf: (row: Row) => string): Row[] {
  return [...rows].sort((a, b) => naturalOrder(nameOf(a), nameOf(b)));
}

/** Memoized, since collating 2,000 names is slow on a tablet. */
export const sortTableByName = memoizeByTable(
  <Row extends { name: string }>(table: ReadonlyMap<string, Row>): readonly Row[] =>
    sortedBy(table.values(), ({ name }) => name),
);

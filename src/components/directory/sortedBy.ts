import { naturalOrder } from '@vialtrail/core/words/search';

export function sortedBy<Row>(rows: Iterable<Row>, nameOf: (row: Row) => string): Row[] {
  return [...rows].sort((a, b) => naturalOrder(nameOf(a), nameOf(b)));
}

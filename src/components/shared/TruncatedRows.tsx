import { type ReactElement, useState } from 'react';

import { Row } from './Row';

interface Props<Entry> {
  rows: readonly Entry[];
  /** Must return an element with a key. */
  renderRow: (row: Entry) => ReactElement;
  pageSize?: number;
  /** A pinned row is rendered even past the limit. */
  isPinned?: (row: Entry) => boolean;
}

/** For a list inside a scrolling page, which ListCard cannot virtualize: `pageSize` rows at a time. */
export function TruncatedRows<Entry>({
  rows,
  renderRow,
  pageSize = 10,
  isPinned,
}: Props<Entry>): ReactElement {
  const [limit, setLimit] = useState(pageSize);
  const visibleRows = rows.filter((row, index) => index < limit || isPinned?.(row));
  return (
    <>
      {visibleRows.map((row) => renderRow(row))}
      {visibleRows.length < rows.length && (
        <Row title="Show more" chevron onPress={() => setLimit(limit + pageSize)} />
      )}
    </>
  );
}

import { useLayoutEffect, useRef } from 'react';

import { useIsWide } from './useIsWide';

interface ListSelection {
  /** Undefined until the rows that match `filterKey` are known. */
  rows: readonly { id: string }[] | undefined;
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
  /** Identifies the current search and filters. Empty if there are none. */
  filterKey?: string;
}

/**
 * Fills a SplitView's detail pane on a tablet. A selection is replaced only when a new `filterKey`
 * excludes it, so a record that a link opens stays selected whatever search was left in the list.
 */
export function useSelectFirstRow({ rows, selectedId, onSelect, filterKey }: ListSelection): void {
  const isWide = useIsWide();
  const appliedFilterKey = useRef(filterKey);
  useLayoutEffect(() => {
    if (!rows) return;
    const hasNewFilter = Boolean(filterKey) && filterKey !== appliedFilterKey.current;
    appliedFilterKey.current = filterKey;
    const keepsSelection = hasNewFilter
      ? rows.some(({ id }) => id === selectedId)
      : Boolean(selectedId);
    const firstRowId = rows[0]?.id;
    if (isWide && !keepsSelection && firstRowId !== selectedId) onSelect(firstRowId);
  }, [isWide, rows, selectedId, onSelect, filterKey]);
}

import { useLayoutEffect } from 'react';

import { useIsWide } from './useIsWide';

interface ListSelection {
  rows: readonly { id: string }[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  /** While true, a selection that is not in `rows` is replaced, so nobody acts on the wrong record. */
  isFiltered?: boolean;
}

/** Fills a SplitView's detail pane on a tablet. The selection then stays put if the list reorders. */
export function useSelectFirstRow({ rows, selectedId, onSelect, isFiltered }: ListSelection): void {
  const wide = useIsWide();
  const firstRowId = rows[0]?.id;
  const hasSelection = isFiltered ? rows.some(({ id }) => id === selectedId) : Boolean(selectedId);
  useLayoutEffect(() => {
    if (wide && firstRowId && !hasSelection) onSelect(firstRowId);
  }, [wide, firstRowId, hasSelection, onSelect]);
}

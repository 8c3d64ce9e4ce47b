import { useLayoutEffect } from 'react';

import { useIsWide } from './useIsWide';

/** Fills a SplitView's detail pane on a tablet. The selection then stays put if the list reorders. */
export function useSelectFirstRow(
  firstRowId: string | undefined,
  selectedId: string | undefined,
  onSelect: (id: string) => void,
): void {
  const wide = useIsWide();
  useLayoutEffect(() => {
    if (wide && firstRowId && !selectedId) onSelect(firstRowId);
  }, [wide, firstRowId, selectedId, onSelect]);
}

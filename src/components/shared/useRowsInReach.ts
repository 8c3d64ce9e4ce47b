import { useIsFocused } from '@react-navigation/native';
import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';

const LOOKAHEAD_ROWS = 200;
const UNFOCUSED_LOOKAHEAD_ROWS = 2;
const REPORT_IMMEDIATELY = { minimumViewTime: 0 };
// FlashList throws when it reports rows leaving the view and its data has become undefined.
const NO_ROWS: readonly never[] = [];

type Reach<Entry> = Pick<
  FlashListProps<Entry>,
  'data' | 'viewabilityConfig' | 'onViewableItemsChanged'
>;

/**
 * Truncates `rows` at least `LOOKAHEAD_ROWS` past the rows in view, since FlashList computes a layout
 * for every row that it is given. An unfocused screen gets less: a browser gives its rows no height,
 * and FlashList would render all of them to fill its frame.
 */
export function useRowsInReach<Entry>(rows: readonly Entry[] = NO_ROWS): Reach<Entry> {
  const focused = useIsFocused();
  const [lastViewableIndex, setLastViewableIndex] = useState(0);
  const rowLimit = focused
    ? (Math.floor(lastViewableIndex / LOOKAHEAD_ROWS) + 2) * LOOKAHEAD_ROWS
    : lastViewableIndex + 1 + UNFOCUSED_LOOKAHEAD_ROWS;
  return {
    data: useMemo(
      () => (rows.length <= rowLimit ? rows : rows.slice(0, rowLimit)),
      [rows, rowLimit],
    ),
    viewabilityConfig: REPORT_IMMEDIATELY,
    onViewableItemsChanged: useCallback(
      ({ viewableItems }: { viewableItems: { index: number | null }[] }) => {
        const last = viewableItems.at(-1)?.index;
        if (focused && last) setLastViewableIndex(last);
      },
      [focused],
    ),
  };
}

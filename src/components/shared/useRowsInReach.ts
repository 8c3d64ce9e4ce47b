import { useIsFocused } from '@react-navigation/native';
import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';

const STEP = 20;
const LOOKAHEAD_ROWS = 400;
// FlashList throws when it reports rows leaving the view and its data has become undefined.
const NO_ROWS: readonly never[] = [];

type Reach<Entry> = Pick<FlashListProps<Entry>, 'data' | 'onViewableItemsChanged'>;

/**
 * Truncates `rows` at `LOOKAHEAD_ROWS` past the rows in view, since FlashList computes a layout for
 * every row that it is given. An unfocused screen gets no lookahead: a browser gives its rows no
 * height, and FlashList would render all of them to fill its frame.
 */
export function useRowsInReach<Entry>(rows: readonly Entry[] = NO_ROWS): Reach<Entry> {
  const focused = useIsFocused();
  const [reach, setReach] = useState(STEP);
  const rowLimit = focused ? reach + LOOKAHEAD_ROWS : reach;
  return {
    data: useMemo(
      () => (rows.length <= rowLimit ? rows : rows.slice(0, rowLimit)),
      [rows, rowLimit],
    ),
    onViewableItemsChanged: useCallback(
      ({ viewableItems }: { viewableItems: { index: number | null }[] }) => {
        const last = viewableItems.at(-1)?.index;
        if (focused && last) setReach((Math.floor(last / STEP) + 1) * STEP);
      },
      [focused],
    ),
  };
}

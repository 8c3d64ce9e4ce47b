import { useIsFocused } from '@react-navigation/native';
import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useState } from 'react';

const STEP = 40;
// FlashList throws when it reports rows leaving the view and its data has become undefined.
const NO_ROWS: readonly never[] = [];

type Reach<Entry> = Pick<FlashListProps<Entry>, 'data' | 'onViewableItemsChanged'>;

/**
 * Cuts a list off a little past the rows in view while its screen is covered. A browser gives the
 * rows of a covered screen no height, and FlashList would draw every one of them to fill its frame.
 */
export function useRowsInReach<Entry>(rows: readonly Entry[] = NO_ROWS): Reach<Entry> {
  const focused = useIsFocused();
  const [reach, setReach] = useState(STEP);
  return {
    data: focused || rows.length <= reach ? rows : rows.slice(0, reach),
    onViewableItemsChanged: useCallback(
      ({ viewableItems }: { viewableItems: { index: number | null }[] }) => {
        const last = viewableItems.at(-1)?.index;
        if (focused && last) setReach((Math.floor(last / STEP) + 1) * STEP);
      },
      [focused],
    ),
  };
}

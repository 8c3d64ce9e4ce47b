import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/theme';

import { Button } from './Button';
import { Card, type CardProps } from './Card';
import { EmptyState, type EmptyStateProps, LoadFailure, Skeleton } from './ListStates';
import { Notice } from './Notice';

// New rows arrive at the top and must be seen, not scrolled past.
const STAY_AT_OFFSET = { disabled: true };
// FlashList looks a row up as it leaves the view, and throws if the list has become undefined.
const NO_ROWS: never[] = [];
const FIRST_ROW = [0];
// FlashList computes a layout for every row that it is given, so the limit grows with scrolling.
const INITIAL_ROW_LIMIT = 200;
const LOOKAHEAD_SCREENS = 5;

interface Props<Entry> extends Pick<CardProps, 'heading' | 'aside' | 'style'> {
  rows: readonly Entry[] | undefined;
  /** By default, while the rows are undefined. */
  loading?: boolean;
  keyOf: (row: Entry) => string;
  renderRow: (row: Entry, index: number) => ReactElement;
  empty: EmptyStateProps;
  error?: { message: string; unreachable?: boolean } | null;
  onRetry?: () => void;
  onEndReached?: () => void;
  loadingMore?: boolean;
  /** Scrolls with the rows, above them. */
  header?: ReactElement;
  /** When this changes, as a search does, the list returns to its top. */
  scrollKey?: string;
  /** The list scrolls to the row with this key whenever it changes. */
  activeKey?: string;
  /** Keeps the first row in view, as a table's head. */
  stickyFirstRow?: boolean;
}

/** Fills its parent and draws only the rows in view, so it does not belong in a scrolling page. */
export function ListCard<Entry>({
  rows,
  loading = !rows,
  keyOf,
  renderRow,
  empty,
  error,
  onRetry,
  onEndReached,
  loadingMore,
  header,
  scrollKey,
  activeKey,
  stickyFirstRow,
  style,
  ...card
}: Props<Entry>): ReactElement {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const activeIndex = rows && activeKey ? rows.findIndex((row) => keyOf(row) === activeKey) : -1;
  if (activeIndex >= rowLimit) setRowLimit(activeIndex + INITIAL_ROW_LIMIT);
  const data = useMemo(
    () => (rows && rows.length > rowLimit ? rows.slice(0, rowLimit) : rows),
    [rows, rowLimit],
  );
  const isTruncated = data !== rows;
  const loadMore = loadingMore || error ? undefined : () => onEndReached?.();
  const list = useRef<FlashListRef<Entry>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);
  const scrollToActiveRow = useEffectEvent(() => {
    if (activeIndex < 0) return;
    void list.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5, animated: true });
  });
  useEffect(() => {
    if (isLaidOut) scrollToActiveRow();
  }, [activeKey, isLaidOut]);
  // FlashList renders every row again when `renderItem` changes identity.
  const renderItem = useCallback<ListRenderItem<Entry>>(
    ({ item, index }) => renderRow(item, index),
    [renderRow],
  );

  const whenEmpty = loading ? <Skeleton /> : <EmptyState {...empty} />;
  return (
    <Card flush {...card} style={[styles.card, style]}>
      <FlashList
        ref={list}
        tabIndex={0}
        nestedScrollEnabled
        data={data ?? NO_ROWS}
        keyExtractor={keyOf}
        renderItem={renderItem}
        onLoad={() => setIsLaidOut(true)}
        onEndReached={isTruncated ? () => setRowLimit(rowLimit * 2) : loadMore}
        onEndReachedThreshold={isTruncated ? LOOKAHEAD_SCREENS : undefined}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        stickyHeaderIndices={stickyFirstRow && rows?.length ? FIRST_ROW : undefined}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={(error ?? !loading) && styles.empty}>
            {error ? <LoadFailure error={error} onRetry={onRetry} /> : whenEmpty}
          </View>
        }
        ListFooterComponent={loadingMore ? <Skeleton rows={1} /> : null}
      />
      {error && rows?.length ? (
        <View style={styles.stale}>
          <View style={styles.card}>
            {error.unreachable ? (
              <Notice
                tone="neutral"
                icon="cloud-offline"
                message="The rest loads when you are back online."
              />
            ) : (
              <Notice tone="amber" message="Part of this list didn’t load." />
            )}
          </View>
          {onRetry && !error.unreachable && (
            <Button variant="secondary" label="Retry" onPress={onRetry} />
          )}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  empty: { paddingVertical: space.lg },
  stale: { alignItems: 'center', flexDirection: 'row', gap: space.sm, padding: space.gap },
});

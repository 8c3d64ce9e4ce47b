import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ListCard, LoadFailure, Skeleton } from '../../../components/shared';
import { TimelineEntry } from '../../../components/stock/Timeline';
import { joinHandOvers } from '../../../components/stock/timelineEvents';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useEvents } from '../../../hooks/stock/useEvents';
import { useItem } from '../../../hooks/stock/useItems';
import { space } from '../../../theme/theme';

import { EventLinks } from './EventLinks';
import { ItemSummary } from './ItemSummary';

export function ItemDetail({ itemId }: { itemId: string }): ReactElement {
  const { item, error, retry } = useItem(itemId);
  const { pendingEvents } = useLedger();
  const recorded = useEvents({ itemId });
  const events = useMemo(() => {
    const synced = new Set(recorded.rows.map((event) => event.actionId));
    const pending = pendingEvents.filter(
      (event) => event.itemId === itemId && !synced.has(event.actionId),
    );
    return joinHandOvers([...pending, ...recorded.rows]);
  }, [itemId, pendingEvents, recorded.rows]);

  if (!item) {
    return (
      <Card scroll>{error ? <LoadFailure error={error} onRetry={retry} /> : <Skeleton />}</Card>
    );
  }
  return (
    <ListCard
      header={<ItemSummary item={item} />}
      rows={events}
      loading={recorded.isLoading}
      keyOf={(event) => event.id}
      renderRow={(event, index) => (
        <View style={styles.entry}>
          <TimelineEntry event={event} last={index === events.length - 1}>
            <EventLinks event={event} />
          </TimelineEntry>
        </View>
      )}
      empty={{ icon: 'time-outline', title: 'Its history is on its way' }}
      error={recorded.error}
      onRetry={recorded.refetch}
      onEndReached={recorded.loadMore}
      loadingMore={recorded.isLoadingMore}
    />
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.inset },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ListCard, LoadFailure, Skeleton, Text } from '../../../components/shared';
import { TimelineEntry } from '../../../components/stock/Timeline';
import { TimelineRow } from '../../../components/stock/TimelineRow';
import { useItem } from '../../../hooks/stock/useItems';
import { space } from '../../../theme/theme';
import { isEvent, useItemTimeline } from '../hooks/useItemTimeline';

import { EventLinks } from './EventLinks';
import { ItemSummary } from './ItemSummary';

export function ItemDetail({ itemId }: { itemId: string }): ReactElement {
  const { item, error, retry } = useItem(itemId);
  const timeline = useItemTimeline(itemId);

  if (!item) {
    return (
      <Card scroll>{error ? <LoadFailure error={error} onRetry={retry} /> : <Skeleton />}</Card>
    );
  }
  return (
    <ListCard
      header={<ItemSummary item={item} />}
      rows={timeline.rows}
      loading={timeline.isLoading}
      keyOf={(record) => String(record.id)}
      renderRow={(record, index) => {
        const isLast = index === timeline.rows.length - 1;
        return (
          <View style={styles.entry}>
            {isEvent(record) ? (
              <TimelineEntry event={record} isLast={isLast}>
                <EventLinks event={record} />
              </TimelineEntry>
            ) : (
              <TimelineRow
                icon="calculator"
                tone="amber"
                headline="Count left unfinished"
                byline={record.actorName}
                at={record.at}
                isLast={isLast}
              >
                <Text variant="caption">{record.detail}</Text>
              </TimelineRow>
            )}
          </View>
        );
      }}
      empty={{ icon: 'time-outline', title: 'Its history is on its way' }}
      error={timeline.error}
      onRetry={timeline.refetch}
      onEndReached={timeline.loadMore}
      loadingMore={timeline.isLoadingMore}
    />
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.inset },
});

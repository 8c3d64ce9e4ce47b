import type { EventQuery } from '@vialtrail/core/contract/history';
import { byAction, summaryOf } from '@vialtrail/core/words/events';
import { type ReactElement, useMemo } from 'react';

import { useLedger } from '../../hooks/ledger/useLedger';
import { useEvents } from '../../hooks/stock/useEvents';
import { atItem, useOpenPlace } from '../../navigation/places';
import { type EmptyStateProps, ListCard } from '../shared';

import { ActionRow } from './ActionRow';

interface Props extends Pick<EventQuery, 'kitId' | 'type'> {
  header?: ReactElement;
  empty: EmptyStateProps;
}

/** The signed actions on one kit or of one type, newest first, with those still to sync. */
export function ActionHistory({ kitId, type, ...list }: Props): ReactElement {
  const open = useOpenPlace();
  const { pendingEvents } = useLedger();
  const { rows, hasMore, ...recorded } = useEvents({ kitId, type });

  const actions = useMemo(() => {
    const synced = new Set(rows.map(({ actionId }) => actionId));
    const pending = pendingEvents.filter(
      (event) => (event.kitId === kitId || event.type === type) && !synced.has(event.actionId),
    );
    const all = byAction([...pending, ...rows]);
    // A page can end in the middle of an action, which then waits for the next page.
    const whole = hasMore ? all.slice(0, -1) : all;
    return whole.length > 0
      ? whole.map((events) => summaryOf(events))
      : all.map((events) => summaryOf(events, true));
  }, [rows, hasMore, pendingEvents, kitId, type]);

  return (
    <ListCard
      {...list}
      rows={actions}
      loading={recorded.isLoading}
      keyOf={({ lead }) => lead.actionId}
      renderRow={(action) => (
        <ActionRow action={action} onPress={() => open(atItem(action.lead.itemId))} />
      )}
      error={recorded.error}
      onRetry={recorded.refetch}
      onEndReached={recorded.loadMore}
      loadingMore={recorded.isLoadingMore}
    />
  );
}

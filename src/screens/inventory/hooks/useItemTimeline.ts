import type { Activity } from '@vialtrail/core/contract/activity';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import { useMemo } from 'react';

import { joinHandOvers } from '../../../components/stock/timelineEvents';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useAbandonedCounts } from '../../../hooks/stock/useAbandonedCounts';
import { useEvents } from '../../../hooks/stock/useEvents';
import type { Paged } from '../../../hooks/usePagedQuery';

type TimelineRecord = CustodyEvent | Activity;

export function isEvent(record: TimelineRecord): record is CustodyEvent {
  return 'actionId' in record;
}

/** Inserts each count before the first older event. `events` stays in chain order. */
function insertCounts(
  events: CustodyEvent[],
  counts: Activity[],
  hasMoreEvents: boolean,
): TimelineRecord[] {
  const records: TimelineRecord[] = [...events];
  for (const count of counts) {
    const index = records.findIndex((record) => isEvent(record) && record.recordedAt <= count.at);
    if (index >= 0) records.splice(index, 0, count);
    else if (!hasMoreEvents) records.push(count);
  }
  return records;
}

/** An item's pending events, recorded events and abandoned counts, newest first. */
export function useItemTimeline(itemId: string): Paged<TimelineRecord> {
  const { pendingEvents } = useLedger();
  const events = useEvents({ itemId });
  const counts = useAbandonedCounts(itemId);

  const rows = useMemo(() => {
    const syncedActionIds = new Set(events.rows.map((event) => event.actionId));
    const pending = pendingEvents.filter(
      (event) => event.itemId === itemId && !syncedActionIds.has(event.actionId),
    );
    return insertCounts(joinHandOvers([...pending, ...events.rows]), counts.rows, events.hasMore);
  }, [itemId, pendingEvents, events.rows, events.hasMore, counts.rows]);

  return {
    ...events,
    rows,
    error: events.error ?? counts.error,
    refetch: () => {
      events.refetch();
      counts.refetch();
    },
    loadMore: () => {
      events.loadMore();
      counts.loadMore();
    },
  };
}

import { byAction, summaryOf } from '@vialtrail/core/words/events';
import { type ReactElement, useMemo } from 'react';

import { Card, EmptyState, LoadFailure, Skeleton } from '../../../components/shared';
import { ActionRow } from '../../../components/stock/ActionRow';
import { LivePill } from '../../../components/stock/LivePill';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useLatestActions } from '../../../hooks/stock/useLatestActions';
import { atItem, useOpenPlace } from '../../../navigation/places';

const MOST_ROWS = 20;

export function ActivityCard({ scroll }: { scroll: boolean }): ReactElement {
  const open = useOpenPlace();
  const { pendingEvents } = useLedger();
  const { data, error, refetch } = useLatestActions();
  const actions = useMemo(() => {
    const synced = new Set(data?.map(({ lead }) => lead.actionId));
    const pending = byAction(pendingEvents.filter((event) => !synced.has(event.actionId)));
    return [...pending.map((events) => summaryOf(events)), ...(data ?? [])].slice(0, MOST_ROWS);
  }, [data, pendingEvents]);

  const whenEmpty = (): ReactElement => {
    if (data)
      return (
        <EmptyState
          icon="pulse"
          title="Nothing has happened yet"
          message="Receipts, hand-overs, doses and counts appear here as they are signed."
        />
      );
    return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />;
  };

  return (
    <Card flush scroll={scroll} heading="Latest activity" aside={<LivePill />}>
      {actions.map((action) => (
        <ActionRow
          key={action.lead.actionId}
          action={action}
          onPress={() => open(atItem(action.lead.itemId))}
        />
      ))}
      {actions.length === 0 && whenEmpty()}
    </Card>
  );
}

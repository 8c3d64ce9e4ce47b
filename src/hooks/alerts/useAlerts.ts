import type { ListedNotification } from '@vialtrail/core/contract/live';
import { useEffect, useState } from 'react';

import { fetchNotifications } from '../../api/endpoints/notifications';
import { useAlertsRead } from '../../store/alertsRead';
import { useLedger } from '../ledger/useLedger';
import { type Paged, usePagedQuery } from '../usePagedQuery';

export function useAlerts(): Paged<ListedNotification> {
  return usePagedQuery({ queryKey: ['notifications'], fetchPage: fetchNotifications });
}

function useReadUntil(): string {
  const { account } = useLedger();
  return useAlertsRead((read) => read[account.id] ?? '');
}

/** `alerts` is newest first. The latest daily report supersedes the earlier ones. */
function filterUnread(alerts: ListedNotification[], readUntil: string): ListedNotification[] {
  const latestReport = alerts.find(({ kind }) => kind === 'daily_report');
  return alerts
    .filter((alert) => !alert.muted && alert.createdAt > readUntil)
    .filter((alert) => alert.kind !== 'daily_report' || alert === latestReport);
}

export function useUnreadAlertCount(): number {
  const readUntil = useReadUntil();
  return filterUnread(useAlerts().rows, readUntil).length;
}

/** Marks the alerts as read, and tells which of them were new when the screen opened. */
export function useReadAlerts(
  alerts: ListedNotification[],
): (alert: ListedNotification) => boolean {
  const { account } = useLedger();
  const [readBefore] = useState(useReadUntil());
  const newest = alerts[0]?.createdAt;
  useEffect(() => {
    if (newest) useAlertsRead.setState({ [account.id]: newest });
  }, [account.id, newest]);
  const unreadAlerts = filterUnread(alerts, readBefore);
  return (alert) => unreadAlerts.includes(alert);
}

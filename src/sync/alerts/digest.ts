import type { ListedNotification, Notification } from '@vialtrail/core/contract/live';

const ALERTS_AT_ONCE = 3;

/** What to alert for, out of the newest notifications. A backlog becomes one alert. */
export function digest(newest: ListedNotification[], knownIds: string[]): Notification[] {
  const fresh = newest.filter(({ id, muted }) => !muted && !knownIds.includes(id));
  const lead = fresh.find(({ kind }) => kind === 'discrepancy') ?? fresh[0];
  if (!lead || fresh.length <= ALERTS_AT_ONCE) return fresh.reverse();
  return [{ ...lead, body: `${lead.body}\n${fresh.length - 1} more are waiting in Alerts.` }];
}

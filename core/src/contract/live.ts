import { z } from 'zod';

import { NOTIFICATION_KINDS } from '../vocabulary';

import { id, instant } from './common';
import type { LedgerEvent } from './events';
import type { Victim } from './victims';

export const notificationSchema = z.object({
  id,
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  subject: z.object({
    type: z.enum(['discrepancy', 'item', 'dose', 'daily_report', 'expiring', 'loss_case']),
    id: z.string().describe('A record id, or a date for the daily report and expiring stock'),
  }),
  createdAt: instant,
});
export type Notification = z.infer<typeof notificationSchema>;

export const listedNotificationSchema = notificationSchema.extend({
  muted: z.boolean().describe('The caller has turned alerts of this kind off'),
});
export type ListedNotification = z.infer<typeof listedNotificationSchema>;

/** A client's first message on the socket. */
export const liveGreetingSchema = z.object({ type: z.literal('auth'), accessToken: z.string() });

export type LiveMessage =
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | {
      type: 'event.created';
      data: Pick<LedgerEvent, 'id' | 'actionId' | 'itemId' | 'type' | 'qty' | 'at'>;
    }
  | { type: 'victim.updated'; data: Victim }
  | { type: 'notification'; data: Notification }
  /** Something else in the working set changed. */
  | { type: 'records.changed' };

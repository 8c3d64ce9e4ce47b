import type { Notification } from '@vialtrail/core/contract/live';

import type { Notifier } from '../../../src/sync/alerts/notifier';

/** Emits messages on demand. */
export class FakeNotifier implements Notifier {
  readonly registered: string[] = [];
  private readonly handlers = new Set<(message: Notification) => void>();

  async register(deviceId: string) {
    this.registered.push(deviceId);
  }

  onMessage(handler: (message: Notification) => void) {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  emit(message: Notification) {
    for (const handler of this.handlers) handler(message);
  }
}

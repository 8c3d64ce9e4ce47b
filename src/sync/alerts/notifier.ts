import type { Notification } from '@vialtrail/core/contract/live';

export interface Notifier {
  /** Called each time that an admin's sign-in starts on this device. */
  register(deviceId: string): Promise<void>;
  /** Each message becomes a local alert. Returns a function that stops listening. */
  onMessage(handler: (message: Notification) => void): () => void;
}

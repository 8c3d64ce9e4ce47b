import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Notification } from '@vialtrail/core/contract/live';

import { fetchNotifications } from '../../api/endpoints/notifications';
import type { LiveSocket } from '../../api/liveSocket';
import type { LocalAlerts } from '../../device/device';
import { useSession } from '../../store/session';
import { paced } from '../pacing';
import { pollUnlessLive } from '../polling';

import { digest } from './digest';
import type { Notifier } from './notifier';

const REST_MS = 1000;

/** The socket says when to look and the stored list says what is new, so a gap loses nothing. */
export function createLiveNotifier(socket: LiveSocket, alerts: LocalAlerts): Notifier {
  return {
    async register() {
      await alerts.requestPermission();
    },

    onMessage(handler) {
      const knownKey = `alerts-known/${useSession.getState().account?.id}`;
      let listening = true;
      let behind = false;

      const look = paced(async () => {
        if (!listening) return;
        try {
          for (const message of await takeNew(knownKey)) if (listening) handler(message);
          behind = false;
        } catch {
          behind = true;
        }
      }, REST_MS);

      const stopPolling = pollUnlessLive(look, () => behind);
      const stopListening = socket.onMessage(({ type }) => {
        if (type === 'ready' || type === 'notification') look();
      });
      look();
      return () => {
        listening = false;
        stopPolling();
        stopListening();
      };
    },
  };
}

async function takeNew(knownKey: string): Promise<Notification[]> {
  const { rows } = await fetchNotifications();
  const known = await AsyncStorage.getItem(knownKey);
  await AsyncStorage.setItem(knownKey, JSON.stringify(rows.map(({ id }) => id)));
  // What came before an account's first sign-in on this device is history, not news.
  return known ? digest(rows, JSON.parse(known) as string[]) : [];
}

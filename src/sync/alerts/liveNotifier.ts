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
      let newsLikely = true;

      const look = paced(async () => {
        if (!listening) return;
        const thorough = newsLikely;
        newsLikely = false;
        try {
          for (const message of await takeNew(knownKey, thorough)) if (listening) handler(message);
        } catch {
          newsLikely = true;
        }
      }, REST_MS);

      const stopPolling = pollUnlessLive(look, () => newsLikely);
      const stopListening = socket.onMessage(({ type }) => {
        newsLikely ||= type === 'ready' || type === 'notification';
        if (newsLikely || type === 'heartbeat') look();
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

/** A routine look asks for only the newest row first, to spare a cellular plan. */
async function takeNew(knownKey: string, thorough: boolean): Promise<Notification[]> {
  const known = JSON.parse((await AsyncStorage.getItem(knownKey)) ?? 'null') as string[] | null;
  if (known && !thorough) {
    const newest = await fetchNotifications(undefined, 1);
    if (newest.rows.every(({ id }) => known.includes(id))) return [];
  }
  const { rows } = await fetchNotifications();
  await AsyncStorage.setItem(knownKey, JSON.stringify(rows.map(({ id }) => id)));
  // What came before an account's first sign-in on this device is history, not news.
  return known ? digest(rows, known) : [];
}

import * as Notifications from 'expo-notifications';

import type { AlertSubject, LocalAlerts } from '../device';

const CHANNEL_ID = 'custody-alerts';
const REMINDER_ID = 'daily-reminder';

// Without a handler, the system shows nothing while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const alerts: LocalAlerts = {
  async requestPermission() {
    // Android asks only once the app has a channel.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Custody alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },

  async show({ id, title, body, subject }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { subject } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  onTap(handler) {
    const open = ({ notification }: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      handler(notification.request.content.data?.subject as AlertSubject);
    };
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) open(launchTap);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  async setDailyReminder(reminder) {
    if (!reminder) return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
    const { title, body, subject, hour, minute } = reminder;
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body, sound: true, data: { subject } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour,
        minute,
      },
    });
  },
};

const listeners = new Set<(response: unknown) => void>();
let lastResponse = null;

/** By identifier: alerts that are showing, and reminders that are set. */
export const shown = new Map();
export const reminders = new Map();

/** Stands in for the calls of expo-notifications that reach the system. */
export const notificationCentre = {
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  async scheduleNotificationAsync(request) {
    (request.trigger.type === 'daily' ? reminders : shown).set(request.identifier, request);
  },
  cancelScheduledNotificationAsync: async (identifier) => void reminders.delete(identifier),
  dismissAllNotificationsAsync: async () => shown.clear(),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => (lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function tapAlert(identifier: string) {
  const response = (lastResponse = { notification: { request: shown.get(identifier) } });
  for (const listener of listeners) listener(response);
}

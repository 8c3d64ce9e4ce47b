import type { AlertSubject, DailyReminder, LocalAlert, LocalAlerts } from '../../src/device/device';

import './alerts.css';

const BANNER_MS = 5000;

const tapHandlers = new Set<(subject: AlertSubject) => void>();
let reminderTimer: number | undefined;

const tray = document.createElement('aside');
tray.className = 'system-alerts';
tray.ariaLabel = 'System alerts';
tray.ariaLive = 'polite';
document.body.append(tray);

function showBanner({ title, body, subject }: Omit<LocalAlert, 'id'>): void {
  const heading = document.createElement('strong');
  heading.textContent = title;
  const banner = document.createElement('button');
  banner.append(heading, body);
  banner.onclick = () => {
    banner.remove();
    tapHandlers.forEach((handler) => handler(subject));
  };
  tray.replaceChildren(banner);
  window.setTimeout(() => banner.remove(), BANNER_MS);
}

function remindDaily(reminder: DailyReminder): void {
  const due = new Date();
  due.setHours(reminder.hour, reminder.minute, 0, 0);
  if (due.getTime() <= Date.now()) due.setDate(due.getDate() + 1);
  reminderTimer = window.setTimeout(() => {
    showBanner(reminder);
    remindDaily(reminder);
  }, due.getTime() - Date.now());
}

/** Draws the banner that a tablet drops over the app. */
export const alerts: LocalAlerts = {
  requestPermission: async () => true,
  show: async (alert) => showBanner(alert),

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },

  async setDailyReminder(reminder) {
    window.clearTimeout(reminderTimer);
    if (reminder) remindDaily(reminder);
  },
};

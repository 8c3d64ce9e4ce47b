import { addDays, dateIn } from '@vialtrail/core/time';
import { instantAt } from '@vialtrail/core/wallClock';
import { useEffect } from 'react';

import type { DailyReminder } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { useLedger } from '../../hooks/ledger/useLedger';
import { usePreferences } from '../../hooks/session/usePreferences';
import { useNow } from '../../hooks/useNow';

const WORDING: Omit<DailyReminder, 'hour' | 'minute'> = {
  title: 'The daily report is due',
  body: 'Open Vialtrail to review yesterday’s usage, waste and discrepancies.',
  // It repeats, so it names no date and opens the list of reports.
  subject: { type: 'daily_report', id: '' },
};

/** A closed app gets no alerts from the server, so the device itself speaks up at the report time. */
export function DailyReportReminder(): null {
  const { alerts } = useDevice();
  const { timeZone, reportTime } = useLedger().company;
  const isMuted = usePreferences().data?.mutedNotifications.includes('daily_report') ?? false;
  const now = useNow();
  const today = dateIn(timeZone, now);
  const todays = instantAt(timeZone, today, reportTime);
  const next = todays > now ? todays : instantAt(timeZone, addDays(today, 1), reportTime);
  const hour = new Date(next).getHours();
  const minute = new Date(next).getMinutes();

  useEffect(() => {
    alerts.setDailyReminder(isMuted ? null : { ...WORDING, hour, minute }).catch(console.warn);
  }, [alerts, isMuted, hour, minute]);

  useEffect(() => () => void alerts.setDailyReminder(null).catch(console.warn), [alerts]);
  return null;
}

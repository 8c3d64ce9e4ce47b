import { dateIn } from '@vialtrail/core/time';
import { useMemo, useSyncExternalStore } from 'react';

import { useLedger } from './ledger/useLedger';

const CHECK_EVERY_MS = 5000;

const thisMinute = (): string => `${new Date().toISOString().slice(0, 16)}:00.000Z`;

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** The present to the minute, for showing ages and deadlines. Not for dating a record. */
export function useNow(): string {
  return useSyncExternalStore(watchClock, thisMinute);
}

/** The company's date. */
export function useToday(): string {
  const { timeZone } = useLedger().company;
  const now = useNow();
  return useMemo(() => dateIn(timeZone, now), [timeZone, now]);
}

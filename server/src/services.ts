import type { Announcer } from './announcer';
import type { Database } from './db/connection';

export interface Clock {
  /** The present moment, as `Date.toISOString()` text. */
  now(): string;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };

/** What every feature is handed. */
export interface Services {
  db: Database;
  clock: Clock;
  secret: string;
  announcer: Announcer;
}

export const HEARTBEAT_MS = 15_000;

/** The codes with which the server closes a live socket. */
export const LIVE_CLOSE = {
  tryLater: 1013,
  badGreeting: 4400,
  unauthenticated: 4401,
  forbidden: 4403,
} as const;

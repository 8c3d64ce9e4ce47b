import type { Secrets } from '../../src/device/device';

const slot = (key: string): string => `secret:${key}`;

/** A browser has no keychain, so these lie in the clear. */
export const secrets: Secrets = {
  read: async (key) => localStorage.getItem(slot(key)),
  write: async (key, value) => localStorage.setItem(slot(key), value),
  remove: async (key) => localStorage.removeItem(slot(key)),
};

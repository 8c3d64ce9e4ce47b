import type { LiveMessage } from '@vialtrail/core/contract/live';

/** For servers only: this person's open sockets must be checked against their sign-ins again. */
interface AccessChanged {
  type: 'access.changed';
  staffId: string;
}

export interface Announcement {
  companyId: string;
  message: LiveMessage | AccessChanged;
}

/** Carries news from the features of this process to the live feed. */
export interface Announcer {
  /** Call it only after the transaction has committed. */
  announce(companyId: string, message: Announcement['message']): void;
  subscribe(listener: (announcement: Announcement) => void): () => void;
}

export function createAnnouncer(): Announcer {
  const listeners = new Set<(announcement: Announcement) => void>();
  return {
    announce(companyId, message) {
      for (const listener of listeners) listener({ companyId, message });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import { create } from 'zustand';

export interface Connection {
  /** Whether our server answered last time. An intranet has no internet, so nothing else decides. */
  online: boolean;
  /** Whether the live socket is open. */
  live: boolean;
}

export const useConnection = create<Connection>(() => ({ online: true, live: false }));

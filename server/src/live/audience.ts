import type { LiveMessage } from '@vialtrail/core/contract/live';
import { LIVE_CLOSE } from '@vialtrail/core/liveSocket';
import type { WebSocket } from 'ws';

import type { Announcement } from '../announcer';
import type { Account, Caller } from '../auth/access';

/** A tablet this far behind is dropped. It reconnects and refetches. */
const BACKLOG_BYTES = 1024 * 1024;

interface Listener extends Caller {
  socket: WebSocket;
  answeredPing: boolean;
}

/** The admins' sockets on this server. */
export class Audience {
  private readonly companies = new Map<string, Set<Listener>>();

  constructor(private readonly accountOf: (signInId: string) => Promise<Account | undefined>) {}

  admit(socket: WebSocket, caller: Caller): void {
    const listener = { ...caller, socket, answeredPing: true };
    const company = this.companies.get(caller.companyId) ?? new Set();
    this.companies.set(caller.companyId, company.add(listener));
    socket.on('pong', () => (listener.answeredPing = true));
    socket.on('close', () => company.delete(listener));
    tell([listener], { type: 'ready' });
  }

  deliver(batch: Announcement[]): void {
    for (const { companyId, message } of batch) {
      const listeners = this.companies.get(companyId) ?? [];
      if (message.type === 'access.changed') {
        void this.checkAccess([...listeners].filter(({ staffId }) => staffId === message.staffId));
      } else {
        tell(listeners, message);
      }
    }
  }

  tellEveryone(message: LiveMessage): void {
    tell(this.everyone(), message);
  }

  /** Also catches a sign-in that ended unannounced, as by the admin command. */
  async beat(): Promise<void> {
    for (const listener of this.everyone()) {
      if (listener.answeredPing) listener.socket.ping();
      else listener.socket.terminate();
      listener.answeredPing = false;
    }
    // An app cannot see pings, so it gets a message too.
    this.tellEveryone({ type: 'heartbeat' });
    await this.checkAccess(this.everyone());
  }

  private everyone(): Listener[] {
    return [...this.companies.values()].flatMap((company) => [...company]);
  }

  private async checkAccess(listeners: Listener[]): Promise<void> {
    for (const { signInId, socket } of listeners) {
      try {
        const account = await this.accountOf(signInId);
        if (!account) socket.close(LIVE_CLOSE.unauthenticated, 'signed_out');
        else if (account.role !== 'admin') socket.close(LIVE_CLOSE.forbidden, 'admins_only');
      } catch {
        socket.close(LIVE_CLOSE.tryLater, 'unavailable');
      }
    }
  }
}

function tell(listeners: Iterable<Listener>, message: LiveMessage): void {
  const text = JSON.stringify(message);
  for (const { socket } of listeners) {
    if (socket.bufferedAmount > BACKLOG_BYTES) socket.terminate();
    else socket.send(text);
  }
}

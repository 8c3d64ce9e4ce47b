import type { LiveMessage } from '@vialtrail/core/contract/live';
import { HEARTBEAT_MS, LIVE_CLOSE } from '@vialtrail/core/liveSocket';

import { useConnection } from '../store/connection';
import { useSession } from '../store/session';
import { backoffMs } from '../sync/pacing';

import { renewTokens } from './client';

const SILENCE_MS = 2.5 * HEARTBEAT_MS;

/** The socket at /live, kept open while it is started. */
export class LiveSocket {
  private readonly handlers = new Set<(message: LiveMessage) => void>();
  private socket: WebSocket | null = null;
  private started = false;
  private failures = 0;
  /** Waits for the next message while there is a socket, and for the next try while there is none. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  onMessage(handler: (message: LiveMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  /** Returns a function that stops it. */
  start(): () => void {
    this.started = true;
    this.connect();
    return () => {
      this.started = false;
      this.hangUp();
    };
  }

  /** Cuts the backoff short. */
  connect(): void {
    if (!this.started || this.socket) return;
    const socket = new WebSocket(
      `${useSession.getState().serverAddress.replace(/^http/, 'ws')}/live`,
    );
    this.socket = socket;
    this.expectMessage();

    socket.onopen = () => {
      const accessToken = useSession.getState().tokens?.accessToken;
      socket.send(JSON.stringify({ type: 'auth', accessToken }));
    };
    socket.onmessage = ({ data }) => this.receive(JSON.parse(data) as LiveMessage);
    socket.onclose = ({ code }) => {
      // Renewing mends an expired token, and finds out about an ended sign-in or a changed role.
      if (code === LIVE_CLOSE.unauthenticated || code === LIVE_CLOSE.forbidden) {
        void Promise.allSettled([renewTokens()]);
      }
      this.retryLater();
    };
  }

  private receive(message: LiveMessage): void {
    this.expectMessage();
    if (message.type === 'ready') {
      this.failures = 0;
      useConnection.setState({ live: true });
    }
    for (const handler of this.handlers) handler(message);
  }

  private expectMessage(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.retryLater(), SILENCE_MS);
  }

  private retryLater(): void {
    this.hangUp();
    this.timer = setTimeout(() => this.connect(), backoffMs(this.failures++));
  }

  private hangUp(): void {
    clearTimeout(this.timer);
    useConnection.setState({ live: false });
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}

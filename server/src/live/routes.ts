import { once } from 'node:events';

import websocket from '@fastify/websocket';
import { liveGreetingSchema } from '@vialtrail/core/contract/live';
import { HEARTBEAT_MS, LIVE_CLOSE } from '@vialtrail/core/liveSocket';
import type { WebSocket } from 'ws';

import { asCaller } from '../auth/access';
import { HttpError } from '../http/errors';
import type { Feature } from '../http/feature';

import { Audience } from './audience';
import { Relay } from './relay';

const GREETING_MS = 10_000;
const GREETING_BYTES = 4096;

async function greetingToken(socket: WebSocket): Promise<string | null> {
  try {
    const [message] = await once(socket, 'message', { signal: AbortSignal.timeout(GREETING_MS) });
    return liveGreetingSchema.parse(JSON.parse(String(message))).accessToken;
  } catch {
    return null;
  }
}

function turnAway(socket: WebSocket, error: unknown): void {
  if (!(error instanceof HttpError)) socket.close(LIVE_CLOSE.tryLater, 'unavailable');
  else if (error.status === 401) socket.close(LIVE_CLOSE.unauthenticated, error.code);
  else socket.close(LIVE_CLOSE.forbidden, error.code);
}

export const liveRoutes: Feature = async (app, { db, announcer }) => {
  await app.register(websocket, {
    options: { maxPayload: GREETING_BYTES },
    // A tablet out of range never answers a polite close, and would hold up the shutdown.
    preClose(done) {
      for (const socket of app.websocketServer.clients) socket.terminate();
      done();
    },
  });

  const audience = new Audience((signInId) => app.accountOfSignIn(signInId));
  const relay = new Relay({
    pool: db.$client,
    log: app.log,
    deliver: (batch) => audience.deliver(batch),
    onListening: () => audience.tellEveryone({ type: 'ready' }),
  });
  const unsubscribe = announcer.subscribe((announcement) => relay.publish(announcement));
  const heartbeat = setInterval(() => void audience.beat(), HEARTBEAT_MS);
  app.addHook('onClose', async () => {
    clearInterval(heartbeat);
    unsubscribe();
    await relay.stop();
  });

  // The token comes in the first message, since a URL would put it in logs.
  app.get('/live', { websocket: true, config: { access: 'public' } }, async (socket) => {
    const accessToken = await greetingToken(socket);
    if (!accessToken) return socket.close(LIVE_CLOSE.badGreeting, 'malformed');
    try {
      const caller = asCaller(await app.authenticate(accessToken, 'admin'));
      if (socket.readyState === socket.OPEN) audience.admit(socket, caller);
    } catch (error) {
      turnAway(socket, error);
    }
  });
};

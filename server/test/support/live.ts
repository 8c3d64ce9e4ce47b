import { once } from 'node:events';

import type { LiveMessage } from '@vialtrail/core/contract/live';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

export async function greet(server: { url: string }, greeting: string, options = {}) {
  const socket = new WebSocket(`${server.url}/live`, options);
  onTestFinished(() => socket.terminate());
  const messages: LiveMessage[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(greeting);
  await Promise.race([once(socket, 'message'), closed]);
  const got = (type: LiveMessage['type']) => messages.filter((message) => message.type === type);
  return { messages, closed, got };
}

export function listen(
  server: { url: string },
  { accessToken }: { accessToken: string },
  options = {},
) {
  return greet(server, JSON.stringify({ type: 'auth', accessToken }), options);
}

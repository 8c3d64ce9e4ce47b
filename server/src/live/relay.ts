import { randomUUID } from 'node:crypto';
import { on } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import type { Announcement } from '../announcer';

import { pack, unpacker } from './envelopes';

const CHANNEL = 'vialtrail_live';
const BATCH_MS = 20;
const RETRY_MS = 500;
const PROBE_MS = 15_000;

interface RelayParts {
  pool: pg.Pool;
  log: FastifyBaseLogger;
  /** Takes the announcements of every server, this one included. */
  deliver(batch: Announcement[]): void;
  /** What other servers announced before this moment may have been missed. */
  onListening(): void;
}

/** Shares announcements among the servers of one database, through LISTEN and NOTIFY. */
export class Relay {
  private readonly origin = randomUUID();
  private readonly stopping = new AbortController();
  private readonly listening: Promise<void>;
  private sending = Promise.resolve();
  private batch: Announcement[] = [];

  constructor(private readonly parts: RelayParts) {
    this.listening = this.keepTrying('listen to other servers', () => this.listen());
  }

  publish(announcement: Announcement): void {
    if (this.batch.push(announcement) === 1) setTimeout(() => this.flush(), BATCH_MS);
  }

  async stop(): Promise<void> {
    this.flush();
    this.stopping.abort();
    await Promise.all([this.listening, this.sending]);
  }

  private flush(): void {
    const { batch, parts } = this;
    if (batch.length === 0) return;
    this.batch = [];
    parts.deliver(batch);
    const notify = (): Promise<unknown> =>
      parts.pool.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [
        CHANNEL,
        pack(this.origin, batch),
      ]);
    this.sending = this.sending.then(() => this.keepTrying('tell other servers', notify));
  }

  /** Ends only by rejecting: when the connection fails, or the relay stops. */
  private async listen(): Promise<void> {
    const client = new pg.Client({
      ...this.parts.pool.options,
      application_name: 'vialtrail live',
      query_timeout: PROBE_MS,
    });
    // A cut connection reports twice, and the second report must not end the process.
    client.on('error', () => undefined);
    const notifications = on(client, 'notification', { signal: this.stopping.signal });
    // A connection that only listens would never notice a dead network.
    const probe = setInterval(() => {
      client.query('select 1').catch((error: unknown) => client.emit('error', error));
    }, PROBE_MS);

    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      this.parts.onListening();
      const unpack = unpacker(this.origin);
      for await (const [{ payload }] of notifications) this.parts.deliver(unpack(payload));
    } finally {
      clearInterval(probe);
      await notifications.return?.();
      await client.end();
    }
  }

  private async keepTrying(job: string, attempt: () => Promise<unknown>): Promise<void> {
    for (let failures = 0; ; failures++) {
      try {
        await attempt();
        return;
      } catch (error) {
        if (this.stopping.signal.aborted) return;
        if (failures === 0) this.parts.log.warn({ err: error }, `Could not ${job}; retrying`);
        await sleep(RETRY_MS);
      }
    }
  }
}

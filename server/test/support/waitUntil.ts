import { expect } from 'vitest';

export const waitUntil = <Value>(read: () => Value) => expect.poll(read, { timeout: 20_000 });

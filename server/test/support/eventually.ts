import { expect } from 'vitest';

export const eventually = <Value>(read: () => Value) => expect.poll(read, { timeout: 20_000 });

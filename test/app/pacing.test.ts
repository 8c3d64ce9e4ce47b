import { expect, onTestFinished, test, vi } from 'vitest';

import { paced } from '../../src/sync/pacing';

test('a burst of 100 messages within the interval causes two refetches', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const refetch = vi.fn(async () => undefined);
  const requestRefetch = paced(refetch, 300);

  for (let index = 0; index < 100; index++) {
    requestRefetch();
    await vi.advanceTimersByTimeAsync(1);
  }
  await vi.runAllTimersAsync();

  expect(refetch).toHaveBeenCalledTimes(2);
});

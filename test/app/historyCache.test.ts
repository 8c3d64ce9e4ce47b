import { dehydrate, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';

import { queryClient } from '../../src/api/queryClient';
import { restoreHistory } from '../../src/sync/historyCache';

import { createDisk } from './support/disk';

test('history cached by 0.1.0 is restored', async () => {
  const queryKey = ['items', 'bag'];
  const releasedClient = new QueryClient();
  releasedClient.setQueryData(queryKey, { qtyUnits: 10 });
  const disk = createDisk();
  disk.texts.set('history.json', JSON.stringify({ version: 1, ...dehydrate(releasedClient) }));

  await restoreHistory(disk.mount().files);

  expect(queryClient.getQueryData(queryKey)).toEqual({ qtyUnits: 10 });
});

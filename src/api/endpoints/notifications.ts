import type { Page } from '@vialtrail/core/contract/common';
import type { ListedNotification } from '@vialtrail/core/contract/live';

import { client } from '../client';

export async function fetchNotifications(
  cursor?: string,
  limit?: number,
): Promise<Page<ListedNotification>> {
  const params = { cursor, limit };
  return (await client.get<Page<ListedNotification>>('/notifications', { params })).data;
}

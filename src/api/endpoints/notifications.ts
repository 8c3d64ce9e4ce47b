import type { Page } from '@vialtrail/core/contract/common';
import type { ListedNotification } from '@vialtrail/core/contract/live';

import { client } from '../client';

export async function fetchNotifications(cursor?: string): Promise<Page<ListedNotification>> {
  return (await client.get<Page<ListedNotification>>('/notifications', { params: { cursor } }))
    .data;
}

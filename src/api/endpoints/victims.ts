import type { Page } from '@vialtrail/core/contract/common';
import type { TreatedVictim } from '@vialtrail/core/contract/victims';
import { LIMITS } from '@vialtrail/core/limits';

import { client } from '../client';

export async function fetchVictims(
  status: 'open' | 'closed',
  search: string,
  cursor?: string,
): Promise<Page<TreatedVictim>> {
  const params = { status, search: search || undefined, cursor, limit: LIMITS.pageRows };
  return (await client.get<Page<TreatedVictim>>('/victims', { params })).data;
}

export async function fetchVictim(id: string): Promise<TreatedVictim> {
  return (await client.get<TreatedVictim>(`/victims/${id}`)).data;
}

export async function closeVictim(id: string): Promise<void> {
  await client.patch(`/victims/${id}`, { status: 'closed' });
}

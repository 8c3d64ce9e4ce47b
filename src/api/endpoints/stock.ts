import type { Page } from '@vialtrail/core/contract/common';
import type { CustodyEvent } from '@vialtrail/core/contract/events';
import type { EventQuery, ItemQuery } from '@vialtrail/core/contract/history';
import type { Item } from '@vialtrail/core/contract/stock';
import type { Verification } from '@vialtrail/core/contract/verification';

import { client } from '../client';

export async function fetchItems(params: Partial<ItemQuery>): Promise<Page<Item>> {
  return (await client.get<Page<Item>>('/items', { params })).data;
}

export async function fetchItem(id: string): Promise<Item> {
  return (await client.get<Item>(`/items/${id}`)).data;
}

export async function fetchItemVerification(id: string): Promise<Verification> {
  return (await client.get<Verification>(`/items/${id}/verification`)).data;
}

export async function fetchEvents(params: Partial<EventQuery>): Promise<Page<CustodyEvent>> {
  return (await client.get<Page<CustodyEvent>>('/custody-events', { params })).data;
}

import type { Page } from '@vialtrail/core/contract/common';
import type { DoseQuery, NamedDose } from '@vialtrail/core/contract/history';

import { client } from '../client';

export async function fetchDoses(params: Partial<DoseQuery>): Promise<Page<NamedDose>> {
  return (await client.get<Page<NamedDose>>('/doses', { params })).data;
}

export async function fetchDose(id: string): Promise<NamedDose> {
  return (await client.get<NamedDose>(`/doses/${id}`)).data;
}

import type { Page } from '@vialtrail/core/contract/common';
import type {
  DiscrepancyDetail,
  DiscrepancyQuery,
  ListedDiscrepancy,
} from '@vialtrail/core/contract/history';

import { client } from '../client';

export async function fetchDiscrepancies(
  params: Partial<DiscrepancyQuery>,
): Promise<Page<ListedDiscrepancy>> {
  return (await client.get<Page<ListedDiscrepancy>>('/discrepancies', { params })).data;
}

export async function fetchDiscrepancy(id: string): Promise<DiscrepancyDetail> {
  return (await client.get<DiscrepancyDetail>(`/discrepancies/${id}`)).data;
}

import type { Page } from '@vialtrail/core/contract/common';
import type { LossCase, LossCaseDetail, NewLossMark } from '@vialtrail/core/contract/lossCases';
import type { LossStep } from '@vialtrail/core/lossCases/steps';

import { client } from '../client';

export async function fetchLossCases(
  status: LossCase['status'],
  cursor?: string,
): Promise<Page<LossCase>> {
  return (await client.get<Page<LossCase>>('/loss-cases', { params: { status, cursor } })).data;
}

export async function fetchLossCase(id: string): Promise<LossCaseDetail> {
  return (await client.get<LossCaseDetail>(`/loss-cases/${id}`)).data;
}

export async function postLossMark(id: string, mark: NewLossMark): Promise<LossCaseDetail> {
  return (await client.post<LossCaseDetail>(`/loss-cases/${id}/marks`, mark)).data;
}

export async function deleteLossMark(id: string, step: LossStep): Promise<LossCaseDetail> {
  return (await client.delete<LossCaseDetail>(`/loss-cases/${id}/marks/${step}`)).data;
}

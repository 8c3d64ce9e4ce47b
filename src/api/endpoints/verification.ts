import type { Page } from '@vialtrail/core/contract/common';
import type { Checkpoint, VerificationStatus } from '@vialtrail/core/contract/verification';

import { client } from '../client';

export async function fetchVerification(): Promise<VerificationStatus> {
  return (await client.get<VerificationStatus>('/verification')).data;
}

export async function startVerification(): Promise<VerificationStatus> {
  return (await client.post<VerificationStatus>('/verification', {})).data;
}

export async function fetchCheckpoints(cursor?: string): Promise<Page<Checkpoint>> {
  return (await client.get<Page<Checkpoint>>('/checkpoints', { params: { cursor } })).data;
}

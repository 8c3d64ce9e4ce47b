import type { WorkingSet } from '@vialtrail/core/contract/workingSet';

import { client } from '../client';

const WHOLE_SET_TIMEOUT_MS = 120_000;

export async function fetchWorkingSet(since?: string): Promise<WorkingSet> {
  const options = since ? { params: { since } } : { timeout: WHOLE_SET_TIMEOUT_MS };
  return (await client.get<WorkingSet>('/working-set', options)).data;
}

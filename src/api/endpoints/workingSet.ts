import type { WorkingSet } from '@vialtrail/core/contract/workingSet';

import { client } from '../client';

const WHOLE_SET_TIMEOUT_MS = 120_000;

export async function fetchWorkingSet(
  since: string | undefined,
  unansweredIds: string[],
): Promise<WorkingSet> {
  const params = { since, unanswered: unansweredIds.join() || undefined };
  const options = since ? { params } : { params, timeout: WHOLE_SET_TIMEOUT_MS };
  return (await client.get<WorkingSet>('/working-set', options)).data;
}

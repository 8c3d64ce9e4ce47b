import type { NamedDose } from '@vialtrail/core/contract/history';
import { LIMITS } from '@vialtrail/core/limits';

import { fetchDoses } from '../../api/endpoints/doses';
import { type Paged, usePagedQuery } from '../usePagedQuery';

/** Every dose and fill from one lot of a drug, newest first. */
export function useLotDoses(lotNo: string, drugId: string): Paged<NamedDose> {
  return usePagedQuery({
    queryKey: ['doses', 'lot', lotNo, drugId],
    fetchPage: (cursor) => fetchDoses({ lotNo, drugId, cursor, limit: LIMITS.pageRows }),
  });
}

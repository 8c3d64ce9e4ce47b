import type { NamedDose } from '@vialtrail/core/contract/history';
import type { Dose } from '@vialtrail/core/contract/stock';
import { LIMITS } from '@vialtrail/core/limits';
import { isSameLotNo } from '@vialtrail/core/stock/recalls';

import { fetchDoses } from '../../api/endpoints/doses';
import { useLedger } from '../ledger/useLedger';
import { type Paged, usePagedQuery } from '../usePagedQuery';

/** Every dose and fill from one lot of a drug, those still in the outbox first. */
export function useLotDoses(
  lotNo: string,
  drugId: string,
): Paged<Dose & Partial<Pick<NamedDose, 'victimTag'>>> {
  const { items, pendingDoses } = useLedger();
  const recorded = usePagedQuery({
    queryKey: ['doses', 'lot', lotNo, drugId],
    fetchPage: (cursor) => fetchDoses({ lotNo, drugId, cursor, limit: LIMITS.pageRows }),
  });
  const pending = [...pendingDoses.values()].filter(
    (dose) => dose.drugId === drugId && isSameLotNo(items.get(dose.itemId)?.lotNo ?? '', lotNo),
  );
  return {
    ...recorded,
    rows: [...pending, ...recorded.rows.filter(({ id }) => !pendingDoses.has(id))],
  };
}

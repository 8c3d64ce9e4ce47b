import { SCHEDULE_LABELS } from '@vialtrail/core/words/labels';
import { drugLabel } from '@vialtrail/core/words/phrases';
import { useMemo } from 'react';

import { sortedBy } from '../../../components/directory/sortedBy';
import type { Choice } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';

export function useDrugChoices(): Choice<string>[] {
  const { drugs } = useLedger();
  return useMemo(
    () =>
      sortedBy(drugs.values(), drugLabel).map((drug) => ({
        value: drug.id,
        label: drugLabel(drug),
        detail: SCHEDULE_LABELS[drug.schedule],
      })),
    [drugs],
  );
}

import { UNIT_TYPE_LABELS } from '@vialtrail/core/words/labels';
import { useMemo } from 'react';

import { sortTableByName } from '../../components/directory/sortedBy';
import type { Choice } from '../../components/shared';

import { useLedger } from './useLedger';

function activeChoices<Row extends { id: string; name: string; active: boolean }>(
  rows: ReadonlyMap<string, Row>,
  detailOf: (row: Row) => string | undefined,
): Choice<string>[] {
  return sortTableByName(rows)
    .filter(({ active }) => active)
    .map((row) => ({ value: row.id, label: row.name, detail: detailOf(row) }));
}

/** The units and people that can be given stock, as a picker's options. */
export function useHolderChoices(): Record<'units' | 'people', Choice<string>[]> {
  const { units, staff } = useLedger();
  return useMemo(
    () => ({
      units: activeChoices(units, ({ type }) => UNIT_TYPE_LABELS[type]),
      people: activeChoices(staff, ({ unitId }) => units.get(unitId ?? '')?.name),
    }),
    [units, staff],
  );
}

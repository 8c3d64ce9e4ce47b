import { UNIT_TYPE_LABELS } from '@vialtrail/core/words/labels';
import { naturalOrder } from '@vialtrail/core/words/search';
import { useMemo } from 'react';

import type { Choice } from '../../components/shared';

import { useLedger } from './useLedger';

const byLabel = (a: Choice<string>, b: Choice<string>): number => naturalOrder(a.label, b.label);

/** The units and people that can be given stock, as a picker's options. */
export function useHolderChoices(): Record<'units' | 'people', Choice<string>[]> {
  const { units, staff } = useLedger();
  return useMemo(
    () => ({
      units: [...units.values()]
        .filter(({ active }) => active)
        .map(({ id, name, type }) => ({ value: id, label: name, detail: UNIT_TYPE_LABELS[type] }))
        .sort(byLabel),
      people: [...staff.values()]
        .filter(({ active }) => active)
        .map(({ id, name, unitId }) => ({
          value: id,
          label: name,
          detail: units.get(unitId ?? '')?.name,
        }))
        .sort(byLabel),
    }),
    [units, staff],
  );
}

import type { Drug } from '@vialtrail/core/contract/directory';
import { amountText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { Button, Notice } from '../shared';

import { isStrengthConsistent, parseStrength, type Strength } from './strength';

interface Props {
  values: Pick<Drug, 'concentration' | 'form' | keyof Strength>;
  onAccept: (strength: Strength) => void;
}

/** Asks for confirmation, because a vial labeled "5 mg/1 mL" can hold more than 1 mL. */
export function StrengthSuggestion({ values, onAccept }: Props): ReactElement | null {
  const { concentration, form, amountPerUnit, amountUnit, volumeMl } = values;
  const labeled = parseStrength(concentration);
  // The label of a bulk liquid or a patch states a ratio or a rate, not the amount in one unit.
  if (!labeled || form === 'mL' || form === 'patch') return null;

  const entered = amountPerUnit && amountUnit ? { amountPerUnit, amountUnit, volumeMl } : null;
  if (entered && isStrengthConsistent(entered, labeled)) return null;
  return (
    <Notice
      tone={entered ? 'amber' : 'blue'}
      title={entered ? 'The amount differs from the concentration' : undefined}
      message={`Does one ${form} hold ${amountText(labeled.amountPerUnit, labeled)}?`}
    >
      <Button variant="secondary" label="Yes, fill it in" onPress={() => onAccept(labeled)} />
    </Notice>
  );
}

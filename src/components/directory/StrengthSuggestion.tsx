import type { DrugForm } from '@vialtrail/core/vocabulary';
import { amountText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { Button, Notice } from '../shared';

import { parseStrength, type Strength } from './parseStrength';

interface Props {
  concentration: string;
  drugForm: DrugForm;
  onAccept: (strength: Strength) => void;
}

/** Asks for confirmation, because a vial labeled "5 mg/1 mL" can hold more than 1 mL. */
export function StrengthSuggestion({
  concentration,
  drugForm,
  onAccept,
}: Props): ReactElement | null {
  const strength = parseStrength(concentration);
  // The label of a bulk liquid or a patch states a ratio or a rate, not the amount in one unit.
  if (!strength || drugForm === 'mL' || drugForm === 'patch') return null;
  return (
    <Notice message={`Does one ${drugForm} hold ${amountText(strength.amountPerUnit, strength)}?`}>
      <Button variant="secondary" label="Yes, fill it in" onPress={() => onAccept(strength)} />
    </Notice>
  );
}

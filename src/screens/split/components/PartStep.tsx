import type { DrugForm } from '@vialtrail/core/vocabulary';
import { formNoun } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';

import { ChoiceChips, type FormFields, NumberField } from '../../../components/shared';
import { FormStep } from '../../witnessing';

export interface PartFields {
  qty: number | null;
  /** Null keeps the part as its source is kept. */
  unsealed: boolean | null;
}

const WAYS = [
  { value: false, label: 'In a sealed bag' },
  { value: true, label: 'With a printed label' },
];

interface Props {
  form: FormFields<PartFields>;
  unsealed: boolean;
  drugForm: DrugForm;
}

export function PartStep({ form, unsealed, drugForm }: Props): ReactElement {
  return (
    <FormStep
      title="How many come out?"
      hint="They become a new item of the same lot, with the same holder."
      validate={(refusal) =>
        form.check({
          qty: form.values.qty
            ? (refusal?.code === 'below_zero' || refusal?.code === 'split_takes_all') &&
              refusal.message
            : 'Enter at least 1',
        })
      }
    >
      <NumberField
        autoFocus
        label="Quantity"
        malformedValue={null}
        suffix={formNoun(drugForm)}
        {...form.field('qty')}
      />
      <ChoiceChips label="Kept" options={WAYS} {...form.field('unsealed')} value={unsealed} />
    </FormStep>
  );
}

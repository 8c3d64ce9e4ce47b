import type { Drug } from '@vialtrail/core/contract/directory';
import { sumAmounts } from '@vialtrail/core/custody/amounts';
import { amountText } from '@vialtrail/core/words/quantities';

import { ChoiceChips, NumberField, useFormFields } from '../../../components/shared';
import { FormStep } from '../components/FormStep';
import type { OwnStep } from '../logic/plan';

/** The count of a remainder: what the witness sees in the syringe, given in the drug's own unit. */
export function useAmountStep(drug: Drug | undefined): { amount: number | null; step: OwnStep } {
  const { amountPerUnit, volumeMl, amountUnit } = drug ?? {};
  const perMl = amountPerUnit && volumeMl && amountUnit !== 'mL' ? amountPerUnit / volumeMl : null;
  const form = useFormFields({ seen: null as number | null, inMl: false });
  const { seen, inMl } = form.values;
  const amount = seen ? sumAmounts(seen * (inMl && perMl ? perMl : 1)) : null;
  const words = drug && amount ? amountText(amount, drug) : undefined;

  return {
    amount,
    step: {
      key: 'amount',
      title: 'Witness reads the amount',
      icon: 'eye',
      summary: words,
      body: (
        <FormStep
          title="How much is left?"
          hint="The witness reads the syringe or vial, and enters what they see."
          validate={(refusal) =>
            form.check({
              seen: amount
                ? refusal?.code === 'amount_exceeded' && refusal.message
                : 'Enter the amount that you see',
            })
          }
        >
          {perMl !== null && (
            <ChoiceChips
              label="Read in"
              options={[
                { value: false, label: amountUnit ?? '' },
                { value: true, label: 'mL' },
              ]}
              {...form.field('inMl')}
            />
          )}
          <NumberField
            decimal
            autoFocus
            label="Amount seen"
            suffix={inMl ? 'mL' : (amountUnit ?? undefined)}
            hint={words}
            {...form.field('seen')}
          />
        </FormStep>
      ),
    },
  };
}

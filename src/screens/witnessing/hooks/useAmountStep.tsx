import type { Drug } from '@vialtrail/core/contract/directory';
import { amountText } from '@vialtrail/core/words/quantities';

import { AmountFields } from '../../../components/doses/AmountFields';
import { useFormFields } from '../../../components/shared';
import { FormStep } from '../components/FormStep';
import type { OwnStep } from '../logic/plan';

/** The count of a remainder: what the witness sees in the syringe, given in the drug's own unit. */
export function useAmountStep(drug: Drug | undefined): { amount: number | null; step: OwnStep } {
  const form = useFormFields({ amount: null as number | null });
  const { amount } = form.values;

  return {
    amount,
    step: {
      key: 'amount',
      title: 'Witness reads the amount',
      icon: 'eye',
      summary: drug && amount ? amountText(amount, drug) : undefined,
      body: (
        <FormStep
          title="How much is left?"
          hint="The witness reads the syringe or vial, and enters what they see."
          validate={(refusal) =>
            form.check({
              amount: amount
                ? refusal?.code === 'amount_exceeded' && refusal.message
                : 'Enter the amount that you see',
            })
          }
        >
          {drug && (
            <AmountFields autoFocus drug={drug} label="Amount seen" {...form.field('amount')} />
          )}
        </FormStep>
      ),
    },
  };
}

import type { Drug } from '@vialtrail/core/contract/directory';
import type { Refusal } from '@vialtrail/core/custody/refusals';
import { dotted } from '@vialtrail/core/words/phrases';
import { amountText } from '@vialtrail/core/words/quantities';
import { useState } from 'react';

import { AmountFields } from '../../../components/doses/AmountFields';
import { useFormFields } from '../../../components/shared';
import { FormStep, type OwnStep } from '../../witnessing';

const FIRST_READING_TEXT = {
  title: 'How much is left?',
  hint: 'The witness reads the syringe or vial, and enters what they see.',
};
const SECOND_READING_TEXT = {
  title: 'Read it once more',
  hint: 'That didn’t match the record. Both readings are kept, and any shortage stays owed.',
};

interface AmountStep {
  amount: number | null;
  /** The first reading, if it differed from `expectedAmount`. */
  firstAmount: number | null;
  step: OwnStep;
}

/** The witness's blind reading of a remainder. Like a count, a mismatch is retried once. */
export function useAmountStep(
  drug: Drug | undefined,
  expectedAmount: number,
  onReading: (amount: number) => void,
): AmountStep {
  const form = useFormFields({ amount: null as number | null });
  const [firstAmount, setFirstAmount] = useState<number | null>(null);
  const { amount } = form.values;
  const isRetry = firstAmount !== null;
  const isShort = amount !== null && amount < expectedAmount;

  const validateAmount = (refusal: Refusal | null): boolean => {
    if (!amount) return form.check({ amount: 'Enter the amount that you see' });
    onReading(amount);
    if (amount !== expectedAmount && !isRetry) {
      setFirstAmount(amount);
      form.change({ amount: null });
      return false;
    }
    return form.check({ amount: refusal?.code === 'amount_exceeded' && refusal.message });
  };

  return {
    amount,
    firstAmount,
    step: {
      key: 'amount',
      title: 'Witness reads the amount',
      icon: 'eye',
      summary: drug && dotted(amountText(amount ?? 0, drug), isShort && 'less than is owed'),
      flagged: isRetry && isShort,
      body: (
        <FormStep
          {...(isRetry ? SECOND_READING_TEXT : FIRST_READING_TEXT)}
          isHintWarning={isRetry}
          validate={validateAmount}
        >
          {drug && (
            <AmountFields
              // Remounting restores the focus for the second reading.
              key={firstAmount}
              autoFocus
              drug={drug}
              label="Amount seen"
              {...form.field('amount')}
            />
          )}
        </FormStep>
      ),
    },
  };
}

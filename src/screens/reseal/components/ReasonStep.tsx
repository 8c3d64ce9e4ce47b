import { LIMITS } from '@vialtrail/core/limits';
import { choicesOf } from '@vialtrail/core/words/labels';
import type { ReactElement } from 'react';

import { ChoiceChips, type FormFields, Notice, TextField } from '../../../components/shared';
import { FormStep } from '../../witnessing';

export const REASON_LABELS = {
  opened: 'Opened for use or a count',
  damaged: 'Damaged or missing',
  mismatch: 'Number didn’t match',
  tampering: 'Suspect tampering',
};
export type Reason = keyof typeof REASON_LABELS;

export interface ReasonFields {
  reason: Reason | null;
  details: string;
}

interface Props {
  form: FormFields<ReasonFields>;
  /** The one chosen, or the likely one. */
  reason: Reason | null;
}

export function ReasonStep({ form, reason }: Props): ReactElement {
  return (
    <FormStep
      title="Why does it need a new seal?"
      validate={() => form.check({ reason: !reason && 'Choose a reason' })}
    >
      <ChoiceChips
        label="Reason"
        options={choicesOf(REASON_LABELS)}
        {...form.field('reason')}
        value={reason}
      />
      {reason === 'tampering' && (
        <Notice
          tone="amber"
          message="This opens a discrepancy and quarantines the stock, even if the count is right."
        />
      )}
      <TextField
        label="Details"
        optional
        multiline
        maxLength={LIMITS.note - LIMITS.name}
        {...form.field('details')}
      />
    </FormStep>
  );
}

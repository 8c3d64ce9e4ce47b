import { LIMITS } from '@vialtrail/core/limits';
import type { ReactElement } from 'react';

import { ChoiceChips, type FormFields, Notice, TextField } from '../../../components/shared';
import { FormStep } from '../../witnessing';

interface RemainderFields {
  isLost: boolean;
  /** Null where it is written out in `otherManner`. */
  manner: string | null;
  otherManner: string;
  wasteReason: string;
  lossReason: string;
}

// The reason shares LIMITS.note with the witness's first reading.
const MAX_REASON_LENGTH = LIMITS.note - 60;

const MANNERS = ['Drug disposal container', 'Absorbent material'] as const;

export const USUAL_WASTE: RemainderFields = {
  isLost: false,
  manner: MANNERS[0],
  otherManner: '',
  wasteReason: 'Left over from a dose',
  lossReason: '',
};

const FATES = [
  { value: false, label: 'Waste it now' },
  { value: true, label: 'It is lost' },
];
const MANNER_CHOICES = [
  ...MANNERS.map((label) => ({ value: label, label })),
  { value: null, label: 'Another way' },
];

export function RemainderStep({ form }: { form: FormFields<RemainderFields> }): ReactElement {
  const { isLost, manner, otherManner, wasteReason, lossReason } = form.values;
  const validate = (): boolean =>
    form.check(
      isLost
        ? { lossReason: !lossReason.trim() && 'Say what happened' }
        : {
            otherManner: !manner && !otherManner.trim() && 'Say how',
            wasteReason: !wasteReason.trim() && 'Give a reason',
          },
    );

  return (
    <FormStep title="What becomes of the rest?" validate={validate}>
      <ChoiceChips label="The remainder" options={FATES} {...form.field('isLost')} />
      {isLost ? (
        <>
          <TextField
            label="What happened"
            multiline
            maxLength={MAX_REASON_LENGTH}
            placeholder="Such as: the syringe was left at the hospital"
            {...form.field('lossReason')}
          />
          <Notice
            tone="amber"
            message="This closes all that is owed on the dose, and opens a loss case."
          />
        </>
      ) : (
        <>
          <ChoiceChips<string | null>
            label="How it is made unusable"
            options={MANNER_CHOICES}
            {...form.field('manner')}
          />
          {!manner && (
            <TextField
              autoFocus
              label="How"
              maxLength={LIMITS.name}
              {...form.field('otherManner')}
            />
          )}
          <TextField label="Reason" maxLength={MAX_REASON_LENGTH} {...form.field('wasteReason')} />
        </>
      )}
    </FormStep>
  );
}

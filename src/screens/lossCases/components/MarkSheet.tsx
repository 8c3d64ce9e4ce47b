import type { LossCase } from '@vialtrail/core/contract/lossCases';
import { LIMITS } from '@vialtrail/core/limits';
import type { LossStep } from '@vialtrail/core/lossCases/steps';
import type { ReactElement } from 'react';

import { DateField } from '../../../components/capture/DateField';
import { Button, Notice, Sheet, TextField, useFormFields } from '../../../components/shared';
import { useAddMark } from '../../../hooks/lossCases/useLossCases';
import { useToday } from '../../../hooks/useNow';
import { STEP_WORDS } from '../stepWords';

interface Props {
  lossCase: LossCase;
  step: LossStep;
  onClose: () => void;
}

export function MarkSheet({ lossCase, step, onClose }: Props): ReactElement {
  const form = useFormFields({ doneOn: useToday(), note: '' });
  const saving = useAddMark(lossCase.id);
  const { action, how, hint } = STEP_WORDS[step];
  const isFiling = step !== 'notSignificant';

  const save = (): void => {
    const { doneOn, note } = form.values;
    if (!form.check({ doneOn: !doneOn && 'Choose the day' })) return;
    saving.mutate(
      { step, note, doneOn: isFiling ? doneOn : undefined },
      { onError: form.fail, onSuccess: onClose },
    );
  };

  return (
    <Sheet
      title={action}
      subtitle={how}
      onClose={onClose}
      dirty={form.dirty}
      error={form.failure}
      footer={<Button icon="checkmark" label="Save" busy={saving.isPending} onPress={save} />}
    >
      {isFiling ? (
        <>
          <Notice message="This records that you did it. Vialtrail sends nothing to the DEA." />
          <DateField label="Done on" {...form.field('doneOn')} />
        </>
      ) : (
        <Notice tone="amber" message="A theft must be reported, however small." />
      )}
      <TextField
        multiline
        label={isFiling ? 'Note' : 'Reason'}
        optional={isFiling}
        hint={hint}
        maxLength={LIMITS.note}
        {...form.field('note')}
      />
    </Sheet>
  );
}

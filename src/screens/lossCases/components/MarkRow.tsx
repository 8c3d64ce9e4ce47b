import type { LossCase } from '@vialtrail/core/contract/lossCases';
import type { LossStep } from '@vialtrail/core/lossCases/steps';
import { dateText, whenText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';

import { askToConfirm, Button, Row, showToast, Text } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useWithdrawMark } from '../../../hooks/lossCases/useLossCases';
import { useNow } from '../../../hooks/useNow';
import { STEP_WORDS } from '../stepWords';

export function MarkRow({
  lossCase,
  step,
}: {
  lossCase: LossCase;
  step: LossStep;
}): ReactElement | null {
  const { company, staff } = useLedger();
  const now = useNow();
  const withdrawal = useWithdrawMark(lossCase.id);
  const mark = lossCase.marks[step];
  if (!mark) return null;

  const { done } = STEP_WORDS[step];
  const deadline = step === 'notSignificant' ? mark.doneOn : lossCase.deadlines[step];
  const withdraw = async (): Promise<void> => {
    const isSure = await askToConfirm({
      title: `Undo “${done}”?`,
      message: 'The activity log keeps what was recorded, and that you withdrew it.',
      confirmLabel: 'Undo',
    });
    if (isSure) withdrawal.mutate(step, { onError: ({ message }) => showToast(message, 'red') });
  };

  return (
    <Row
      icon="checkmark"
      tone="green"
      title={`${done} on ${dateText(mark.doneOn)}`}
      subtitle={dotted(
        staff.get(mark.staffId)?.name,
        `recorded ${whenText(mark.at, company.timeZone, now)}`,
        mark.doneOn > deadline && `was due ${dateText(deadline, 'short')}`,
      )}
      trailing={
        <Button
          variant="quiet"
          label="Undo"
          spokenLabel={`Undo: ${done}`}
          disabled={withdrawal.isPending}
          onPress={withdraw}
        />
      }
    >
      {mark.note ? <Text>“{mark.note}”</Text> : null}
    </Row>
  );
}

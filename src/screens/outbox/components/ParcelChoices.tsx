import type { ReactElement } from 'react';

import { askToConfirm, Button, Inline } from '../../../components/shared';
import { useOpenSubject } from '../../../hooks/alerts/useOpenSubject';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useOutboxCommand } from '../../../hooks/outbox/useOutboxCommand';

interface Props {
  actionId: string;
}

export function ReviewButton({ actionId }: Props): ReactElement | null {
  const { discrepancies } = useLedger();
  const openSubject = useOpenSubject();
  const review = [...discrepancies.values()].find(({ heldActionId }) => heldActionId === actionId);
  if (!review) return null;
  return (
    <Button
      variant="secondary"
      label="Review"
      onPress={() => openSubject({ type: 'discrepancy', id: review.id })}
    />
  );
}

export function RefusedChoices({ actionId }: Props): ReactElement {
  const resend = useOutboxCommand((outbox) => outbox.resend(actionId));
  const remove = useOutboxCommand(async (outbox) => {
    const confirmed = await askToConfirm({
      title: 'Remove this refused action?',
      message:
        'It is not on the record, and its signatures will be deleted. If it really happened, record it again.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (confirmed) await outbox.discard(actionId);
  });
  return (
    <Inline>
      <Button variant="secondary" label="Send again" {...resend} />
      <Button variant="quiet" label="Remove" onPress={remove.onPress} />
    </Inline>
  );
}

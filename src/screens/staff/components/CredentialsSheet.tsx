import type { CredentialedStaff } from '@vialtrail/core/contract/staff';
import type { ReactElement } from 'react';

import { askToConfirm, Button, Notice, Sheet } from '../../../components/shared';

import { BadgeCard, Credential } from './BadgeCard';
import { PrintButton } from './PrintButton';

interface Props {
  person: CredentialedStaff;
  onClose: () => void;
  /** Given for a new account, and not for a password reset. */
  onAddAnother?: () => void;
}

export function CredentialsSheet({ person, onClose, onAddAnother }: Props): ReactElement {
  // A stray tap beside the sheet must not lose the password.
  const askToClose = async (): Promise<void> => {
    const question = {
      title: 'Have you noted the password?',
      message: 'It is not shown again.',
      confirmLabel: 'Yes, close',
      cancelLabel: 'Go back',
    };
    if (await askToConfirm(question)) onClose();
  };

  return (
    <Sheet
      title="Sign-in details and badge"
      subtitle={person.name}
      onClose={askToClose}
      footer={
        <>
          <PrintButton variant="secondary" label="Print" people={[person]} />
          {onAddAnother && (
            <Button variant="secondary" label="Add another" onPress={onAddAnother} />
          )}
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <Notice
        tone="amber"
        message="The password is shown only this once. Print it or pass it on now."
      />
      <BadgeCard person={person}>
        <Credential label="User ID" value={person.userId} />
        <Credential label="Temporary password" value={person.temporaryPassword} />
      </BadgeCard>
    </Sheet>
  );
}

import type { CredentialedStaff } from '@vialtrail/core/contract/staff';
import type { ReactElement } from 'react';

import { Button, Notice, Sheet } from '../../../components/shared';

import { BadgeCard, Credential } from './BadgeCard';
import { PrintButton } from './PrintButton';

interface Props {
  person: CredentialedStaff;
  onClose: () => void;
}

export function CredentialsSheet({ person, onClose }: Props): ReactElement {
  return (
    <Sheet
      title={person.name}
      subtitle="Sign-in details and badge"
      onClose={onClose}
      footer={
        <>
          <PrintButton variant="secondary" label="Print" people={[person]} />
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

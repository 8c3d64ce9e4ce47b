import type { CredentialedStaff, Staff } from '@vialtrail/core/contract/staff';
import { ROLE_LABELS } from '@vialtrail/core/words/labels';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RecordCard } from '../../../components/directory/RecordCard';
import { StaffPhoto } from '../../../components/directory/StaffPhoto';
import { askToConfirm, Button, Inline, Notice } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { usePasswordReset } from '../../../hooks/staff/useStaffEdits';

import { BadgeSheet } from './BadgeSheet';
import { HeldStock } from './HeldStock';

function statusOf({ active, deletedAt }: Staff): string {
  if (deletedAt) return 'Account deleted';
  return active ? 'Active' : 'Inactive';
}

interface Props {
  person: Staff;
  onEdit: () => void;
  onCredentials: (person: CredentialedStaff) => void;
}

export function StaffDetail({ person, onEdit, onCredentials }: Props): ReactElement {
  const { account, units } = useLedger();
  const [showsBadge, setShowsBadge] = useState(false);
  const reset = usePasswordReset(person.id);

  const askToReset = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: 'Reset this password?',
      message: `${person.name} will be signed out everywhere and get a temporary password.`,
      confirmLabel: 'Reset',
      danger: true,
    });
    if (confirmed) reset.mutate(undefined, { onSuccess: (issued) => onCredentials(issued) });
  };

  return (
    <RecordCard
      title={person.name}
      subtitle={ROLE_LABELS[person.role]}
      picture={<StaffPhoto person={person} size={72} />}
      facts={[
        { label: 'User ID', value: person.deletedAt ? null : person.userId },
        { label: 'Unit', value: units.get(person.unitId ?? '')?.name ?? 'No unit' },
        { label: 'Status', value: statusOf(person), tone: person.active ? 'green' : undefined },
      ]}
      onEdit={person.deletedAt ? undefined : onEdit}
    >
      {person.active && (
        <Inline>
          <Button
            icon="qr-code-outline"
            label="Badge"
            onPress={() => setShowsBadge(true)}
            style={styles.action}
          />
          {person.id !== account.id && (
            <Button
              variant="secondary"
              icon="key-outline"
              label="Reset password"
              busy={reset.isPending}
              onPress={askToReset}
              style={styles.action}
            />
          )}
        </Inline>
      )}
      <Notice tone="red" message={reset.error?.message} />
      <HeldStock person={person} />
      {showsBadge && <BadgeSheet person={person} onClose={() => setShowsBadge(false)} />}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});

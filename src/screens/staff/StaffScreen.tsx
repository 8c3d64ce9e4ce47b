import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CredentialedStaff, Staff } from '@vialtrail/core/contract/staff';
import { ROLE_LABELS } from '@vialtrail/core/words/labels';
import { dotted } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useCallback, useState } from 'react';

import { DirectoryPage, type DirectoryRow } from '../../components/directory/DirectoryPage';
import { StaffPhoto } from '../../components/directory/StaffPhoto';
import { Button, showToast } from '../../components/shared';
import { useLedger } from '../../hooks/ledger/useLedger';
import type { SettingsRoutes } from '../../navigation/routes';

import { CredentialsSheet } from './components/CredentialsSheet';
import { StaffDetail } from './components/StaffDetail';
import { StaffSheet } from './components/StaffSheet';

type Props = NativeStackScreenProps<SettingsRoutes, 'Staff'>;

interface IssuedCredentials {
  person: CredentialedStaff;
  isNewAccount: boolean;
}

export function StaffScreen({ navigation, route }: Props): ReactElement {
  const { account, staff, units } = useLedger();
  const [credentials, setCredentials] = useState<IssuedCredentials | null>(null);

  const rowOf = useCallback(
    (person: Staff): DirectoryRow => ({
      leading: <StaffPhoto person={person} />,
      title: person.name,
      subtitle: dotted(ROLE_LABELS[person.role], units.get(person.unitId ?? '')?.name),
      pill: person.id === account.id ? { label: 'You', tone: 'blue' } : undefined,
      inactive: !person.active,
      keywords: person.userId,
    }),
    [account.id, units],
  );

  const addAnotherPerson = (): void => {
    setCredentials(null);
    navigation.setParams({ add: true });
  };

  return (
    <>
      <DirectoryPage
        title="Staff"
        subtitle={countText(staff.size, 'person', 'people')}
        addLabel="Add staff"
        searchHint="Name, unit or user ID"
        actions={
          <Button
            compactOnPhone
            variant="secondary"
            icon="document-text-outline"
            label="Import"
            onPress={() => navigation.navigate('StaffImport')}
          />
        }
        empty={{ icon: 'people-outline', title: 'No staff yet', addLabel: 'Add your first person' }}
        records={staff}
        rowOf={rowOf}
        selectedId={route.params?.staffId}
        onSelect={(staffId) => navigation.setParams({ staffId })}
        renderDetail={(person, onEdit) => (
          <StaffDetail
            person={person}
            onEdit={onEdit}
            onCredentials={(issued) => setCredentials({ person: issued, isNewAccount: false })}
          />
        )}
        renderSheet={(person, { onClose, onSaved }) => (
          <StaffSheet
            person={person}
            onClose={onClose}
            onSaved={(saved) => {
              onSaved?.(saved);
              if ('temporaryPassword' in saved)
                setCredentials({ person: saved, isNewAccount: true });
              else showToast('Changes saved');
            }}
          />
        )}
      />
      {credentials && (
        <CredentialsSheet
          person={credentials.person}
          onClose={() => setCredentials(null)}
          onAddAnother={credentials.isNewAccount ? addAnotherPerson : undefined}
        />
      )}
    </>
  );
}

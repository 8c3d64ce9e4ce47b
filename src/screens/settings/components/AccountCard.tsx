import { countText } from '@vialtrail/core/words/quantities';
import { type ReactElement, useState } from 'react';

import { StaffPhoto } from '../../../components/directory/StaffPhoto';
import { askToConfirm, Card, Row } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useSignOut } from '../../../hooks/session/useSignOut';
import { inSettings, useOpenPlace } from '../../../navigation/places';
import { useUnsentCount } from '../hooks/useUnsentCount';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { PasswordSheet } from './PasswordSheet';

export function AccountCard(): ReactElement {
  const { account } = useLedger();
  const unsent = useUnsentCount();
  const openPlace = useOpenPlace();
  const signOut = useSignOut();
  const [sheet, setSheet] = useState<'password' | 'delete' | null>(null);

  const askToSignOut = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: unsent > 0 ? `Sign out with ${countText(unsent, 'action')} not sent?` : 'Sign out?',
      message:
        unsent > 0
          ? 'Signed work stays safe on this device. It is sent when you sign in again, or another administrator can send it for review.'
          : 'You will need a connection to sign in again.',
      confirmLabel: 'Sign out',
    });
    if (confirmed) await signOut();
  };

  return (
    <Card flush heading="Your account">
      <Row
        chevron
        leading={<StaffPhoto person={account} />}
        title={account.name}
        subtitle={`User ID ${account.userId} · your photo and badge`}
        onPress={() => openPlace(inSettings({ screen: 'Staff', params: { staffId: account.id } }))}
      />
      <Row chevron icon="key" title="Change password" onPress={() => setSheet('password')} />
      <Row chevron icon="log-out" title="Sign out" onPress={askToSignOut} />
      <Row
        chevron
        icon="trash"
        tone="red"
        title="Delete account"
        onPress={() => setSheet('delete')}
      />
      {sheet === 'password' && <PasswordSheet onClose={() => setSheet(null)} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={() => setSheet(null)} />}
    </Card>
  );
}

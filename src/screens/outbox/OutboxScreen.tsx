import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ListCard, Page } from '../../components/shared';
import { useLedger } from '../../hooks/ledger/useLedger';
import { useOutbox } from '../../hooks/outbox/useOutbox';
import { useOutboxCommand } from '../../hooks/outbox/useOutboxCommand';

import { OutboxNotices } from './components/OutboxNotices';
import { ParcelRow } from './components/ParcelRow';

export function OutboxScreen(): ReactElement {
  const navigation = useNavigation();
  const { account } = useLedger();
  const { parcels } = useOutbox();
  const send = useOutboxCommand((outbox) => outbox.send());
  const canSend = parcels.some(
    ({ status, senderId }) => status === 'waiting' && senderId === account.id,
  );
  const troubledFirst = [...parcels].sort((a, b) => Number(!a.reason) - Number(!b.reason));

  return (
    <Page
      narrow
      hideBanner
      title="Outbox"
      subtitle="Signed on this device, and not yet on the record"
      onBack={navigation.goBack}
      footer={canSend && <Button label="Send now" icon="cloud-upload-outline" {...send} />}
    >
      <ListCard
        header={<OutboxNotices />}
        rows={troubledFirst}
        keyOf={(parcel) => parcel.id}
        renderRow={(parcel) => <ParcelRow parcel={parcel} />}
        empty={{
          icon: 'cloud-done-outline',
          tone: 'green',
          title: 'Nothing is waiting',
          message: 'What you sign without a connection waits here until the server has it.',
        }}
      />
    </Page>
  );
}

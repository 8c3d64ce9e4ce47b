import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ListCard, Notice, Page, Stack } from '../../components/shared';
import { storageTrouble } from '../../components/sync/bannerWords';
import { useSyncStatus } from '../../hooks/ledger/useSyncStatus';
import { useOutbox } from '../../hooks/outbox/useOutbox';
import { useOutboxCommand } from '../../hooks/outbox/useOutboxCommand';

import { LeftBehindNotice } from './components/LeftBehindNotice';
import { ParcelRow } from './components/ParcelRow';

export function OutboxScreen(): ReactElement {
  const navigation = useNavigation();
  const { online } = useSyncStatus();
  const state = useOutbox();
  const send = useOutboxCommand((outbox) => outbox.send());
  const { parcels } = state;
  const anyWaiting = parcels.some(({ status }) => status === 'waiting');
  const troubledFirst = [...parcels].sort((a, b) => Number(!a.reason) - Number(!b.reason));

  return (
    <Page
      narrow
      hideBanner
      title="Outbox"
      subtitle="Signed on this device, and not yet on the record"
      onBack={navigation.goBack}
      actions={anyWaiting && <Button label="Send now" icon="cloud-upload-outline" {...send} />}
    >
      <Stack gap="gap" style={styles.fill}>
        <Notice tone="red" message={storageTrouble(state)} />
        {!online && (
          <Notice
            tone="neutral"
            icon="cloud-offline"
            message="The server cannot be reached. Keep working: what you sign is kept here, and sent by itself once the connection is back."
          />
        )}
        <LeftBehindNotice parcels={parcels} />
        <ListCard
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
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

import { listText } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Inline, Notice, Stack } from '../../../components/shared';
import { storageTrouble } from '../../../components/sync/bannerWords';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useSyncStatus } from '../../../hooks/ledger/useSyncStatus';
import { useOutbox } from '../../../hooks/outbox/useOutbox';
import { useOutboxCommand } from '../../../hooks/outbox/useOutboxCommand';
import { standingOf } from '../../../sync/outbox/parcel';
import { space } from '../../../theme/theme';

export function OutboxNotices(): ReactElement | null {
  const { account, staff } = useLedger();
  const { online } = useSyncStatus();
  const state = useOutbox();
  const takeOver = useOutboxCommand((outbox) => outbox.takeOver());
  const trouble = storageTrouble(state);
  const left = state.parcels.filter((parcel) => standingOf(parcel, account.id) === 'leftBehind');
  if (online && !trouble && left.length === 0) return null;

  const leavers = new Set(left.flatMap(({ senderId }) => staff.get(senderId)?.name ?? []));
  return (
    <Stack gap="sm" style={styles.notices}>
      <Notice tone="red" message={trouble} />
      {!online && (
        <Notice
          tone="neutral"
          icon="cloud-offline"
          message="The server cannot be reached. Keep working: what you sign is kept here, and sent automatically once the connection is back."
        />
      )}
      {left.length > 0 && (
        <Notice
          tone="amber"
          title={`${countText(left.length, 'action')} left by ${listText([...leavers])}`}
          message="Their work is sent when they next sign in here. If you send it now, it is held for review before it changes the record."
        >
          <Inline>
            <Button variant="secondary" label="Send for review" {...takeOver} />
          </Inline>
        </Notice>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notices: { padding: space.gap },
});

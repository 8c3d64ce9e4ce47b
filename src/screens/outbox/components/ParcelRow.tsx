import { whenText } from '@vialtrail/core/words/dates';
import { dotted } from '@vialtrail/core/words/phrases';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill, type PillProps, Row, Stack, Text, useIsWide } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { useNow } from '../../../hooks/useNow';
import { type Parcel, type Standing, standingOf } from '../../../sync/outbox/parcel';
import { space } from '../../../theme/theme';
import { signersText, workHeadline } from '../parcelWords';

import { RefusedChoices, ReviewButton } from './ParcelChoices';

const LOOKS: Record<Standing, Required<PillProps>> = {
  waiting: { label: 'Pending sync', tone: 'blue', icon: 'cloud-upload' },
  stuck: { label: 'Still trying', tone: 'amber', icon: 'refresh' },
  leftBehind: { label: 'Not sent', tone: 'amber', icon: 'person' },
  recorded: { label: 'Sent', tone: 'green', icon: 'checkmark' },
  held: { label: 'Held for review', tone: 'amber', icon: 'pause' },
  refused: { label: 'Refused', tone: 'red', icon: 'close' },
};

const NEXT_STEPS: Partial<Record<Standing, string>> = {
  stuck: 'It is safe on this device, and the app keeps trying.',
  held: 'The server has it. It changes the record only if an admin applies it.',
  refused: 'It is not on the record. Send it again, or record it afresh and remove this one.',
};

export function ParcelRow({ parcel }: { parcel: Parcel }): ReactElement {
  const ledger = useLedger();
  const now = useNow();
  const wide = useIsWide();
  const { id, work, reason } = parcel;
  const standing = standingOf(parcel, ledger.account.id);
  const { label, tone, icon } = LOOKS[standing];

  return (
    <Row
      icon={icon}
      tone={tone}
      title={workHeadline(work, ledger)}
      subtitle={dotted(
        signersText(parcel, ledger),
        whenText(work.body.at, ledger.company.timeZone, now),
      )}
      pill={wide ? { label, tone } : undefined}
    >
      {!wide && <Pill label={label} tone={tone} />}
      {reason && (
        <Stack gap="sm" style={styles.trouble}>
          <View>
            <Text tone={tone}>“{reason.message}”</Text>
            <Text variant="caption">{NEXT_STEPS[standing]}</Text>
          </View>
          {standing === 'held' && <ReviewButton actionId={id} />}
          {standing === 'refused' && <RefusedChoices actionId={id} />}
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  trouble: { alignItems: 'flex-start', marginTop: space.xs },
});

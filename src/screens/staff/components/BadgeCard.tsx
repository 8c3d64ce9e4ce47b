import { dateTimeText } from '@vialtrail/core/words/dates';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Inline, Stack, Text } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { createWrappingCellStyle, radii, space, surfaces } from '../../../theme/theme';
import type { BadgeHolder } from '../badgePage';

const QR_SIZE = 208;

export function Credential({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <Text variant="caps">{label}</Text>
      <Text selectable variant="heading">
        {value}
      </Text>
    </View>
  );
}

interface Props {
  person: BadgeHolder;
  /** More credentials, above the badge code. */
  children?: ReactNode;
}

export function BadgeCard({ person, children }: Props): ReactElement {
  const { timeZone } = useLedger().company;
  return (
    <>
      <Inline gap="lg" style={styles.card}>
        <View
          accessible
          role="img"
          aria-label={`Badge QR code of ${person.name}`}
          style={styles.qr}
        >
          <QRCode value={person.qr} size={QR_SIZE} quietZone={space.lg} />
        </View>
        <Stack style={styles.words}>
          {children}
          <Credential label="Badge code" value={person.badge} />
        </Stack>
      </Inline>
      <Text variant="caption">
        The badge names this person when they sign or witness, and never replaces their password.
        {person.enrolTokenExpires &&
          ` Until ${dateTimeText(person.enrolTokenExpires, timeZone)}, the field app can scan it once to set up their account.`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.well, justifyContent: 'center' },
  qr: { ...surfaces.card, borderRadius: radii.control },
  words: createWrappingCellStyle(220),
});

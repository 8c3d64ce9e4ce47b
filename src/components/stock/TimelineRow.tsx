import { stampText } from '@vialtrail/core/words/dates';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLedger } from '../../hooks/ledger/useLedger';
import { useNow } from '../../hooks/useNow';
import { palette, space, type Tone } from '../../theme/theme';
import { type IconName, IconNode, Text, useIsWide } from '../shared';

interface Props {
  icon: IconName;
  tone: Tone;
  headline: string;
  byline: string;
  at: string;
  balanceText?: string;
  /** Omits the connector to the next row. */
  isLast: boolean;
  children?: ReactNode;
}

export function TimelineRow({
  icon,
  tone,
  headline,
  byline,
  at,
  balanceText,
  isLast,
  children,
}: Props): ReactElement {
  const { timeZone } = useLedger().company;
  const now = useNow();
  const wide = useIsWide();
  const timeText = stampText(at, timeZone, now);

  return (
    <View role="article" aria-label={headline} style={styles.row}>
      <View style={styles.rail}>
        <IconNode icon={icon} tone={tone} size={28} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="strong" style={styles.left}>
            {headline}
          </Text>
          {wide && (
            <Text variant="caption" style={styles.right}>
              {timeText}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text variant="caption" style={styles.left}>
            {wide ? byline : timeText}
          </Text>
          {balanceText ? (
            <Text variant="label" style={styles.right}>
              {balanceText}
            </Text>
          ) : null}
        </View>
        {!wide && <Text variant="caption">{byline}</Text>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14 },
  rail: { alignItems: 'center' },
  connector: { backgroundColor: palette.line, flex: 1, width: 2 },
  body: { flex: 1, gap: 1, paddingBottom: space.md, paddingTop: 2 },
  line: { alignItems: 'baseline', flexDirection: 'row', gap: space.sm },
  left: { flex: 1 },
  right: { maxWidth: '45%', textAlign: 'right' },
});

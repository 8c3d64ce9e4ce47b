import type { ReviewFigure } from '@vialtrail/core/contract/review';
import { isRaised } from '@vialtrail/core/review/measures';
import { MEASURE_WORDS, rateText, READING_LABELS, sampleText } from '@vialtrail/core/review/words';
import { dotted } from '@vialtrail/core/words/phrases';
import { countText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, Inline, Pill, Stack, Text } from '../../../components/shared';
import { useLedger } from '../../../hooks/ledger/useLedger';
import { palette, radii, space, surfaces, tones } from '../../../theme/theme';
import { readingPill } from '../readingPill';

// Without a least scale, 2 in 1,000 beside 1 in 1,000 would fill the row.
const LEAST_SCALE = 0.1;

interface BarProps {
  label: string;
  rate: number;
  scale: number;
  color: string;
}

function Bar({ label, rate, scale, color }: BarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <Text variant="caption" style={styles.who}>
        {label}
      </Text>
      <View style={styles.track}>
        <View
          style={[styles.fill, { width: `${(100 * rate) / scale}%`, backgroundColor: color }]}
        />
      </View>
      <Text variant="label" style={styles.rate}>
        {rateText(rate)}
      </Text>
    </View>
  );
}

export function FigureRow({
  figure,
  onOpen,
}: {
  figure: ReviewFigure;
  onOpen: () => void;
}): ReactElement {
  const { measure, hits, occasions, witnessId, comparison, reading } = figure;
  const witness = useLedger().staff.get(witnessId ?? '');
  const rate = hits / occasions;
  const scale = Math.max(rate, comparison?.peerRate ?? 0, LEAST_SCALE);
  const color = reading === 'standsOut' ? palette.accent : tones.neutral.ink;

  return (
    <Pressable
      role="button"
      onPress={onOpen}
      style={({ pressed }) => [styles.row, pressed && surfaces.pressed]}
    >
      <Stack gap="xs" style={styles.body}>
        <Inline gap="xs" style={styles.heading}>
          <Text variant="strong">{MEASURE_WORDS[measure].label}</Text>
          {isRaised(figure) ? (
            <Pill {...readingPill(reading)} />
          ) : (
            <Text variant="caption">{READING_LABELS[reading]}</Text>
          )}
        </Inline>
        <Text variant="caption">
          {dotted(
            sampleText(figure),
            witness && `with ${witness.name}`,
            measure === 'sameWitness' && 'regular partners aside',
          )}
        </Text>
        <Bar label="This person" rate={rate} scale={scale} color={color} />
        {comparison && (
          <Bar
            label={countText(comparison.peers, 'peer')}
            rate={comparison.peerRate}
            scale={scale}
            color={palette.outline}
          />
        )}
      </Stack>
      <Icon name="chevron-forward" size={18} color={palette.muted} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderBottomColor: palette.line,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: space.sm,
    padding: space.gap,
    paddingLeft: space.inset,
  },
  body: { flex: 1 },
  heading: { justifyContent: 'space-between' },
  bar: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
  who: { minWidth: 76 },
  track: { backgroundColor: palette.page, borderRadius: radii.round, flex: 1 },
  fill: { borderRadius: radii.round, height: space.sm },
  rate: { minWidth: 44, textAlign: 'right' },
});

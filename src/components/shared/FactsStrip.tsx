import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createWrappingCellStyle, space, surfaces, type Tone } from '../../theme/theme';

import { Text } from './Text';

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | null | undefined;
  tone?: Tone;
}

const LONG_VALUE_LENGTH = 32;
const COLUMN_COUNT = 4;
const CELL_WIDTHS = { narrow: 108, regular: 124, wide: 280 };

function getCellWidth(value: Fact['value'], factCount: number): number {
  if ((value?.length ?? 0) > LONG_VALUE_LENGTH) return CELL_WIDTHS.wide;
  return factCount === 3 ? CELL_WIDTHS.narrow : CELL_WIDTHS.regular;
}

export function FactsStrip({ facts }: { facts: readonly Fact[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const visibleFacts = facts.filter((fact) => fact.value);
  // Zero-height cells fill the last row, so that its facts align with the columns above.
  const fillerCount = visibleFacts.length > COLUMN_COUNT ? COLUMN_COUNT - 1 : 0;
  return (
    <View style={styles.strip}>
      {visibleFacts.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          style={[
            styles.fact,
            createWrappingCellStyle(getCellWidth(value, visibleFacts.length) * fontScale),
          ]}
        >
          <Text variant="caps">{label}</Text>
          <Text variant="strong" tone={tone}>
            {value}
          </Text>
        </View>
      ))}
      {Array.from({ length: fillerCount }, (_, index) => (
        <View key={index} style={createWrappingCellStyle(CELL_WIDTHS.regular * fontScale)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...surfaces.well,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.gap,
    paddingVertical: space.gap / 2,
  },
  fact: { gap: 2, paddingVertical: space.gap / 2 },
});

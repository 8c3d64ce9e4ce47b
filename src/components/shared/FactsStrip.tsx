import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, surfaces, type Tone } from '../../theme/theme';

import { Text } from './Text';

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | null | undefined;
  tone?: Tone;
}

const LONG_VALUE_LENGTH = 32;

export function FactsStrip({ facts }: { facts: readonly Fact[] }): ReactElement {
  const visibleFacts = facts.filter((fact) => fact.value);
  return (
    <View style={styles.strip}>
      {visibleFacts.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          style={[
            styles.fact,
            visibleFacts.length === 3 && styles.narrowFact,
            (value?.length ?? 0) > LONG_VALUE_LENGTH && styles.wideFact,
          ]}
        >
          <Text variant="caps">{label}</Text>
          <Text variant="strong" tone={tone}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...surfaces.well,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.gap,
    paddingVertical: space.gap,
  },
  fact: { flexBasis: 124, flexGrow: 1, flexShrink: 1, gap: 2 },
  narrowFact: { flexBasis: 108 },
  wideFact: { flexBasis: 280 },
});

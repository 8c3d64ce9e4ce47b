import { TRIAGE_LABELS, TRIAGE_MEANINGS } from '@vialtrail/core/words/labels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, useIsWide } from '../../../components/shared';
import { useActiveVictims } from '../../../hooks/victims/useActiveVictims';
import { radii, space, tones } from '../../../theme/theme';
import { TRIAGE_TONES } from '../triageTones';

export function TriageTotals(): ReactElement {
  const wide = useIsWide();
  const { byTriage } = useActiveVictims();
  return (
    <View style={[styles.totals, wide && styles.wideTotals]}>
      {byTriage.map(({ triage, count }) => {
        const tone = TRIAGE_TONES[triage];
        return (
          <View
            key={triage}
            accessible
            role="group"
            aria-label={`${TRIAGE_LABELS[triage]}: ${count} active`}
            style={[styles.total, wide && styles.wideTotal, { backgroundColor: tones[tone].tint }]}
          >
            <Text variant={wide ? 'figure' : 'title'} tone={tone} maxFontSizeMultiplier={1.3}>
              {count}
            </Text>
            <View style={styles.words}>
              <Text variant={wide ? 'strong' : 'label'} tone={tone} maxFontSizeMultiplier={1.5}>
                {TRIAGE_LABELS[triage]}
              </Text>
              {wide && (
                <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
                  {TRIAGE_MEANINGS[triage]}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: space.sm },
  wideTotals: { gap: space.md },
  total: { alignItems: 'center', borderRadius: radii.control, flex: 1, paddingVertical: space.sm },
  wideTotal: {
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.inset,
    paddingVertical: space.md,
  },
  words: { flexShrink: 1 },
});

import type { Discrepancy } from '@vialtrail/core/contract/discrepancies';
import type { DrugForm } from '@vialtrail/core/vocabulary';
import { formNoun, numberText, quantityText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline, Text } from '../../../components/shared';
import { surfaces } from '../../../theme/theme';

interface Props {
  discrepancy: Discrepancy;
  form: DrugForm;
}

export function Figures({ discrepancy: { expected, counted }, form }: Props): ReactElement {
  return (
    <Inline gap="gap">
      {Object.entries({ Expected: expected, Counted: counted }).map(([label, qty]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${quantityText(qty, form)}`}
          style={styles.figure}
        >
          <Text variant="caps">{label}</Text>
          <Inline style={styles.baseline}>
            <Text variant="figure" tone={qty === expected ? undefined : 'red'}>
              {numberText(qty)}
            </Text>
            <Text variant="caption">{formNoun(form, qty)}</Text>
          </Inline>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  figure: { ...surfaces.well, flexBasis: 120, flexGrow: 1 },
  baseline: { alignItems: 'baseline' },
});

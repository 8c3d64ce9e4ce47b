import type { Drug } from '@vialtrail/core/contract/directory';
import { sumAmounts } from '@vialtrail/core/custody/amounts';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/theme';
import { NumberField } from '../shared';

interface Props {
  drug: Drug;
  label: string;
  /** In the drug's unit. */
  value: number | null;
  onChange: (amount: number | null) => void;
  error?: string;
  autoFocus?: boolean;
}

/** An amount and its volume. Typing either fills in the other. */
export function AmountFields({ drug, ...amount }: Props): ReactElement {
  const { amountPerUnit, amountUnit, volumeMl } = drug;
  const [typedMl, setTypedMl] = useState<number | null>(null);
  const perMl = amountPerUnit && volumeMl && amountUnit !== 'mL' ? amountPerUnit / volumeMl : null;
  const scaled = (figure: number | null, by: number): number | null =>
    figure === null ? null : sumAmounts(figure * by);

  return (
    <View style={styles.pair}>
      <NumberField
        decimal
        malformedValue={0}
        suffix={amountUnit ?? undefined}
        style={styles.half}
        {...amount}
      />
      {perMl !== null && (
        <NumberField
          decimal
          malformedValue={0}
          label="Or by volume"
          suffix="mL"
          style={styles.half}
          value={
            scaled(typedMl, perMl) === amount.value ? typedMl : scaled(amount.value, 1 / perMl)
          }
          onChange={(ml) => {
            setTypedMl(ml);
            amount.onChange(scaled(ml, perMl));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, surfaces } from '../../theme/theme';
import { IconButton, NumberField } from '../shared';

interface Props {
  label: string;
  /** What is counted, such as "vials". */
  suffix: string;
  placeholder?: string;
  malformedValue: 0 | null;
  autoFocus?: boolean;
  value: number | null;
  onChange: (value: number | null) => void;
  onRemove: () => void;
}

/** One removable line of a list of figures. */
export function CountLine({ onRemove, ...field }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <NumberField {...field} style={styles.figure} />
      <IconButton
        variant="quiet"
        icon="trash-outline"
        label={`Remove ${field.label}`}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    ...surfaces.well,
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: space.xs,
    padding: space.gap,
    paddingRight: space.xs,
  },
  figure: { flex: 1 },
});

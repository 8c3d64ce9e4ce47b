import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../theme/theme';
import { CheckRow } from '../shared';

interface Props extends ComponentProps<typeof CheckRow> {
  /** Stands at the right, outside the tick's press area. */
  children?: ReactNode;
}

/** A ruled row with a tick box. */
export function TickRow({ children, ...tick }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.tick}>
        <CheckRow {...tick} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderBottomColor: palette.line,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.inset,
    paddingVertical: space.sm,
  },
  tick: { flex: 1 },
});

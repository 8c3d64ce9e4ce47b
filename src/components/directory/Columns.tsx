import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack, useIsWide } from '../shared';

/** Side by side on a tablet, and stacked on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const wide = useIsWide();
  return (
    <Stack style={wide && styles.beside}>
      {Children.map(children, (child) => (
        <View style={wide && styles.column}>{child}</View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
  column: { flex: 1 },
});

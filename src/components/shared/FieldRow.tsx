import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createWrappingCellStyle, space } from '../../theme/theme';

const FIELD_WIDTH = 200;

/** Fields side by side where there is room, and stacked where there is not. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = createWrappingCellStyle(FIELD_WIDTH * fontScale);
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => isValidElement(child) && <View style={cellStyle}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});

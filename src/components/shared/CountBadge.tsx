import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, radii, space } from '../../theme/theme';

import { Text } from './Text';

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, style }: Props): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tag" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    backgroundColor: palette.badge,
    borderRadius: radii.round,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
  },
  count: { color: palette.card, fontSize: 11 },
});

import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconNode, Text, useIsWide } from '../../../components/shared';
import { space, surfaces } from '../../../theme/theme';
import type { CustodyLink } from '../useCustodyLinks';

const NARROWEST_TILE = { wide: 224, phone: 120 };
const HALF_GAP = space.gap / 2;

export function ActionTiles({ actions }: { actions: CustodyLink[] }): ReactElement {
  const wide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor(width / fontScale / NARROWEST_TILE[wide ? 'wide' : 'phone']) || 1;
  // As few rows as will hold them, filled evenly.
  const columns = Math.ceil(actions.length / Math.ceil(actions.length / fitting));

  return (
    <View style={styles.grid}>
      {actions.map(({ title, subtitle, icon, onPress }) => (
        <View key={title} style={[styles.cell, { width: `${99.99 / columns}%` }]}>
          <Pressable
            role="button"
            aria-label={title}
            accessibilityHint={subtitle}
            onPress={onPress}
            style={({ pressed }) => [
              styles.tile,
              wide ? styles.large : styles.small,
              pressed && surfaces.pressed,
            ]}
          >
            <IconNode icon={icon} />
            <View style={styles.words}>
              <Text variant={wide ? 'strong' : 'label'}>{title}</Text>
              {wide && <Text variant="caption">{subtitle}</Text>}
            </View>
          </Pressable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  words: { flexShrink: 1 },
  cell: { padding: HALF_GAP },
  tile: { ...surfaces.card, alignItems: 'center', flexGrow: 1 },
  large: { flexDirection: 'row', gap: space.gap, padding: space.md },
  small: { gap: space.xs, paddingHorizontal: space.xs, paddingVertical: space.gap },
});

import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconNode, Text, useIsWide } from '../../../components/shared';
import { palette, space, surfaces } from '../../../theme/theme';
import type { CustodyLink } from '../useCustodyLinks';

const MIN_TILE_WIDTH = { wide: 224, phone: 120 };
const HALF_GAP = space.gap / 2;

interface TileProps {
  action: CustodyLink;
  /** The tile's fraction of its row, from 0 to 1. */
  widthFraction: number;
  isMain?: boolean;
}

function ActionTile({ action, widthFraction, isMain }: TileProps): ReactElement {
  const wide = useIsWide();
  const textStyle = isMain && styles.mainText;
  return (
    <View style={[styles.cell, { width: `${99.99 * widthFraction}%` }]}>
      <Pressable
        role="button"
        aria-label={action.title}
        accessibilityHint={action.subtitle}
        onPress={action.onPress}
        style={({ pressed }) => [
          styles.tile,
          wide ? styles.large : styles.small,
          isMain && styles.main,
          pressed && surfaces.pressed,
        ]}
      >
        <IconNode icon={action.icon} />
        <View style={styles.words}>
          <Text variant={wide ? 'strong' : 'label'} style={textStyle}>
            {action.title}
          </Text>
          {wide && (
            <Text variant="caption" style={textStyle}>
              {action.subtitle}
            </Text>
          )}
        </View>
      </Pressable>
    </View>
  );
}

interface Props {
  mainAction: CustodyLink;
  otherActions: CustodyLink[];
}

/** A grid with as few rows as possible. The main action spans the cells that would be empty. */
export function ActionTiles({ mainAction, otherActions }: Props): ReactElement {
  const wide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const tileCount = otherActions.length + 1;
  const maxColumnCount =
    Math.floor(width / fontScale / MIN_TILE_WIDTH[wide ? 'wide' : 'phone']) || 1;
  const rowCount = Math.ceil(tileCount / maxColumnCount);
  const columnCount = Math.ceil(tileCount / rowCount);
  const mainColumnSpan = rowCount * columnCount - otherActions.length;

  return (
    <View style={styles.grid}>
      <ActionTile isMain action={mainAction} widthFraction={mainColumnSpan / columnCount} />
      {otherActions.map((action) => (
        <ActionTile key={action.title} action={action} widthFraction={1 / columnCount} />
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
  main: { backgroundColor: palette.accent, borderColor: palette.accent },
  mainText: { color: palette.card },
});

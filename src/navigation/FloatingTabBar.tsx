import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { CountBadge, Text, useIsWide } from '../components/shared';
import { palette, radii, sizes, space, surfaces } from '../theme/theme';

/** Floats in a strip of its own under the screen, so it covers no content. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const wide = useIsWide();
  return (
    <View
      style={[
        styles.strip,
        wide && styles.wideStrip,
        { paddingBottom: Math.max(insets.bottom, wide ? space.md : space.sm) },
      ]}
    >
      <View role="tablist" style={[styles.bar, wide && styles.wideBar]}>
        {state.routes.map(({ key, name }, index) => {
          const options = descriptors[key]?.options;
          const focused = index === state.index;
          const color = focused ? palette.barActive : palette.barIdle;
          const open = (): void => {
            const press = navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (!focused && !press.defaultPrevented)
              navigation.navigate(name, undefined, { merge: true });
          };
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={focused}
              aria-label={options?.tabBarAccessibilityLabel ?? name}
              onPress={open}
              style={({ pressed }) => [
                styles.tab,
                wide && styles.wideTab,
                pressed && surfaces.pressed,
              ]}
            >
              <View>
                {options?.tabBarIcon?.({ focused, color, size: 22 })}
                <CountBadge count={Number(options?.tabBarBadge ?? 0)} style={styles.badge} />
              </View>
              <Text
                variant={wide ? 'caps' : 'tag'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={[styles.label, { color }]}
              >
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'center', backgroundColor: palette.page, paddingHorizontal: space.sm },
  wideStrip: { paddingTop: space.gap },
  bar: {
    ...surfaces.floating,
    backgroundColor: palette.bar,
    borderRadius: radii.card,
    flexDirection: 'row',
    maxWidth: sizes.column,
    paddingHorizontal: space.sm,
    width: '100%',
  },
  wideBar: { paddingHorizontal: space.md },
  tab: {
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: 62,
    minWidth: sizes.target,
  },
  wideTab: { flexBasis: 0, minHeight: 68 },
  badge: { position: 'absolute', right: -space.gap, top: -6 },
  label: { fontSize: 11, fontWeight: '500', letterSpacing: 0.2 },
});

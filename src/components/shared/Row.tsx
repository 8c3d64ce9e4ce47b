import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  createWrappingCellStyle,
  MAX_STANDARD_FONT_SCALE,
  palette,
  space,
  surfaces,
  type Tone,
} from '../../theme/theme';

import { Icon, type IconName, IconNode } from './Icon';
import { Pill, type PillProps } from './Pill';
import { Text } from './Text';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, as a photo does. Screen readers skip it. */
  leading?: ReactNode;
  /** Bold at the right, such as "4 vials". */
  value?: string;
  /** Muted at the right, such as a time. */
  meta?: string;
  pill?: PillProps;
  /** Stands outside the row's own press area, so it may be a button. */
  trailing?: ReactNode;
  chevron?: boolean;
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Goes under the subtitle. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  meta,
  pill,
  trailing,
  chevron,
  selected,
  disabled,
  onPress,
  children,
}: RowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const lonePill = pill && !value && !meta;
  // In a narrow row, the right column then wraps below the title instead of squeezing it.
  const canWrap = Boolean(lonePill) || fontScale > MAX_STANDARD_FONT_SCALE;
  const content = (
    <>
      {leading ? <View aria-hidden>{leading}</View> : icon && <IconNode icon={icon} tone={tone} />}
      <View style={[styles.line, canWrap && styles.wrapping]}>
        <View style={[styles.words, canWrap ? styles.wrappingCell : styles.fill]}>
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {children}
        </View>
        {value || meta || pill ? (
          <View style={[styles.figures, canWrap && styles.wrappingFigures]}>
            {value ? (
              <Text variant="strong" style={styles.right}>
                {value}
              </Text>
            ) : null}
            {meta ? (
              <Text variant="caption" style={styles.right}>
                {meta}
              </Text>
            ) : null}
            {pill && <Pill {...pill} />}
          </View>
        ) : null}
      </View>
      {chevron && <Icon name="chevron-forward" size={18} color={palette.muted} />}
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {onPress ? (
        <Pressable
          role="button"
          aria-current={selected}
          accessibilityState={{ selected }}
          disabled={disabled}
          onPress={() => onPress()}
          style={({ pressed }) => [
            styles.main,
            pressed && styles.pressed,
            disabled && surfaces.disabled,
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {selected && <View style={styles.marker} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomColor: palette.line, borderBottomWidth: 1, flexDirection: 'row' },
  selected: { backgroundColor: palette.wash },
  marker: {
    backgroundColor: palette.accent,
    bottom: 0,
    left: 0,
    position: 'absolute',
    top: 0,
    width: space.xs,
  },
  main: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: space.gap,
    minHeight: 62,
    paddingHorizontal: space.inset,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: palette.page },
  line: { alignItems: 'center', columnGap: space.gap, flex: 1, flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap', rowGap: space.xs },
  words: { gap: 1 },
  fill: { flex: 1 },
  wrappingCell: createWrappingCellStyle(164),
  figures: { alignItems: 'flex-end', gap: 1, maxWidth: '48%' },
  wrappingFigures: { maxWidth: '100%' },
  right: { textAlign: 'right' },
  trailing: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    paddingRight: space.inset,
    paddingVertical: space.xs,
  },
});

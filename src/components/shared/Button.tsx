import { type ReactElement, useContext } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { palette, sizes, space, surfaces, textStyles, tones } from '../../theme/theme';

import { StretchButtonsContext } from './ButtonBar';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

const VARIANTS = {
  primary: { ink: palette.card, backgroundColor: palette.accent, borderColor: palette.accent },
  secondary: { ink: palette.ink, backgroundColor: palette.card, borderColor: palette.line },
  danger: { ink: palette.card, backgroundColor: tones.red.ink, borderColor: tones.red.ink },
  quiet: { ink: palette.accent, backgroundColor: 'transparent', borderColor: 'transparent' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For the one action that ends a step. */
  large?: boolean;
  /** Shows only the icon on a phone, so that a page's actions fit beside its title. */
  compactOnPhone?: boolean;
  /** What a screen reader says when the label alone is ambiguous, as "Edit" is in a list. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  large,
  compactOnPhone,
  spokenLabel,
  style,
}: ButtonProps): ReactElement {
  const wide = useIsWide();
  const isStretched = useContext(StretchButtonsContext);
  if (compactOnPhone && icon && !wide) {
    return <IconButton {...{ label, onPress, variant, icon, style }} disabled={disabled || busy} />;
  }

  const { ink, ...fill } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        fill,
        large && styles.large,
        isStretched && styles.stretched,
        variant === 'quiet' && styles.quiet,
        pressed && surfaces.pressed,
        disabled && surfaces.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="strong" style={[styles.label, large && styles.largeLabel, { color: ink }]}>
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'disabled' | 'style'
> {
  icon: IconName;
  count?: number;
}

export function IconButton({
  label,
  onPress,
  variant = 'secondary',
  icon,
  count = 0,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const { ink, ...fill } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.square,
        fill,
        pressed && surfaces.pressed,
        disabled && surfaces.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={22} color={ink} />
      <CountBadge count={count} style={styles.count} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...surfaces.control,
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  large: { minHeight: 56, paddingHorizontal: space.xl },
  stretched: { flexGrow: 1 },
  quiet: { paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  largeLabel: { fontSize: textStyles.lead.fontSize },
  square: {
    ...surfaces.control,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.target,
  },
  count: { position: 'absolute', right: -space.xs, top: -space.xs },
});

import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { palette, sizes, space, surfaces } from '../../theme/theme';

import { useScrollToError } from './FormScrollView';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

// react-native-web reads the thumb's "on" colour from a prop of its own.
const THUMB = { thumbColor: palette.card, activeThumbColor: palette.card };

function Words({ label, hint, error }: Pick<Props, 'label' | 'hint' | 'error'>): ReactElement {
  const ref = useScrollToError(error);
  return (
    <View ref={ref} style={[styles.words, styles.padded]}>
      <Text variant="strong">{label}</Text>
      {hint ? <Text variant="caption">{hint}</Text> : null}
      {error ? (
        <Text role="alert" variant="label" tone="red">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export function SwitchRow({ value, onChange, disabled, ...words }: Props): ReactElement {
  return (
    <View style={[styles.row, disabled && surfaces.disabled]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [styles.row, styles.words, pressed && surfaces.pressed]}
      >
        <Words {...words} />
      </Pressable>
      <Switch
        aria-label={words.label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: palette.outline, true: palette.accent }}
        {...THUMB}
      />
    </View>
  );
}

export function CheckRow({ value, onChange, disabled, ...words }: Props): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      aria-label={words.label}
      accessibilityHint={words.hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [
        styles.row,
        pressed && surfaces.pressed,
        disabled && surfaces.disabled,
      ]}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={26}
        color={value ? palette.accent : palette.muted}
      />
      <Words {...words} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: space.gap, minHeight: sizes.target },
  words: { flex: 1 },
  padded: { paddingVertical: space.xs },
});

import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { palette, space, surfaces, tones } from '../../theme/theme';

import { useScrollToError } from './FormScrollView';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around any input. */
export function Field({
  label,
  hint,
  error,
  optional,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const fieldRef = useScrollToError(error);
  return (
    <View ref={fieldRef} style={[styles.field, style]}>
      <Text variant="label">
        {label}
        {optional && (
          <Text variant="caption" style={styles.optional}>
            {' '}
            (optional)
          </Text>
        )}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="label" tone="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export function inputBoxStyle(state: { focused?: boolean; error?: string }): StyleProp<ViewStyle> {
  return [styles.box, state.focused && styles.focused, Boolean(state.error) && styles.invalid];
}

interface PickerFieldProps extends FieldProps {
  /** The current choice in words. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerField({
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  disabled,
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${text ?? placeholder}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={({ pressed }) => [
          inputBoxStyle(field),
          pressed && surfaces.pressed,
          disabled && surfaces.disabled,
        ]}
      >
        <Text style={[styles.choice, text === undefined && styles.placeholder]}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} size={18} color={palette.muted} />
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  optional: { fontWeight: '400' },
  box: {
    ...surfaces.control,
    alignItems: 'center',
    borderColor: palette.outline,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: tones.red.ink },
  choice: { flex: 1, minWidth: 0, paddingVertical: space.sm },
  placeholder: { color: palette.muted },
});

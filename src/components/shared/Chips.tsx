import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { palette, sizes, space, surfaces } from '../../theme/theme';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A second line in a Select, which its search also reads. */
  detail?: string;
}

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  disabled?: boolean;
  numberOfLines?: number;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  icon,
  disabled,
  numberOfLines,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        selected && styles.selected,
        pressed && surfaces.pressed,
        disabled && surfaces.disabled,
      ]}
    >
      <Text
        variant="strong"
        tone={selected ? 'accent' : 'neutral'}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} color={selected ? palette.accent : palette.muted} />}
    </Pressable>
  );
}

interface OneOfProps<Value> {
  options: readonly Choice<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  disabled?: boolean;
}

function OneOf<Value>({ options, value, onChange, disabled }: OneOfProps<Value>): ReactElement[] {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      selected={option.value === value}
      disabled={disabled}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** One of a few values, in a form. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: OneOfProps<Value> & FieldProps): ReactElement {
  return (
    <Field {...field}>
      <Inline role="radiogroup" aria-label={field.label}>
        <OneOf options={options} value={value} onChange={onChange} disabled={disabled} />
      </Inline>
    </Field>
  );
}

interface FilterChipsProps<Value> extends OneOfProps<Value> {
  label: string;
  /** The parent's horizontal padding, so that chips scroll to its edge before they are clipped. */
  parentPadding?: number;
}

/** One of a few views, above a list. The label is only spoken. */
export function FilterChips<Value>({
  label,
  parentPadding = 0,
  ...choice
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[styles.stripContent, { paddingHorizontal: parentPadding }]}
    >
      <OneOf {...choice} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...surfaces.control,
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.xs,
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  selected: { backgroundColor: palette.wash, borderColor: palette.accent },
  label: { flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: space.sm },
});

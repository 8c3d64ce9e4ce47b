import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../theme/theme';

import { BareInput, type BareInputProps } from './BareInput';
import { Field, type FieldProps, inputBoxStyle } from './Field';
import { Text } from './Text';

export interface TextFieldProps
  extends FieldProps, Omit<BareInputProps, 'style' | 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (value: string) => void;
  /** A unit, such as "mg". */
  suffix?: string;
  /** A quiet icon button inside the box. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  optional,
  style,
  onChange,
  suffix,
  trailing,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} optional={optional} style={style}>
      <View
        style={[
          inputBoxStyle({ focused, error }),
          Boolean(trailing) && styles.withButton,
          input.editable === false && styles.locked,
        ]}
      >
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCorrect={input.multiline === true}
          {...input}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={input.multiline && styles.multiline}
        />
        {suffix ? <Text tone="neutral">{suffix}</Text> : null}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  withButton: { paddingRight: 0 },
  locked: { backgroundColor: palette.page, borderColor: palette.line },
  multiline: { minHeight: 96, paddingVertical: space.gap, textAlignVertical: 'top' },
});

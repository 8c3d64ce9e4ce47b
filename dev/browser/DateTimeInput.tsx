import { type CSSProperties, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Field, inputBoxStyle } from '../../src/components/shared/Field';
import type { DateTimeInputProps } from '../../src/device/device';
import { palette, textStyles } from '../../src/theme/theme';

// Without a last date, Chromium takes six digits for the year.
const LATEST = { date: '9999-12-31', time: undefined };

export function DateTimeInput({
  mode,
  value,
  onChange,
  ...field
}: DateTimeInputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field}>
      <View style={inputBoxStyle({ focused, error: field.error })}>
        <input
          type={mode}
          aria-label={field.label}
          value={value}
          max={LATEST[mode]}
          onChange={({ target }) => onChange(target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={inputStyle}
        />
      </View>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  alignSelf: 'stretch',
  background: 'none',
  border: 0,
  color: palette.ink,
  flex: 1,
  font: `${textStyles.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
  minWidth: 0,
  outline: 0,
  padding: 0,
};

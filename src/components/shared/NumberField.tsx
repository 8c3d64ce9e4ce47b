import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useScrollToError } from './FormScrollView';
import { TextField, type TextFieldProps } from './TextField';

const WHOLE = /^\d*$/;
// Some keypads have only a comma. Three digits after one could mean thousands, so that is refused.
const DECIMAL = /^\d*(\.\d{0,3}|,\d{0,2})?$/;

interface Props extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** Null while the field is empty. */
  value: number | null;
  onChange: (value: number | null) => void;
  decimal?: boolean;
  /** Reported for malformed text. It must be a value that the form refuses: 0 where null is valid. */
  malformedValue: 0 | null;
}

export function NumberField({
  value,
  onChange,
  decimal,
  malformedValue,
  error,
  style,
  ...rest
}: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const isWellFormed = (text: string): boolean => (decimal ? DECIMAL : WHOLE).test(text.trim());
  const numberIn = (text: string): number | null => {
    if (!isWellFormed(text)) return malformedValue;
    return /\d/.test(text) ? Number(text.replace(',', '.')) : null;
  };
  const text = numberIn(typed) === value ? typed : String(value ?? '');
  const advice = decimal
    ? 'Enter a number such as 2.5, with at most three decimals'
    : 'Enter a whole number';

  // Malformed text already shows its own message, so `error` would not trigger the field's scroll.
  const fieldRef = useScrollToError(error);

  return (
    <View ref={fieldRef} style={style}>
      <TextField
        inputMode={decimal ? 'decimal' : 'numeric'}
        maxLength={13}
        {...rest}
        value={text}
        error={isWellFormed(text) ? error : advice}
        onChange={(next) => {
          setTyped(next);
          onChange(numberIn(next));
        }}
      />
    </View>
  );
}

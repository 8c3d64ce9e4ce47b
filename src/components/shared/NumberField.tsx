import { type ReactElement, use, useEffect, useState } from 'react';

import { ScrollToFirstErrorContext } from './FormScrollView';
import { TextField, type TextFieldProps } from './TextField';

const WHOLE = /^\d*$/;
// Some keypads have only a comma. Three digits after one could mean thousands, so that is refused.
const DECIMAL = /^\d*(\.\d{0,3}|,\d{0,2})?$/;

interface Props extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** Null while the field is empty or does not hold a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  decimal?: boolean;
  /** Reported instead of null for malformed text, where null has a meaning such as "all of it". */
  malformedValue?: number;
}

export function NumberField({
  value,
  onChange,
  decimal,
  malformedValue,
  error,
  ...rest
}: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const isWellFormed = (text: string): boolean => (decimal ? DECIMAL : WHOLE).test(text.trim());
  const numberIn = (text: string): number | null => {
    if (!isWellFormed(text)) return malformedValue ?? null;
    return /\d/.test(text) ? Number(text.replace(',', '.')) : null;
  };
  const text = numberIn(typed) === value ? typed : String(value ?? '');
  const advice = decimal
    ? 'Enter a number such as 2.5, with at most three decimals'
    : 'Enter a whole number';

  // Malformed text already shows its own message, so `error` would not trigger the field's scroll.
  const scrollToFirstError = use(ScrollToFirstErrorContext);
  useEffect(() => {
    if (error) scrollToFirstError?.();
  }, [error, scrollToFirstError]);

  return (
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
  );
}

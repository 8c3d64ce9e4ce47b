import { LIMITS } from '@vialtrail/core/limits';
import { type ReactElement, useRef, useState } from 'react';

import { IconButton, TextField } from '../shared';

import { wasTyped } from './keystrokes';

export interface Scan {
  code: string;
  /** False when the camera or a keyboard-style scanner read it. */
  typed: boolean;
}

export interface CodeFieldProps {
  label: string;
  onScan: (scan: Scan) => void;
  error?: string | null;
  hint?: string;
  placeholder?: string;
  submitLabel?: string;
  /** Reports the text that is typed and not yet submitted. */
  onTextChange?: (text: string) => void;
}

interface Props extends CodeFieldProps {
  /** Comes back selected: a tap corrects it, and the next scan replaces it. */
  refused: string;
}

/** Takes a code from fingers or from a keyboard-style scanner. */
export function CodeField({
  onScan,
  refused,
  onTextChange,
  error,
  placeholder = 'Scan or type',
  submitLabel = 'Use this code',
  ...field
}: Props): ReactElement {
  const [text, setText] = useState('');
  // The field holds the focus for a scanner, but the keyboard would cover the camera until wanted.
  const [wantsKeyboard, setWantsKeyboard] = useState(false);
  const changeTimes = useRef<number[]>([]);

  const change = (next: string): void => {
    changeTimes.current = next ? [...changeTimes.current, Date.now()] : [];
    setText(next);
    onTextChange?.(next);
  };

  const touch = (): void => {
    setWantsKeyboard(true);
    if (refused) change(refused);
  };

  const submit = (entered: string): void => {
    const code = entered.trim();
    if (!code) return;
    const typed = wasTyped(code, changeTimes.current);
    change('');
    onScan({ code, typed });
  };

  return (
    <TextField
      {...field}
      value={text || refused}
      selection={refused ? { start: 0, end: refused.length } : undefined}
      error={error ?? undefined}
      placeholder={placeholder}
      maxLength={LIMITS.scan}
      autoFocus
      autoCapitalize="characters"
      autoComplete="off"
      enterKeyHint="go"
      blurOnSubmit={false}
      showSoftInputOnFocus={wantsKeyboard}
      onTouchStart={touch}
      onChange={change}
      onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      trailing={
        <IconButton
          label={submitLabel}
          icon="arrow-forward"
          variant="quiet"
          disabled={!(text || refused)}
          onPress={() => submit(text || refused)}
        />
      }
    />
  );
}

import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { palette, sizes, textStyles } from '../../theme/theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The text inside an input box. The box draws the focus ring. */
export function BareInput({ style, ...rest }: BareInputProps): ReactElement {
  return (
    <TextInput
      autoCorrect={false}
      placeholderTextColor={palette.muted}
      {...rest}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    color: palette.ink,
    flex: 1,
    fontSize: textStyles.body.fontSize,
    minHeight: sizes.target - 2,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { textStyles, type TextVariant, type Tone, tones } from '../../theme/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export const Text = memo(function Text({
  variant = 'body',
  tone,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      {...rest}
      style={[textStyles[variant], tone && { color: tones[tone].ink }, style]}
    />
  );
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../../theme/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

export function Stack({ gap = 'md', style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[{ gap: space[gap] }, style]} />;
}

/** A row that wraps when it runs out of width. */
export function Inline({ gap = 'sm', style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[styles.inline, { gap: space[gap] }, style]} />;
}

const styles = StyleSheet.create({
  inline: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
});

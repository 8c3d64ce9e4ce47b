import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/theme';
import { Inline, Text } from '../shared';

interface Props {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  /** Pills, beside the title. */
  children?: ReactNode;
}

export function DetailHeading({ title, subtitle, trailing, children }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Inline style={styles.title}>
          <Text role="heading" aria-level={2} variant="heading" style={styles.name}>
            {title}
          </Text>
          {children}
        </Inline>
        <Text variant="caption">{subtitle}</Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  title: { rowGap: 0 },
  name: { flexShrink: 1, maxWidth: '100%' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline, Pill, type PillProps, Text } from '../../../components/shared';

interface Props {
  title: string;
  subtitle: string;
  pill?: PillProps;
}

export function RecordHeading({ title, subtitle, pill }: Props): ReactElement {
  return (
    <Inline gap="gap">
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      {pill && <Pill {...pill} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flexBasis: 200, flexGrow: 1, flexShrink: 1 },
});

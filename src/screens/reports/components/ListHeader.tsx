import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline, Stack, Text } from '../../../components/shared';
import { createWrappingCellStyle, palette, space } from '../../../theme/theme';

interface Props {
  title: string;
  subtitle: ReactElement;
  actions?: ReactNode;
  children?: ReactNode;
}

/** The header of a list of stored reports. */
export function ListHeader({ title, subtitle, actions, children }: Props): ReactElement {
  return (
    <Stack gap="gap" style={styles.header}>
      <Inline gap="gap">
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {subtitle}
        </View>
        {actions}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomColor: palette.line, borderBottomWidth: 1, padding: space.inset },
  titles: createWrappingCellStyle(180),
});

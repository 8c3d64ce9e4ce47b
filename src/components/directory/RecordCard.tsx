import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, textStyles } from '../../theme/theme';
import { Button, Card, type Fact, FactsStrip, IconButton, Text, useIsWide } from '../shared';

const LONG_TITLE_LENGTH = 40;

interface Props {
  title: string;
  subtitle: string;
  picture?: ReactNode;
  facts: Fact[];
  /** Left out for a record that can no longer change. */
  onEdit?: () => void;
  children?: ReactNode;
}

/** The detail beside a directory list. */
export function RecordCard({
  title,
  subtitle,
  picture,
  facts,
  onEdit,
  children,
}: Props): ReactElement {
  const EditButton = useIsWide() ? Button : IconButton;
  return (
    <Card scroll>
      <View style={styles.header}>
        {picture}
        <View style={styles.words}>
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            style={title.length > LONG_TITLE_LENGTH && styles.longTitle}
          >
            {title}
          </Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
        {onEdit && (
          <EditButton variant="secondary" icon="create-outline" label="Edit" onPress={onEdit} />
        )}
      </View>
      <FactsStrip facts={facts} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: space.gap },
  words: { flex: 1 },
  longTitle: { fontSize: textStyles.lead.fontSize, lineHeight: 22 },
});

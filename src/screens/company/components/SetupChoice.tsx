import type { Setup } from '@vialtrail/core/contract/setups';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import {
  Icon,
  type IconName,
  IconNode,
  LoadFailure,
  Skeleton,
  Text,
} from '../../../components/shared';
import { useSetups } from '../../../hooks/company/useCompany';
import { palette, space, surfaces } from '../../../theme/theme';

interface Props {
  value: Setup | null;
  onChange: (setup: Setup) => void;
}

export function SetupChoice({ value, onChange }: Props): ReactElement {
  const { data: setups, error, refetch } = useSetups();
  if (!setups) return error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />;

  return (
    <View role="radiogroup" aria-label="Kind of organization" style={styles.group}>
      {setups.map((setup) => {
        const chosen = setup.id === value?.id;
        return (
          <Pressable
            key={setup.id}
            role="radio"
            aria-checked={chosen}
            aria-label={setup.title}
            accessibilityHint={setup.summary}
            onPress={() => chosen || onChange(setup)}
            style={({ pressed }) => [
              styles.option,
              chosen && styles.chosen,
              pressed && surfaces.pressed,
            ]}
          >
            <IconNode icon={setup.icon as IconName} />
            <View style={styles.words}>
              <Text variant="strong">{setup.title}</Text>
              <Text variant="caption">{setup.summary}</Text>
            </View>
            <Icon
              name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={chosen ? palette.accent : palette.outline}
            />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1 },
  option: {
    alignItems: 'center',
    borderBottomColor: palette.line,
    borderBottomWidth: 1,
    flexDirection: 'row',
    flexGrow: 1,
    gap: space.gap,
    paddingHorizontal: space.inset,
    paddingVertical: space.sm,
  },
  chosen: { backgroundColor: palette.wash },
  words: { flex: 1 },
});

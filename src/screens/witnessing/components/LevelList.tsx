import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Pill, type PillProps, Text } from '../../../components/shared';
import { palette, space } from '../../../theme/theme';
import type { Levels } from '../logic/levels';

const LEVELS: { key: keyof Levels; name: string; icon: IconName }[] = [
  { key: 'scans', name: 'Scans', icon: 'qr-code-outline' },
  { key: 'count', name: 'Visual count', icon: 'eye-outline' },
  { key: 'photos', name: 'Picture ID', icon: 'person-circle-outline' },
  { key: 'signatures', name: 'Signatures', icon: 'create-outline' },
];

function standing(key: keyof Levels, needs: boolean[]): PillProps {
  const given = needs.filter(Boolean).length;
  if (needs.length === 0) return { label: 'Not needed' };
  if (key === 'count') return given ? { label: 'Done', tone: 'green' } : { label: 'To do' };
  const begun = given > 0 ? 'amber' : 'neutral';
  return { label: `${given} of ${needs.length}`, tone: given === needs.length ? 'green' : begun };
}

/** `compact` is one line of the levels that this action needs. */
export function LevelList({
  levels,
  compact,
}: {
  levels: Levels;
  compact?: boolean;
}): ReactElement {
  return (
    <View role="list" aria-label="Four levels" style={compact && styles.line}>
      {LEVELS.filter(({ key }) => !compact || levels[key].length > 0).map(({ key, name, icon }) => {
        const pill = standing(key, levels[key]);
        return (
          <View
            key={key}
            accessible
            role="listitem"
            aria-label={`${name}: ${pill.label}`}
            style={!compact && styles.level}
          >
            {!compact && (
              <>
                <Icon name={icon} color={palette.muted} />
                <Text style={styles.name}>{name}</Text>
              </>
            )}
            {levels[key].length > 0 ? (
              <Pill {...pill} icon={compact ? icon : undefined} />
            ) : (
              <Text variant="caption">{pill.label}</Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, justifyContent: 'center' },
  level: { alignItems: 'center', flexDirection: 'row', gap: space.gap, minHeight: 40 },
  name: { flex: 1 },
});

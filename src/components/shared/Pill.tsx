import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space, type Tone, tones } from '../../theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Pill = memo(function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={12} color={tones[tone].ink} />}
        <Text variant="tag" tone={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    alignItems: 'center',
    borderRadius: radii.control,
    flexDirection: 'row',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});

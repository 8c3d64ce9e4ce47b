import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, type Tone, tones } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = memo(function Icon({
  name,
  size = 20,
  color = palette.ink,
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
});

interface NodeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconNode = memo(function IconNode({
  icon,
  tone = 'accent',
  size = sizes.node,
}: NodeProps): ReactElement {
  return (
    <View style={[styles.node, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={size / 2} color={tones[tone].ink} />
    </View>
  );
});

const styles = StyleSheet.create({
  node: { alignItems: 'center', borderRadius: radii.round, justifyContent: 'center' },
});

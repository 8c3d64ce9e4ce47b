import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { radii, sizes, space, surfaces, type Tone, tones } from '../../theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  red: 'alert-circle',
  amber: 'warning',
  green: 'checkmark-circle',
};

interface Props {
  /** Without one the notice draws nothing, so an error that may be absent can be passed as it is. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button. */
  onPress?: () => void;
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'blue',
  icon,
  onPress,
  children,
}: Props): ReactElement | null {
  if (!message) return null;
  const { ink, tint } = tones[tone];
  const box = [styles.notice, { backgroundColor: tint }];
  const content = (
    <>
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} color={ink} />
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text tone={tone}>{message}</Text>
        {children ? <View style={styles.extra}>{children}</View> : null}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View role={tone === 'red' ? 'alert' : 'status'} style={box}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [box, pressed && surfaces.pressed]}
    >
      {content}
      <Icon name="chevron-forward" color={ink} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: space.gap,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: 14,
  },
  words: { flex: 1 },
  extra: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
});

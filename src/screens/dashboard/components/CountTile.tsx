import { numberText } from '@vialtrail/core/words/quantities';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { type IconName, IconNode, Text, useIsWide } from '../../../components/shared';
import { type Place, useOpenPlace } from '../../../navigation/places';
import { space, surfaces, type Tone } from '../../../theme/theme';

export interface Tally {
  count: number;
  detail: string;
}

interface Props extends Tally {
  label: string;
  icon: IconName;
  tone: Tone;
  place: Place;
}

export function CountTile({ label, count, detail, icon, tone, place }: Props): ReactElement {
  const open = useOpenPlace();
  const wide = useIsWide();
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${numberText(count)}. ${detail}`}
      onPress={() => open(place)}
      style={({ pressed }) => [styles.tile, wide && styles.wide, pressed && surfaces.pressed]}
    >
      <View style={styles.top}>
        <Text variant="caps" maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </Text>
        <IconNode icon={icon} tone={count > 0 ? tone : 'neutral'} size={wide ? undefined : 30} />
      </View>
      <Text variant="figure" maxFontSizeMultiplier={1.3}>
        {numberText(count)}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.3} numberOfLines={2}>
        {detail}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { ...surfaces.card, flexBasis: '40%', flexGrow: 1, padding: space.md },
  wide: { flexBasis: '20%', paddingLeft: space.inset },
  top: { alignItems: 'center', flexDirection: 'row', minHeight: space.xl },
  label: { flex: 1 },
});

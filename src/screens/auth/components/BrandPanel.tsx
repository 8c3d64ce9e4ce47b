import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import mark from '../../../../assets/icon.png';
import { Icon, type IconName, Inline, Text } from '../../../components/shared';
import { palette, radii, sizes, space } from '../../../theme/theme';

const LEVELS: { icon: IconName; name: string; meaning: string }[] = [
  { icon: 'qr-code-outline', name: 'Scanned', meaning: 'The seal and the badges' },
  { icon: 'eye-outline', name: 'Counted', meaning: 'By eye, with no book figure in sight' },
  { icon: 'person-outline', name: 'Pictured', meaning: 'Each signer, then and there' },
  { icon: 'create-outline', name: 'Signed', meaning: 'By two people' },
];

export function Wordmark({ onDark }: { onDark?: boolean }): ReactElement {
  return (
    <Inline gap="gap">
      <Image source={mark} accessibilityLabel="An amber vial" style={styles.mark} />
      <Text variant="heading" tone={onDark ? 'dark' : undefined}>
        Vialtrail
      </Text>
    </Inline>
  );
}

function Headline(): ReactElement {
  return (
    <>
      <Wordmark onDark />
      <Text variant="figure" tone="dark" maxFontSizeMultiplier={1.2} style={styles.promise}>
        Every vial, from lot number to last dose.
      </Text>
    </>
  );
}

function LevelNode({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={styles.node}>
      <Icon name={icon} size={22} color={palette.barActive} />
    </View>
  );
}

export function BrandPanel(): ReactElement {
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Headline />
      <View>
        {LEVELS.map(({ icon, name, meaning }, index) => (
          <View key={name}>
            {index > 0 && <View style={styles.rail} />}
            <View style={styles.level}>
              <LevelNode icon={icon} />
              <View style={styles.words}>
                <Text variant="strong" tone="dark">
                  {name}
                </Text>
                <Text style={styles.meaning}>{meaning}</Text>
              </View>
            </View>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

export function BrandBanner(): ReactElement {
  return (
    <View style={styles.banner}>
      <Headline />
      <Inline gap="xl">
        {LEVELS.map(({ icon, name }) => (
          <Inline key={name} gap="gap">
            <LevelNode icon={icon} />
            <Text variant="strong" tone="dark">
              {name}
            </Text>
          </Inline>
        ))}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: radii.control, height: sizes.target, width: sizes.target },
  panel: { backgroundColor: palette.bar, borderRadius: radii.card, flexGrow: 0, width: '42%' },
  content: { flexGrow: 1, gap: space.xxl, padding: space.xxl },
  banner: {
    alignSelf: 'stretch',
    backgroundColor: palette.bar,
    borderRadius: radii.card,
    gap: space.xl,
    padding: space.xxl,
  },
  promise: { marginTop: 'auto', maxWidth: 420 },
  level: { alignItems: 'center', flexDirection: 'row', gap: space.md },
  node: {
    alignItems: 'center',
    borderColor: palette.accent,
    borderRadius: radii.round,
    borderWidth: 2,
    height: sizes.target,
    justifyContent: 'center',
    width: sizes.target,
  },
  rail: {
    backgroundColor: palette.accent,
    height: space.inset,
    marginLeft: sizes.target / 2 - 1,
    width: 2,
  },
  words: { flex: 1 },
  meaning: { color: palette.barIdle },
});

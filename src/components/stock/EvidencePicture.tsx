import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { usePictureSource } from '../../hooks/usePictureSource';
import { palette, radii, sizes } from '../../theme/theme';
import { Icon, type IconName } from '../shared';

const STAND_INS = { person: 'person', stock: 'image', signature: 'pencil' } satisfies Record<
  string,
  IconName
>;

interface Props {
  kind: keyof typeof STAND_INS;
  url: string | null;
  label: string;
  height?: number;
  width?: DimensionValue;
}

export function EvidencePicture({
  kind,
  url,
  label,
  height = sizes.target,
  width = height,
}: Props): ReactElement {
  const source = usePictureSource(url);
  const [failed, setFailed] = useState<typeof source>(null);
  const borderRadius = height > sizes.target ? radii.control : radii.tag;
  return (
    <View
      style={[styles.frame, kind === 'signature' && styles.paper, { width, height, borderRadius }]}
    >
      {source && source !== failed ? (
        <Image
          source={source}
          recyclingKey={url}
          accessibilityLabel={label}
          contentFit={kind === 'person' ? 'cover' : 'contain'}
          onError={() => setFailed(source)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={STAND_INS[kind]} size={height * 0.45} color={palette.outline} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: palette.line,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  paper: { backgroundColor: palette.card, borderColor: palette.line, borderWidth: 1 },
});

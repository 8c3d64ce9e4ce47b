import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, type DimensionValue, StyleSheet, View } from 'react-native';

import { usePictureSource } from '../../hooks/usePictureSource';
import { palette, radii, sizes } from '../../theme/theme';
import { Icon, type IconName, Text } from '../shared';

const STAND_INS = { person: 'person', stock: 'image', signature: 'pencil' } satisfies Record<
  string,
  IconName
>;

const MIN_HEIGHT_FOR_STATUS = 80;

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
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const [failedSource, setFailedSource] = useState<typeof source>(null);
  const hasFailed = source !== null && source === failedSource;
  const isLoading = source !== null && !hasFailed && url !== loadedUrl;
  const showsStatus = height >= MIN_HEIGHT_FOR_STATUS;
  const borderRadius = height > sizes.target ? radii.control : radii.tag;
  return (
    <View
      style={[styles.frame, kind === 'signature' && styles.paper, { width, height, borderRadius }]}
    >
      {source && !hasFailed ? (
        <Image
          source={source}
          recyclingKey={url}
          accessibilityLabel={label}
          contentFit={kind === 'person' ? 'cover' : 'contain'}
          onLoad={() => setLoadedUrl(url)}
          onError={() => setFailedSource(source)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={STAND_INS[kind]} size={height * 0.45} color={palette.outline} />
      )}
      {/* Without these, an empty frame reads as missing evidence. */}
      {isLoading && showsStatus && <ActivityIndicator aria-hidden color={palette.muted} />}
      {hasFailed && showsStatus && <Text variant="label">Didn’t load</Text>}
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

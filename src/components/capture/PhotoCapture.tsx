import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { palette, radii, space, surfaces, tones } from '../../theme/theme';
import { Icon, Text } from '../shared';

import { type Facing, type Photo, usePhotoCapture } from './usePhotoCapture';

/** A narrower tile has room for "Retake" only. */
const MIN_SIZE_FOR_CAPTION = 130;

interface Props {
  /** What it is a photo of, for a screen reader. */
  label: string;
  value: Photo | null;
  onChange: (photo: Photo) => void;
  facing?: Facing;
  size?: number;
  caption?: string;
  error?: string | null;
}

export function PhotoCapture({
  label,
  value,
  onChange,
  facing = 'front',
  size = 132,
  caption = 'Just now',
  error,
}: Props): ReactElement {
  const { openCamera, busy, failure } = usePhotoCapture(onChange);
  const problem = failure ?? error;

  return (
    <View style={{ width: size }}>
      <Pressable
        role="button"
        aria-label={`${value ? 'Retake' : 'Take photo'}: ${label}`}
        aria-busy={busy}
        disabled={busy}
        onPress={() => openCamera(facing)}
        style={({ pressed }) => pressed && surfaces.pressed}
      >
        <View
          style={[
            styles.tile,
            { height: size },
            !value && styles.empty,
            Boolean(problem) && styles.invalid,
          ]}
        >
          {value ? (
            <Image source={value.uri} accessibilityLabel={label} style={StyleSheet.absoluteFill} />
          ) : (
            <>
              <Icon name="camera" size={28} color={palette.accent} />
              <Text variant="label" tone="accent">
                Take photo
              </Text>
            </>
          )}
          {busy && <ActivityIndicator aria-hidden color={palette.accent} />}
        </View>
        {value && (
          <Text variant="caption" style={styles.below}>
            {size >= MIN_SIZE_FOR_CAPTION && `${value.fromLibrary ? 'From library' : caption} · `}
            <Text variant="label" tone="accent">
              Retake
            </Text>
          </Text>
        )}
      </Pressable>
      {problem ? (
        <Text role="alert" variant="label" tone="red" style={styles.below}>
          {problem}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    backgroundColor: palette.wash,
    borderRadius: radii.control,
    gap: space.xs,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  empty: { borderColor: palette.accent, borderStyle: 'dashed', borderWidth: 2 },
  invalid: { borderColor: tones.red.ink },
  below: { marginTop: space.xs, textAlign: 'center' },
});

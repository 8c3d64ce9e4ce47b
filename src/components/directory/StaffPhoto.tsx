import type { Staff } from '@vialtrail/core/contract/staff';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePictureSource } from '../../hooks/usePictureSource';
import { palette, radii, sizes, tones } from '../../theme/theme';
import { Icon } from '../shared';

interface Props {
  person: Pick<Staff, 'name' | 'photoUrl'>;
  size?: number;
}

export function StaffPhoto({ person, size = sizes.node }: Props): ReactElement {
  const source = usePictureSource(person.photoUrl);
  const borderRadius = size > sizes.target ? radii.control : radii.round;
  return (
    <View style={[styles.frame, { width: size, height: size, borderRadius }]}>
      <Icon name="person" size={size / 2} color={palette.outline} />
      {source && (
        <Image
          source={source}
          recyclingKey={person.photoUrl}
          accessibilityLabel={`Photo of ${person.name}`}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: tones.neutral.tint,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

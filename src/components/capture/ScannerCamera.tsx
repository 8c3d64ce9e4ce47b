import { type BarcodeSettings, type CameraType, CameraView } from 'expo-camera';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../theme/theme';
import { IconButton } from '../shared';

import { createSightings } from './sightings';
import { useLatest } from './useLatest';

const SYMBOLOGIES: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'upc_a', 'ean13', 'itf14'],
};

// Shared by every scanner, so that a seal still in view is not read as the next step's badge.
const isNewSighting = createSightings();

interface Props {
  onCode: (code: string) => void;
  onFailure: () => void;
}

export function ScannerCamera({ onCode, onFailure }: Props): ReactElement {
  const [facing, setFacing] = useState<CameraType>('back');
  // CameraView can go on calling the first handler that it was given.
  const latestOnCode = useLatest(onCode);

  return (
    <>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing={facing}
        barcodeScannerSettings={SYMBOLOGIES}
        onBarcodeScanned={({ raw, data }) => {
          // Android's `data` is text for display, which can lack the GS1 separator.
          const code = raw ?? data;
          if (isNewSighting(code, Date.now())) latestOnCode.current(code);
        }}
        onMountError={onFailure}
      />
      <View role="img" aria-label="Camera view" style={styles.frame} />
      <IconButton
        label="Switch camera"
        icon="camera-reverse-outline"
        onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        style={styles.flip}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    borderColor: palette.barActive,
    borderRadius: radii.control,
    borderWidth: 3,
    height: '64%',
  },
  flip: { bottom: space.sm, position: 'absolute', right: space.sm },
});

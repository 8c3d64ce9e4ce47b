import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { palette, radii, space } from '../../theme/theme';
import { Notice, useIsWide } from '../shared';

import { CodeField, type CodeFieldProps, type Scan } from './CodeField';
import { ScannerCamera } from './ScannerCamera';

export type { Scan };

const MAX_CAMERA_HEIGHT = 420;

interface Props extends CodeFieldProps {
  /** A smaller camera, for a step that has more on it. */
  compact?: boolean;
}

export function Scanner({ compact, onScan, onTextChange, ...field }: Props): ReactElement {
  const [permission] = useCameraPermissions({ request: true, get: false });
  const [failed, setFailed] = useState(false);
  const [lastTyped, setLastTyped] = useState('');
  const isOnTop = useIsFocused();
  const isWide = useIsWide();
  const { height: windowHeight } = useWindowDimensions();
  const fullHeight = Math.min(MAX_CAMERA_HEIGHT, windowHeight * (isWide ? 0.5 : 0.3));
  const hasCamera = permission?.granted !== false && !failed;

  const report = (scan: Scan): void => {
    setLastTyped(scan.typed ? scan.code : '');
    onScan(scan);
  };

  return (
    <View style={styles.scanner}>
      {hasCamera && (
        <View style={[styles.camera, !compact && [styles.largeCamera, { height: fullHeight }]]}>
          {permission && isOnTop && (
            <ScannerCamera
              onCode={(code) => report({ code, typed: false })}
              onFailure={() => setFailed(true)}
            />
          )}
        </View>
      )}
      <View style={styles.entry}>
        <CodeField
          {...field}
          refused={field.error ? lastTyped : ''}
          onTextChange={(text) => {
            setLastTyped('');
            onTextChange?.(text);
          }}
          onScan={report}
        />
        {!hasCamera && (
          <Notice
            tone="neutral"
            icon="videocam-off-outline"
            message="The camera is off. Type the code, or allow the camera in this device’s settings."
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  camera: {
    alignItems: 'center',
    backgroundColor: palette.bar,
    borderRadius: radii.control,
    flexBasis: 240,
    flexGrow: 1,
    height: 168,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  largeCamera: { flexGrow: 9 },
  entry: { flexBasis: 260, flexGrow: 3, flexShrink: 1, gap: space.gap },
});

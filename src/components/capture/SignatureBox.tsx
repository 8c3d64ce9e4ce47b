import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Signature } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { palette, radii, space, tones } from '../../theme/theme';
import { Button, Text, useScrollToError } from '../shared';

import { fitStrokes, isSigned } from './strokes';

interface Props {
  /** Null while the pad is blank or holds only a dot. */
  value: Signature | null;
  onChange: (signature: Signature | null) => void;
  /** Under the line: who signs, and when. */
  caption?: string;
  error?: string | null;
  /** Of the area that takes ink. */
  height?: number;
  /** A scrolling parent must hold still while the pen is down. */
  onDrawingChange?: (drawing: boolean) => void;
}

export function SignatureBox({
  value,
  onChange,
  caption = 'Sign above the line',
  error,
  height = 220,
  onDrawingChange,
}: Props): ReactElement {
  const { SignaturePad } = useDevice();
  const [width, setWidth] = useState(0);
  const [wipes, setWipes] = useState(0);
  const [onPad, setOnPad] = useState<'nothing' | 'mark' | 'signature'>(
    value ? 'signature' : 'nothing',
  );
  const size = { width, height };
  const problem = onPad === 'mark' ? 'That is too small to be a signature. Keep writing.' : error;
  const fieldRef = useScrollToError(error);

  const wipe = (): void => {
    setWipes(wipes + 1);
    setOnPad('nothing');
  };
  // The parent has withdrawn the signature, as when the thing signed for has changed.
  if (!value && onPad === 'signature') wipe();

  const drawn = (signature: Signature): void => {
    const signed = isSigned(signature.strokes, size);
    onChange(signed ? signature : null);
    setOnPad(signed ? 'signature' : 'mark');
  };

  const clear = (): void => {
    wipe();
    onChange(null);
  };

  return (
    <View ref={fieldRef} style={styles.field}>
      <View style={[styles.box, Boolean(problem) && styles.invalid]}>
        <View
          role="img"
          aria-label="Signature pad"
          style={{ height }}
          onTouchStart={() => onDrawingChange?.(true)}
          onTouchEnd={() => onDrawingChange?.(false)}
          onTouchCancel={() => onDrawingChange?.(false)}
          // A covered screen can measure 0, which must not cost the pad its ink.
          onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width) || width)}
        >
          <View style={StyleSheet.absoluteFill}>
            {width > 0 && (
              <SignaturePad
                key={`${width} ${height} ${wipes}`}
                {...size}
                initialStrokes={fitStrokes(value?.strokes ?? [], size)}
                onDrawn={drawn}
              />
            )}
          </View>
          {onPad === 'nothing' && (
            <View style={styles.prompt}>
              <Text tone="neutral">× Sign here</Text>
            </View>
          )}
        </View>
        <View style={styles.line}>
          <Text variant="caption" style={styles.caption}>
            {caption}
          </Text>
          <Button
            label="Clear"
            spokenLabel="Clear signature"
            variant="quiet"
            disabled={onPad === 'nothing'}
            onPress={clear}
          />
        </View>
      </View>
      {problem ? (
        <Text role="alert" variant="label" tone="red">
          {problem}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderRadius: radii.control,
    borderStyle: 'dashed',
    borderWidth: 1.5,
    overflow: 'hidden',
  },
  invalid: { borderColor: tones.red.ink },
  prompt: { bottom: space.sm, left: space.lg, pointerEvents: 'none', position: 'absolute' },
  line: {
    alignItems: 'center',
    borderTopColor: palette.line,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: space.sm,
    marginHorizontal: space.lg,
  },
  caption: { flex: 1, paddingVertical: space.sm },
});

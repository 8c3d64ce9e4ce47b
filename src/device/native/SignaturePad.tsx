import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { palette } from '../../theme/theme';
import type { SignaturePadProps, Stroke } from '../device';

const PEN = { dotSize: 2, minWidth: 1.2, maxWidth: 2.6 };

const WHITE_PIXEL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVR4nGP4//8/AAX+Av4N70a4AAAAAElFTkSuQmCC';

const CANVAS_ONLY = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({
  width,
  height,
  initialStrokes,
  onDrawn,
}: SignaturePadProps): ReactElement {
  const pad = useRef<SignatureViewRef>(null);
  const strokes = useRef(initialStrokes);
  // Sizing its canvas wipes an empty pad's background, and only a starting picture is put back.
  const [paper] = useState(initialStrokes.length === 0 ? WHITE_PIXEL : undefined);

  const restoreStrokes = (): void => {
    pad.current?.fromData(
      strokes.current.map((points) => ({
        ...PEN,
        color: palette.ink,
        compositeOperation: 'source-over',
        points,
      })),
    );
  };

  // The web view answers in order: first the strokes, then their picture.
  const readPad = (): void => {
    pad.current?.getData();
    pad.current?.readSignature();
  };

  const keepStrokes = (json: string): void => {
    strokes.current = (JSON.parse(json) as { points: Stroke }[]).map(({ points }) => points);
  };

  return (
    // The library reports no end for a stroke that the system cuts short, yet keeps its ink.
    <View style={{ width, height }} onTouchCancel={readPad}>
      <SignatureCanvas
        ref={pad}
        {...PEN}
        penColor={palette.ink}
        backgroundColor={palette.card}
        dataURL={paper}
        webStyle={CANVAS_ONLY}
        nestedScrollEnabled
        onLoadEnd={restoreStrokes}
        onEnd={readPad}
        onGetData={keepStrokes}
        onOK={(uri) => onDrawn({ uri, mimeType: 'image/png', strokes: strokes.current })}
      />
    </View>
  );
}

import { type PointerEvent, type ReactElement, useLayoutEffect, useRef } from 'react';

import type { SignaturePadProps, Stroke } from '../../src/device/device';
import { palette } from '../../src/theme/theme';

type PenEvent = PointerEvent<HTMLCanvasElement>;

function paint(canvas: HTMLCanvasElement, strokes: Stroke[]): void {
  const context = canvas.getContext('2d');
  if (!context) return;
  context.reset();
  context.fillStyle = palette.card;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(devicePixelRatio, devicePixelRatio);
  context.strokeStyle = palette.ink;
  context.lineWidth = 3;
  context.lineCap = context.lineJoin = 'round';
  for (const stroke of strokes) {
    context.beginPath();
    stroke.forEach(({ x, y }) => context.lineTo(x, y));
    context.stroke();
  }
}

export function SignaturePad({
  width,
  height,
  initialStrokes,
  onDrawn,
}: SignaturePadProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const finished = useRef(initialStrokes);
  const inHand = useRef<Stroke | null>(null);

  useLayoutEffect(() => {
    if (canvas.current) paint(canvas.current, finished.current);
  }, []);

  const extendStroke = ({ nativeEvent, currentTarget }: PenEvent): void => {
    if (!inHand.current) return;
    const { offsetX: x, offsetY: y, timeStamp: time } = nativeEvent;
    inHand.current.push({ x, y, time });
    paint(currentTarget, [...finished.current, inHand.current]);
  };

  const startStroke = (event: PenEvent): void => {
    event.currentTarget.setPointerCapture(event.pointerId);
    inHand.current = [];
    extendStroke(event);
  };

  const endStroke = ({ currentTarget }: PenEvent): void => {
    if (!inHand.current) return;
    finished.current = [...finished.current, inHand.current];
    inHand.current = null;
    // Like a file on a tablet, each drawing has its own address, even if it looks like another.
    const uri = `${currentTarget.toDataURL()}#${crypto.randomUUID()}`;
    onDrawn({ uri, mimeType: 'image/png', strokes: finished.current });
  };

  return (
    <canvas
      ref={canvas}
      width={width * devicePixelRatio}
      height={height * devicePixelRatio}
      style={{ width, height, touchAction: 'none', userSelect: 'none', cursor: 'crosshair' }}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={endStroke}
      onPointerCancel={endStroke}
    />
  );
}

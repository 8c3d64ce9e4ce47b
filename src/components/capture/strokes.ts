import type { Stroke } from '../../device/device';

// Above the server's own limit, so that the pad accepts nothing that the server would refuse.
const SHORTEST_SIGNATURE = 32;
const MARGIN = 4;

interface Size {
  width: number;
  height: number;
}

function boundsOf(points: Stroke): Size & { left: number; top: number } {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

function spanOf(points: Stroke): number {
  const { width, height } = boundsOf(points);
  return Math.max(0, width, height);
}

/** Dots do not make a signature, however far apart, and nor does a pen that has left the pad. */
export function isSigned(strokes: Stroke[], pad: Size): boolean {
  const inked = strokes.map((stroke) =>
    stroke.filter(({ x, y }) => x >= 0 && y >= 0 && x <= pad.width && y <= pad.height),
  );
  const drawn = inked.reduce((total, stroke) => total + spanOf(stroke), 0);
  return Math.min(drawn, spanOf(inked.flat())) >= SHORTEST_SIGNATURE;
}

/** Moves and shrinks strokes as little as it takes for all of them to show on a pad. */
export function fitStrokes(strokes: Stroke[], pad: Size): Stroke[] {
  const ink = boundsOf(strokes.flat());
  const scale = Math.min(
    1,
    (pad.width - 2 * MARGIN) / ink.width,
    (pad.height - 2 * MARGIN) / ink.height,
  );
  const left = Math.max(MARGIN, Math.min(ink.left, pad.width - MARGIN - ink.width * scale));
  const top = Math.max(MARGIN, Math.min(ink.top, pad.height - MARGIN - ink.height * scale));
  return strokes.map((stroke) =>
    stroke.map(({ x, y, time }) => ({
      x: left + (x - ink.left) * scale,
      y: top + (y - ink.top) * scale,
      time,
    })),
  );
}

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { wasTyped } from '../../src/components/capture/keystrokes';
import { createSightings } from '../../src/components/capture/sightings';
import { fitStrokes, isSigned } from '../../src/components/capture/strokes';

const PAD = { width: 300, height: 200 };
const stroke = (...points: [number, number][]) => points.map(([x, y], time) => ({ x, y, time }));
const keys = (count: number, gap: number) => Array.from({ length: count }, (_, key) => key * gap);

describe('a signature', () => {
  it.each([
    ['a blank pad', [], false],
    ['a dot', [stroke([50, 50])], false],
    ['two dots far apart', [stroke([10, 10]), stroke([200, 150])], false],
    ['a small scratch, repeated', Array(9).fill(stroke([50, 50], [60, 55])), false],
    ['a stroke that runs straight off the pad', [stroke([295, 50], [400, 50])], false],
    ['one long stroke', [stroke([20, 50], [120, 90])], true],
    ['small initials', [stroke([20, 50], [24, 70]), stroke([60, 50], [64, 70])], true],
  ])('%s', (_name, strokes, counts) => {
    expect(isSigned(strokes, PAD)).toBe(counts);
  });

  it('shows whole on a narrower pad', () => {
    const point = fc.record({ x: fc.nat(1000), y: fc.nat(400), time: fc.nat() });
    const staysOnPad = fc.property(fc.array(fc.array(point, { minLength: 1 })), (strokes) => {
      const shown = fitStrokes(strokes, PAD)
        .flat()
        .filter(({ x, y }) => x >= 0 && x <= PAD.width && y >= 0 && y <= PAD.height);
      expect(shown).toHaveLength(strokes.flat().length);
    });
    fc.assert(staysOnPad, { seed: 1 });
  });

  it('stays where it is when it fits', () => {
    const strokes = [stroke([20, 50], [120, 90])];
    expect(fitStrokes(strokes, PAD)).toEqual(strokes);
  });
});

describe('a scan', () => {
  it('fires once while the code is in view, and again after it has left', () => {
    const isNew = createSightings();
    expect(keys(20, 500).filter((time) => isNew('S-0001', time))).toEqual([0]);
    expect(isNew('S-0002', 10_000)).toBe(true);
    expect(isNew('S-0001', 13_000)).toBe(true);
  });

  it.each([
    ['fingers', keys(8, 140), true],
    ['a paste', keys(1, 0), true],
    ['a keyboard-style scanner', keys(8, 12), false],
  ])('knows whether it was typed: %s', (_name, changeTimes, typed) => {
    expect(wasTyped('S-000123', changeTimes)).toBe(typed);
  });
});

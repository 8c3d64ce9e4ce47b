import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { Item } from '../src/contract/stock';
import { sumAmounts, timesUnits } from '../src/custody/amounts';
import { drawAmount } from '../src/stock/drawing';

const thousandths = (min: number, max: number) => fc.integer({ min, max }).map((n) => n / 1000);
const holding = (...units: number[]) =>
  units.map((qtyUnits) => ({ qtyUnits })) as [Item, ...Item[]];

test('a dose is shared out exactly, and opens no unit that it does not need', () => {
  const doses = fc.tuple(thousandths(1, 900), thousandths(10, 100), thousandths(0, 99), fc.nat(3));
  fc.assert(
    fc.property(doses, ([amount, perUnit, remainder, inFirst]) => {
      const { draws } = drawAmount(amount, perUnit, holding(inFirst, 1, 100), remainder);
      const units = draws.reduce((sum, { qty }) => sum + qty, 0);
      const left = sumAmounts(timesUnits(perUnit, units), remainder, -amount);
      expect(sumAmounts(...draws.map((draw) => draw.amount))).toBe(amount);
      expect(draws.every((draw) => draw.amount > 0)).toBe(true);
      expect(left).toBeGreaterThanOrEqual(0);
      if (units > 0) expect(left).toBeLessThan(perUnit);
    }),
    { seed: 7, numRuns: 2000 },
  );
});

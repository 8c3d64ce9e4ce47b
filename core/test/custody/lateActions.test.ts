import { expect, test } from 'vitest';

import { answer, worldWithBag } from './world';

const dose = (world, itemId = 'bag') =>
  world.entry('administered', itemId, { qty: 1, amount: 100 });

function correctTo(world, countedQty, itemId = 'bag') {
  world.act(world.entry('count', itemId, { countedQty }));
  world.resolve();
}

test('a count that was already acted on is not used again when the book returns to its figure', () => {
  const world = worldWithBag();
  const late = world.action(world.entry('count', 'bag', { countedQty: 11 }), { queued: true });
  correctTo(world, 11);
  world.act(dose(world));
  world.send(late);
  expect(world.open).toMatchObject([{ expected: 10, counted: 11 }]);
  expect(answer(world.resolve())).toBe('refused recount_required');
});

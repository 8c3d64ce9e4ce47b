import { expect, test } from 'vitest';

import { World } from '../../core/test/custody/world';
import { listFollowUps } from '../../src/components/stock/followUps';

function createWorldWithTwoBags() {
  const world = new World();
  world.act([world.receipt('a', 5), world.receipt('b', 5)]);
  return world;
}

function breakOneOfEach(world) {
  return world.act(['a', 'b'].map((itemId) => world.entry('broken', itemId, { qty: 1 }))).changes;
}

test('an action that opens two kits offers a reseal of each', () => {
  const world = createWorldWithTwoBags();
  world.act(world.entry('packed', 'a', { kitId: 'box1' }));
  world.act(world.entry('packed', 'b', { kitId: 'box2' }));

  expect(listFollowUps(breakOneOfEach(world), world)).toMatchObject([
    { label: 'Reseal box1', keepsReceipt: true },
    { label: 'Reseal box2', keepsReceipt: true },
  ]);
});

test('a bag that has been resealed is no longer offered', () => {
  const world = createWorldWithTwoBags();
  const changes = breakOneOfEach(world);
  world.act(world.counted('seal_replaced', 'a', { newSeal: 'S-new' }));

  expect(listFollowUps(changes, world)).toMatchObject([
    { route: ['ReplaceSeal', { itemId: 'b' }], keepsReceipt: false },
  ]);
});

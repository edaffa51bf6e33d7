import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBatcher } from './batcher.js';

const setUp = context => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const state = { isBusy: false, batches: [] };
  const batcher = createBatcher({
    delay: 400,
    isBusy: () => state.isBusy,
    apply: items => state.batches.push(items),
  });
  return { state, batcher, timers: context.mock.timers };
};

test('the first item goes at once, and a burst after it goes together', context => {
  const { state, batcher, timers } = setUp(context);
  batcher.add(1);
  timers.tick(1);
  batcher.add(2);
  batcher.add(3);
  timers.tick(399);
  assert.deepEqual(state.batches, [[1]]);
  timers.tick(1);
  assert.deepEqual(state.batches, [[1], [2, 3]]);
});

test('items wait for a load that would overwrite them', context => {
  const { state, batcher, timers } = setUp(context);
  state.isBusy = true;
  batcher.add(1);
  timers.tick(1);
  timers.tick(400);
  assert.deepEqual(state.batches, []);
  state.isBusy = false;
  timers.tick(400);
  assert.deepEqual(state.batches, [[1]]);
});

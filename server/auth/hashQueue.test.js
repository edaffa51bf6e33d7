import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { times } from '../testing/suite.js';
import { createHashQueue } from './hashQueue.js';

// How many of a flood of 1,800 are hashed before one sign-in that follows it.
const hashedAhead = async (floodTurn, ownTurn) => {
  const enqueue = createHashQueue(Infinity);
  let hashed = 0;
  const flood = times(1800, index =>
    enqueue(floodTurn(index), async () => {
      hashed += 1;
      await setImmediate();
    }),
  );
  const ahead = await enqueue(ownTurn, () => hashed);
  await flood;
  return ahead;
};

test("one address's flood does not hold up another address", async () => {
  assert.ok(
    (await hashedAhead(() => ({ caller: 'flood' }), { caller: 'depot' })) < 10,
  );
});

test('a flood from any number of addresses does not hold up a known one', async () => {
  const own = { caller: 'ana', knownBy: 'address' };
  assert.ok((await hashedAhead(caller => ({ caller }), own)) < 10);
});

test('a flood at every account from their known address does not hold up a known phone', async () => {
  const flood = index => ({ caller: index % 200, knownBy: 'address' });
  assert.ok((await hashedAhead(flood, { caller: 7, knownBy: 'device' })) < 10);
});

test('two hashes run at once, and a flood is refused, not queued without end', async () => {
  const enqueue = createHashQueue(Infinity);
  let running = 0;
  let most = 0;
  const outcomes = await times(2100, caller =>
    enqueue({ caller }, async () => {
      most = Math.max(most, ++running);
      await setImmediate();
      running -= 1;
      return 'checked';
    }).catch(error => error.code),
  );
  assert.equal(most, 2);
  assert.deepEqual([...new Set(outcomes)], ['checked', 'unavailable']);
});

test('a try that has waited too long is told that the server is busy', async () => {
  const enqueue = createHashQueue(200);
  const slow = times(2, caller => enqueue({ caller }, () => setTimeout(250)));
  await assert.rejects(enqueue({ caller: 'late' }, assert.fail), {
    code: 'unavailable',
    message: /busy/,
  });
  await slow;
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runDay } from './days/runDay.js';
import { describeFailures, tooRare } from './days/tally.js';
import { startSimulatedServer } from './world/simulatedServer.js';

const DAYS = 60;

test(`${DAYS} seeded days keep the promise, with every fault in them`, async t => {
  const server = await startSimulatedServer();
  t.after(server.stop);
  const days = [];
  for (let seed = 1; seed <= DAYS; seed += 1) {
    days.push(await runDay(server, seed));
  }
  assert.deepEqual(describeFailures(days), []);
  assert.deepEqual(tooRare(days), []);
});

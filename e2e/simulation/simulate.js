// Runs random days of work on every core and reports the faults that struck.
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import {
  isMainThread,
  parentPort,
  Worker,
  workerData,
} from 'node:worker_threads';
import { once } from 'node:events';
import { runDay } from './days/runDay.js';
import { describeFailures, tallyFaults, tooRare } from './days/tally.js';
import { startSimulatedServer } from './world/simulatedServer.js';

const ENOUGH_DAYS_TO_JUDGE_RARITY = 1000;

const runDays = async (seeds, onDay, onStep) => {
  const server = await startSimulatedServer();
  for (const seed of seeds) {
    onDay(await runDay(server, seed, onStep));
  }
  await server.stop();
};

const runInWorkers = (seeds, workers, onDay) =>
  Promise.all(
    Array.from({ length: workers }, (_, index) => {
      const share = seeds.filter(seed => seed % workers === index);
      const worker = new Worker(import.meta.filename, {
        workerData: share,
        // Both save time: no library's development checks, and fewer collections.
        env: { ...process.env, NODE_ENV: 'production' },
        resourceLimits: { maxYoungGenerationSizeMb: 192 },
      });
      return once(worker.on('message', onDay), 'exit');
    }),
  );

const main = async () => {
  const { values } = parseArgs({
    options: {
      days: { type: 'string', default: '10000' },
      first: { type: 'string', default: '1' },
      workers: { type: 'string', default: String(availableParallelism()) },
      seed: { type: 'string' },
    },
  });
  const days = [];
  const expected = values.seed ? 1 : Number(values.days);
  const onDay = day => {
    days.push(day);
    describeFailures([day]).forEach(line => console.log(line));
    if (days.length % 500 === 0) {
      console.log(`${days.length} days`);
    }
  };

  if (values.seed) {
    await runDays([Number(values.seed)], onDay, ({ name }) =>
      console.log(name),
    );
  } else {
    const seeds = Array.from(
      { length: expected },
      (_, index) => Number(values.first) + index,
    );
    await runInWorkers(seeds, Number(values.workers), onDay);
    console.table(tallyFaults(days));
  }

  const failed = describeFailures(days).length;
  const rare = days.length >= ENOUGH_DAYS_TO_JUDGE_RARITY ? tooRare(days) : [];
  console.log(`${days.length} days, ${failed} with a violation`);
  if (rare.length > 0) {
    console.log(`On fewer than one day in twenty: ${rare.join(', ')}`);
  }
  // A worker that waits for ever on nothing ends without a word.
  const isWhole = days.length === expected;
  if (!isWhole) {
    console.log(`Only ${days.length} of ${values.days} days came to an end`);
  }
  process.exitCode = isWhole && failed + rare.length === 0 ? 0 : 1;
};

if (isMainThread) {
  await main();
} else {
  await runDays(workerData, day => parentPort.postMessage(day));
}

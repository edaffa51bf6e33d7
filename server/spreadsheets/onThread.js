import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { SECOND } from '../times.js';

const MEMORY_LIMITS = {
  maxOldGenerationSizeMb: 256,
  maxYoungGenerationSizeMb: 4,
};
const LONGEST_RUN_MS = 30 * SECOND;

const oneAtATime = pLimit(1);

const run = async (file, workerData) => {
  const thread = new Worker(new URL(file, import.meta.url), {
    workerData,
    execArgv: [],
    resourceLimits: MEMORY_LIMITS,
  });
  try {
    const signal = AbortSignal.timeout(LONGEST_RUN_MS);
    return (await once(thread, 'message', { signal }))[0];
  } catch (error) {
    if (['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(error.code)) {
      return { tooLarge: 'The workbook is too large.' };
    }
    throw error;
  } finally {
    await thread.terminate();
  }
};

// The xlsx libraries hold a workbook whole and cap nothing, so they get a thread
// with limits on memory and time. Gives its message, or { tooLarge }.
export const onThread = (file, workerData) => oneAtATime(run, file, workerData);

import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { SECOND } from '../times.js';
import { fileTooLarge, HOW_TO_SAVE, unreadableFile } from './faults.js';

const MOST_MEMORY_MB = 256;
const LONGEST_READ_MS = 30 * SECOND;

const oneAtATime = pLimit(1);

// The library reads a workbook whole and caps nothing, so it gets a thread of
// its own, with limits on memory and time.
const readOnThread = async bytes => {
  const thread = new Worker(new URL('xlsxThread.js', import.meta.url), {
    workerData: bytes,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MOST_MEMORY_MB },
  });
  try {
    const signal = AbortSignal.timeout(LONGEST_READ_MS);
    return (await once(thread, 'message', { signal }))[0];
  } catch (error) {
    if (['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(error.code)) {
      return { tooLarge: 'The workbook is too large to read.' };
    }
    throw error;
  } finally {
    await thread.terminate();
  }
};

export const xlsxSheets = async source => {
  const bytes = await buffer(source());
  const { sheets, tooLarge } = await oneAtATime(readOnThread, bytes);
  if (tooLarge) {
    throw fileTooLarge(`${tooLarge} Copy the rows to import into a new file.`);
  }
  if (!sheets) {
    throw unreadableFile(
      `The file is damaged, or is not an xlsx workbook. ${HOW_TO_SAVE}`,
    );
  }
  return sheets.map(({ name, rows }) => ({ name, rows: () => rows }));
};

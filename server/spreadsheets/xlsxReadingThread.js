import { parentPort, workerData } from 'node:worker_threads';
import { readWorkbook, WorkbookTooLarge } from './xlsxWorkbook.js';

try {
  const sheets = await readWorkbook(Buffer.from(workerData));
  parentPort.postMessage({ sheets });
} catch (error) {
  // The libraries throw errors of many kinds for a damaged file.
  parentPort.postMessage({
    tooLarge: error instanceof WorkbookTooLarge && error.message,
  });
}

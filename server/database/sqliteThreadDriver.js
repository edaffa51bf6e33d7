import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

// A Kysely driver that reads on a thread of its own, started at the first
// query, one query at a time.
export const createThreadDriver = path => {
  let thread;
  const runExclusive = pLimit(1);

  const ask = async ({ sql, parameters }) => {
    thread ??= new Worker(new URL('sqliteThread.js', import.meta.url), {
      workerData: path,
      execArgv: [],
    }).once('error', () => {
      thread = null;
    });
    thread.postMessage({ sql, parameters });
    const [{ rows, fault }] = await once(thread, 'message');
    if (fault) {
      throw Object.assign(new Error(fault.message), { code: fault.code });
    }
    return { rows };
  };

  const connection = { executeQuery: query => runExclusive(ask, query) };

  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    destroy: () => runExclusive(() => thread?.terminate()),
  };
};

import { setImmediate, setTimeout } from 'node:timers/promises';
import { collectPublished } from './publish.js';

const MOST_WRITES_PER_COMMIT = 128;
const MOST_TURNS = 6;
const LOCK_RETRY_MS = 4;
const LOCK_TRIES = 2500;

// Writes that arrive together share one transaction and so one disk sync. Each
// has its own savepoint, and none is answered before the commit.
export const createGroupCommit = (connection, trx, changes, onPublish) => {
  const run = text => connection.prepare(text).run();
  const waiting = [];
  let draining = null;

  // Another process, such as a command, may hold the write lock.
  const begin = async () => {
    for (let tries = 1; ; tries += 1) {
      try {
        return run('begin immediate');
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY') || tries === LOCK_TRIES) {
          throw error;
        }
        await setTimeout(LOCK_RETRY_MS);
      }
    }
  };

  const attempt = async ({ work, resolve, reject }) => {
    run('savepoint one_write');
    try {
      const { result, messages } = await collectPublished(trx, work);
      if (messages.length > 0) {
        onPublish();
      }
      run('release one_write');
      return () => {
        resolve(result);
        messages.forEach(message => changes.emit('message', message));
      };
    } catch (error) {
      // A full disk rolls back the whole transaction, not only this write.
      if (!connection.native.inTransaction) {
        throw error;
      }
      run('rollback to one_write');
      run('release one_write');
      return () => reject(error);
    }
  };

  const commit = async writes => {
    const answers = [];
    try {
      await begin();
      for (const write of writes) {
        answers.push(await attempt(write));
      }
      run('commit');
    } catch (error) {
      writes.forEach(write => write.reject(error));
      if (connection.native.inTransaction) {
        run('rollback');
      }
      return;
    }
    answers.forEach(answer => answer());
  };

  // Waits a few turns of the event loop, while each brings another write.
  const gather = async () => {
    let count = 0;
    for (let turn = 0; turn < MOST_TURNS && waiting.length > count; turn += 1) {
      count = waiting.length;
      await setImmediate();
    }
  };

  const drain = async () => {
    while (waiting.length > 0) {
      await gather();
      await commit(waiting.splice(0, MOST_WRITES_PER_COMMIT));
    }
    draining = null;
  };

  return {
    write: work =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    finish: () => draining,
  };
};

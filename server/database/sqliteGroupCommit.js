import { setImmediate, setTimeout } from 'node:timers/promises';
import { collectPublished } from './publish.js';

const MOST_WRITES_PER_COMMIT = 128;
const MOST_TURNS = 6;
const LOCK_RETRY_MS = 4;
const LOCK_TRIES = 2500;

// Writes that arrive together share one transaction and so one disk sync. Each
// can fail alone, and none is answered before the commit.
export const createGroupCommit = (connection, trx, changes, hooks) => {
  const { onPublish, onCommit } = hooks;
  const run = connection.runNow;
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

  // A savepoint copies every page that it changes, in memory. The first write
  // needs none, since it can be undone with the transaction.
  const attempt = async ({ work, resolve, reject }, isFirst) => {
    const savepoint = command => isFirst || run(`${command} one_write`);
    savepoint('savepoint');
    try {
      const { result, messages } = await collectPublished(trx, work);
      if (messages.length > 0) {
        onPublish();
      }
      savepoint('release');
      return () => {
        resolve(result);
        messages.forEach(message => changes.emit('message', message));
      };
    } catch (error) {
      // A full disk rolls back the whole transaction, not only this write.
      if (!connection.native.inTransaction) {
        throw error;
      }
      savepoint('rollback to');
      savepoint('release');
      if (isFirst) {
        run('rollback');
        await begin();
      }
      return () => reject(error);
    }
  };

  const commit = async writes => {
    const answers = [];
    try {
      await begin();
      for (const write of writes) {
        answers.push(await attempt(write, answers.length === 0));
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
    onCommit();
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
      const next = waiting.findIndex(
        ({ isLarge }, at) =>
          at === MOST_WRITES_PER_COMMIT || (isLarge && at > 0),
      );
      await commit(waiting.splice(0, next < 0 ? waiting.length : next));
    }
    draining = null;
  };

  return {
    write: (work, { isLarge } = {}) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, isLarge, resolve, reject });
        draining ??= drain();
      }),
    finish: () => draining,
  };
};

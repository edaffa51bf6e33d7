import pLimit from 'p-limit';
import { unavailable } from '../http/errors.js';

// Half of Node's thread pool, which file reads and writes share.
const AT_ONCE = 2;
const MOST_WAITING = 2000;

/**
 * Runs password hashes a few at a time, fairly. Each caller waits in a queue of
 * their own, and strangers then share one more before the last. So nobody waits
 * behind more than a few hashes of any one caller, and someone who has signed in
 * before waits behind no more than a few of all strangers together.
 */
export const createHashQueue = longestWaitMs => {
  const hashing = pLimit(AT_ONCE);
  const strangers = pLimit(AT_ONCE);
  const callers = new Map();
  let strangersWaiting = 0;

  return async ({ caller, isFamiliar }, work) => {
    if (!isFamiliar && strangersWaiting >= MOST_WAITING) {
      throw unavailable();
    }
    const deadline = performance.now() + longestWaitMs;
    const hash = () =>
      hashing(() =>
        performance.now() > deadline ? Promise.reject(unavailable()) : work(),
      );
    const own = callers.get(caller) ?? { limit: pLimit(AT_ONCE), waiting: 0 };
    const count = step => {
      own.waiting += step;
      strangersWaiting += isFamiliar ? 0 : step;
    };
    callers.set(caller, own);
    count(1);
    try {
      return await own.limit(isFamiliar ? hash : () => strangers(hash));
    } finally {
      count(-1);
      if (own.waiting === 0) {
        callers.delete(caller);
      }
    }
  };
};

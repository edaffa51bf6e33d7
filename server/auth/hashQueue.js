import pLimit from 'p-limit';
import { unavailable } from '../http/errors.js';

// Half of Node's thread pool, which file reads and writes share.
const AT_ONCE = 2;
const MOST_WAITING = 2000;

// Callers take turns, so nobody waits behind more than a few jobs of any other.
const createLane = () => {
  const shared = pLimit(AT_ONCE);
  const callers = new Map();
  let waiting = 0;

  return async (caller, job) => {
    if (waiting >= MOST_WAITING) {
      throw unavailable();
    }
    const own = callers.get(caller) ?? { limit: pLimit(AT_ONCE), waiting: 0 };
    callers.set(caller, own);
    waiting += 1;
    own.waiting += 1;
    try {
      return await own.limit(() => shared(job));
    } finally {
      waiting -= 1;
      own.waiting -= 1;
      if (own.waiting === 0) {
        callers.delete(caller);
      }
    }
  };
};

/**
 * Runs password hashes a few at a time. Known devices, known addresses and
 * strangers have a lane each, and a flood in one delays the others by only a
 * few hashes. Behind a proxy, a flood can come from a known address.
 */
export const createHashQueue = longestWaitMs => {
  const hashing = pLimit(AT_ONCE);
  const lanes = {
    device: createLane(),
    address: createLane(),
    stranger: createLane(),
  };

  return ({ caller, knownBy }, work) => {
    const deadline = performance.now() + longestWaitMs;
    return lanes[knownBy ?? 'stranger'](caller, () =>
      hashing(() =>
        performance.now() > deadline ? Promise.reject(unavailable()) : work(),
      ),
    );
  };
};

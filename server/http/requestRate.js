import { MINUTE } from '../times.js';
import { tooManyTries } from './errors.js';

// Counts each caller's requests in this process, a minute at a time.
export const createRequestRate = (perMinute, now) => {
  const counts = new Map();
  let startedAt = -Infinity;

  return caller => {
    const time = now();
    if (Math.abs(time - startedAt) >= MINUTE) {
      counts.clear();
      startedAt = time;
    }
    const count = (counts.get(caller) ?? 0) + 1;
    counts.set(caller, count);
    if (count > perMinute) {
      throw tooManyTries(startedAt + MINUTE - time);
    }
  };
};

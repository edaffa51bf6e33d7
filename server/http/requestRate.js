import { MINUTE } from '../times.js';
import { tooManyTries } from './errors.js';

// Counts each caller's requests in this process, a minute at a time.
export const createRequestRate = (perMinute, now) => {
  const counts = new Map();
  let startedAt = -Infinity;

  // The refusal for a caller who has used up their minute, if they have.
  const refusalOf = caller => {
    const time = now();
    if (Math.abs(time - startedAt) >= MINUTE) {
      counts.clear();
      startedAt = time;
    }
    return counts.get(caller) >= perMinute
      ? tooManyTries(startedAt + MINUTE - time)
      : null;
  };

  return {
    refusalOf,
    admit: caller => {
      const refusal = refusalOf(caller);
      if (refusal) {
        throw refusal;
      }
    },
    count: caller => counts.set(caller, (counts.get(caller) ?? 0) + 1),
  };
};

import { setImmediate as nextTurn } from 'node:timers/promises';

// Time that moves only when told to. A timer's callback may return a promise,
// and time stands still until it settles, which makes every run repeatable.
export const createVirtualClock = (start, random) => {
  let now = start;
  const timers = [];

  const setTimeout = (callback, ms) => {
    const timer = { at: now + Math.ceil(ms), callback };
    const before = timers.findIndex(other => other.at > timer.at);
    timers.splice(before < 0 ? timers.length : before, 0, timer);
    return timer;
  };

  const runUntil = async (isDone, longestMs) => {
    const end = now + longestMs;
    await nextTurn();
    while (!isDone()) {
      if (!(timers[0]?.at <= end)) {
        now = end;
        return false;
      }
      const { at, callback } = timers.shift();
      now = at;
      await callback();
      await nextTurn();
    }
    return true;
  };

  return {
    now: () => now,
    random,
    setTimeout,
    clearTimeout: timer => {
      const index = timers.indexOf(timer);
      if (index >= 0) {
        timers.splice(index, 1);
      }
    },
    runUntil,
    advance: ms => runUntil(() => false, ms),
  };
};

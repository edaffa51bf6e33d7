// How the app and the dashboard try things again.
import { HEARTBEAT_SECONDS } from './limits.js';
import { systemClock } from './systemClock.js';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

// Jittered, so that a fleet does not return all at once after an outage.
const backoffMs = (failures, clock) =>
  Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS) *
  (0.5 + clock.random() / 2);

/**
 * Counts the failures of each key, and holds the key back for a while after
 * each one. `onDue` is called when a wait ends. Waits are timers and not
 * deadlines, since a phone's clock can jump.
 */
export const createRetrySchedule = ({
  clock = systemClock,
  onDue,
  waitMs = failures => backoffMs(failures, clock),
}) => {
  const failures = new Map();
  const timers = new Map();

  const failuresOf = key => failures.get(key) ?? 0;
  const cancelWait = key => {
    clock.clearTimeout(timers.get(key));
    timers.delete(key);
  };
  const wait = (key, ms) => {
    cancelWait(key);
    const timer = clock.setTimeout(() => {
      timers.delete(key);
      onDue(key);
    }, ms);
    timers.set(key, timer);
  };

  return {
    failuresOf,
    isWaiting: key => timers.has(key),
    // Holds a key back without counting a failure.
    wait,
    failed: (key, atLeastMs = 0) => {
      failures.set(key, failuresOf(key) + 1);
      wait(key, Math.max(waitMs(failuresOf(key)), atLeastMs));
    },
    succeeded: key => {
      failures.delete(key);
      cancelWait(key);
    },
    // Keeps the counts, and does not call `onDue`.
    cancelWaits: () => [...timers.keys()].forEach(cancelWait),
  };
};

/**
 * Runs `step` when woken, never twice at once, and again after a backoff for as
 * long as it throws or gives false. A long step calls its argument to reset the
 * backoff midway. An error's `retryAfterSeconds` is respected.
 */
export const createRetryLoop = ({ clock, step, onError }) => {
  const schedule = createRetrySchedule({ clock, onDue: () => wake() });
  const succeeded = () => schedule.succeeded(step);
  let isRunning = false;
  let isWanted = false;
  let isStopped = false;

  const runOnce = async () => {
    try {
      if ((await step(succeeded)) === false) {
        schedule.failed(step);
      } else {
        succeeded();
      }
    } catch (error) {
      onError?.(error);
      schedule.failed(step, (error.retryAfterSeconds ?? 0) * 1000);
    }
  };

  const runWhileWanted = async () => {
    isRunning = true;
    while (isWanted && !isStopped) {
      isWanted = false;
      schedule.cancelWaits();
      await runOnce();
    }
    isRunning = false;
    if (isStopped) {
      schedule.cancelWaits();
    }
  };

  const wake = () => {
    isWanted = true;
    if (!isRunning) {
      runWhileWanted();
    }
  };

  return {
    wake,
    stop: () => {
      isStopped = true;
      schedule.cancelWaits();
    },
  };
};

// A loop for a stream: `listen` runs again however it ends. Some proxies cut
// every stream at once, so only one that has lasted resets the backoff.
export const createReconnectLoop = ({ clock = systemClock, listen, onError }) =>
  createRetryLoop({
    clock,
    onError,
    step: async succeeded => {
      const lasting = clock.setTimeout(succeeded, HEARTBEAT_SECONDS * 1000);
      await listen().finally(() => clock.clearTimeout(lasting));
      return false;
    },
  });

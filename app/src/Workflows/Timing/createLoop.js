import { RequestFailure } from '../../Requests/RequestFailure.js';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

// Jittered, so that a fleet does not return all at once after an outage.
export const backoffMs = (clock, failures) =>
  Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS) *
  (0.5 + clock.random() / 2);

// A failed request is part of a normal day. Anything else is a crash report.
export const reportUnexpected = device => error => {
  if (!(error instanceof RequestFailure)) {
    device.reportError(error);
  }
};

// Runs `step` when woken, never twice at once, and again after a backoff for
// as long as it throws. A step calls `succeeded` to reset the backoff midway.
export const createLoop = ({ clock, device, step }) => {
  let timer;
  let failures = 0;
  let isRunning = false;
  let isWanted = false;
  let isStopped = false;

  const succeeded = () => {
    failures = 0;
  };

  const run = async () => {
    clock.clearTimeout(timer);
    isWanted = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    let waitMs = null;
    while (isWanted && !isStopped) {
      isWanted = false;
      try {
        await step(succeeded);
        succeeded();
        waitMs = null;
      } catch (error) {
        reportUnexpected(device)(error);
        failures += 1;
        waitMs = Math.max(
          backoffMs(clock, failures),
          (error.retryAfterSeconds ?? 0) * 1000,
        );
      }
    }
    isRunning = false;
    if (waitMs !== null && !isStopped) {
      timer = clock.setTimeout(run, waitMs);
    }
  };

  return {
    wake: () => {
      run();
    },
    stop: () => {
      isStopped = true;
      clock.clearTimeout(timer);
    },
  };
};

import { createRetrySchedule } from '../../../../contract/retry.js';
import { lastingReason } from '../../Requests/RequestFailure.js';
import { actionRetrying } from '../../Store/activitySlice.js';
import { selectCanSend } from '../../Store/syncSelectors.js';

const FAILURES_BEFORE_DEFERRING = 3;
const NEXT_RETRY = 'nextRetry';

// An action that keeps failing though the server answers is shown to the agent,
// and deferred so that the others can pass it.
export const createDeferrals = ({ clock, store, onDue }) => {
  const failures = new Map();
  const deferred = new Set();

  // Retry one action per backoff, oldest first, so a long queue does not flood
  // a failing server.
  const schedule = createRetrySchedule({
    clock,
    onDue: () => {
      const [oldest] = deferred;
      deferred.delete(oldest);
      scheduleRetry();
      onDue();
    },
  });
  const scheduleRetry = () => {
    if (deferred.size > 0 && !schedule.isWaiting(NEXT_RETRY)) {
      schedule.failed(NEXT_RETRY);
    }
  };
  const releaseAll = () => {
    deferred.clear();
    schedule.succeeded(NEXT_RETRY);
  };

  return {
    has: id => deferred.has(id),
    releaseAll,
    failed: (id, failure) => {
      if (failure.kind === 'cancelled' || failure.kind === 'throttled') {
        return;
      }
      if (!selectCanSend(store.getState())) {
        failures.delete(id);
        return;
      }
      failures.set(id, (failures.get(id) ?? 0) + 1);
      if (failures.get(id) >= FAILURES_BEFORE_DEFERRING) {
        store.dispatch(actionRetrying({ id, message: lastingReason(failure) }));
        deferred.add(id);
        scheduleRetry();
      }
    },
    settled: id => {
      failures.delete(id);
      if (store.getState().activity.retryingActions[id]) {
        store.dispatch(actionRetrying({ id, message: null }));
        // The server has recovered, perhaps for the others too.
        releaseAll();
      }
    },
  };
};

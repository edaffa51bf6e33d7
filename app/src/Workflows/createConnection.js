import { probeServer } from '../Requests/authRequests.js';
import { createHttp } from '../Requests/createHttp.js';
import { unreachable } from '../Requests/RequestFailure.js';
import { reachabilityChanged } from '../Store/activitySlice.js';
import { selectIsReachable } from '../Store/selectors.js';
import { createListeners } from './createListeners.js';
import { createLoop } from './Timing/createLoop.js';

// Knows whether the server is there, from its replies alone, and says when it
// is worth trying again. One failed request proves little, so /health decides.
export const createConnection = ({ device, clock, store }) => {
  const chances = createListeners();
  const isReachable = () => selectIsReachable(store.getState());
  let timesHeard = 0;
  let timesAbandoned = 0;
  let probing = null;

  const onHeard = () => {
    timesHeard += 1;
    const before = isReachable();
    if (!before) {
      store.dispatch(reachabilityChanged(true));
    }
    if (before === false) {
      chances.emit({ isNewLink: false });
    }
  };

  const probe = async () => {
    const heardBefore = timesHeard;
    const abandonedBefore = timesAbandoned;
    const isThere = await probeServer(http).then(
      () => true,
      failure => Boolean(failure.reply),
    );
    // Another reply meanwhile may be the link's last, or the probe was unlucky.
    const isUnsure =
      timesHeard > heardBefore || timesAbandoned > abandonedBefore;
    if (!isThere && isUnsure) {
      return probe();
    }
    if (!isThere && isReachable() !== false) {
      store.dispatch(reachabilityChanged(false));
    }
    return isThere;
  };

  const check = () =>
    (probing ??= probe().finally(() => {
      probing = null;
    }));

  const watcher = createLoop({
    clock,
    device,
    step: async () => {
      if (!(await check())) {
        throw unreachable();
      }
    },
  });

  // While the server is known to be away, the watcher is already probing.
  const onDoubt = () => isReachable() !== false && !probing && watcher.wake();
  const http = createHttp({ device, clock, onHeard, onDoubt });

  const startOver = () => {
    timesAbandoned += 1;
    http.abandonPending();
    watcher.wake();
    chances.emit({ isNewLink: true });
  };

  const tryNow = () =>
    isReachable() === false ? startOver() : chances.emit({ isNewLink: true });

  const unsubscribes = [
    // A short gap ends before any request has timed out, yet it broke them all.
    device.onConnectivityChange(isConnected =>
      isConnected ? startOver() : watcher.wake(),
    ),
    device.onForeground(tryNow),
  ];

  return {
    http,
    tryNow,
    onRetryTrigger: chances.add,
    // Resolves to whether the server answers. If not, a chance follows when it does.
    check: () => {
      watcher.wake();
      return check();
    },
    stop: () => {
      unsubscribes.forEach(unsubscribe => unsubscribe());
      watcher.stop();
      http.abandonPending();
    },
  };
};

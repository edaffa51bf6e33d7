import { probeServer } from '../Requests/authRequests.js';
import { createHttp } from '../Requests/createHttp.js';
import {
  mustUpdateChanged,
  reachabilityChanged,
} from '../Store/activitySlice.js';
import { selectIsReachable } from '../Store/selectors.js';
import { createListeners } from './createListeners.js';
import { createLoop } from './createLoop.js';

// Knows whether the server is there, from its replies alone, and says when it
// is worth trying again. One failed request proves little, so /health decides.
export const createConnection = ({ device, clock, store }) => {
  const retryTriggers = createListeners();
  const isReachable = () => selectIsReachable(store.getState());
  const mustUpdate = () => store.getState().activity.mustUpdate;
  let replyCount = 0;
  let restartCount = 0;
  let probing = null;

  const onServerReply = () => {
    replyCount += 1;
    const before = isReachable();
    if (!before) {
      store.dispatch(reachabilityChanged(true));
    }
    if (before === false) {
      retryTriggers.emit({ isNewLink: false });
    }
  };

  const setMustUpdate = value => {
    if (mustUpdate() !== value) {
      store.dispatch(mustUpdateChanged(value));
      watcher.wake();
      retryTriggers.emit({ isNewLink: false });
    }
  };

  const probe = async () => {
    const repliesBefore = replyCount;
    const restartsBefore = restartCount;
    const isThere = await probeServer(http).then(
      () => {
        setMustUpdate(false);
        return true;
      },
      failure => failure.isFromServer,
    );
    // Another reply meanwhile may be the link's last, or the probe was unlucky.
    const isUnsure =
      replyCount > repliesBefore || restartCount > restartsBefore;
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

  // Probes until the server answers, and takes this version of the app.
  const watcher = createLoop({
    clock,
    device,
    step: async () => (await check()) && !mustUpdate(),
  });

  const http = createHttp({
    device,
    clock,
    server: {
      answered: onServerReply,
      // While the server is known to be away, the watcher is already probing.
      failed: () => isReachable() !== false && !probing && watcher.wake(),
      confirm: async () => isReachable() !== false && check(),
      needsUpdate: mustUpdate,
      askedForUpdate: () => setMustUpdate(true),
    },
  });

  const startOver = () => {
    restartCount += 1;
    http.abandonPending();
    watcher.wake();
    retryTriggers.emit({ isNewLink: true });
  };

  const tryNow = () =>
    isReachable() === false
      ? startOver()
      : retryTriggers.emit({ isNewLink: true });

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
    onRetryTrigger: retryTriggers.add,
    // Resolves to whether the server answers. If not, a retry trigger follows
    // when it does.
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

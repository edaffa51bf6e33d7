import { selectCanSend } from '../../Store/syncSelectors.js';
import { createListeners } from '../createListeners.js';
import { createLoop } from '../createLoop.js';
import { startCheckIns } from './startCheckIns.js';
import { startLiveStream } from './startLiveStream.js';
import { startSender } from './startSender.js';
import { startStuckTimer } from './startStuckTimer.js';
import { startUploader } from './startUploader.js';

// Sets the parts of sync running for one session, and wakes each when it has
// something to do.
export const startSync = context => {
  const { device, clock, store, connection, refresher, photoStore } = context;
  const taskEvents = createListeners();
  const sender = startSender(context);
  const uploader = startUploader(context);
  const checkIns = startCheckIns(context);
  const stuckTimer = startStuckTimer(context);

  // The board must hear of this phone even while its lists cannot be fetched.
  const catchUp = () =>
    refresher
      .refreshAll()
      .finally(() => selectCanSend(store.getState()) && checkIns.now());
  const catchingUp = createLoop({ clock, device, step: catchUp });
  const stream = startLiveStream({
    ...context,
    onGap: catchingUp.wake,
    onTaskEvent: taskEvents.emit,
  });

  const tryNow = trigger => {
    sender.tryNow();
    uploader.tryNow();
    catchingUp.wake();
    stream.tryNow(trigger);
  };

  let seen = store.getState().work;
  const onStoreChange = () => {
    const before = seen;
    seen = store.getState().work;
    if (seen.queue !== before.queue) {
      sender.queueChanged();
      uploader.queueChanged();
      stuckTimer.queueChanged();
    }
    if (
      seen.queue.photos !== before.queue.photos ||
      seen.queue.sentPhotos !== before.queue.sentPhotos ||
      seen.saved.entries !== before.saved.entries
    ) {
      photoStore.sweep();
    }
    checkIns.storeChanged();
  };

  // Whoever asked for a refresh that failed, this loop repeats it until it works.
  let hadFailed = false;
  const onRefreshOutcome = () => {
    const before = hadFailed;
    hadFailed = Boolean(store.getState().activity.refreshFailure);
    if (hadFailed && !before) {
      catchingUp.wake();
    }
  };

  const unsubscribes = [
    store.subscribe(onRefreshOutcome),
    store.subscribe(onStoreChange),
    connection.onRetryTrigger(tryNow),
  ];
  photoStore.sweep();
  tryNow({ isNewLink: false });

  return {
    catchUp,
    onTaskEvent: taskEvents.add,
    stop: () => {
      unsubscribes.forEach(unsubscribe => unsubscribe());
      [sender, uploader, checkIns, stuckTimer, catchingUp, stream].forEach(
        part => part.stop(),
      );
    },
  };
};

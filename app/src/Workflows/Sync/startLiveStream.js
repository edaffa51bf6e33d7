import { HEARTBEAT_SECONDS } from '../../../../contract/limits.js';
import { listenToEvents } from '../../Requests/eventRequests.js';
import { unreachable } from '../../Requests/RequestFailure.js';
import { selectSaved } from '../../Store/selectors.js';
import { messagesReceived } from '../../Store/workActions.js';
import { createLoop, reportUnexpected } from '../Timing/createLoop.js';

// XMLHttpRequest keeps all that it has read, so a long stream is begun again.
const RENEW_AFTER_CHARACTERS = 1_000_000;

// Holds the live stream open, resuming after the last event that was saved.
export const startLiveStream = context => {
  const { device, clock, store, client, writer, onOpen, onTaskEvent } = context;
  let current = null;

  const listen = async succeeded => {
    const controller = new AbortController();
    current = controller;
    let isOpen = false;
    let lasting;
    let characters = 0;
    let saving = Promise.resolve();

    // After a failed write, saving a later event would move the cursor past it.
    const save = messages => {
      saving = saving.then(async () => {
        const { cursor } = selectSaved(store.getState());
        await writer.save(messagesReceived(messages));
        messages
          .filter(({ position }) => position > cursor)
          .forEach(({ event }) => onTaskEvent(event));
      });
      saving.catch(() => controller.abort());
    };

    await listenToEvents(client, {
      cursor: selectSaved(store.getState()).cursor,
      signal: controller.signal,
      onUnreadable: reportUnexpected(device),
      onMessages: messages => {
        save(messages);
        if (!isOpen) {
          isOpen = true;
          // Opening is no success: some proxies cut every stream at once.
          lasting = clock.setTimeout(succeeded, HEARTBEAT_SECONDS * 1000);
          onOpen();
        }
      },
      onText: text => {
        characters += text.length;
        if (characters > RENEW_AFTER_CHARACTERS) {
          controller.abort();
        }
      },
    }).finally(() => {
      clock.clearTimeout(lasting);
      return saving;
    });
    // The server closes it on a restart and when the session ends.
    throw unreachable();
  };

  const loop = createLoop({ clock, device, step: listen });

  return {
    // A socket does not outlive a change of network, or iOS's suspension.
    tryNow: ({ isNewLink }) => {
      const stale = isNewLink ? current : null;
      loop.wake();
      stale?.abort();
    },
    stop: loop.stop,
  };
};

import { createReconnectLoop } from '../../../../contract/retry.js';
import { listenToEvents } from '../../Requests/eventRequests.js';
import { isKnownEvent } from '../../Requests/taskReplies.js';
import { selectSaved } from '../../Store/selectors.js';
import { selectCanSend } from '../../Store/syncSelectors.js';
import { messagesReceived } from '../../Store/workSlice.js';
import { reportUnexpected } from '../createLoop.js';

// XMLHttpRequest keeps all that it has read, so a long stream is begun again.
const RENEW_AFTER_CHARACTERS = 1_000_000;

// Holds the live stream open, resuming after the last event that was saved.
// `onGap` is called when there may be changes that it has not brought.
export const startLiveStream = context => {
  const { device, clock, store, client, writer, onGap, onTaskEvent } = context;
  let current = null;

  const listen = async () => {
    const controller = new AbortController();
    current = controller;
    let isOpen = false;
    let characters = 0;
    let saving = Promise.resolve();

    // After a failed write, saving a later event would move the cursor past it.
    const save = messages => {
      saving = saving.then(async () => {
        const { cursor } = selectSaved(store.getState());
        await writer.save(messagesReceived(messages));
        messages
          .filter(
            ({ event, position }) => position > cursor && isKnownEvent(event),
          )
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
        if (!isOpen || messages.some(message => message.needsCatchUp)) {
          isOpen = true;
          onGap();
        }
      },
      onText: text => {
        characters += text.length;
        if (characters > RENEW_AFTER_CHARACTERS) {
          controller.abort();
        }
      },
    }).finally(() => saving);
  };

  const loop = createReconnectLoop({
    clock,
    listen,
    onError: error => {
      reportUnexpected(device)(error);
      if (error.kind !== 'cancelled' && selectCanSend(store.getState())) {
        onGap();
      }
    },
  });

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

import { registerDevice } from '../../Requests/agentRequests.js';
import { selectTask } from '../../Store/selectors.js';
import { createListeners } from '../createListeners.js';
import { TEST_WORDING, wordingOf } from './wording.js';

// A PushChannel is all that the app knows of push:
//   register()          gives the server this phone's token
//   onMessage(handler)  { id, title, body, taskId, delivery } for each change.
//                       Messages that arrive together share `delivery`
//   onOpen(handler)     { taskId } for each notification that is tapped
// This one needs no vendor: its messages come from the live stream.
export const createLocalPushChannel = context => {
  const { device, store, client, agentId, onTaskEvent } = context;
  const tests = createListeners();

  return {
    async register() {
      const { id, platform } = await device.describe();
      await registerDevice(client, { token: `local:${id}`, platform });
    },

    onMessage(handler) {
      const stopTests = tests.add(handler);
      const stopEvents = onTaskEvent(event => {
        const { id, taskId, seq } = event;
        const wording = wordingOf(event, selectTask(store.getState(), taskId));
        if (wording) {
          // The events of one bulk change, or of a replay after a gap, all carry
          // the same, present seq.
          handler({ ...wording, id, taskId, delivery: seq });
        }
      });
      return () => {
        stopTests();
        stopEvents();
      };
    },

    // A notification left by another agent of this phone opens nothing.
    onOpen: handler =>
      device.notifier.onTap(data => {
        if (data.agentId === agentId) {
          handler({ taskId: data.taskId || null });
        }
      }),

    sendTest() {
      const id = device.newId();
      tests.emit({ ...TEST_WORDING, id, taskId: null, delivery: id });
    },
  };
};

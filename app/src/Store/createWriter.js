import pLimit from 'p-limit';
import { cancelled } from '../Requests/RequestFailure.js';
import { savingChanged } from './activitySlice.js';
import { removeKeys } from './documents.js';
import { QueueFullError } from './storedQueue.js';
import { storeWork } from './storedWork.js';
import { workSlice, workStored } from './workSlice.js';

export const CANNOT_SAVE =
  'This phone could not save. Free some storage space and try again.';

// Applies the work slice's actions. The store has each result only once it is on disk.
export const createWriter = ({ store, device, agentId }) => {
  const runExclusive = pLimit(1);
  let isClosed = false;

  const noteOutcome = hasFailed => {
    if (store.getState().activity.cannotSave !== hasFailed) {
      store.dispatch(savingChanged({ hasFailed }));
    }
  };

  const write = async action => {
    const before = store.getState().work;
    const after = workSlice.reducer(before, action);
    if (after === before) {
      return;
    }
    let forgotten;
    try {
      forgotten = await storeWork(device.storage, agentId, before, after);
    } catch (cause) {
      if (cause instanceof QueueFullError) {
        throw cause;
      }
      noteOutcome(true);
      throw new Error(CANNOT_SAVE, { cause });
    }
    store.dispatch(workStored(after));
    noteOutcome(false);
    await removeKeys(device.storage, forgotten).catch(device.reportError);
  };

  return {
    // `change` is an action, or a function from the state at its turn to an
    // action or nothing. That is how five quick taps make one action.
    save: change =>
      isClosed
        ? Promise.reject(cancelled())
        : runExclusive(async () => {
            const action =
              typeof change === 'function' ? change(store.getState()) : change;
            if (action) {
              await write(action);
            }
          }),
    // Resolves once every change asked for so far has been written.
    close: () => {
      isClosed = true;
      return runExclusive(() => {});
    },
  };
};

import { sendAvailability } from '../../Requests/agentRequests.js';
import { sendPhotoRemoval } from '../../Requests/photoRequests.js';
import { sendTaskStep } from '../../Requests/taskRequests.js';
import { actionStruggled } from '../../Store/activitySlice.js';
import { selectQueue } from '../../Store/selectors.js';
import { itemAnswered, itemRefused } from '../../Store/workActions.js';
import { createBench } from '../Timing/createBench.js';
import { createLoop } from '../Timing/createLoop.js';
import { nextAction } from './sendingOrder.js';

const REQUESTS = {
  availability: sendAvailability,
  start: sendTaskStep,
  complete: sendTaskStep,
  removePhoto: sendPhotoRemoval,
};
const FAULTS_BEFORE_PASSING = 3;

// Sends queued actions one at a time, with no limit on tries.
export const startSender = ({ device, clock, store, client, writer }) => {
  const faults = new Map();
  const bench = createBench(clock, () => loop.wake());
  const next = () => nextAction(selectQueue(store.getState()), bench.has);

  const settle = async (action, change) => {
    await writer.save(change);
    if (faults.delete(action.id)) {
      store.dispatch(actionStruggled({ id: action.id, message: null }));
      // The server has recovered, perhaps for the others too.
      bench.clear();
    }
  };

  const answered = (item, reply, isConflict) =>
    settle(item, itemAnswered({ item, reply, isConflict, at: clock.now() }));

  const handleFailure = async (action, failure) => {
    const { id } = action;
    const { kind, code, message } = failure;
    if (code === 'task_changed') {
      return answered(action, failure.reply, true);
    }
    if (kind === 'refused') {
      return settle(action, itemRefused({ id, refusal: { code, message } }));
    }
    if (kind === 'serverFault') {
      faults.set(id, (faults.get(id) ?? 0) + 1);
      if (faults.get(id) >= FAULTS_BEFORE_PASSING) {
        store.dispatch(actionStruggled({ id, message }));
        return bench.add(id, faults.get(id));
      }
    }
    throw failure;
  };

  const loop = createLoop({
    clock,
    device,
    step: async succeeded => {
      for (let action = next(); action; action = next()) {
        await REQUESTS[action.kind](client, action, clock).then(
          reply => answered(action, reply, false),
          failure => handleFailure(action, failure),
        );
        succeeded();
      }
    },
  });

  return {
    queueChanged: loop.wake,
    tryNow: () => {
      bench.clear();
      loop.wake();
    },
    stop: () => {
      bench.clear();
      loop.stop();
    },
  };
};

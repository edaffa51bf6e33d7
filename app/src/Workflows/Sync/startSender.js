import { sendAvailability } from '../../Requests/agentRequests.js';
import { sendPhotoRemoval } from '../../Requests/photoRequests.js';
import { sendTaskStep } from '../../Requests/taskRequests.js';
import { isAvailability, stepOf } from '../../Store/queueItems.js';
import { selectQueue } from '../../Store/selectors.js';
import {
  itemAnswered,
  itemRefused,
  photosRepeated,
  stepRepeated,
} from '../../Store/workSlice.js';
import { createLoop } from '../createLoop.js';
import { createDeferrals } from './createDeferrals.js';
import { nextAction } from './sendingOrder.js';

const requestFor = action => {
  if (stepOf(action)) {
    return sendTaskStep;
  }
  return isAvailability(action) ? sendAvailability : sendPhotoRemoval;
};

// Sends queued actions one at a time, with no limit on tries.
export const startSender = ({ device, clock, store, client, writer }) => {
  const deferrals = createDeferrals({ clock, store, onDue: () => loop.wake() });
  const queue = () => selectQueue(store.getState());
  const next = () => nextAction(queue(), deferrals.has);

  const answered = (item, reply, isConflict) =>
    itemAnswered({ item, reply, isConflict, at: clock.now() });

  // It has its true time if this phone took it, and else that of `blocked`.
  const repeatStep = (kind, blocked) => {
    const sent = queue().sentSteps[blocked.taskId];
    const step =
      sent?.kind === kind
        ? sent
        : { ...blocked, kind, payload: {}, isEstimate: true };
    // With one version, the server finds both in conflict or neither.
    const { baseVersion } = blocked;
    const action = { ...step, baseVersion, id: device.newId() };
    return stepRepeated({ action, blockedId: blocked.id });
  };

  const canRepeatPhotos = ({ taskId, hasRepeatedPhotos }) =>
    !hasRepeatedPhotos &&
    queue().sentPhotos.some(photo => photo.taskId === taskId);

  // Gives the change to save, or null for an action that is deferred.
  const handleFailure = (action, failure) => {
    const { kind, code, message } = failure;
    const missingStep = stepOf(action)?.missingStep[code];
    if (code === 'task_changed') {
      return answered(action, failure.reply, true);
    }
    if (missingStep && !action.hasRepeatedStep) {
      return repeatStep(missingStep, action);
    }
    if (code === 'photo_required' && canRepeatPhotos(action)) {
      return photosRepeated(action.id);
    }
    if (kind === 'refused') {
      return itemRefused({ id: action.id, refusal: { code, message } });
    }
    deferrals.failed(action.id, failure);
    if (deferrals.has(action.id)) {
      return null;
    }
    throw failure;
  };

  const loop = createLoop({
    clock,
    device,
    step: async succeeded => {
      for (let action = next(); action; action = next()) {
        const change = await requestFor(action)(client, action, clock).then(
          reply => answered(action, reply, false),
          failure => handleFailure(action, failure),
        );
        if (change) {
          await writer.save(change);
          deferrals.settled(action.id);
        }
        succeeded();
      }
    },
  });

  return {
    queueChanged: loop.wake,
    tryNow: () => {
      deferrals.releaseAll();
      loop.wake();
    },
    stop: () => {
      deferrals.releaseAll();
      loop.stop();
    },
  };
};

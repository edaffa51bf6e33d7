import { LIMITS } from '../../../../contract/limits.js';
import { noteForm, problemForm } from '../../../../contract/taskSteps.js';
import { isPhoto, stepOf } from '../../Store/queueItems.js';
import { findItem } from '../../Store/queueRules.js';
import {
  selectAvailability,
  selectItemsByTask,
  selectQueue,
  selectSaved,
  selectTask,
} from '../../Store/selectors.js';
import { selectStrandedWork } from '../../Store/syncSelectors.js';
import * as work from '../../Store/workSlice.js';

const TOO_MANY_PHOTOS = `A task can have ${LIMITS.photosPerTask} photos at most. Remove one first.`;

const photoIdsOf = task => (task?.photos ?? []).map(({ id }) => id);

// What the agent can send. Each resolves once it is on disk, and rejects with a
// message to show. `task` is the task as the screen showed it at the tap: if
// the admin has just taken it away, the work is still kept, as late work.
export const createWorkCommands = context => {
  const { device, clock, store, writer, photoStore } = context;
  // By task id, the last step of this session, though it has left the queue.
  const lastSteps = new Map();

  const newItem = (kind, task) => ({
    id: device.newId(),
    kind,
    taskId: task?.id ?? null,
    reference: task?.reference ?? null,
    baseVersion: task?.version ?? null,
    assignmentId: task?.assignmentId ?? null,
    createdAt: new Date(clock.now()).toISOString(),
    clockCheck: selectSaved(store.getState()).clockCheck,
  });
  const newAction = (kind, task, payload = {}) => ({
    ...newItem(kind, task),
    payload,
  });

  // Repeated taps make one action, even if the first has been sent already.
  // A step that the agent's other phone took first is still sent, so that the
  // server keeps its time and note.
  const isRepeatedTap = (state, { kind, taskId, assignmentId }) => {
    const queued = selectItemsByTask(state)[taskId] ?? [];
    const last = queued.filter(stepOf).pop() ?? lastSteps.get(taskId);
    const task = selectTask(state, taskId);
    const isOfferedAgain =
      task?.assignmentId === assignmentId && task.steps.includes(kind);
    return (
      last?.kind === kind &&
      last.assignmentId === assignmentId &&
      !isOfferedAgain
    );
  };

  // `kind` names a row of contract/taskSteps.js.
  const takeStep = async (kind, task, payload) => {
    const action = newAction(kind, task, payload);
    await writer.save(
      state => !isRepeatedTap(state, action) && work.actionQueued(action),
    );
    lastSteps.set(task.id, action);
  };

  // Sent even for a photo that is still queued: its upload may have landed.
  const removal = (task, photoId) =>
    newAction('removePhoto', task, { photoId });

  // The saved task is newer than `task`, unless it has changed hands since.
  const latestOf = task => {
    const saved = selectTask(store.getState(), task.id);
    return saved?.assignmentId === task.assignmentId ? saved : task;
  };

  return {
    setAvailability: availability => {
      const action = newAction('availability', null, { availability });
      return writer.save(
        state =>
          selectAvailability(state).availability !== availability &&
          work.actionQueued(action),
      );
    },
    takeStep,
    start: task => takeStep('start', task),
    unstart: task => takeStep('unstart', task),
    // A photo that is still being resized is part of the proof, or of the report.
    complete: (task, note) =>
      photoStore.afterKeeping(() =>
        takeStep('complete', task, {
          note: noteForm.parse({ note }).note ?? null,
        }),
      ),
    reportProblem: (task, form) =>
      photoStore.afterKeeping(() => {
        const { reason, note = null } = problemForm.parse(form);
        const photoIds = photoIdsOf(latestOf(task)).slice(
          0,
          LIMITS.photosPerTask,
        );
        return takeStep('problem', task, { reason, note, photoIds });
      }),
    addPhoto: (task, sourceUri, { replaces, fromGallery } = {}) => {
      const photo = newItem('photo', task);
      return photoStore.keep(sourceUri, photo.id, fileName =>
        writer.save(state => {
          const others = photoIdsOf(selectTask(state, task.id)).filter(
            id => id !== replaces,
          );
          if (others.length >= LIMITS.photosPerTask) {
            throw new Error(TOO_MANY_PHOTOS);
          }
          return work.photoQueued({
            photo: { ...photo, fileName, fromGallery },
            removal: replaces && removal(task, replaces),
          });
        }),
      );
    },
    removePhoto: (task, photoId) => {
      const action = removal(task, photoId);
      return writer.save(state => {
        const { actions } = selectQueue(state);
        if (actions.some(({ payload }) => payload.photoId === photoId)) {
          return null;
        }
        const isLast =
          photoIdsOf(selectTask(state, task.id)).join() === photoId;
        return (isLast ? work.lastPhotoRemoved : work.actionQueued)(action);
      });
    },
    retry: itemId => writer.save(work.itemRetried(itemId)),
    discard: actionId =>
      writer.save(state => {
        const item = findItem(selectQueue(state), actionId);
        return (
          item?.refusal && !isPhoto(item) && work.itemsDiscarded([actionId])
        );
      }),
    // All the work on a task that the server no longer knows.
    discardWork: taskId =>
      writer.save(
        state =>
          selectStrandedWork(state).some(one => one.taskId === taskId) &&
          work.itemsDiscarded(
            selectItemsByTask(state)[taskId].map(({ id }) => id),
          ),
      ),
  };
};

// The task that a queued item was made for, fit to pass to a command.
export const taskOfItem = item => ({
  id: item.taskId,
  reference: item.reference,
  version: item.baseVersion,
  assignmentId: item.assignmentId,
});

import { LIMITS } from '../../../../contract/limits.js';
import { noteForm } from '../../../../contract/taskSchemas.js';
import { findItem } from '../../Store/queueRules.js';
import {
  selectAvailability,
  selectQueue,
  selectTask,
} from '../../Store/selectors.js';
import * as work from '../../Store/workActions.js';

const TOO_MANY_PHOTOS = `A task can have ${LIMITS.photosPerTask} photos at most. Remove one first.`;
// Room for a note that needs shortening, but not for a paste so large that
// Android could not read it back.
const LONGEST_DRAFT = 10 * LIMITS.note;

const stepOf = ({ kind, taskId, assignmentId }) =>
  `${kind}/${taskId}/${assignmentId}`;

// What the agent can do. Each resolves once it is on disk, and rejects with a
// message to show. `task` is the task as the screen showed it at the tap: if
// the admin has just taken it away, the work is still kept, as late work.
export const createWorkCommands = ({ device, clock, writer, photoStore }) => {
  const newItem = task => ({
    id: device.newId(),
    taskId: task?.id ?? null,
    reference: task?.reference ?? null,
    baseVersion: task?.version ?? null,
    assignmentId: task?.assignmentId ?? null,
    createdAt: new Date(clock.now()).toISOString(),
  });
  const newAction = (kind, task, payload = {}) => ({
    ...newItem(task),
    kind,
    payload,
  });

  const enqueueUnless = (isDone, action) =>
    writer.save(state => (isDone(state) ? null : work.actionQueued(action)));

  // Repeated taps make one action, even if the first has been sent already.
  // A step that the agent's other phone took first is still sent, so that the
  // server keeps its time and note.
  const stepsTaken = new Set();
  const enqueueStep = async (kind, task, payload) => {
    const action = newAction(kind, task, payload);
    const step = stepOf(action);
    await enqueueUnless(
      state =>
        stepsTaken.has(step) ||
        selectQueue(state).actions.some(queued => stepOf(queued) === step),
      action,
    );
    stepsTaken.add(step);
  };

  // Each write takes the latest text, so fast typing builds no backlog.
  const typedNotes = new Map();
  const draftNote = (taskId, note) => {
    typedNotes.set(taskId, note.slice(0, LONGEST_DRAFT));
    return writer.save(() =>
      work.noteDrafted({ taskId, note: typedNotes.get(taskId) }),
    );
  };

  // Sent even for a photo that is still queued: its upload may have landed.
  const removal = (task, photoId) =>
    newAction('removePhoto', task, { photoId });

  return {
    setAvailability: availability =>
      enqueueUnless(
        state => selectAvailability(state).availability === availability,
        newAction('availability', null, { availability }),
      ),
    start: task => enqueueStep('start', task),
    draftNote,
    // A photo that is still being resized is part of the proof.
    complete: (task, note) =>
      photoStore.afterKeeping(() =>
        enqueueStep('complete', task, {
          note: noteForm.parse({ note }).note ?? null,
        }),
      ),
    addPhoto: (task, sourceUri, { replaces } = {}) => {
      const photo = newItem(task);
      return photoStore.keep(sourceUri, photo.id, fileName =>
        writer.save(state => {
          const others = (selectTask(state, task.id)?.photos ?? []).filter(
            ({ id }) => id !== replaces,
          );
          if (others.length >= LIMITS.photosPerTask) {
            throw new Error(TOO_MANY_PHOTOS);
          }
          return work.photoQueued({
            photo: { ...photo, fileName },
            removal: replaces && removal(task, replaces),
          });
        }),
      );
    },
    removePhoto: (task, photoId) =>
      enqueueUnless(
        state =>
          selectQueue(state).actions.some(
            ({ payload }) => payload.photoId === photoId,
          ),
        removal(task, photoId),
      ),
    retry: itemId => writer.save(work.itemRetried(itemId)),
    discard: actionId =>
      writer.save(state => {
        const action = findItem(selectQueue(state), actionId);
        if (!action?.kind || !action.refusal) {
          return null;
        }
        stepsTaken.delete(stepOf(action));
        return work.actionDiscarded(actionId);
      }),
    dismissNotice: noticeId => writer.save(work.noticeDismissed(noticeId)),
    dismissCard: taskId => writer.save(work.cardDismissed(taskId)),
    markSeen: task =>
      writer.save(
        work.changesSeen({ taskId: task.id, eventCount: task.events.length }),
      ),
    // The agent leaves for a navigation app, perhaps to the sender's address.
    setOff: (taskId, { isPickup = false } = {}) =>
      writer.save(work.agentSetOff({ taskId, isPickup })),
    forgetReturn: () => writer.save(work.agentReturned()),
    setPreferences: changes => writer.save(work.preferencesChanged(changes)),
  };
};

// The task that a queued item was made for, fit to pass to a command.
export const taskOfItem = item => ({
  id: item.taskId,
  reference: item.reference,
  version: item.baseVersion,
  assignmentId: item.assignmentId,
});

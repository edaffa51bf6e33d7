import { LIMITS } from '../../../contract/limits.js';
import { isActive, isLost } from '../../../contract/taskStates.js';
import {
  destinationKey,
  lastAssignmentIndex,
  photoOrderOf,
} from './taskFacts.js';

const UPLOAD_FAILED = 'This photo could not be sent.';

const isPhoto = item => item.fileName;

export const problemOf = item =>
  item.refusal?.message ??
  (item.uploadState === 'failed' ? UPLOAD_FAILED : null);

// A refused action holds back the rest of its task, so none of that is shown as done.
const overlaySteps = (task, actions) => {
  const overlaid = {};
  for (const { kind, refusal, createdAt, payload } of actions) {
    if (refusal) {
      break;
    }
    const status = overlaid.status ?? task.status;
    if (kind === 'start' && status === 'assigned') {
      Object.assign(overlaid, { status: 'in_progress', startedAt: createdAt });
    } else if (kind === 'complete' && status === 'in_progress') {
      Object.assign(overlaid, {
        status: 'completed',
        completedAt: createdAt,
        completionNote: payload.note,
      });
    }
  }
  return overlaid;
};

const overlayPhotos = (task, actions, queuedPhotos, isOpen) => {
  const removed = actions
    .filter(({ kind, refusal }) => kind === 'removePhoto' && !refusal)
    .map(({ payload }) => payload.photoId);
  const uploaded = task.photos
    .filter(({ id }) => !removed.includes(id))
    .map(photo => ({
      ...photo,
      uploadState: 'uploaded',
      problem: null,
      canRemove: isOpen,
    }));
  const waiting = queuedPhotos
    .filter(({ id }) => !uploaded.some(photo => photo.id === id))
    .map(photo => ({
      id: photo.id,
      takenAt: photo.createdAt,
      uploadState: photo.uploadState,
      problem: problemOf(photo),
      canRemove: isOpen || photo.uploadState === 'failed',
    }));
  return [...uploaded, ...waiting];
};

const unseenFields = (task, from) => [
  ...new Set(
    task.events
      .slice(from)
      .filter(event => event.kind === 'edited')
      .flatMap(event => event.changedFields),
  ),
];

// What the screens show: the server's last known task with the queued `items`
// (its actions in order, and its photos) laid over it.
export const viewTask = (entry, items = []) => {
  const { task, seenEvents, headedTo } = entry;
  if (isLost(task)) {
    return task;
  }
  const assignedAt = lastAssignmentIndex(task);
  const assignmentId = task.events[assignedAt]?.id ?? null;
  // Other work is still sent, but only the admin will see it, as late work.
  const applying = items.filter(
    item => isActive(task) && item.assignmentId === assignmentId,
  );
  const actions = applying.filter(item => item.kind);
  const shown = { ...task, ...overlaySteps(task, actions) };
  const isQueued = kind => actions.some(action => action.kind === kind);
  const isInProgress = shown.status === 'in_progress';
  const photos = overlayPhotos(
    task,
    actions,
    applying.filter(isPhoto),
    isActive(shown),
  );
  const order = photoOrderOf(entry, items.filter(isPhoto));
  photos.sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id));

  return {
    ...shown,
    assignmentId,
    photos,
    isPending: items.length > 0,
    hasProblem: items.some(problemOf),
    changedFields: unseenFields(task, Math.max(seenEvents, assignedAt + 1)),
    destinationChanged:
      isActive(shown) && Boolean(headedTo) && headedTo !== destinationKey(task),
    canStart: shown.status === 'assigned' && !isQueued('start'),
    canAddPhoto: isInProgress && photos.length < LIMITS.photosPerTask,
    canComplete: isInProgress && photos.length > 0 && !isQueued('complete'),
  };
};

// A task that only a query holds, such as one deep in History.
export const viewUnsavedTask = task => viewTask({ task, seenEvents: Infinity });

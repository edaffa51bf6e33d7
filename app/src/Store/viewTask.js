import { LIMITS } from '../../../contract/limits.js';
import {
  EDITABLE_FIELDS,
  isActive,
  isInProgress,
  isLost,
} from '../../../contract/taskStates.js';
import { applyStep, offeredSteps } from '../../../contract/taskSteps.js';
import { failureOf, isPhoto, isPhotoRemoval, stepOf } from './queueItems.js';
import {
  eventsOfAssignment,
  lastEdits,
  linkTarget,
  photoOrderOf,
} from './taskFacts.js';

const uploadedPhoto = photo => ({
  ...photo,
  uploadState: 'uploaded',
  failure: null,
});

export const queuedPhoto = photo => ({
  id: photo.id,
  takenAt: photo.createdAt,
  fromGallery: photo.fromGallery,
  uploadState: photo.uploadState,
  failure: failureOf(photo),
});

// Adds each queued photo to its problem, or else to the task.
const overlayPhotos = (task, order, items) => {
  const queued = items.filter(isPhoto);
  const removed = items
    .filter(item => isPhotoRemoval(item) && !item.refusal)
    .map(({ payload }) => payload.photoId);
  const ownerOf = photo =>
    task.problems.find(({ id }) => id === photo.problemId) ?? task;

  const withPhotos = owner => ({
    ...owner,
    photos: [
      ...owner.photos.map(uploadedPhoto),
      ...queued
        .filter(photo => ownerOf(photo) === owner)
        .filter(photo => !owner.photos.some(({ id }) => id === photo.id))
        .map(queuedPhoto),
    ]
      .filter(({ id }) => !removed.includes(id))
      .sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id)),
  });
  return { ...withPhotos(task), problems: task.problems.map(withPhotos) };
};

// A refused action holds back the rest of its task, so none of that is shown as done.
const overlaySteps = (task, actions) => {
  let shown = task;
  for (const action of actions) {
    const { id, refusal, payload, createdAt: at } = action;
    if (refusal || !isActive(shown)) {
      break;
    }
    if (stepOf(action)) {
      const record = { id, at, isPending: true };
      shown = applyStep(stepOf(action), shown, payload, record);
    }
  }
  return shown;
};

const unseenFields = (task, { seenEdits = {} }) =>
  Object.entries(lastEdits(task))
    .filter(([field, eventId]) => seenEdits[field] !== eventId)
    .map(([field]) => field)
    .filter(field => EDITABLE_FIELDS.includes(field));

// 'recipient' or 'sender' if the link that the agent set off by would now differ.
const changedDestination = (task, { headedTo }) =>
  headedTo && headedTo.target !== linkTarget(task, headedTo.place)
    ? headedTo.place
    : null;

// What the screens show: the server's last known task, with its queued `items`
// (actions in order, then photos) and the phone's own `marks` laid over it.
export const viewTask = (task, marks, items) => {
  if (isLost(task)) {
    return task;
  }
  const events = eventsOfAssignment(task);
  const assignmentId = events[0]?.id ?? null;
  // Other work is still sent, but only the admin will see it, as late work.
  const applying = items.filter(
    item => isActive(task) && events.some(({ id }) => id === item.assignmentId),
  );
  const actions = applying.filter(item => !isPhoto(item));
  const order = photoOrderOf(marks, items.filter(isPhoto));
  const shown = overlaySteps(overlayPhotos(task, order, applying), actions);
  const isOpen = isActive(shown);
  // A refused action can only be made afresh, since it holds back any other.
  const refused = actions.find(({ refusal }) => refusal);
  const steps = offeredSteps(shown).filter(
    kind => !refused || kind === refused.kind,
  );
  const hasRoomForPhoto = isOpen && shown.photos.length < LIMITS.photosPerTask;
  const isUntouched =
    applying.length === 0 && events.every(({ actor }) => actor !== 'agent');

  return {
    ...shown,
    assignmentId,
    photos: shown.photos.map(photo => ({
      ...photo,
      canRemove: isOpen || photo.uploadState === 'failed',
    })),
    isPending: items.length > 0,
    hasFailed: items.some(failureOf),
    isNew: isOpen && isUntouched && marks.openedAssignmentId !== assignmentId,
    changedFields: isOpen ? unseenFields(task, marks) : [],
    destinationChanged: isOpen ? changedDestination(task, marks) : null,
    steps,
    canStart: steps.includes('start'),
    canComplete: steps.includes('complete'),
    canReportProblem: steps.includes('problem'),
    canUnstart: steps.includes('unstart'),
    hasRoomForPhoto,
    canAddPhoto: hasRoomForPhoto && isInProgress(shown),
  };
};

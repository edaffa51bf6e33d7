import {
  isAvailability,
  isPhotoRemoval,
  stepOf,
  waitsForPhotos,
} from '../../Store/queueItems.js';

// Actions go in the order they were made. One that cannot go yet holds back
// the later actions of its own task, and nothing else.
export const nextAction = ({ actions, photos }, isDeferred) => {
  const proof = photos.filter(photo => !photo.problemId);
  const uploading = new Set(proof.map(photo => photo.assignmentId));
  const held = new Set();
  return actions.find(action => {
    const { id, taskId, refusal } = action;
    if (isAvailability(action) && refusal) {
      return false;
    }
    const mustWait =
      held.has(taskId) ||
      refusal ||
      isDeferred(id) ||
      (waitsForPhotos(action) && uploading.has(action.assignmentId));
    if (mustWait) {
      held.add(taskId);
    }
    return !mustWait;
  });
};

const makesRoom = action => isPhotoRemoval(action) || stepOf(action)?.endsVisit;

// An upload waits for its task's earlier removals, and for the end of its
// earlier visit, since the server counts the photos that a task has.
export const photosReadyToSend = ({ actions, photos }) => {
  const awaited = actions.filter(makesRoom);
  return photos.filter(
    photo =>
      !photo.refusal &&
      !awaited.some(
        ({ taskId, order }) => taskId === photo.taskId && order < photo.order,
      ),
  );
};

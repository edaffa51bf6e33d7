// The agent's unsent work. These change an Immer draft of the queue.
import { current } from '@reduxjs/toolkit';
import {
  isPhoto,
  isPhotoRemoval,
  isSameAssignment,
  waitsForPhotos,
} from './queueItems.js';

export const emptyQueue = () => ({
  actions: [],
  photos: [],
  notices: [],
  keptFiles: [],
  // By task id, the confirmed step that put it in progress. A server that is
  // restored from a backup may need it again.
  sentSteps: {},
  // The same goes for these: see sentPhotos.js.
  sentPhotos: [],
  nextOrder: 1,
});

const numbered = (queue, item) => ({
  ...item,
  order: queue.nextOrder++,
  refusal: null,
  isTold: false,
});

export const findItem = (queue, id) =>
  queue.actions.find(action => action.id === id) ??
  queue.photos.find(photo => photo.id === id);

// Calls change(items, index) for each match, last first. It searches a plain
// copy, because reading a draft makes a proxy for every item.
const forEachMatch = (queue, isMatch, change) => {
  const plain = current(queue);
  for (const part of ['actions', 'photos']) {
    for (let index = plain[part].length - 1; index >= 0; index -= 1) {
      if (isMatch(plain[part][index])) {
        change(queue[part], index);
      }
    }
  }
};

export const removeItems = (queue, isMatch) =>
  forEachMatch(queue, isMatch, (items, index) => items.splice(index, 1));

export const changeItems = (queue, isMatch, changes) =>
  forEachMatch(queue, isMatch, (items, index) =>
    Object.assign(items[index], changes),
  );

// With a null `refusal`, the items are sent again.
export const setRefusal = (queue, isMatch, refusal) => {
  const uploadState = refusal ? 'failed' : 'pending';
  changeItems(queue, item => isPhoto(item) && isMatch(item), { uploadState });
  changeItems(queue, isMatch, { refusal });
};

// Puts the action ahead of the first that `goesAfter` it, or else last.
export const insertAction = (queue, action, goesAfter) => {
  const { actions } = current(queue);
  const index = actions.findIndex(goesAfter);
  const place = index < 0 ? actions.length : index;
  queue.actions.splice(place, 0, numbered(queue, action));
};

export const addAction = (queue, action) => {
  const { id, kind, taskId, payload } = action;
  // A removal takes its photo's place. Any other action takes the place of a
  // refused try at the same thing.
  removeItems(queue, item =>
    isPhotoRemoval(action)
      ? item.id === payload.photoId
      : item.refusal && item.kind === kind && item.taskId === taskId,
  );
  if (isPhotoRemoval(action)) {
    queue.sentPhotos = queue.sentPhotos.filter(
      one => one.id !== payload.photoId,
    );
  }
  // These may still be uploading when the action has left the queue.
  changeItems(queue, item => payload.photoIds?.includes(item.id), {
    problemId: id,
  });
  insertAction(
    queue,
    action,
    other =>
      isPhotoRemoval(action) &&
      other.taskId === taskId &&
      waitsForPhotos(other),
  );
};

export const addPhoto = (queue, photo) => {
  queue.photos.push({ ...numbered(queue, photo), uploadState: 'pending' });
};

// One notice covers all the work that the same change overtook.
export const noteConflict = (queue, item) => {
  const { taskId, reference } = item;
  if (!item.isTold && !queue.notices.some(notice => notice.id === taskId)) {
    queue.notices.push({ id: taskId, kind: 'taskChanged', reference });
  }
  changeItems(queue, other => isSameAssignment(other, item), { isTold: true });
};

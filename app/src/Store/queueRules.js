// The agent's unsent work. These change an Immer draft of the queue.

// A Complete refused for one of these can succeed once the gap is filled.
const MENDABLE = ['photo_required', 'not_started'];

export const emptyQueue = () => ({
  actions: [],
  photos: [],
  notices: [],
  keptFiles: [],
  nextOrder: 1,
});

const isCompleteOf = taskId => action =>
  action.kind === 'complete' && action.taskId === taskId;

const numbered = (queue, item) => ({
  ...item,
  order: queue.nextOrder++,
  refusal: null,
  isTold: false,
});

export const findItem = (queue, id) =>
  queue.actions.find(action => action.id === id) ??
  queue.photos.find(photo => photo.id === id);

export const removeItem = (queue, id) => {
  for (const items of [queue.actions, queue.photos]) {
    const index = items.findIndex(item => item.id === id);
    if (index >= 0) {
      items.splice(index, 1);
    }
  }
};

// Gives the place of the task's waiting Complete, or -1.
const reviveComplete = (queue, taskId, plainActions) => {
  const index = plainActions.findIndex(isCompleteOf(taskId));
  if (MENDABLE.includes(plainActions[index]?.refusal?.code)) {
    queue.actions[index].refusal = null;
  }
  return index;
};

// `plainActions` is queue.actions outside the draft, which is quick to search.
export const addAction = (queue, action, plainActions) => {
  if (action.kind === 'availability') {
    // Retrying an older choice would undo this one.
    plainActions
      .filter(({ kind, refusal }) => kind === 'availability' && refusal)
      .forEach(({ id }) => removeItem(queue, id));
  }
  if (action.kind === 'removePhoto') {
    queue.photos = queue.photos.filter(
      photo => photo.id !== action.payload.photoId,
    );
  }
  // What a waiting Complete depends on goes ahead of it.
  const place = ['start', 'removePhoto'].includes(action.kind)
    ? reviveComplete(queue, action.taskId, plainActions)
    : -1;
  queue.actions.splice(
    place < 0 ? queue.actions.length : place,
    0,
    numbered(queue, action),
  );
};

export const addPhoto = (queue, photo, plainActions) => {
  reviveComplete(queue, photo.taskId, plainActions);
  queue.photos.push({ ...numbered(queue, photo), uploadState: 'pending' });
};

// One notice covers all the work that the same change overtook.
export const noteConflict = (queue, item) => {
  const { taskId, reference, assignmentId } = item;
  if (!item.isTold && !queue.notices.some(notice => notice.id === taskId)) {
    queue.notices.push({ id: taskId, kind: 'taskChanged', reference });
  }
  for (const other of [...queue.actions, ...queue.photos]) {
    if (other.taskId === taskId && other.assignmentId === assignmentId) {
      other.isTold = true;
    }
  }
};

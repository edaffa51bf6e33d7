// Actions go in the order they were made. One that cannot go yet holds back
// the later actions of its own task, and nothing else.
export const nextAction = ({ actions, photos }, isResting) => {
  const uploading = new Set(photos.map(photo => photo.taskId));
  const held = new Set();
  return actions.find(({ id, kind, taskId, refusal }) => {
    if (kind === 'availability' && refusal) {
      return false;
    }
    const mustWait =
      held.has(taskId) ||
      refusal ||
      isResting(id) ||
      (kind === 'complete' && uploading.has(taskId));
    if (mustWait) {
      held.add(taskId);
    }
    return !mustWait;
  });
};

// An upload waits for its task's earlier removals, which make room for it.
export const photosReadyToSend = ({ actions, photos }) => {
  const removals = actions.filter(({ kind }) => kind === 'removePhoto');
  return photos.filter(
    photo =>
      photo.uploadState === 'pending' &&
      !removals.some(
        ({ taskId, order }) => taskId === photo.taskId && order < photo.order,
      ),
  );
};

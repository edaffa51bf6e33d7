// Photos that the server has confirmed, and could still lose to a restore.
import { current } from '@reduxjs/toolkit';
import { isActive } from '../../../contract/taskStates.js';
import { itemsOf } from './queueItems.js';
import { findItem } from './queueRules.js';

// One is kept while other work on its task waits, or while it is the proof of
// an open task. `saved` is missing once the agent is signed out.
export const neededSentPhotos = ({ queue, saved }) => {
  const withWork = new Set(itemsOf(queue).map(item => item.taskId));
  const isConfirmed = problem => !findItem(queue, problem.id);
  return queue.sentPhotos.filter(({ id, taskId }) => {
    const task = saved?.entries[taskId]?.task;
    const holdsIt = ({ photos }) => photos.some(photo => photo.id === id);
    return withWork.has(taskId)
      ? !task?.problems?.filter(isConfirmed).some(holdsIt)
      : task && isActive(task) && holdsIt(task);
  });
};

// This and the next change an Immer draft of the work.
export const forgetSentPhotos = work => {
  const needed = neededSentPhotos(current(work));
  if (needed.length < work.queue.sentPhotos.length) {
    work.queue.sentPhotos = needed;
  }
};

// The uploader asks about each, and sends only those that the server lacks.
export const requeueSentPhotos = work => {
  forgetSentPhotos(work);
  const { actions, photos, sentPhotos } = current(work.queue);
  const problemOf = ({ id }) =>
    actions.find(({ payload }) => payload.photoIds?.includes(id));
  if (sentPhotos.length > 0) {
    const again = sentPhotos.map(photo => ({
      ...photo,
      uploadState: 'pending',
      problemId: photo.problemId ?? problemOf(photo)?.id,
    }));
    work.queue.photos = [...again, ...photos].sort((a, b) => a.order - b.order);
    work.queue.sentPhotos = [];
  }
};

import { current, original } from '@reduxjs/toolkit';
import { followStatus } from './markRules.js';
import { isForUnknownTask } from './queueItems.js';
import { setRefusal } from './queueRules.js';
import { forgetSentPhotos } from './sentPhotos.js';

// Wraps a reducer that changes saved tasks, and keeps the marks and the queue
// in step with what it changed.
export const changingTasks = reducer => (work, action) => {
  const { saved, queue } = original(work);
  const before = saved.entries;
  reducer(work, action);
  const after = current(work.saved).entries;

  // A queued action is newer than any status that the server can report.
  const withActions = new Set(queue.actions.map(({ taskId }) => taskId));
  for (const id of Object.keys({ ...before, ...after })) {
    const task = after[id]?.task;
    if (!task) {
      delete work.marks.entries[id];
    } else if (
      task.status !== before[id]?.task.status &&
      !withActions.has(id)
    ) {
      followStatus(work.marks, task);
    }
  }
  // The server can take the work that it refused, once it knows the task again.
  setRefusal(
    work.queue,
    item =>
      isForUnknownTask(item) && after[item.taskId] && !before[item.taskId],
    null,
  );
  forgetSentPhotos(work);
};

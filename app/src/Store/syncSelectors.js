// How sync is going, for the screens, the notifications and the check-in.
import { createSelector } from '@reduxjs/toolkit';
import { MESSAGES } from '../../../contract/messages.js';
import { UPDATE_APP } from '../Requests/RequestFailure.js';
import { isForUnknownTask, isPhoto } from './queueItems.js';
import {
  selectIsReachable,
  selectItemsByTask,
  selectWaitingItems,
} from './selectors.js';
import { queuedPhoto } from './viewTask.js';

export const selectCanSend = ({ activity }) =>
  activity.isReachable !== false && !activity.mustUpdate;

// Why the saved tasks may differ from the server's, or null.
export const selectSyncWarning = createSelector(
  [
    selectIsReachable,
    state => state.activity.mustUpdate,
    state => state.activity.refreshFailure,
  ],
  (isReachable, mustUpdate, refreshFailure) => {
    if (mustUpdate) {
      return { kind: 'updateApp', ...UPDATE_APP };
    }
    if (isReachable === false) {
      const { noConnection: title, showingSaved: text } = MESSAGES;
      return { kind: 'noConnection', title, text };
    }
    const title = 'Your tasks may be out of date';
    return refreshFailure && { kind: 'outOfDate', title, text: refreshFailure };
  },
);

const isFailing = item => Boolean(item.failure || item.delay);

export const selectHasFailed = state =>
  selectWaitingItems(state).some(isFailing);

// 'sent' only once the admin has all of the agent's work on the task. Until
// then it is 'sending', 'waiting' for a connection or an update, or 'failed'.
export const selectTaskSyncState = (state, taskId) => {
  const items = selectWaitingItems(state).filter(one => one.taskId === taskId);
  if (items.length === 0) {
    return 'sent';
  }
  if (items.some(isFailing)) {
    return 'failed';
  }
  return selectCanSend(state) ? 'sending' : 'waiting';
};

// { count, since } once anything has waited for some minutes, whatever the cause.
export const selectStuckWork = createSelector(
  [selectWaitingItems, state => state.activity.hasStuckWork],
  (items, isStuck) =>
    isStuck && items.length > 0
      ? { count: items.length, since: items[0].createdAt }
      : null,
);

// The items that fail though the server answers, with the rest of their tasks.
export const selectFailingCount = createSelector(
  [selectWaitingItems],
  items => {
    const taskIds = new Set(items.filter(isFailing).map(item => item.taskId));
    return items.filter(item => taskIds.has(item.taskId)).length;
  },
);

// The items that can go with no tap from the agent. A refusal holds back its
// task's actions, but no photo.
export const selectSendableCount = createSelector(
  [selectWaitingItems],
  items => {
    const refused = items.filter(item => item.refusal && item.taskId);
    const heldTaskIds = new Set(refused.map(item => item.taskId));
    return items.filter(
      item => !item.refusal && (isPhoto(item) || !heldTaskIds.has(item.taskId)),
    ).length;
  },
);

// Work on tasks that the server no longer knows, as after a restore, by task.
export const selectStrandedWork = createSelector(
  [selectItemsByTask],
  itemsByTask =>
    Object.values(itemsByTask)
      .filter(items => items.some(isForUnknownTask))
      .map(items => ({
        taskId: items[0].taskId,
        reference: items[0].reference,
        actions: items.filter(item => !isPhoto(item)),
        photos: items.filter(isPhoto).map(queuedPhoto),
      })),
);

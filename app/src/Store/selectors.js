import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import { MESSAGES } from '../../../contract/messages.js';
import { isActive, isCompleted } from '../../../contract/taskStates.js';
import { failureOf, isAvailability, itemsOf } from './queueItems.js';
import { countWaiting } from './storedQueue.js';
import { newestFirst, showsCancelledCard } from './taskFacts.js';
import { viewTask } from './viewTask.js';

const NO_MARKS = {};
const NO_ITEMS = [];
const NOTICE_TEXT = {
  taskChanged: MESSAGES.taskChanged,
  queueSetAside:
    'Some saved work on this phone is damaged and cannot be sent. Check your tasks and tell your admin.',
};

export const selectQueue = state => state.work.queue;
export const selectSaved = state => state.work.saved;
export const selectAgent = state => selectSaved(state).agent;
export const selectPreferences = state => state.work.preferences;
export const selectIsReachable = state => state.activity.isReachable;
export const selectWaitingCount = state => countWaiting(selectQueue(state));
export const selectMarks = state => state.work.marks;

const selectEntries = state => selectSaved(state).entries;
const selectMarksByTask = state => selectMarks(state).entries;
const selectActions = state => selectQueue(state).actions;

export const selectItemsByTask = createSelector([selectQueue], queue => {
  const byTask = {};
  for (const item of itemsOf(queue)) {
    (byTask[item.taskId] ??= []).push(item);
  }
  return byTask;
});

// A view keeps its identity until its own task changes, or a mark or queued item
// changes what it shows. So one change draws one card at most.
const views = new WeakMap();
const viewOf = (entry, marksByTask, itemsByTask) => {
  const marks = marksByTask[entry.task.id] ?? NO_MARKS;
  const items = itemsByTask[entry.task.id] ?? NO_ITEMS;
  const known = views.get(entry);
  const isCurrent =
    known?.marks === marks &&
    known.items.length === items.length &&
    known.items.every((item, index) => item === items[index]);
  if (!isCurrent) {
    views.set(entry, {
      marks,
      items,
      view: replaceEqualDeep(known?.view, viewTask(entry.task, marks, items)),
    });
  }
  return views.get(entry).view;
};

export const selectTask = (state, taskId) => {
  const entry = selectEntries(state)[taskId];
  return (
    entry && viewOf(entry, selectMarksByTask(state), selectItemsByTask(state))
  );
};

const selectTasksWhere = isShown =>
  createSelector(
    [selectEntries, selectMarksByTask, selectItemsByTask],
    (entries, marks, items) =>
      Object.values(entries)
        .map(entry => viewOf(entry, marks, items))
        .filter(view => isShown(view, entries[view.id], marks[view.id])),
  );

export const selectActiveTasks = selectTasksWhere(
  (view, entry, marks) => isActive(view) || showsCancelledCard(entry, marks),
);

export const selectCompletedTasks = createSelector(
  [selectTasksWhere(isCompleted)],
  tasks => [...tasks].sort(newestFirst),
);

export const selectAvailability = createSelector(
  [selectActions, state => selectSaved(state).availability.value],
  (actions, confirmed) => {
    const last = actions
      .filter(item => isAvailability(item) && !item.refusal)
      .pop();
    return {
      availability: last?.payload.availability ?? confirmed,
      isConfirmed: !last,
    };
  },
);

// When an admin set the agent Offline, until the agent taps the switch. Else null.
export const selectSetOfflineAt = state => {
  const { availability, isConfirmed } = selectAvailability(state);
  return availability === 'offline' && isConfirmed
    ? (selectAgent(state).setOfflineAt ?? null)
    : null;
};

// `isSent` says that all the work that a notice is about has reached the admin.
export const selectNotices = createSelector(
  [state => selectQueue(state).notices, selectItemsByTask],
  (notices, itemsByTask) =>
    notices.map(notice => ({
      ...notice,
      message: NOTICE_TEXT[notice.kind],
      isSent: !itemsByTask[notice.id],
    })),
  // Mostly there are none, and then a change to the queue draws nothing.
  { memoizeOptions: { resultEqualityCheck: (a, b) => !a.length && !b.length } },
);

const withOutcome = weakMapMemoize((item, delay) => ({
  ...item,
  failure: failureOf(item),
  delay,
}));

// Everything unsent, oldest first. `failure` says why an item needs the agent,
// and `delay` why one that the app keeps trying has not gone yet.
export const selectWaitingItems = createSelector(
  [selectQueue, state => state.activity.retryingActions, selectIsReachable],
  (queue, retrying, isReachable) =>
    itemsOf(queue)
      .sort((a, b) => a.order - b.order)
      .map(item =>
        withOutcome(item, (isReachable && retrying[item.id]) || null),
      ),
);

export const selectMissingTaskIds = createSelector([selectEntries], entries =>
  Object.keys(entries).filter(id => entries[id].isMissing),
);

// Every change up to this seq has reached the phone.
export const selectCaughtUpSeq = state => {
  const { listSeq, cursor } = selectSaved(state);
  if (listSeq === null) {
    return 0;
  }
  return selectMissingTaskIds(state).length > 0
    ? cursor
    : Math.max(listSeq, cursor);
};

// The server's seq has been at least this high.
export const selectHighestSeq = state => {
  const { listSeq, cursor, availability, entries } = selectSaved(state);
  return Object.values(entries).reduce(
    (highest, { seq }) => Math.max(highest, seq),
    Math.max(listSeq, cursor, availability.seq),
  );
};

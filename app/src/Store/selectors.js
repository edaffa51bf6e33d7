import { createSelector } from '@reduxjs/toolkit';
import { MESSAGES } from '../../../contract/messages.js';
import { isActive } from '../../../contract/taskStates.js';
import { showsCancelledCard } from './savedRules.js';
import { countWaiting } from './storedQueue.js';
import { byWindowStart, newestFirst } from './taskFacts.js';
import { problemOf, viewTask } from './viewTask.js';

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

const selectEntries = state => selectSaved(state).entries;
const selectActions = state => selectQueue(state).actions;
const selectPhotos = state => selectQueue(state).photos;

const selectItemsByTask = createSelector(
  [selectActions, selectPhotos],
  (actions, photos) => {
    const byTask = {};
    for (const item of [...actions, ...photos]) {
      (byTask[item.taskId] ??= []).push(item);
    }
    return byTask;
  },
);

// A view keeps its identity until its own task or queued items change, so one
// change draws one card.
const views = new WeakMap();
const viewOf = (entry, items = NO_ITEMS) => {
  const known = views.get(entry);
  const isCurrent =
    known?.items.length === items.length &&
    known.items.every((item, index) => item === items[index]);
  if (!isCurrent) {
    views.set(entry, { items, view: viewTask(entry, items) });
  }
  return views.get(entry).view;
};

export const selectTask = (state, taskId) => {
  const entry = selectEntries(state)[taskId];
  return entry && viewOf(entry, selectItemsByTask(state)[taskId]);
};

const selectTasksWhere = (isShown, compare) =>
  createSelector([selectEntries, selectItemsByTask], (entries, byTask) =>
    Object.values(entries)
      .map(entry => [viewOf(entry, byTask[entry.task.id]), entry])
      .filter(([view, entry]) => isShown(view, entry))
      .map(([view]) => view)
      .sort(compare),
  );

export const selectActiveTasks = selectTasksWhere(
  (view, entry) => isActive(view) || showsCancelledCard(entry),
  byWindowStart,
);

export const selectCompletedTasks = selectTasksWhere(
  view => view.status === 'completed',
  newestFirst,
);

export const selectAvailability = createSelector(
  [selectActions, state => selectSaved(state).availability.value],
  (actions, confirmed) => {
    const last = actions
      .filter(({ kind, refusal }) => kind === 'availability' && !refusal)
      .pop();
    return {
      availability: last?.payload.availability ?? confirmed,
      isConfirmed: !last,
    };
  },
);

export const selectNotices = createSelector(
  [state => selectQueue(state).notices],
  notices =>
    notices.map(notice => ({ ...notice, message: NOTICE_TEXT[notice.kind] })),
);

// Everything unsent, oldest first. A photo's `kind` is 'photo'.
export const selectWaitingItems = createSelector(
  [selectActions, selectPhotos, state => state.activity.strugglingActions],
  (actions, photos, struggling) =>
    [...actions, ...photos]
      .sort((a, b) => a.order - b.order)
      .map(item => ({
        ...item,
        kind: item.kind ?? 'photo',
        problem: problemOf(item),
        delay: struggling[item.id] ?? null,
      })),
);

export const selectHasProblem = createSelector(
  [selectActions, selectPhotos],
  (actions, photos) => actions.some(problemOf) || photos.some(problemOf),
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

import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { isInProgress } from '../../../contract/taskStates.js';
import { selectActiveTasks, selectWaitingItems } from '../Store/selectors.js';
import { newTaskIds, taskRows } from '../Store/taskRows.js';
import { useThisMinute } from './useClock.js';

const selectRows = createSelector(
  [selectActiveTasks, (_, now) => now, (_, __, query) => query],
  (tasks, now, query) => taskRows(tasks, { now, query }),
);
const selectNewIds = createSelector([selectActiveTasks], newTaskIds);

const areSameRows = (a, b) =>
  a.length === b.length && a.every((row, index) => shallowEqual(row, b[index]));

// Rows hold ids and not tasks, so an edit draws one card and not the list.
export const useTaskRows = query => {
  const now = useThisMinute();
  return useSelector(state => selectRows(state, now, query), areSameRows);
};

export const useNewTaskIds = () => useSelector(selectNewIds, shallowEqual);

export const useHasMoreTasksThan = count =>
  useSelector(state => selectActiveTasks(state).length > count);

// Gives a function that counts the tasks in progress, and the unsent work.
export const useCountUnfinished = () => {
  const { getState } = useStore();
  return () => ({
    inProgress: selectActiveTasks(getState()).filter(isInProgress).length,
    unsent: selectWaitingItems(getState()).filter(item => item.taskId).length,
  });
};

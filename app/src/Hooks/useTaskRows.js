import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { isInProgress } from '../../../contract/taskStates.js';
import { selectActiveTasks, selectWaitingItems } from '../Store/selectors.js';
import { taskRows } from '../Store/taskRows.js';
import { useThisMinute } from './useClock.js';

const selectRows = createSelector(
  [selectActiveTasks, (_, options) => options],
  taskRows,
);

const areSameRows = (a, b) =>
  a.length === b.length && a.every((row, index) => shallowEqual(row, b[index]));

// Rows hold ids and not tasks, so an edit draws one card and not the list.
export const useTaskRows = (query, onlyNew) => {
  const now = useThisMinute();
  const options = useMemo(
    () => ({ now, query, onlyNew }),
    [now, query, onlyNew],
  );
  return useSelector(state => selectRows(state, options), areSameRows);
};

export const useNewCount = () =>
  useSelector(
    state => selectActiveTasks(state).filter(task => task.isNew).length,
  );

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

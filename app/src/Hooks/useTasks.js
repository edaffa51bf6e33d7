import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { isActive } from '../../../contract/taskStates.js';
import {
  selectMarks,
  selectPreferences,
  selectSaved,
  selectTask,
} from '../Store/selectors.js';
import { useSession } from './runtime.js';

// False until this session has had its first list.
export const useHasLoadedTasks = () =>
  useSelector(state => selectSaved(state).listSeq !== null);

// Pull to refresh. Sync refreshes by itself at every other time.
export const useRefresh = () => {
  const session = useSession();
  const { refetch, isFetching, error } = useQuery({
    queryKey: [session?.key, 'refresh'],
    queryFn: () => session.syncNow().then(() => null),
    enabled: false,
  });
  return { refresh: refetch, isRefreshing: isFetching, error };
};

// The task as Store/viewTask.js shows it, or undefined if the phone lacks it.
export const useSavedTask = taskId =>
  useSelector(state => selectTask(state, taskId));

// For a screen that may show a task from beyond the saved page of History.
export const useOldTasksKept = (isShown = true) => {
  const session = useSession();
  useEffect(
    () => (isShown ? session?.keepOldTasks() : undefined),
    [session, isShown],
  );
};

// A saved task, or one fetched if the phone lacks it. `task` is null if it is not theirs.
export const useTask = taskId => {
  const session = useSession();
  const saved = useSavedTask(taskId);
  const {
    data: isTheirs,
    error,
    refetch,
  } = useQuery({
    queryKey: [session?.key, 'task', taskId],
    queryFn: () => session.loadTask(taskId),
    enabled: !saved,
  });
  useOldTasksKept();
  const task = saved ?? (isTheirs === false ? null : undefined);
  return { task, error: task === undefined ? error : null, retry: refetch };
};

export const useNoteDraft = taskId =>
  useSelector(state => selectPreferences(state).noteDrafts?.[taskId] ?? '');

// The open task that the agent had left for a navigation app when this was
// first drawn. It is read once, since only the first screen depends on it.
export const useTaskToReturnTo = () => {
  const store = useStore();
  const [taskId] = useState(() => {
    const state = store.getState();
    const task = selectTask(state, selectMarks(state).returnToTaskId);
    return task && isActive(task) ? task.id : null;
  });
  return taskId;
};

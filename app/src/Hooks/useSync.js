import { useSelector } from 'react-redux';
import {
  selectAvailability,
  selectNotices,
  selectSaved,
  selectWaitingCount,
  selectWaitingItems,
} from '../Store/selectors.js';
import {
  selectHasFailed,
  selectStrandedWork,
  selectStuckWork,
  selectSyncWarning,
  selectTaskSyncState,
} from '../Store/syncSelectors.js';

export { describeItem } from '../Store/queueItems.js';
export { taskOfItem } from '../Workflows/Sync/createWorkCommands.js';

// { availability, isConfirmed }
export const useAvailability = () => useSelector(selectAvailability);

export const useCannotSave = () =>
  useSelector(state => state.activity.cannotSave);

export const useWaitingCount = () => useSelector(selectWaitingCount);

export const useHasFailed = () => useSelector(selectHasFailed);

// null, or { kind, title, text }: updateApp, noConnection or outOfDate.
export const useSyncWarning = () => useSelector(selectSyncWarning);

// null, or { count, since }
export const useStuckWork = () => useSelector(selectStuckWork);

// [{ taskId, reference, actions, photos }]
export const useStrandedWork = () => useSelector(selectStrandedWork);

// sent, sending, waiting or failed
export const useTaskSyncState = taskId =>
  useSelector(state => selectTaskSyncState(state, taskId));

export const useWaitingItems = () => useSelector(selectWaitingItems);

// null unless this photo is being uploaded.
export const useUploadPercent = photoId =>
  useSelector(state => state.activity.uploadPercent[photoId] ?? null);

export const useLastSyncAt = () =>
  useSelector(state => selectSaved(state).lastSyncAt);

export const useNotices = () => useSelector(selectNotices);

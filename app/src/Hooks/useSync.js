import { useSelector } from 'react-redux';
import {
  selectAvailability,
  selectHasProblem,
  selectIsReachable,
  selectNotices,
  selectSaved,
  selectWaitingCount,
  selectWaitingItems,
} from '../Store/selectors.js';

export { taskOfItem } from '../Workflows/Sync/createWorkCommands.js';

// { availability, isConfirmed }
export const useAvailability = () => useSelector(selectAvailability);

export const useHasNoConnection = () =>
  useSelector(state => selectIsReachable(state) === false);

export const useCannotSave = () =>
  useSelector(state => state.activity.cannotSave);

export const useWaitingCount = () => useSelector(selectWaitingCount);

export const useHasProblem = () => useSelector(selectHasProblem);

export const useWaitingItems = () => useSelector(selectWaitingItems);

// null unless this photo is being uploaded.
export const useUploadPercent = photoId =>
  useSelector(state => state.activity.uploadPercent[photoId] ?? null);

export const useLastSyncAt = () =>
  useSelector(state => selectSaved(state).lastSyncAt);

export const useNotices = () => useSelector(selectNotices);

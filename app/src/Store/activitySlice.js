import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './sessionSlice.js';

// What is going on right now. None of it is saved.
const initialState = {
  // null until the server has been tried.
  isReachable: null,
  mustUpdate: false,
  cannotSave: false,
  // Why the tasks could not be brought up to date, the last time it was tried.
  refreshFailure: null,
  hasStuckWork: false,
  uploadPercent: {},
  retryingActions: {},
};

const assign = (map, key, value) => {
  if (value === null) {
    delete map[key];
  } else {
    map[key] = value;
  }
};

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    reachabilityChanged: (state, { payload }) => {
      state.isReachable = payload;
    },
    mustUpdateChanged: (state, { payload }) => {
      state.mustUpdate = payload;
    },
    refreshEnded: (state, { payload: { failure } }) => {
      state.refreshFailure = failure;
    },
    stuckWorkChanged: (state, { payload }) => {
      state.hasStuckWork = payload;
    },
    savingChanged: (state, { payload: { hasFailed } }) => {
      state.cannotSave = hasFailed;
    },
    uploadProgressed: (state, { payload: { id, percent } }) =>
      assign(state.uploadPercent, id, percent),
    actionRetrying: (state, { payload: { id, message } }) =>
      assign(state.retryingActions, id, message),
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(signedIn, signedOut),
      ({ isReachable, mustUpdate }) => ({
        ...initialState,
        isReachable,
        mustUpdate,
      }),
    ),
});

export const {
  reachabilityChanged,
  mustUpdateChanged,
  refreshEnded,
  stuckWorkChanged,
  savingChanged,
  uploadProgressed,
  actionRetrying,
} = activitySlice.actions;

import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './sessionSlice.js';

// What is going on right now. None of it is saved.
const initialState = {
  // null until the server has been tried.
  isReachable: null,
  cannotSave: false,
  uploadPercent: {},
  strugglingActions: {},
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
    savingChanged: (state, { payload: { hasFailed } }) => {
      state.cannotSave = hasFailed;
    },
    uploadProgressed: (state, { payload: { id, percent } }) =>
      assign(state.uploadPercent, id, percent),
    actionStruggled: (state, { payload: { id, message } }) =>
      assign(state.strugglingActions, id, message),
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, signedOut), ({ isReachable }) => ({
      ...initialState,
      isReachable,
    })),
});

export const {
  reachabilityChanged,
  savingChanged,
  uploadProgressed,
  actionStruggled,
} = activitySlice.actions;

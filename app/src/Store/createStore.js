import { configureStore, createReducer, isAnyOf } from '@reduxjs/toolkit';
import { activitySlice } from './activitySlice.js';
import { emptyQueue } from './queueRules.js';
import { freshSaved } from './savedRules.js';
import { blocked, sessionSlice, signedIn, signedOut } from './sessionSlice.js';
import { workSaved } from './workActions.js';

// What the screens read for the instant between a session's end and their own.
const nobodysWork = {
  queue: emptyQueue(),
  saved: freshSaved({
    id: null,
    name: '',
    companyName: '',
    loginId: '',
    passwordIsTemporary: false,
    availability: 'offline',
    seq: 0,
  }),
  preferences: {},
};

// Holds only what is already on disk.
const work = createReducer(nobodysWork, builder =>
  builder
    .addCase(signedIn, (_, { payload }) => payload.work)
    .addCase(workSaved, (_, { payload }) => payload)
    .addMatcher(isAnyOf(signedOut, blocked), () => nobodysWork),
);

export const createStore = () =>
  configureStore({
    reducer: {
      session: sessionSlice.reducer,
      activity: activitySlice.reducer,
      work,
    },
    middleware: () => [],
    devTools: false,
  });

import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { activitySlice } from './activitySlice.js';
import { sessionSlice } from './sessionSlice.js';
import { workSlice } from './workSlice.js';

export const createStore = () =>
  configureStore({
    reducer: combineSlices(sessionSlice, activitySlice, workSlice),
    middleware: () => [],
    devTools: false,
  });

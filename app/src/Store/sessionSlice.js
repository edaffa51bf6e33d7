import { createSlice } from '@reduxjs/toolkit';

// status: starting, signedOut, signedIn, or blocked (saved data cannot be opened).
const initialState = {
  status: 'starting',
  key: null,
  lastLoginId: '',
  lastCountry: null,
  ending: null,
  holdsUnsentWork: false,
  problem: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload: { key } }) => ({
      ...initialState,
      status: 'signedIn',
      key,
    }),
    signedOut: (_, { payload }) => ({
      ...initialState,
      status: 'signedOut',
      ...payload,
    }),
    blocked: (_, { payload: problem }) => ({
      ...initialState,
      status: 'blocked',
      problem,
    }),
  },
});

export const { signedIn, signedOut, blocked } = sessionSlice.actions;

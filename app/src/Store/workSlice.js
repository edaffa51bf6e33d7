import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { isCancelled } from '../../../contract/taskStates.js';
import { emptyMarks, markSetOff, marksOf } from './markRules.js';
import { queueReducers } from './queueReducers.js';
import { emptyQueue } from './queueRules.js';
import { savedReducers } from './savedReducers.js';
import { freshSaved } from './savedRules.js';
import { blocked, signedIn, signedOut } from './sessionSlice.js';

// What the screens read for the instant between a session's end and their own.
const initialState = {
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
  marks: emptyMarks(),
  preferences: {},
};

// Wraps a reducer that marks a task, which may have been forgotten since the tap.
const marking =
  reducer =>
  ({ saved, marks }, { payload }) => {
    const entry = original(saved).entries[payload.taskId];
    if (entry) {
      reducer(marks, entry.task, payload);
    }
  };

const markReducers = {
  taskOpened: marking((marks, task, { assignmentId }) => {
    marksOf(marks, task.id).openedAssignmentId = assignmentId;
  }),
  editsSeen: marking((marks, task, { edits }) => {
    Object.assign((marksOf(marks, task.id).seenEdits ??= {}), edits);
  }),
  cardDismissed: marking((marks, task) => {
    marksOf(marks, task.id).isDismissed = isCancelled(task);
  }),
  agentSetOff: marking((marks, task, { place }) => {
    marks.returnToTaskId = task.id;
    markSetOff(marks, task, place);
  }),
  agentReturned({ marks }) {
    marks.returnToTaskId = null;
  },
};

// One agent's work. Its actions are applied by createWriter.js, so the
// store holds only what is already on disk.
export const workSlice = createSlice({
  name: 'work',
  initialState,
  reducers: {
    ...queueReducers,
    ...savedReducers,
    ...markReducers,
    workStored: (_, { payload }) => payload,
    noteDrafted({ preferences }, { payload: { taskId, note } }) {
      preferences.noteDrafts[taskId] = note;
    },
    preferencesChanged({ preferences }, { payload }) {
      Object.assign(preferences, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (_, { payload }) => payload.work)
      .addMatcher(isAnyOf(signedOut, blocked), () => initialState),
});

export const {
  workStored,
  actionQueued,
  stepRepeated,
  photosRepeated,
  photoQueued,
  lastPhotoRemoved,
  itemAnswered,
  itemRefused,
  itemRetried,
  itemsDiscarded,
  uploadFailed,
  failedUploadsRetried,
  availabilityDropped,
  noticeDismissed,
  listReceived,
  serverRolledBack,
  historyReceived,
  taskReceived,
  taskNotFound,
  messagesReceived,
  oldTasksForgotten,
  agentReceived,
  passwordChanged,
  taskOpened,
  editsSeen,
  cardDismissed,
  agentSetOff,
  agentReturned,
  noteDrafted,
  preferencesChanged,
} = workSlice.actions;

import { createAction } from '@reduxjs/toolkit';

// Changes to an agent's work. They go through the writer, never to dispatch.
export const actionQueued = createAction('work/actionQueued');
export const photoQueued = createAction('work/photoQueued');
export const itemAnswered = createAction('work/itemAnswered');
export const itemRefused = createAction('work/itemRefused');
export const itemRetried = createAction('work/itemRetried');
export const actionDiscarded = createAction('work/actionDiscarded');
export const uploadFailed = createAction('work/uploadFailed');
export const failedUploadsRetried = createAction('work/failedUploadsRetried');
export const availabilityDropped = createAction('work/availabilityDropped');
export const noticeDismissed = createAction('work/noticeDismissed');

export const listReceived = createAction('work/listReceived');
export const historyReceived = createAction('work/historyReceived');
export const taskReceived = createAction('work/taskReceived');
export const taskNotFound = createAction('work/taskNotFound');
export const messagesReceived = createAction('work/messagesReceived');
export const agentReceived = createAction('work/agentReceived');
export const passwordChanged = createAction('work/passwordChanged');

export const changesSeen = createAction('work/changesSeen');
export const cardDismissed = createAction('work/cardDismissed');
export const agentSetOff = createAction('work/agentSetOff');
export const agentReturned = createAction('work/agentReturned');
export const noteDrafted = createAction('work/noteDrafted');
export const preferencesChanged = createAction('work/preferencesChanged');

// Dispatched by the writer alone, once the new work is on disk.
export const workSaved = createAction('work/saved');

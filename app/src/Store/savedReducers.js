// The work slice's reducers for what the server says.
import { original } from '@reduxjs/toolkit';
import { isActive } from '../../../contract/taskStates.js';
import { changingTasks } from './changingTasks.js';
import { itemsOf } from './queueItems.js';
import { setRefusal } from './queueRules.js';
import {
  forgetOldTasks,
  receiveAvailability,
  receiveHistory,
  receiveList,
  receiveTask,
} from './savedRules.js';
import { requeueSentPhotos } from './sentPhotos.js';
import { showsCancelledCard } from './taskFacts.js';

const isListed = entry => entry && isActive(entry.task) && !entry.isMissing;

const keepOnlyOpenTasks = (byTaskId, { entries }) =>
  Object.keys(byTaskId)
    .filter(taskId => !isListed(entries[taskId]))
    .forEach(taskId => delete byTaskId[taskId]);

export const savedReducers = {
  // `list` is null if the server says that it is unchanged.
  listReceived: changingTasks(({ queue, saved, preferences }, { payload }) => {
    const { list, at } = payload;
    if (list && list.seq >= saved.listSeq) {
      if (saved.etag && saved.appVersion !== list.appVersion) {
        // The server may take from this app what it refused from the last.
        setRefusal(queue, item => item.refusal, null);
      }
      receiveList(saved, list);
      keepOnlyOpenTasks(preferences.noteDrafts, saved);
      keepOnlyOpenTasks(queue.sentSteps, saved);
    }
    saved.lastSyncAt = at;
  }),
  // All that the phone knew of the server goes. The queue stays.
  serverRolledBack: changingTasks((work, { payload: { list, at } }) => {
    const { saved } = work;
    requeueSentPhotos(work);
    Object.assign(saved, {
      entries: {},
      cursor: list.seq,
      hasHistory: false,
      lastSyncAt: at,
    });
    saved.availability.seq = 0;
    receiveList(saved, list);
  }),
  historyReceived: changingTasks(({ saved }, { payload }) => {
    receiveHistory(saved, payload);
  }),
  taskReceived: changingTasks(({ saved }, { payload }) => {
    receiveTask(saved, payload);
  }),
  taskNotFound: changingTasks(({ saved }, { payload: taskId }) => {
    if (saved.entries[taskId]?.isMissing) {
      delete saved.entries[taskId];
    }
  }),
  messagesReceived: changingTasks(({ saved }, { payload: messages }) => {
    for (const { availability, event, position } of messages) {
      if (availability) {
        receiveAvailability(saved, availability);
      } else if (event) {
        receiveTask(saved, event);
        saved.cursor = Math.max(saved.cursor, position);
      }
    }
  }),
  oldTasksForgotten: changingTasks(work => {
    const { queue, marks } = original(work);
    const withWork = new Set(itemsOf(queue).map(item => item.taskId));
    forgetOldTasks(
      work.saved,
      entry =>
        withWork.has(entry.task.id) ||
        showsCancelledCard(entry, marks.entries[entry.task.id]),
    );
  }),
  agentReceived({ saved }, { payload: { agent, syncedAt, clockCheck } }) {
    const { availability, seq, passwordIsTemporary, ...profile } = agent;
    receiveAvailability(saved, { availability, seq });
    Object.assign(saved.agent, profile);
    // A reset ends the session, so within one this only ever turns false.
    saved.agent.passwordIsTemporary &&= passwordIsTemporary;
    saved.lastSyncAt = syncedAt ?? saved.lastSyncAt;
    saved.clockCheck = clockCheck ?? saved.clockCheck;
  },
  passwordChanged({ saved }) {
    saved.agent.passwordIsTemporary = false;
  },
};

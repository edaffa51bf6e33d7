import { createReducer, original } from '@reduxjs/toolkit';
import { isActive } from '../../../contract/taskStates.js';
import {
  addAction,
  addPhoto,
  findItem,
  noteConflict,
  removeItem,
} from './queueRules.js';
import {
  prune,
  receiveAvailability,
  receiveList,
  receiveTask,
} from './savedRules.js';
import { destinationKey, photoOrderOf } from './taskFacts.js';
import * as work from './workActions.js';

const changeEntry = (saved, taskId, change) => {
  if (saved.entries[taskId]) {
    change(saved.entries[taskId]);
  }
};

const changeItem = (queue, id, change) => {
  const item = findItem(queue, id);
  if (item) {
    Object.assign(item, change(item));
  }
};

const dropSpentDrafts = ({ noteDrafts }, { entries }) =>
  Object.keys(noteDrafts)
    .filter(taskId => !entries[taskId] || !isActive(entries[taskId].task))
    .forEach(taskId => delete noteDrafts[taskId]);

const CHANGES = {
  [work.actionQueued.type]: ({ queue, saved, preferences }, action) => {
    addAction(queue, action, original(queue).actions);
    if (action.kind === 'complete') {
      delete preferences.noteDrafts[action.taskId];
    }
    if (action.kind === 'start') {
      changeEntry(saved, action.taskId, entry => {
        entry.headedTo ??= destinationKey(entry.task);
      });
    }
  },
  [work.photoQueued.type]: ({ queue }, { photo, removal }) => {
    const plainActions = original(queue).actions;
    if (removal) {
      addAction(queue, removal, plainActions);
    }
    addPhoto(queue, photo, removal ? queue.actions : plainActions);
  },
  // The reply is saved and the item leaves the queue in the same write.
  [work.itemAnswered.type]: ({ queue, saved }, answer) => {
    const { item, reply, isConflict, at } = answer;
    if (isConflict) {
      noteConflict(queue, findItem(queue, item.id) ?? item);
    }
    if (reply.task) {
      receiveTask(saved, reply);
      changeEntry(saved, item.taskId, entry => {
        entry.wasListed ||= entry.task.status === 'cancelled';
        if (item.fileName) {
          entry.photoOrder = photoOrderOf(entry, queue.photos);
        }
      });
    } else {
      receiveAvailability(saved, reply);
    }
    removeItem(queue, item.id);
    saved.lastSyncAt = at;
  },
  [work.itemRefused.type]: ({ queue }, { id, refusal }) =>
    changeItem(queue, id, item =>
      item.fileName ? { refusal, uploadState: 'failed' } : { refusal },
    ),
  [work.itemRetried.type]: ({ queue }, id) =>
    changeItem(queue, id, item =>
      item.fileName
        ? { refusal: null, uploadState: 'pending' }
        : { refusal: null },
    ),
  [work.actionDiscarded.type]: ({ queue }, id) => removeItem(queue, id),
  [work.uploadFailed.type]: ({ queue }, id) =>
    changeItem(queue, id, () => ({ uploadState: 'failed' })),
  [work.failedUploadsRetried.type]: ({ queue }) =>
    queue.photos
      .filter(photo => !photo.refusal)
      .forEach(photo => {
        photo.uploadState = 'pending';
      }),
  [work.availabilityDropped.type]: ({ queue }) => {
    queue.actions = queue.actions.filter(({ kind }) => kind !== 'availability');
  },
  [work.noticeDismissed.type]: ({ queue }, id) => {
    queue.notices = queue.notices.filter(notice => notice.id !== id);
  },

  [work.listReceived.type]: ({ queue, saved, preferences }, { list, at }) => {
    if (list) {
      receiveList(saved, list);
      dropSpentDrafts(preferences, saved);
      prune(saved, queue);
    }
    saved.lastSyncAt = at;
  },
  [work.historyReceived.type]: ({ queue, saved }, { tasks, seq }) => {
    tasks
      .filter(task => saved.entries[task.id]?.task.status !== 'completed')
      .forEach(task => receiveTask(saved, { task, seq }));
    saved.hasHistory = true;
    prune(saved, queue);
  },
  [work.taskReceived.type]: ({ saved }, reply) => receiveTask(saved, reply),
  [work.taskNotFound.type]: ({ saved }, taskId) => {
    if (saved.entries[taskId]?.isMissing) {
      delete saved.entries[taskId];
    }
  },
  [work.messagesReceived.type]: ({ saved }, messages) => {
    for (const { availability, event, position } of messages) {
      if (availability) {
        receiveAvailability(saved, availability);
      } else {
        receiveTask(saved, event);
        saved.cursor = Math.max(saved.cursor, position);
      }
    }
  },
  [work.agentReceived.type]: ({ saved }, { agent, syncedAt }) => {
    const { availability, seq, passwordIsTemporary, ...profile } = agent;
    receiveAvailability(saved, { availability, seq });
    Object.assign(saved.agent, profile);
    // A reset ends the session, so within one this only ever turns false.
    saved.agent.passwordIsTemporary &&= passwordIsTemporary;
    saved.lastSyncAt = syncedAt ?? saved.lastSyncAt;
  },
  [work.passwordChanged.type]: ({ saved }) => {
    saved.agent.passwordIsTemporary = false;
  },

  [work.changesSeen.type]: ({ saved }, { taskId, eventCount }) =>
    changeEntry(saved, taskId, entry => {
      entry.seenEvents = Math.max(entry.seenEvents, eventCount);
    }),
  [work.cardDismissed.type]: ({ saved }, taskId) =>
    changeEntry(saved, taskId, entry => {
      entry.isDismissed = entry.task.status === 'cancelled';
    }),
  [work.agentSetOff.type]: ({ saved }, { taskId, isPickup }) =>
    changeEntry(saved, taskId, entry => {
      saved.returnToTaskId = taskId;
      if (!isPickup) {
        entry.headedTo = destinationKey(entry.task);
      }
    }),
  [work.agentReturned.type]: ({ saved }) => {
    saved.returnToTaskId = null;
  },
  [work.noteDrafted.type]: ({ preferences }, { taskId, note }) => {
    preferences.noteDrafts[taskId] = note;
  },
  [work.preferencesChanged.type]: ({ preferences }, changes) => {
    Object.assign(preferences, changes);
  },
};

// What an agent's work becomes after a change. The writer applies it.
export const nextWork = createReducer(null, builder => {
  for (const [type, change] of Object.entries(CHANGES)) {
    builder.addCase(type, (draft, { payload }) => {
      change(draft, payload);
    });
  }
});

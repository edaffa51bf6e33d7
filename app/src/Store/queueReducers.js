// The work slice's reducers for what the agent does, and what becomes of it.
import { current, original } from '@reduxjs/toolkit';
import {
  isActive,
  isCancelled,
  isInProgress,
} from '../../../contract/taskStates.js';
import { changingTasks } from './changingTasks.js';
import { followStatus, marksOf } from './markRules.js';
import {
  isAvailability,
  isPhoto,
  isSameAssignment,
  stepOf,
  waitsForPhotos,
} from './queueItems.js';
import {
  addAction,
  addPhoto,
  changeItems,
  findItem,
  insertAction,
  noteConflict,
  removeItems,
  setRefusal,
} from './queueRules.js';
import { receiveAvailability, receiveTask } from './savedRules.js';
import { requeueSentPhotos } from './sentPhotos.js';
import { photoOrderOf } from './taskFacts.js';

const hasId = id => item => item.id === id;

// The agent will confirm this step again, and need not type its note twice.
const restoreDraft = ({ noteDrafts }, item) => {
  if (item && waitsForPhotos(item) && item.payload.note) {
    noteDrafts[item.taskId] = item.payload.note;
  }
};

export const queueReducers = {
  actionQueued({ queue, saved, marks, preferences }, { payload: action }) {
    const { taskId, payload } = action;
    const task = original(saved).entries[taskId]?.task;
    addAction(queue, action);
    if (stepOf(action) && task && isActive(task)) {
      followStatus(marks, { ...task, status: stepOf(action).to });
    }
    if ('note' in payload) {
      delete preferences.noteDrafts[taskId];
    }
  },
  // The server lacks a step that `blockedId` needs, so that step goes again.
  stepRepeated(work, { payload: { action, blockedId } }) {
    const { queue } = work;
    changeItems(queue, hasId(blockedId), { hasRepeatedStep: true });
    insertAction(queue, action, hasId(blockedId));
    requeueSentPhotos(work);
  },
  // The server lacks the photos that `blockedId` needs.
  photosRepeated(work, { payload: blockedId }) {
    changeItems(work.queue, hasId(blockedId), { hasRepeatedPhotos: true });
    requeueSentPhotos(work);
  },
  photoQueued({ queue }, { payload: { photo, removal } }) {
    if (removal) {
      addAction(queue, removal);
    }
    addPhoto(queue, photo);
  },
  // A step that waits for photos now has none, so the agent must take it again.
  lastPhotoRemoved({ queue, preferences }, { payload: removal }) {
    const isWaiting = item =>
      isSameAssignment(item, removal) && waitsForPhotos(item);
    restoreDraft(preferences, original(queue).actions.find(isWaiting));
    removeItems(queue, isWaiting);
    addAction(queue, removal);
  },
  // The reply is saved and the item leaves the queue in the same write.
  itemAnswered: changingTasks(({ queue, saved, marks }, { payload }) => {
    const { item, reply, isConflict, at } = payload;
    if (isConflict) {
      noteConflict(queue, findItem(queue, item.id) ?? item);
    }
    if (isAvailability(item)) {
      receiveAvailability(saved, reply);
    } else {
      receiveTask(saved, reply);
    }
    const entry = saved.entries[item.taskId];
    if (entry && isCancelled(entry.task)) {
      entry.wasListed = true;
    }
    if (entry && isPhoto(item)) {
      const own = marksOf(marks, item.taskId);
      const queued = queue.photos.filter(one => one.taskId === item.taskId);
      own.photoOrder = photoOrderOf(own, queued);
    }
    if (stepOf(item) && isInProgress(reply.task)) {
      queue.sentSteps[item.taskId] = item;
    } else if (stepOf(item)) {
      delete queue.sentSteps[item.taskId];
    }
    queue.sentPhotos.push(...current(queue).photos.filter(hasId(item.id)));
    removeItems(queue, hasId(item.id));
    saved.lastSyncAt = at;
  }),
  itemRefused({ queue, preferences }, { payload: { id, refusal } }) {
    restoreDraft(preferences, findItem(original(queue), id));
    setRefusal(queue, hasId(id), refusal);
  },
  itemRetried({ queue }, { payload: id }) {
    setRefusal(queue, hasId(id), null);
    changeItems(queue, item => item.id === id && stepOf(item), {
      hasRepeatedStep: false,
      hasRepeatedPhotos: false,
    });
  },
  itemsDiscarded({ queue }, { payload: ids }) {
    removeItems(queue, item => ids.includes(item.id));
    changeItems(queue, item => ids.includes(item.problemId), {
      problemId: null,
    });
  },
  uploadFailed({ queue }, { payload: id }) {
    changeItems(queue, hasId(id), { uploadState: 'failed' });
  },
  failedUploadsRetried({ queue }) {
    setRefusal(queue, item => isPhoto(item) && !item.refusal, null);
  },
  availabilityDropped({ queue }) {
    removeItems(queue, isAvailability);
  },
  noticeDismissed({ queue }, { payload: id }) {
    queue.notices = queue.notices.filter(notice => notice.id !== id);
  },
};

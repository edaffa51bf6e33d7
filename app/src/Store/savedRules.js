// The server's last known state. Replies, lists and events arrive in any
// order, and `seq` decides which is newer. These change an Immer draft.
import { current, isDraft } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import { DEFAULT_PAGE_SIZE } from '../../../contract/limits.js';
import {
  isActive,
  isCompleted,
  isFinished,
} from '../../../contract/taskStates.js';
import { newestFirst } from './taskFacts.js';

export const freshSaved = ({ availability, seq, ...agent }) => ({
  agent,
  availability: { value: availability, seq },
  // The seq of the last whole list, and of the last live event.
  listSeq: null,
  cursor: seq,
  // The last list's ETag, and the version of the app that read it.
  etag: null,
  appVersion: null,
  hasHistory: false,
  lastSyncAt: null,
  // One moment, as the phone's clock and the server's each read it.
  clockCheck: null,
  // By task id: { task, seq, wasListed, isMissing }. `wasListed` says that the
  // phone has seen it open, and `isMissing` that a later list left it out.
  entries: {},
});

const plain = value => (isDraft(value) ? current(value) : value);
const entriesOf = saved => Object.values(plain(saved.entries));

const saveTask = (saved, task, seq) => {
  const before = plain(saved.entries[task.id]);
  // What is unchanged keeps its identity, so it is not drawn or stored again.
  saved.entries[task.id] = replaceEqualDeep(before, {
    task,
    seq,
    wasListed: isActive(task) || (isFinished(task) && !!before?.wasListed),
    isMissing: isActive(task) && seq < saved.listSeq,
  });
};

export const receiveTask = (saved, { task, seq }) => {
  const entry = saved.entries[task.id];
  // A later list overrules a reply, but a finished task is never out of date.
  const listSeq = isFinished(task) || entry?.isMissing ? 0 : saved.listSeq;
  if (seq >= Math.max(entry?.seq ?? 0, listSeq)) {
    saveTask(saved, task, seq);
  }
};

// A task that is unchanged keeps its older seq too, which saves a write.
const receiveTasks = (saved, { tasks, seq }) => {
  const entries = plain(saved.entries);
  for (const task of tasks) {
    const { task: known, isMissing } = entries[task.id] ?? {};
    if (isMissing || replaceEqualDeep(known, task) !== known) {
      receiveTask(saved, { task, seq });
    }
  }
};

// The saved entries that a list, which is at least as new, does not hold.
const leftOutOf = (saved, { tasks, seq }) => {
  const listed = new Set(tasks.map(task => task.id));
  return entriesOf(saved).filter(
    entry => !listed.has(entry.task.id) && entry.seq <= seq,
  );
};

export const receiveList = (saved, list) => {
  for (const { task, seq, isMissing } of leftOutOf(saved, list)) {
    if (isActive(task) && !isMissing) {
      saved.entries[task.id].seq = Math.max(seq, saved.listSeq);
      saved.entries[task.id].isMissing = true;
    }
  }
  saved.listSeq = list.seq;
  saved.etag = list.etag;
  saved.appVersion = list.appVersion;
  receiveTasks(saved, list);
};

export const receiveHistory = (saved, { isNewestPage, ...page }) => {
  if (isNewestPage) {
    // A task that belongs on this page and is not there was lost in a rollback.
    const oldestAt = page.hasMore ? page.tasks.at(-1).completedAt : '';
    leftOutOf(saved, page)
      .filter(({ task }) => isCompleted(task) && task.completedAt > oldestAt)
      .forEach(({ task }) => delete saved.entries[task.id]);
    saved.hasHistory = true;
  }
  receiveTasks(saved, page);
};

export const receiveAvailability = (saved, { availability, seq }) => {
  if (seq >= saved.availability.seq) {
    saved.availability.value = availability;
    saved.availability.seq = seq;
  }
};

// Keeps open tasks, a page of History and what `isNeeded`. The rest go, once
// no late reply could bring them back.
export const forgetOldTasks = (saved, isNeeded) => {
  const entries = entriesOf(saved);
  const recent = entries
    .map(entry => entry.task)
    .filter(isCompleted)
    .sort(newestFirst)
    .slice(0, DEFAULT_PAGE_SIZE);
  entries
    .filter(({ task }) => !isActive(task) && !recent.includes(task))
    .filter(entry => !isNeeded(entry) && entry.seq <= saved.listSeq)
    .forEach(({ task }) => delete saved.entries[task.id]);
};

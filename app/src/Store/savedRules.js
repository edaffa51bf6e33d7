// The server's last known state. Replies, lists and events arrive in any
// order, and `seq` decides which is newer. These change an Immer draft.
import { DEFAULT_PAGE_SIZE } from '../../../contract/limits.js';
import { isActive } from '../../../contract/taskStates.js';
import { destinationKey, newestFirst } from './taskFacts.js';

export const freshSaved = ({ availability, seq, ...agent }) => ({
  agent,
  availability: { value: availability, seq },
  // The seq of the last whole list, and of the last live event.
  listSeq: null,
  cursor: seq,
  etag: null,
  hasHistory: false,
  lastSyncAt: null,
  returnToTaskId: null,
  entries: {},
});

const isFinal = task => ['completed', 'cancelled'].includes(task.status);
const photoIds = task => task.photos?.map(photo => photo.id).join();
const isSameTask = (held, task) =>
  held.version === task.version &&
  held.status === task.status &&
  photoIds(held) === photoIds(task);

const hold = (saved, task, seq) => {
  saved.entries[task.id] ??= {
    task,
    seq,
    seenEvents: isFinal(task) ? task.events.length : 0,
  };
  const entry = saved.entries[task.id];
  entry.seq = seq;
  // An unchanged task keeps its identity, so its card is not drawn again.
  if (!isSameTask(entry.task, task)) {
    entry.task = task;
  }
  if (isActive(task)) {
    entry.wasListed = true;
  } else {
    entry.headedTo = null;
    entry.wasListed &&= isFinal(task);
  }
  if (task.status === 'in_progress') {
    entry.headedTo ??= destinationKey(task);
  }
  entry.isMissing = isActive(task) && seq < saved.listSeq;
};

export const receiveTask = (saved, { task, seq }) => {
  const entry = saved.entries[task.id];
  // The list vouches for what it holds and omits, but a final state is never stale.
  const listSeq = isFinal(task) || entry?.isMissing ? 0 : saved.listSeq;
  if (seq >= Math.max(entry?.seq ?? 0, listSeq)) {
    hold(saved, task, seq);
  }
};

export const receiveList = (saved, { tasks, seq, etag }) => {
  if (seq < saved.listSeq) {
    return;
  }
  const listed = new Set(tasks.map(task => task.id));
  for (const [id, entry] of Object.entries(saved.entries)) {
    const isGone = isActive(entry.task) && !listed.has(id) && entry.seq <= seq;
    if (isGone && !entry.isMissing) {
      entry.seq = Math.max(entry.seq, saved.listSeq);
      entry.isMissing = true;
    }
  }
  saved.listSeq = seq;
  saved.etag = etag;
  for (const task of tasks) {
    const entry = saved.entries[task.id];
    const isNews = !entry || entry.isMissing || !isSameTask(entry.task, task);
    if (isNews && seq >= (entry?.seq ?? 0)) {
      hold(saved, task, seq);
    }
  }
};

export const receiveAvailability = (saved, { availability, seq }) => {
  if (seq >= saved.availability.seq) {
    saved.availability.value = availability;
    saved.availability.seq = seq;
  }
};

export const showsCancelledCard = ({ task, wasListed, isDismissed }) =>
  task.status === 'cancelled' && wasListed && !isDismissed;

// Forgets what no screen shows, once no late arrival could bring it back.
export const prune = (saved, queue) => {
  const entries = Object.values(saved.entries);
  const kept = new Set([
    ...[...queue.actions, ...queue.photos].map(item => item.taskId),
    ...entries
      .map(entry => entry.task)
      .filter(task => task.status === 'completed')
      .sort(newestFirst)
      .slice(0, DEFAULT_PAGE_SIZE)
      .map(task => task.id),
  ]);
  for (const entry of entries) {
    const { task, seq } = entry;
    const isShown =
      isActive(task) || showsCancelledCard(entry) || kept.has(task.id);
    if (!isShown && seq <= saved.listSeq) {
      delete saved.entries[task.id];
    }
  }
};

import { searchable } from '../../../contract/plainText.js';
import {
  groupTasks,
  inStopOrder,
  isOverdue,
} from '../../../contract/taskOrder.js';
import {
  isCancelled,
  isInProgress,
  STATUS_LABELS,
} from '../../../contract/taskStates.js';
import { eventsOfAssignment } from './taskFacts.js';

const searchTexts = new WeakMap();
const searchTextOf = task => {
  if (!searchTexts.has(task)) {
    const fields = [task.reference, task.recipientName, task.address];
    searchTexts.set(task, fields.map(searchable).join(' '));
  }
  return searchTexts.get(task);
};

const search = (tasks, query) => {
  const words = query.split(' ').map(searchable).filter(Boolean);
  return tasks.filter(task =>
    words.every(word => searchTextOf(task).includes(word)),
  );
};

// Cancelled tasks go above the day's stops, so that none is missed.
const inDrivingOrder = (tasks, now) => {
  const groups = groupTasks(tasks, { now });
  groups.splice(tasks.some(isInProgress) ? 1 : 0, 0, {
    key: 'cancelled',
    label: STATUS_LABELS.cancelled,
    tasks: inStopOrder(tasks.filter(isCancelled)),
  });
  return groups;
};

const assignedAt = task => Date.parse(eventsOfAssignment(task)[0]?.receivedAt);

const latestFirst = tasks => [
  {
    key: 'new',
    label: 'New',
    tasks: tasks
      .filter(task => task.isNew)
      .sort((a, b) => assignedAt(b) - assignedAt(a)),
  },
];

/**
 * The Active list, top to bottom. A row is a heading or a card:
 *   { type: 'heading', key, title }
 *   { type: 'card', key: the task's id, isOverdue, next }
 * `next` is set on the next stop: 'now', or 'afterwards' while another task is
 * in progress.
 */
export const taskRows = (tasks, { now, query = '', onlyNew }) => {
  const groups = onlyNew ? latestFirst(tasks) : inDrivingOrder(tasks, now);
  const nextStop = groups.find(({ key }) => key === 'today')?.tasks[0];
  const when = tasks.some(isInProgress) ? 'afterwards' : 'now';

  return groups.flatMap(({ key, label, tasks: members }) => {
    const cards = search(members, query).map(task => ({
      type: 'card',
      key: task.id,
      isOverdue: isOverdue(task, now),
      next: task === nextStop && when,
    }));
    const isWholeDay = key === 'today' && cards.length === members.length;
    const title = `${label} · ${cards.length}${isWholeDay ? ' left' : ''}`;
    return cards.length > 0 ? [{ type: 'heading', key, title }, ...cards] : [];
  });
};

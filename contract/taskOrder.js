import { isActive } from './taskStates.js';

// In the order that they are listed.
const TASK_GROUPS = {
  inProgress: 'In progress',
  today: 'Today',
  tomorrow: 'Tomorrow',
  later: 'Later',
  waiting: 'Waiting for the office',
};

const HOUR_MS = 60 * 60 * 1000;
// 00:00 to 23:59 is under 23 hours on the day that the clocks go forward.
const WHOLE_DAY_MS = 22 * HOUR_MS;

const msOf = time => new Date(time).getTime();

// A task's first event is its creation.
const createdAt = task => msOf(task.createdAt ?? task.events[0].at);

export const dueAt = task =>
  msOf(task.windowStart ?? task.windowEnd ?? createdAt(task));

export const isOverdue = (task, now) =>
  isActive(task) && Boolean(task.windowEnd) && msOf(task.windowEnd) < msOf(now);

// Numbers the calendar days of this machine's time zone, one after another.
export const localDayOf = ms => {
  const date = new Date(ms);
  const utc = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return utc / (24 * HOUR_MS);
};

// 0 for today, which includes tasks that were due earlier or have no window.
// For another time zone, pass a `dayOf` that numbers its days.
export const daysAhead = (task, { now, dayOf = localDayOf }) =>
  task.windowStart || task.windowEnd
    ? Math.max(0, dayOf(dueAt(task)) - dayOf(msOf(now)))
    : 0;

export const waitsForOffice = task =>
  Boolean(task.hasOpenProblem || task.reportedDone);

// "Any time that day" goes after that day's timed stops.
const windowRank = ({ windowStart, windowEnd }) => {
  if (!windowStart && !windowEnd) {
    return [Infinity, Infinity];
  }
  const start = msOf(windowStart ?? windowEnd);
  const end = msOf(windowEnd ?? windowStart);
  return [end - start >= WHOLE_DAY_MS ? end : start, end];
};

const rankInDay = task => [
  task.stop ?? Infinity,
  ...windowRank(task),
  createdAt(task),
  task.id,
];

const compareRanks = (a, b) => {
  const index = a.findIndex((value, at) => value !== b[at]);
  if (index < 0) {
    return 0;
  }
  return a[index] < b[index] ? -1 : 1;
};

const sortByRank = (tasks, rankOf) =>
  tasks
    .map(task => ({ task, rank: rankOf(task) }))
    .sort((a, b) => compareRanks(a.rank, b.rank))
    .map(({ task }) => task);

// One day's tasks, of any status: by stop, then window, then age.
export const inStopOrder = tasks => sortByRank(tasks, rankInDay);

const groupOf = (task, calendar) => {
  if (task.status === 'in_progress') {
    return 'inProgress';
  }
  if (waitsForOffice(task)) {
    return 'waiting';
  }
  return ['today', 'tomorrow'][daysAhead(task, calendar)] ?? 'later';
};

// The open tasks as [{ key, label, tasks }], without the empty groups.
// `calendar` is { now, dayOf? }, as for daysAhead.
export const groupTasks = (tasks, calendar) => {
  const groups = Object.entries(TASK_GROUPS).map(([key, label]) => ({
    key,
    label,
    tasks: [],
  }));
  const rankOf = task => [daysAhead(task, calendar), ...rankInDay(task)];
  for (const task of sortByRank(tasks.filter(isActive), rankOf)) {
    const key = groupOf(task, calendar);
    groups.find(group => group.key === key).tasks.push(task);
  }
  return groups.filter(group => group.tasks.length > 0);
};

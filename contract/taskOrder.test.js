import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dueAt, groupTasks, inStopOrder, isOverdue } from './taskOrder.js';

const at = (day, hour, minute = 0) =>
  new Date(2027, 2, day, hour, minute).toISOString();
const now = at(10, 12);

const task = (id, fields) => ({
  id,
  status: 'assigned',
  stop: null,
  windowStart: null,
  windowEnd: null,
  events: [{ kind: 'created', at: at(9, 8) }],
  ...fields,
});
const between = (windowStart, windowEnd) => ({ windowStart, windowEnd });
const ids = tasks => tasks.map(({ id }) => id);
const listed = (tasks, calendar = { now }) =>
  groupTasks(tasks, calendar).map(group => [group.label, ...ids(group.tasks)]);

test('a task is due at its window’s start, else its end, else its creation', () => {
  const due = fields => new Date(dueAt(task('a', fields))).toISOString();
  assert.equal(due(between(at(11, 9), at(11, 10))), at(11, 9));
  assert.equal(due(between(null, at(11, 10))), at(11, 10));
  assert.equal(due({}), at(9, 8));
  assert.equal(due({ createdAt: at(8, 7), events: undefined }), at(8, 7));
});

test('only an open task whose window has ended is overdue', () => {
  const ended = between(at(10, 9), at(10, 11));
  assert.equal(isOverdue(task('a', ended), now), true);
  assert.equal(isOverdue(task('a', between(at(9, 9), null)), now), false);
  assert.equal(isOverdue(task('a', between(null, at(10, 13))), now), false);
  assert.equal(
    isOverdue(task('a', { ...ended, status: 'completed' }), now),
    false,
  );
});

test('tasks are grouped by what the agent does with them next', () => {
  const tasks = [
    task('problem', { hasOpenProblem: true, stop: 1 }),
    task('reported done', { reportedDone: true, stop: 2 }),
    task('next week', between(at(17, 9), null)),
    task('just after midnight', between(at(11, 0), null)),
    task('no window'),
    task('tonight', between(at(10, 23, 59), at(11, 2))),
    task('yesterday', between(at(9, 9), at(9, 10))),
    task('started', { status: 'in_progress', ...between(at(17, 9), null) }),
    task('completed', { status: 'completed' }),
    task('cancelled', { status: 'cancelled' }),
  ];
  assert.deepEqual(listed(tasks), [
    ['In progress', 'started'],
    ['Today', 'yesterday', 'tonight', 'no window'],
    ['Tomorrow', 'just after midnight'],
    ['Later', 'next week'],
    ['Waiting for the office', 'problem', 'reported done'],
  ]);
});

test('a day goes by stop, then window, then age', () => {
  const expected = [
    task('stop 2', { stop: 2, ...between(at(10, 18), null) }),
    task('stop 10', { stop: 10, ...between(at(10, 8), null) }),
    task('9 to 10', between(at(10, 9), at(10, 10))),
    task('9 to 5', between(at(10, 9), at(10, 17))),
    task('by noon', between(null, at(10, 12))),
    task('any time', between(at(10, 0), at(10, 23, 59))),
    task('older', { createdAt: at(9, 7) }),
    task('newer', { createdAt: at(10, 7) }),
  ];
  assert.deepEqual(ids(inStopOrder([...expected].reverse())), ids(expected));
});

test('later days keep their own stop orders', () => {
  const stop = (day, number) =>
    task(`${day}/${number}`, { stop: number, ...between(at(day, 9), null) });
  assert.deepEqual(
    listed([stop(13, 2), stop(13, 1), stop(12, 2), stop(12, 1)]),
    [['Later', '12/1', '12/2', '13/1', '13/2']],
  );
});

test('days can be those of another time zone', () => {
  const tasks = [task('a', between('2027-03-10T20:00:00Z', null))];
  const hoursEast = hours => ({
    now: '2027-03-10T08:00:00Z',
    dayOf: ms => Math.floor((ms / 3600_000 + hours) / 24),
  });
  assert.deepEqual(listed(tasks, hoursEast(0)), [['Today', 'a']]);
  assert.deepEqual(listed(tasks, hoursEast(5.5)), [['Tomorrow', 'a']]);
});

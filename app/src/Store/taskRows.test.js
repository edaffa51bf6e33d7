import { taskRows } from './taskRows.js';

const at = (day, hour) => new Date(2027, 2, day, hour).toISOString();
const now = at(10, 12);
const task = (id, fields) => ({
  id,
  reference: `JOB-${id}`,
  recipientName: 'Ben Okafor',
  address: '12 High Street, LS6 4BB',
  status: 'assigned',
  events: [{ at: at(9, 8) }],
  ...fields,
});
const DAY = [
  task('waiting', { hasOpenProblem: true }),
  task('later', { windowStart: at(14, 9) }),
  task('tomorrow', { windowStart: at(11, 9), stop: 1 }),
  task('untimed', { recipientName: 'Zoë O’Neill', address: '9 Mill Lane' }),
  task('overdue', { windowEnd: at(9, 17) }),
  task('first', { stop: 1 }),
  task('called-off', { status: 'cancelled' }),
  task('started', { status: 'in_progress', windowStart: at(14, 9) }),
];
const namesOf = rows => rows.map(row => row.title ?? row.key);
const nextOf = rows =>
  rows.flatMap(row => (row.next ? [row.key, row.next] : []));

test('the list runs in driving order, with a count for each group', () => {
  const rows = taskRows(DAY, { now });
  expect(namesOf(rows)).toEqual([
    ...['In progress · 1', 'started'],
    ...['Cancelled · 1', 'called-off'],
    ...['Today · 3 left', 'first', 'overdue', 'untimed'],
    ...['Tomorrow · 1', 'tomorrow'],
    ...['Later · 1', 'later'],
    ...['Waiting for the office · 1', 'waiting'],
  ]);
  expect(namesOf(rows.filter(row => row.isOverdue))).toEqual(['overdue']);
});

test('the next stop is the first of today, whatever is searched for', () => {
  expect(nextOf(taskRows(DAY, { now }))).toEqual(['first', 'afterwards']);
  expect(nextOf(taskRows(DAY.slice(0, -1), { now }))).toEqual(['first', 'now']);
  expect(nextOf(taskRows(DAY.slice(0, 3), { now }))).toEqual([]);
  expect(nextOf(taskRows(DAY, { now, query: 'mill' }))).toEqual([]);
});

test.each(['job untimed', 'ZOE', "o'neill  mill", '9mill'])(
  'a search for %p finds its task',
  query => {
    expect(namesOf(taskRows(DAY, { now, query }))).toEqual([
      'Today · 1',
      'untimed',
    ]);
  },
);

import { formatTime, formatWait, formatWindow } from './wording.js';

const at = (day, hour, minute = 0) => new Date(2027, 2, day, hour, minute);
const now = at(10, 9);

test.each([
  [at(10, 14), at(10, 16, 30), '14:00 – 16:30'],
  [at(11, 0, 30), at(11, 2), 'Tomorrow, 00:30 – 02:00'],
  [at(9, 23, 30), at(10, 1), 'Yesterday, 23:30 – Today, 01:00'],
  [at(10, 22), at(11, 1), '22:00 – Tomorrow, 01:00'],
  [at(15, 8), at(15, 9), 'Mon 15 Mar, 08:00 – 09:00'],
  [at(10, 14), null, 'From 14:00'],
  [null, at(11, 12), 'By Tomorrow, 12:00'],
  [at(11, 0), at(11, 23, 59), 'Tomorrow, any time'],
  [null, null, 'Any time'],
])('the window %p to %p reads %p', (windowStart, windowEnd, expected) => {
  expect(formatWindow({ windowStart, windowEnd }, now)).toBe(expected);
});

test('a time in another year names the year', () => {
  expect(formatTime(new Date(2026, 11, 31, 23, 30), now)).toBe(
    '31 Dec 2026, 23:30',
  );
});

test('a wait is never told shorter than it is', () => {
  expect([1, 89, 121].map(formatWait)).toEqual([
    '1 second',
    '89 seconds',
    '3 minutes',
  ]);
});

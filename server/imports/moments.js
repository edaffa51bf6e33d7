import { plainText } from '../../contract/plainText.js';
import { quoted } from '../spreadsheets/cells.js';
import { DAY, HOUR, MINUTE, SECOND } from '../times.js';
import { DATE, readDate } from './dates.js';
import { RowFault } from './RowFault.js';

const NOON = 12 * HOUR;
// With no am, pm or leading 0, these hours more likely mean the afternoon.
const EARLY_CLOCK = /^[1-6](?:[:.]\d\d)?$/;
const LONGEST_TEXT = 120;

const CLOCK = String.raw`(?:\d\d?:\d\d(?::\d\d(?:\.\d+)?)?|(?!0\.)\d\d?[.h]\d\d|\d{4}|\d\d?)(?: ?(?:[ap]m|hrs|h|uhr))?`;
// A minus is an offset only where it cannot be the dash of 22:00-06:00.
const OFFSET = String.raw`z|utc|gmt|(?:\+|(?<=(?:t\d\d:\d\d|:\d\d:[\d.]+) ?)-)\d\d:?\d\d`;
const MOMENT = `(?:(${DATE})(?:(?:t|,? (?:at |from |- )?)(${CLOCK})(?: ?(${OFFSET}))?)?|(${CLOCK}))`;
const ONE_OR_TWO = new RegExp(
  `^(?:(by|before|until) |(?:from|after|at|between) )?${MOMENT}(?: ?(?:-|~|to|until|till|and) ?${MOMENT})?$`,
);
const WEEKDAY =
  /\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b[.,]* (?=\w)/g;
const ANY_TIME = /,? ?\b(?:any ?time|all day|asap|any)$/;

export const tidyTimes = cell =>
  plainText(cell.slice(0, LONGEST_TEXT))
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(ANY_TIME, '')
    .replace(/([ap])\. ?m\.?/g, '$1m')
    .replace(/(?:12 ?)?\b(?:noon|midday)/g, '12pm')
    .replace(/(?:12 ?)?midnight/g, '12am');

export const looksLikeTime = cell => ONE_OR_TWO.test(tidyTimes(cell));

// How long delivery takes, such as "3 - 5 business days".
export const isLeadTime = cell =>
  /\b(?:days?|weeks?)\b|(?<![\d:])\d\d? ?hours?\b/i.test(cell) &&
  !/\d(?::\d|[/.]\d| ?[ap]m)|\d{4}/i.test(cell);

const halfOf = clock => clock?.match(/[ap]m/)?.[0];

// Milliseconds after midnight on the wall, or NaN.
const timeOf = (clock, half = halfOf(clock)) => {
  const [hour, minute = 0, second = 0] = clock
    .replace(/^(\d\d)(\d\d)/, '$1:$2')
    .match(/\d+/g)
    .map(Number);
  const hours = half && hour <= 12 ? (hour % 12) + (half === 'pm') * 12 : hour;
  const time = hours * HOUR + minute * MINUTE + second * SECOND;
  const fitsHalf = half !== 'am' || hour <= 12;
  return minute < 60 && second < 60 && time <= DAY && fitsHalf ? time : NaN;
};

// In 1-3pm the start is pm too, and in 11-1pm it is am.
const startTimeOf = (start, end) => {
  if (halfOf(start) || !halfOf(end) || start.startsWith('0')) {
    return timeOf(start);
  }
  const sameHalf = timeOf(start, halfOf(end));
  return sameHalf <= timeOf(end)
    ? sameHalf
    : timeOf(start, halfOf(end) === 'am' ? 'pm' : 'am');
};

// Whether a 12-hour clock may be meant, as in "2", "1:00-3:00" and "9-5".
const lacksHalf = (start, end) => {
  const endsAfterOne = end && timeOf(end) >= NOON + HOUR;
  const isEarly = EARLY_CLOCK.test(start ?? end) && !endsAfterOne;
  const runsBackwards =
    start &&
    /^[1-9]/.test(end ?? '') &&
    timeOf(end) < timeOf(start) &&
    (halfOf(start) || timeOf(start) < NOON + HOUR);
  return !halfOf(end) && (isEarly || runsBackwards);
};

// Gives the times of a window's two clocks, either of which may be missing.
export const readClocks = (start, end) => {
  const written = quoted([start, end].filter(Boolean).join('-'));
  const times = [start && startTimeOf(start, end), end && timeOf(end)];
  if (times.some(Number.isNaN)) {
    throw new RowFault(`There is no such time as ${written}.`);
  }
  if (lacksHalf(start, end)) {
    throw new RowFault(
      `The time ${written} could be morning or afternoon. Add am or pm, or write it as 13:00.`,
    );
  }
  return times;
};

const offsetOf = text => {
  const [, sign, hours, minutes] = /([+-])(\d\d):?(\d\d)/.exec(text) ?? [];
  return sign ? Number(`${sign}1`) * (hours * HOUR + minutes * MINUTE) : 0;
};

/**
 * Reads a cell as { start, end }, of which it may have one, both or neither.
 * Each is { day, clock, offset }, as far as the cell gives them.
 */
export const readMoments = (cell, dateOrder) => {
  const text = tidyTimes(cell);
  if (!text) {
    return {};
  }
  const [isRead, isDeadline, ...parts] = ONE_OR_TWO.exec(text) ?? [];
  if (!isRead) {
    throw new RowFault(
      `${quoted(cell)} cannot be read as a date or time. Write it as 2026-12-20, 13:00 or 13:00-15:00.`,
    );
  }
  const [first, second] = [parts.slice(0, 4), parts.slice(4)].map(
    ([date, datedClock, offset, clock = datedClock]) =>
      (date || clock) && {
        day: date && readDate(date, dateOrder),
        clock,
        offset: offset && offsetOf(offset),
      },
  );
  return isDeadline && !second ? { end: first } : { start: first, end: second };
};

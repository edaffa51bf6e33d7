import { parseDateTime } from '@internationalized/date';
import { LRUCache } from 'lru-cache';
import { quoted } from '../spreadsheets/cells.js';
import { DAY, MINUTE, toIso } from '../times.js';
import { isLeadTime, readClocks, readMoments } from './moments.js';
import { RowFault } from './RowFault.js';

export const TIME_FIELDS = ['date', 'window', 'windowStart', 'windowEnd'];

const LAST_MINUTE = DAY - MINUTE;

// A zone is slow to look up, and a file has few different times.
const instants = new LRUCache({
  max: 1000,
  memoMethod: key => {
    const [day, milliseconds, timeZone] = JSON.parse(key);
    return parseDateTime(day).add({ milliseconds }).toDate(timeZone).getTime();
  },
});

const instantOf = ({ day, time, offset }, timeZone) =>
  offset === undefined
    ? instants.memo(JSON.stringify([day, time, timeZone]))
    : Date.parse(day) + time - offset;

// A date column may carry times. Midnight there is how programs write a day.
const readDateCell = (cell, dateOrder) => {
  const { start, end } = readMoments(cell, dateOrder);
  const first = start ?? end;
  if (first && !first.day) {
    throw new RowFault(
      `${quoted(cell)} is not a whole date. Write it as 2026-12-20.`,
    );
  }
  const isDayOnly = start?.clock && !end && readClocks(start.clock)[0] === 0;
  return isDayOnly ? { start: { day: start.day } } : { start, end };
};

// The two ends, each from the most specific column that gives it.
const readEnds = (texts, dateOrder) => {
  const date = readDateCell(texts.date, dateOrder);
  const window = isLeadTime(texts.window)
    ? {}
    : readMoments(texts.window, dateOrder);
  const from = readMoments(texts.windowStart, dateOrder);
  const until = readMoments(texts.windowEnd, dateOrder);
  const start = from.start ?? window.start;
  const end = until.end ?? until.start ?? from.end ?? window.end;
  const day = start?.day ?? (date.start ?? date.end)?.day ?? end?.day;
  return start || end ? { start, end, day } : { ...date, day };
};

/**
 * Reads a row's TIME_FIELDS as { windowStart, windowEnd, hasOwnDay }. A row
 * with no day is for `date`, or else for `today`, which needs no window.
 */
export const readWindow = (texts, { timeZone, dateOrder, date, today }) => {
  const { start, end, day: ownDay } = readEnds(texts, dateOrder);
  const day = ownDay ?? date ?? today;
  const [startTime, endTime] = readClocks(start?.clock, end?.clock);
  const isAnyTime = !start?.clock && !end?.clock && Boolean(ownDay ?? date);
  const isOvernight = !end?.day && endTime < startTime;

  const instant = (moment, time) =>
    moment || isAnyTime
      ? toIso(instantOf({ ...moment, day: moment?.day ?? day, time }, timeZone))
      : null;
  return {
    windowStart: instant(start, startTime ?? 0),
    windowEnd: instant(end, (endTime ?? LAST_MINUTE) + (isOvernight ? DAY : 0)),
    hasOwnDay: Boolean(ownDay),
  };
};

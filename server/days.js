// Calendar days in an IANA time zone. A day is written 2026-03-02, and a time
// is in milliseconds.
import {
  fromAbsolute,
  parseDate,
  toCalendarDate,
} from '@internationalized/date';
import { LRUCache } from 'lru-cache';
import { DAY, MINUTE } from './times.js';

export const dayOf = (time, timeZone) =>
  toCalendarDate(fromAbsolute(time, timeZone)).toString();

// Includes `from` and excludes `to`.
export const dayBounds = (day, timeZone) => {
  const date = parseDate(day);
  return {
    from: date.toDate(timeZone).getTime(),
    to: date.add({ days: 1 }).toDate(timeZone).getTime(),
  };
};

// "Any time that day" is 00:00 to 23:59.
export const wholeDayWindow = (day, timeZone) => {
  const { from, to } = dayBounds(day, timeZone);
  return { windowStart: from, windowEnd: to - MINUTE };
};

export const daysBetween = (fromDay, toDay) =>
  (Date.parse(toDay) - Date.parse(fromDay)) / DAY;

// Keeps the time of day, also across a clock change.
export const addDays = (time, days, timeZone) =>
  fromAbsolute(time, timeZone).add({ days }).toDate().getTime();

// Clocks change only on a quarter hour, so one look-up serves all of it.
const QUARTER_HOUR = 15 * MINUTE;

// Gives a function from an ISO time to that zone's 2026-03-02 14:30:00.
export const createWallClock = timeZone => {
  const offsets = new LRUCache({
    max: 1000,
    memoMethod: quarter =>
      fromAbsolute(quarter * QUARTER_HOUR, timeZone).offset,
  });
  return iso => {
    const time = Date.parse(iso);
    const offset = offsets.memo(Math.floor(time / QUARTER_HOUR));
    return new Date(time + offset).toISOString().slice(0, -5).replace('T', ' ');
  };
};

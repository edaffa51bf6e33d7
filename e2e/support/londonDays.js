// Days in the time zone that the tests' browsers are in.
import { addDays, dayOf, wholeDayWindow } from '../../server/days.js';
import { toIso } from '../../server/times.js';

const ZONE = 'Europe/London';

export const londonDay = daysFromNow =>
  dayOf(addDays(Date.now(), daysFromNow, ZONE), ZONE);

// A task's fields for "any time that day".
export const wholeDay = daysFromNow => {
  const { windowStart, windowEnd } = wholeDayWindow(
    londonDay(daysFromNow),
    ZONE,
  );
  return { windowStart: toIso(windowStart), windowEnd: toIso(windowEnd) };
};

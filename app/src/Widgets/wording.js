import moment from 'moment';
import { countOf } from '../../../contract/messages.js';
import { localDayOf } from '../../../contract/taskOrder.js';

const CLOCK = 'HH:mm';
const NEARBY_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// Date reads and compares times many times faster than moment does.
const momentOf = time => moment(new Date(time));
const yearOf = time => new Date(time).getFullYear();
const isSameDay = (one, other) => localDayOf(one) === localDayOf(other);

export const formatDate = (time, now = Date.now()) =>
  momentOf(time).format(
    yearOf(time) === yearOf(now) ? 'ddd D MMM' : 'D MMM YYYY',
  );

const formatDay = (time, now = Date.now()) =>
  NEARBY_DAYS[localDayOf(time) - localDayOf(now)] ?? formatDate(time, now);

// In the phone's zone, with the day when it is not today.
export const formatTime = (time, now = Date.now()) => {
  const clock = momentOf(time).format(CLOCK);
  return isSameDay(time, now) ? clock : `${formatDay(time, now)}, ${clock}`;
};

// For text that is read on another day, or by someone else.
export const formatFullTime = time =>
  momentOf(time).format(`D MMM YYYY ${CLOCK}`);

export const formatWindow = ({ windowStart, windowEnd }, now = Date.now()) => {
  if (!windowStart) {
    return windowEnd ? `By ${formatTime(windowEnd, now)}` : 'Any time';
  }
  if (!windowEnd) {
    return `From ${formatTime(windowStart, now)}`;
  }
  const endClock = momentOf(windowEnd).format(CLOCK);
  const isOneDay = isSameDay(windowStart, windowEnd);
  if (
    isOneDay &&
    endClock === '23:59' &&
    momentOf(windowStart).format(CLOCK) === '00:00'
  ) {
    return `${formatDay(windowStart, now)}, any time`;
  }
  const end = isOneDay ? endClock : `${formatDay(windowEnd, now)}, ${endClock}`;
  return `${formatTime(windowStart, now)} – ${end}`;
};

export const formatWait = seconds =>
  seconds < 90
    ? countOf(seconds, 'second')
    : countOf(Math.ceil(seconds / 60), 'minute');

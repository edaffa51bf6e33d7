import moment from 'moment';
import { countOf } from '../../../contract/messages.js';

const CLOCK = 'HH:mm';
const NEARBY_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// Date reads an ISO time many times faster than moment does.
const momentOf = time => moment(new Date(time));

export const formatDate = (time, now = Date.now()) =>
  momentOf(time).format(
    momentOf(time).isSame(now, 'year') ? 'ddd D MMM' : 'D MMM YYYY',
  );

const formatDay = (time, now = Date.now()) => {
  const daysAhead = momentOf(time)
    .startOf('day')
    .diff(momentOf(now).startOf('day'), 'days');
  return NEARBY_DAYS[daysAhead] ?? formatDate(time, now);
};

// In the phone's zone, with the day when it is not today.
export const formatTime = (time, now = Date.now()) => {
  const clock = momentOf(time).format(CLOCK);
  return momentOf(time).isSame(now, 'day')
    ? clock
    : `${formatDay(time, now)}, ${clock}`;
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
  const isOneDay = momentOf(windowEnd).isSame(windowStart, 'day');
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

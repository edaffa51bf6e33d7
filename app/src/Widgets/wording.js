import moment from 'moment';
import { countOf } from '../../../contract/messages.js';

const CLOCK = 'HH:mm';
const NEARBY_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const formatDate = (time, now = Date.now()) =>
  moment(time).format(
    moment(time).isSame(now, 'year') ? 'ddd D MMM' : 'D MMM YYYY',
  );

const formatDay = (time, now = Date.now()) => {
  const daysAhead = moment(time)
    .startOf('day')
    .diff(moment(now).startOf('day'), 'days');
  return NEARBY_DAYS[daysAhead] ?? formatDate(time, now);
};

// In the phone's zone, with the day when it is not today.
export const formatTime = (time, now = Date.now()) => {
  const clock = moment(time).format(CLOCK);
  return moment(time).isSame(now, 'day')
    ? clock
    : `${formatDay(time, now)}, ${clock}`;
};

export const formatWindow = ({ windowStart, windowEnd }, now = Date.now()) => {
  if (!windowStart) {
    return windowEnd ? `By ${formatTime(windowEnd, now)}` : 'Any time';
  }
  if (!windowEnd) {
    return `From ${formatTime(windowStart, now)}`;
  }
  const endClock = moment(windowEnd).format(CLOCK);
  const end = moment(windowEnd).isSame(windowStart, 'day')
    ? endClock
    : `${formatDay(windowEnd, now)}, ${endClock}`;
  return `${formatTime(windowStart, now)} – ${end}`;
};

export const formatWait = seconds =>
  seconds < 90
    ? countOf(seconds, 'second')
    : countOf(Math.ceil(seconds / 60), 'minute');

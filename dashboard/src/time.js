const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const DATE = { day: 'numeric', month: 'short' };
const [clock, thisYear, anyYear] = [
  { timeStyle: 'short' },
  DATE,
  { ...DATE, year: 'numeric' },
].map(options => new Intl.DateTimeFormat(undefined, options));

// As the server takes it, and as people read it.
export const timeZoneId = clock.resolvedOptions().timeZone;
export const timeZone = timeZoneId.replaceAll('_', ' ');

// YYYY-MM-DDTHH:MM in the browser's zone.
export const toLocalInput = time => {
  if (!time) {
    return '';
  }
  const date = new Date(time);
  return new Date(date - date.getTimezoneOffset() * MINUTE)
    .toISOString()
    .slice(0, 16);
};

// A day is YYYY-MM-DD in the browser's zone, as a date input gives it.
export const dayOf = time => toLocalInput(time).slice(0, 10);
export const clockTimeOf = time => toLocalInput(time).slice(11);

// The first instant of a day, or of a later one.
export const startOfDay = (day, daysLater = 0) => {
  const date = new Date(`${day}T12:00`);
  date.setDate(date.getDate() + daysLater);
  date.setHours(0);
  return date.toJSON();
};

export const today = () => dayOf(Date.now());
export const tomorrow = () => dayOf(startOfDay(today(), 1));

// A date input reads a year typed as 27 as the year 27.
export const withCentury = day => day.replace(/^00(?=\d\d-)/, '20');

// Why a typed day cannot be meant, if it cannot.
export const dayFault = day =>
  day && !withCentury(day).startsWith('20') && 'Check the year';

// The window that means "any time that day".
export const WHOLE_DAY = { from: '00:00', until: '23:59' };

export const isWholeDays = ({ windowStart, windowEnd }) =>
  clockTimeOf(windowStart) === WHOLE_DAY.from &&
  clockTimeOf(windowEnd) === WHOLE_DAY.until;

// A window with no end is past once its day is.
export const isPast = ({ windowStart, windowEnd }) =>
  windowEnd
    ? new Date(windowEnd) < Date.now()
    : Boolean(windowStart) && dayOf(windowStart) < today();

export const formatDay = time => {
  const date = new Date(time);
  const isThisYear = date.getFullYear() === new Date().getFullYear();
  return (
    { [today()]: 'Today', [tomorrow()]: 'Tomorrow' }[dayOf(time)] ??
    (isThisYear ? thisYear : anyYear).format(date)
  );
};

// A line may not break before AM or PM.
const formatClock = time => clock.format(new Date(time)).replace(' ', '\u00a0');

export const formatTime = time => `${formatDay(time)}, ${formatClock(time)}`;

// Has the day only when that is not today, or the day given.
export const formatShortTime = (time, knownDay = today()) =>
  dayOf(time) === knownDay ? formatClock(time) : formatTime(time);

export const formatWindow = task => {
  const { windowStart: start, windowEnd: end } = task;
  if (isWholeDays(task)) {
    const days = new Set([formatDay(start), formatDay(end)]);
    return `${[...days].join(' – ')}, any time`;
  }
  if (start && end) {
    return `${formatTime(start)} – ${formatShortTime(end, dayOf(start))}`;
  }
  if (start) {
    return `${formatTime(start)} or later`;
  }
  return end ? `${formatTime(end)} at the latest` : 'Any time';
};

export const formatDuration = milliseconds => {
  if (milliseconds < MINUTE) {
    return 'under a minute';
  }
  if (milliseconds >= 2 * DAY) {
    return `${Math.floor(milliseconds / DAY)} days`;
  }
  const hours = Math.floor(milliseconds / HOUR);
  const minutes = Math.floor((milliseconds % HOUR) / MINUTE);
  return [hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
};

export const formatAgo = (time, now) => {
  const age = now - new Date(time);
  return age < MINUTE ? 'Just now' : `${formatDuration(age)} ago`;
};

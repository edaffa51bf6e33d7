const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const DATE = { day: 'numeric', month: 'short' };
const [clock, thisYear, anyYear] = [
  { timeStyle: 'short' },
  DATE,
  { ...DATE, year: 'numeric' },
].map(options => new Intl.DateTimeFormat(undefined, options));

export const timeZone = clock.resolvedOptions().timeZone.replaceAll('_', ' ');

const isSameDay = (a, b) => a.toDateString() === b.toDateString();

// Has the day only when that is not today.
export const formatShortTime = time => {
  const date = new Date(time);
  const now = new Date();
  if (isSameDay(date, now)) {
    return clock.format(date);
  }
  const day = date.getFullYear() === now.getFullYear() ? thisYear : anyYear;
  return `${day.format(date)}, ${clock.format(date)}`;
};

export const formatTime = time =>
  (isSameDay(new Date(time), new Date()) ? 'Today, ' : '') +
  formatShortTime(time);

export const formatWindow = ({ windowStart, windowEnd }) => {
  if (windowStart && windowEnd) {
    const end = new Date(windowEnd);
    const until = isSameDay(new Date(windowStart), end)
      ? clock.format(end)
      : formatTime(end);
    return `${formatTime(windowStart)} – ${until}`;
  }
  if (windowStart) {
    return `${formatTime(windowStart)} or later`;
  }
  return windowEnd ? `${formatTime(windowEnd)} at the latest` : 'Any time';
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

// The value of a datetime-local input, which is in the browser's zone.
export const toLocalInput = time => {
  if (!time) {
    return '';
  }
  const date = new Date(time);
  return new Date(date - date.getTimezoneOffset() * MINUTE)
    .toISOString()
    .slice(0, 16);
};

// The first instant of a YYYY-MM-DD day in the browser's zone, or of a later one.
export const startOfDay = (day, daysLater = 0) => {
  const date = new Date(`${day}T00:00`);
  date.setDate(date.getDate() + daysLater);
  return date.toJSON();
};

import {
  clockTimeOf,
  dayFault,
  dayOf,
  isWholeDays,
  today,
  WHOLE_DAY,
  withCentury,
} from '../../time.js';

// The form asks for a day and times of day. A task has two instants.
export const windowValuesOf = task => {
  const { windowStart: start, windowEnd: end } = task;
  const day = dayOf(start ?? end);
  return {
    day,
    from: isWholeDays(task) ? '' : clockTimeOf(start),
    until: isWholeDays(task) ? '' : clockTimeOf(end),
    lastDay: dayOf(end) === day ? '' : dayOf(end),
  };
};

const instantOf = (day, clockTime) =>
  new Date(`${withCentury(day) || today()}T${clockTime}`).toJSON();

// A day with no time is the whole day, and a time with no day is today's.
export const windowOf = ({ day, from, until, lastDay }) => {
  const hasBothEnds = lastDay || (day && !from && !until);
  return {
    windowStart:
      from || hasBothEnds ? instantOf(day, from || WHOLE_DAY.from) : null,
    windowEnd:
      until || hasBothEnds
        ? instantOf(lastDay || day, until || WHOLE_DAY.until)
        : null,
  };
};

const skippedTimeFault = (typed, instant) =>
  typed &&
  clockTimeOf(instant) !== typed &&
  'The clocks go forward past this time';

export const windowFaults = values => {
  const { windowStart, windowEnd } = windowOf(values);
  return {
    day: dayFault(values.day),
    from: skippedTimeFault(values.from, windowStart),
    until: skippedTimeFault(values.until, windowEnd),
    lastDay: dayFault(values.lastDay),
  };
};

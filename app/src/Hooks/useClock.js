import moment from 'moment';
import { useEffect, useState } from 'react';
import { useRuntime } from './runtime.js';

const startOf = unit => moment().startOf(unit).valueOf();

// When the present 'day' or 'minute' began. It changes as the next one begins.
const useStartOf = unit => {
  const { device } = useRuntime();
  const [start, setStart] = useState(() => startOf(unit));
  useEffect(() => {
    const update = () => setStart(startOf(unit));
    const next = moment(start).add(1, unit).add(1, 'second');
    const timer = setTimeout(update, next.diff(moment()));
    const stopListening = device.onForeground(update);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [device, start, unit]);
  return start;
};

// A time that is shown without its day must be drawn again at midnight.
export const useToday = () => useStartOf('day');

export const useThisMinute = () => useStartOf('minute');

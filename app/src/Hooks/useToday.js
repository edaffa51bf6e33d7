import moment from 'moment';
import { useEffect, useState } from 'react';
import { useRuntime } from './runtime.js';

const startOfToday = () => moment().startOf('day').valueOf();

// Changes at midnight, so that a time shown without its day is today's.
export const useToday = () => {
  const { device } = useRuntime();
  const [today, setToday] = useState(startOfToday);
  useEffect(() => {
    const update = () => setToday(startOfToday());
    const midnight = moment(today).add(1, 'day').add(1, 'second');
    const timer = setTimeout(update, midnight.diff(moment()));
    const stopListening = device.onForeground(update);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [device, today]);
  return today;
};

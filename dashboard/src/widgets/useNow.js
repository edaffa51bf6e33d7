import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

const TICK_MS = 15_000;

const useClock = read => {
  const [reading, setReading] = useState(read);
  useInterval(() => setReading(read()), TICK_MS, { autoInvoke: true });
  return reading;
};

// The time, often enough for "5 min ago" to stay true.
export const useNow = () => useClock(Date.now);

// Draws its caller again after midnight, when "Today" becomes a date.
export const useDayChange = () => useClock(() => new Date().toDateString());

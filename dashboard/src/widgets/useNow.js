import { useInterval } from '@mantine/hooks';
import { useState } from 'react';
import { today } from '../time.js';

const TICK_MS = 15_000;

const useClock = read => {
  const [reading, setReading] = useState(read);
  useInterval(() => setReading(read()), TICK_MS, { autoInvoke: true });
  return reading;
};

// The time, often enough for "5 min ago" to stay true.
export const useNow = () => useClock(Date.now);

// Gives today, and draws its caller again after midnight.
export const useDayChange = () => useClock(today);

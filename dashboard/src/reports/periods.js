import { dayOf, startOfDay, today } from '../time.js';

// Weeks run from Monday to Sunday.
const week = weeksAgo => () => {
  const monday = -((new Date().getDay() + 6) % 7) - 7 * weeksAgo;
  return {
    from: dayOf(startOfDay(today(), monday)),
    to: dayOf(startOfDay(today(), monday + 6)),
  };
};

const month = monthsAgo => () => {
  const now = new Date();
  const [year, index] = [now.getFullYear(), now.getMonth() - monthsAgo];
  return {
    from: dayOf(new Date(year, index, 1, 12)),
    to: dayOf(new Date(year, index + 1, 0, 12)),
  };
};

export const thisWeek = week(0);

export const PERIODS = {
  Today: () => ({ from: today(), to: today() }),
  'This week': thisWeek,
  'Last week': week(1),
  'This month': month(0),
  'Last month': month(1),
};

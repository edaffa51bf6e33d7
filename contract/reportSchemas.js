import * as z from 'zod';
import { count, date, id, timeZone } from './fields.js';
import { MOST_REPORT_DAYS, SHIFT_MARK_LABELS } from './reportRules.js';

const DAY_MS = 86_400_000;

const daysIn = ({ from, to }) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

export const reportQuery = z
  .object({ from: date, to: date, timeZone })
  .refine(period => !(daysIn(period) < 1), {
    path: ['to'],
    error: 'The last day is before the first',
  })
  .refine(period => !(daysIn(period) > MOST_REPORT_DAYS), {
    path: ['to'],
    error: `Choose ${MOST_REPORT_DAYS} days or fewer`,
  });

export const reportReply = z.object({
  rows: z.array(
    z.object({
      date,
      agentId: id,
      agentName: z.string(),
      loginId: z.string(),
      completed: count,
      problems: count,
      onlineMinutes: count,
      marks: z.array(z.enum(Object.keys(SHIFT_MARK_LABELS))),
    }),
  ),
});

import { formatShortTime, formatTime } from '../../time.js';

// A time is approximate if the phone's clock was changed while the work waited.
export const formatWorkTime = (
  { at, timeIsApproximate },
  format = formatTime,
) => (timeIsApproximate ? `${format(at)} (approximate)` : format(at));

export const formatCompletionTime = (task, format) =>
  formatWorkTime(
    {
      ...task.events.findLast(({ kind }) => kind === 'completed'),
      at: task.completedAt,
    },
    format,
  );

// An agent's work can reach the server long after it was done.
export const DoneAt = ({ receivedAt, actor, ...work }) =>
  actor === 'admin'
    ? formatWorkTime(work)
    : `Done ${formatWorkTime(work, formatShortTime)} · received ${formatShortTime(receivedAt)}`;

import { formatShortTime, formatTime } from '../../time.js';

// An agent's work can reach the server long after it was done.
export const DoneAt = ({ at, receivedAt, actor }) =>
  actor === 'admin'
    ? formatTime(at)
    : `Done ${formatShortTime(at)} · received ${formatShortTime(receivedAt)}`;

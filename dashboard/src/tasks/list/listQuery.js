import { startOfDay, withCentury } from '../../time.js';

// The API's filters for those in the page's URL, where `to` is a whole day.
export const listQuery = ({
  q,
  status,
  agentId,
  by,
  from,
  to,
  overdue,
  toCheck,
}) => ({
  words: q,
  status,
  // To the API, a task with no agent has this status too.
  assigned: status === 'assigned',
  agentId,
  by,
  from: from && startOfDay(withCentury(from)),
  to: to && startOfDay(withCentury(to), 1),
  overdue,
  toCheck,
});

export const listHref = filters => `/tasks?${new URLSearchParams(filters)}`;

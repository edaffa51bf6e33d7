import {
  COLUMN_LABELS,
  EXPORT_ONLY_HEADING,
} from '../../contract/importFields.js';
import {
  isCancelled,
  labelOfProblem,
  STATUS_LABELS,
} from '../../contract/taskStates.js';
import { createWallClock } from '../days.js';
import { matchingTasks } from '../tasks/adminList.js';
import { HOUR, toIso } from '../times.js';

// Late work can also be older than the cancellation, from a former holder.
const idsWorkedAfterCancellation = async (db, tasks) => {
  const ids = tasks
    .filter(task => isCancelled(task) && task.hasLateWork)
    .map(task => task.id);
  const arrivals = (table, time) =>
    db
      .selectFrom(table)
      .innerJoin('tasks', 'tasks.id', 'taskId')
      .select('taskId')
      .where('taskId', 'in', ids)
      .whereRef(`${table}.${time}`, '>=', 'cancelledAt');
  const rows = ids.length
    ? await arrivals('lateActions', 'receivedAt')
        .union(arrivals('photos', 'updatedAt').where('state', '=', 'late'))
        .execute()
    : [];
  return new Set(rows.map(row => row.taskId));
};

export async function* exportedTasks(database, companyId, filters, now) {
  for await (const tasks of matchingTasks(database, companyId, filters, now)) {
    const worked = await idsWorkedAfterCancellation(database.db, tasks);
    yield tasks.map(task =>
      Object.assign(task, { workedAfterCancellation: worked.has(task.id) }),
    );
  }
}

const asEntered = (...fields) =>
  Object.fromEntries(
    fields.map(field => [COLUMN_LABELS[field], task => task[field]]),
  );

export const taskColumns = timeZone => {
  const wallClock = createWallClock(timeZone);
  const timeOf = field => task =>
    task[field] && { wallTime: wallClock(task[field]) };
  // A window's time is text where an import would misread its date cell.
  const windowTimeOf = field => task => {
    const time = task[field];
    if (!time) {
      return null;
    }
    const wallTime = wallClock(time);
    const isRepeatedHour =
      wallTime === wallClock(toIso(Date.parse(time) - HOUR));
    if (isRepeatedHour) {
      return time;
    }
    const isLast = field === 'windowEnd' || !task.windowEnd;
    const looksLikeWholeDay = isLast && wallTime.endsWith('00:00:00');
    return looksLikeWholeDay ? wallTime : { wallTime };
  };
  const describe = problem =>
    `${labelOfProblem(problem)} (${wallClock(problem.at)}, ${problem.agentName})${problem.note ? `: ${problem.note}` : ''}`;

  return {
    ...asEntered('reference'),
    [COLUMN_LABELS.status]: ({ status, agentId }) =>
      status === 'assigned' && !agentId ? 'Unassigned' : STATUS_LABELS[status],
    [COLUMN_LABELS.agent]: task => task.agentName,
    ...asEntered('stop', 'recipientName', 'recipientPhone', 'address'),
    ...asEntered('lat', 'lng', 'remarks'),
    [COLUMN_LABELS.windowStart]: windowTimeOf('windowStart'),
    [COLUMN_LABELS.windowEnd]: windowTimeOf('windowEnd'),
    ...asEntered('senderName', 'senderPhone', 'senderAddress'),
    Created: timeOf('createdAt'),
    Started: timeOf('startedAt'),
    Completed: timeOf('completedAt'),
    [COLUMN_LABELS.timeZone]: () => timeZone,
    'Completion note': task => task.completionNote,
    Problems: task => task.problems.map(describe).join('\n') || null,
    Photos: task => task.photos.length,
    [EXPORT_ONLY_HEADING]: task =>
      task.workedAfterCancellation ? 'Yes' : 'No',
  };
};

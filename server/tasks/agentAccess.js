import { MESSAGES } from '../../contract/messages.js';
import { readSeq } from '../agents/rows.js';
import { prepared } from '../database/prepared.js';
import { ApiError, notFound } from '../http/errors.js';
import { taskView } from './views.js';

const losses = prepared((db, $) =>
  db
    .selectFrom('lostTasks')
    .select(['reference', 'version'])
    .where('taskId', '=', $.taskId)
    .where('agentId', '=', $.agentId),
);

/**
 * How an agent stands with a task, having last seen it at `baseVersion`. An
 * agent who never held it is told that it does not exist.
 */
export const agentAccess = async (
  db,
  task,
  agentId,
  baseVersion = task.version,
) => {
  const isTheirs = task.agentId === agentId;
  const [loss] =
    isTheirs && baseVersion >= task.version
      ? []
      : await losses(db, { taskId: task.id, agentId });
  if (!isTheirs && !loss) {
    throw notFound('task');
  }
  const wasTakenAway = !isTheirs || loss?.version > baseVersion;
  const view = () =>
    isTheirs ? taskView(task) : { id: task.id, ...loss, reassigned: true };

  return {
    wasTakenAway,
    inConflict: wasTakenAway || task.status === 'cancelled',
    view,
    // What a reply says of the task, read after any change to it.
    taskAndSeq: async () => ({ task: view(), seq: await readSeq(db, agentId) }),
  };
};

export const taskChanged = taskAndSeq =>
  new ApiError('task_changed', MESSAGES.taskChanged, taskAndSeq);

export const taskClosed = ({ status }) =>
  new ApiError('task_closed', `This task is ${status}, and cannot be changed`);

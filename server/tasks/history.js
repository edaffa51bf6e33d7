import { readSeq } from '../agents/rows.js';
import { readPage, within } from '../database/paging.js';
import { IS_COMPLETED } from '../database/taskConditions.js';
import { loadTasksForAgent } from './rows.js';
import { TASK_VIEW_COLUMNS, taskView } from './views.js';

export const readHistory = async (db, agentId, query) => {
  const { rows, ...paging } = await readPage(
    db
      .selectFrom('tasks')
      .select(TASK_VIEW_COLUMNS)
      .where('agentId', '=', agentId)
      .where(IS_COMPLETED)
      .$call(within('completedAt', query))
      .orderBy('completedAt', 'desc')
      .orderBy('number', 'desc'),
    query,
  );
  const tasks = (await loadTasksForAgent(db, rows)).map(taskView);
  return { tasks, ...paging, seq: await readSeq(db, agentId) };
};

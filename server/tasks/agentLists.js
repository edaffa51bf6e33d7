import { readSeq } from '../agents/rows.js';
import { readPage, within } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { IS_COMPLETED, IS_OPEN } from '../database/taskConditions.js';
import { loadTasksForAgent } from './rows.js';
import { TASK_VIEW_COLUMNS, taskView } from './views.js';

const activeRows = prepared((db, $) =>
  db
    .selectFrom('tasks')
    .select(TASK_VIEW_COLUMNS)
    .where('agentId', '=', $.agentId)
    .where(IS_OPEN)
    .orderBy('windowStart', order => order.asc().nullsLast())
    .orderBy('number'),
);

const seqsAndTags = prepared((db, $) =>
  db.selectFrom('agents').select(['seq', 'seqTag']).where('id', '=', $.agentId),
);

const viewsOf = async (db, rows) =>
  (await loadTasksForAgent(db, rows)).map(task => taskView(task));

export const readActiveList = async (db, agentId) => ({
  tasks: await viewsOf(db, await activeRows(db, { agentId })),
  ...(await seqsAndTags(db, { agentId }))[0],
});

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
  const tasks = await viewsOf(db, rows);
  return { tasks, ...paging, seq: await readSeq(db, agentId) };
};

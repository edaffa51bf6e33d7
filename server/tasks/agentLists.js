import { LRUCache } from 'lru-cache';
import { ACTIVE_STATUSES } from '../../contract/taskStates.js';
import { readSeq } from '../agents/rows.js';
import { readPage, within } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { jsonBody } from '../http/jsonBody.js';
import { loadTasks } from './rows.js';
import { taskView } from './views.js';

const CACHE_BYTES = 32 * 1024 * 1024;

const activeRows = prepared((db, $) =>
  db
    .selectFrom('tasks')
    .selectAll()
    .where('agentId', '=', $.agentId)
    .where('status', 'in', ACTIVE_STATUSES)
    .orderBy('windowStart', order => order.asc().nullsLast())
    .orderBy('number'),
);

const viewsOf = async (db, rows) =>
  (await loadTasks(db, rows)).map(task => taskView(task));

// An agent's list changes only when their seq does, so it is built once a seq.
export const createActiveLists = database => {
  const lists = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: list => list.body.bytes.length,
  });

  const build = async agentId => {
    const list = await database.read(async db => {
      const seq = await readSeq(db, agentId);
      const tasks = await viewsOf(db, await activeRows(db, { agentId }));
      return { seq, body: jsonBody({ tasks, seq }) };
    });
    lists.set(agentId, list);
    return list;
  };

  return agent => {
    const list = lists.get(agent.id);
    return list?.seq === agent.seq ? list : build(agent.id);
  };
};

export const readHistory = async (db, agentId, query) => {
  const { rows, ...paging } = await readPage(
    db
      .selectFrom('tasks')
      .selectAll()
      .where('agentId', '=', agentId)
      .where('status', '=', 'completed')
      .$call(within('completedAt', query))
      .orderBy('completedAt', 'desc')
      .orderBy('number', 'desc'),
    query,
  );
  const tasks = await viewsOf(db, rows);
  return { tasks, ...paging, seq: await readSeq(db, agentId) };
};

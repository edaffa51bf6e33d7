import { LRUCache } from 'lru-cache';
import { readSeq } from '../agents/rows.js';
import { readPage, within } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { jsonBody } from '../http/jsonBody.js';
import { loadTasks } from './rows.js';
import { ACTIVE } from '../database/taskStages.js';
import { taskView } from './views.js';

const CACHE_BYTES = 32 * 1024 * 1024;

const activeRows = prepared((db, $) =>
  db
    .selectFrom('tasks')
    .selectAll()
    .where('agentId', '=', $.agentId)
    .where('stage', '=', ACTIVE)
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

  const read = agentId =>
    database.read(async db => ({
      tasks: await viewsOf(db, await activeRows(db, { agentId })),
      seq: await readSeq(db, agentId),
    }));

  // Only the form that was asked for is kept: gzipped is a fifth of the size.
  return async (agent, mayCompress) => {
    const key = `${agent.id} ${mayCompress}`;
    let list = lists.get(key);
    if (list?.seq !== agent.seq) {
      const fresh = await read(agent.id);
      list = { seq: fresh.seq, body: await jsonBody(fresh, mayCompress) };
      lists.set(key, list);
    }
    return list;
  };
};

export const readHistory = async (db, agentId, query) => {
  const { rows, ...paging } = await readPage(
    db
      .selectFrom('tasks')
      .selectAll()
      .where('agentId', '=', agentId)
      .where('stage', '=', 'completed')
      .$call(within('completedAt', query))
      .orderBy('completedAt', 'desc')
      .orderBy('number', 'desc'),
    query,
  );
  const tasks = await viewsOf(db, rows);
  return { tasks, ...paging, seq: await readSeq(db, agentId) };
};

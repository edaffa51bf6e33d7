import { sql } from 'kysely';
import { readPage, within } from '../database/paging.js';
import { loadTasks } from './rows.js';
import { searchTermOf } from './searchText.js';
import { stageOf } from '../database/taskStages.js';
import { adminViews } from './views.js';

export const UNASSIGNED = 'none';

// `status` may also name the stage of both active ones.
const withStatus = status => query => {
  if (!status) {
    return query;
  }
  const stage = stageOf({ status });
  const inStage = query.where('stage', '=', stage);
  return status === stage ? inStage : inStage.where('status', '=', status);
};

const heldBy = agentId => query => {
  if (!agentId) {
    return query;
  }
  return agentId === UNASSIGNED
    ? query.where('agentId', 'is', null)
    : query.where('agentId', '=', agentId);
};

// Few of an agent's tasks are not completed, and those are best found by agent
// and stage. The expression keeps the company's indexes from being chosen.
const companyColumnFor = ({ agentId, status }) =>
  agentId && status && status !== 'completed'
    ? sql`("companyId" || '')`
    : 'companyId';

// The page is chosen apart from loading it, so that a slow search runs where
// it holds nothing up.
export const listTasks = async (database, companyId, filters) => {
  const pageOf = tasks =>
    readPage(
      tasks
        .select('tasks.id')
        .where(companyColumnFor(filters), '=', companyId)
        .$call(withStatus(filters.status))
        .$call(heldBy(filters.agentId))
        .$call(within('createdAt', filters))
        .orderBy('createdAt', 'desc')
        .orderBy('number', 'desc'),
      filters,
    );
  const { rows: chosen, ...paging } = await (filters.q
    ? database.searchTasks(searchTermOf(filters.q), pageOf)
    : pageOf(database.slowDb.selectFrom('tasks')));
  const ids = chosen.map(row => row.id);
  if (ids.length === 0) {
    return { tasks: [], ...paging };
  }
  return database.read(async db => {
    const rows = await db
      .selectFrom('tasks')
      .selectAll()
      .where('id', 'in', ids)
      .execute();
    rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    const tasks = await adminViews(db, await loadTasks(db, rows));
    return { tasks, ...paging };
  });
};

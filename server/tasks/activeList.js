import { LRUCache } from 'lru-cache';
import { isAmong, prepared } from '../database/prepared.js';
import { IS_OPEN } from '../database/taskConditions.js';
import { loadTasksForAgent } from './rows.js';
import { TASK_VIEW_COLUMNS, taskView } from './views.js';

const KEPT_BYTES = 32 * 1024 * 1024;
const COMMA = Buffer.from(',');
// Unlike Buffer.from, this gives bytes that keep no shared pool alive.
const encoder = new TextEncoder();

const openTasks = prepared((db, $) =>
  db
    .selectFrom('tasks')
    .select(['id', 'version', 'updatedAt', 'stop'])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('photos')
          .select('taskId')
          .whereRef('taskId', '=', 'tasks.id'),
      ).as('hasPhotos'),
    )
    .where('agentId', '=', $.agentId)
    .where(IS_OPEN)
    .orderBy('windowStart', order => order.asc().nullsLast())
    .orderBy('number'),
);
const rowsAmong = prepared((db, $) =>
  db
    .selectFrom('tasks')
    .select(TASK_VIEW_COLUMNS)
    .where(isAmong(db, 'id', $.ids)),
);
const seqsAndTags = prepared((db, $) =>
  db.selectFrom('agents').select(['seq', 'seqTag']).where('id', '=', $.agentId),
);

// Differs whenever the view of a task without photos does. `updatedAt` tells
// apart two uses of one version, after the database was rolled back.
const stampOf = task => `${task.version} ${task.updatedAt} ${task.stop}`;

/**
 * Gives readActiveList(db, agentId), whose `bytes` are the reply's JSON, with
 * `moreFields` in it. A phone fetches its whole list after each change to one
 * task, so each task's JSON is kept, and only those that changed are read again.
 */
export const createActiveListReader = moreFields => {
  const kept = new LRUCache({
    maxSize: KEPT_BYTES,
    sizeCalculation: ({ json }) => json.length,
  });

  const readJsonOf = async (db, tasks) => {
    const jsonById = new Map();
    const changedIds = [];
    for (const task of tasks) {
      const entry = kept.get(task.id);
      if (!task.hasPhotos && entry?.stamp === stampOf(task)) {
        jsonById.set(task.id, entry.json);
      } else {
        changedIds.push(task.id);
      }
    }
    const rows = await rowsAmong(db, { ids: JSON.stringify(changedIds) });
    for (const task of await loadTasksForAgent(db, rows)) {
      const json = encoder.encode(JSON.stringify(taskView(task)));
      jsonById.set(task.id, json);
      if ([task, ...task.problems].every(({ photos }) => photos.length === 0)) {
        kept.set(task.id, { stamp: stampOf(task), json });
      }
    }
    return tasks.map(({ id }) => jsonById.get(id));
  };

  return async (db, agentId) => {
    const [{ seq, seqTag }] = await seqsAndTags(db, { agentId });
    const tasks = await readJsonOf(db, await openTasks(db, { agentId }));
    const bytes = Buffer.concat([
      Buffer.from('{"tasks":['),
      ...tasks.flatMap(json => [COMMA, json]).slice(1),
      Buffer.from(`],${JSON.stringify({ seq, ...moreFields }).slice(1)}`),
    ]);
    return { seq, seqTag, bytes };
  };
};

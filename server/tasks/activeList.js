import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isAmong, prepared } from '../database/prepared.js';
import { IS_OPEN } from '../database/taskConditions.js';
import { HOUR } from '../times.js';
import { loadTasksForAgent } from './rows.js';
import { TASK_VIEW_COLUMNS, taskView } from './views.js';

// The lists of some 250 agents.
const KEPT_BYTES = 6 * 1024 * 1024;
// Unlike Buffer.from, this gives bytes that keep no shared pool alive.
const encoder = new TextEncoder();

// A task's stamp starts with its id, and differs whenever its view does.
// `updatedAt` tells apart two uses of one version, after the database was rolled back.
const STAMP = sql`concat_ws(' ', "id", "version", "updatedAt", "stop", (
  select string_agg("fileId" || "state", ' ') from "photos" where "taskId" = "tasks"."id"
))`;
const idIn = stamp => stamp.split(' ', 1)[0];

const openTasks = prepared((db, $) =>
  db
    .selectFrom('tasks')
    .select(STAMP.as('stamp'))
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

// Each task's JSON with a comma before it, in a Map by id.
const readJson = async (db, ids) => {
  const rows = await rowsAmong(db, { ids: JSON.stringify(ids) });
  const jsonOf = task => encoder.encode(`,${JSON.stringify(taskView(task))}`);
  const tasks = await loadTasksForAgent(db, rows);
  return new Map(tasks.map(task => [task.id, jsonOf(task)]));
};

const replyOf = ([first = Buffer.of(), ...others], fields) =>
  Buffer.concat([
    Buffer.from('{"tasks":['),
    first.subarray(1),
    ...others,
    Buffer.from(`],${JSON.stringify(fields).slice(1)}`),
  ]);

/**
 * Gives readActiveList(db, agentId), whose `bytes` are the reply's JSON, with
 * `moreFields` in it. A phone fetches its whole list after a change to one task,
 * so its last list is kept, and only the tasks that changed are read again.
 */
export const createActiveListReader = moreFields => {
  const lastLists = new LRUCache({
    maxSize: KEPT_BYTES,
    ttl: HOUR,
    ttlAutopurge: true,
  });
  // With more agents than fit, evicting would drop each list before its next use.
  const keep = (agentId, list, size) => {
    lastLists.delete(agentId);
    if (lastLists.calculatedSize + size <= KEPT_BYTES) {
      lastLists.set(agentId, list, { size });
    }
  };

  return async (db, agentId) => {
    const [{ seq, seqTag }] = await seqsAndTags(db, { agentId });
    const stamps = (await openTasks(db, { agentId })).map(row => row.stamp);
    const kept = lastLists.get(agentId) ?? new Map();
    const changed = await readJson(
      db,
      stamps.filter(stamp => !kept.has(stamp)).map(idIn),
    );
    const list = new Map();
    for (const stamp of stamps) {
      list.set(stamp, kept.get(stamp) ?? changed.get(idIn(stamp)));
    }
    const bytes = replyOf([...list.values()], { seq, ...moreFields });
    keep(agentId, list, bytes.length);
    return { seq, seqTag, bytes };
  };
};

import { inBatches } from '../batches.js';
import { ApiError, notFound } from '../http/errors.js';
import { assignTask } from './assignment.js';
import { byAdmin } from './changes.js';
import { cancelTask, markChecked, moveTask } from './editing.js';
import { createEventBatch } from './eventLog.js';
import { loadTasks, lockRows } from './rows.js';

// Short transactions, so that agents' writes get their turn in between.
const TASKS_PER_WRITE = 20;

// Each refuses, if it does, before it writes. So a refusal needs no rollback.
const ACTIONS = {
  assign: assignTask,
  move: moveTask,
  cancel: cancelTask,
  checked: markChecked,
};

const byId = rows => new Map(rows.map(row => [row.id, row]));

// Everything is locked first, since task by task would be out of order.
const lockAll = async (trx, companyId, entries, { agentId }) => {
  const ids = entries.map(({ id }) => id);
  const tasks = await loadTasks(trx, await lockRows(trx, { ids, companyId }));
  const agents = await trx
    .selectFrom('agents')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', 'in', [agentId ?? null, ...tasks.map(task => task.agentId)])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return { tasks: byId(tasks), agents: byId(agents) };
};

const refusalOf = async change => {
  try {
    await change();
    return { code: null, message: null };
  } catch (error) {
    if (error instanceof ApiError) {
      return error;
    }
    throw error;
  }
};

// Gives a result for each of `tasks`, in their order.
export const changeInBulk = async ({ database, now }, admin, body) => {
  const { tasks: entries, action, ...details } = body;
  const results = [];
  for await (const some of inBatches(entries, TASKS_PER_WRITE)) {
    await database.write(async trx => {
      const { tasks, agents } = await lockAll(
        trx,
        admin.companyId,
        some,
        details,
      );
      const batch = createEventBatch(trx, agents);
      const context = { by: byAdmin(admin), now: now(), batch };
      for (const { id, baseVersion } of some) {
        const task = tasks.get(id);
        const { code, message } = task
          ? await refusalOf(() =>
              ACTIONS[action](trx, task, { ...details, baseVersion }, context),
            )
          : notFound('task');
        results.push({ id, code, message });
      }
      await batch.save();
    });
  }
  return results;
};

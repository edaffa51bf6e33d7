import { randomUUID } from 'node:crypto';
import { EDITABLE_FIELDS } from '../../contract/taskStates.js';
import { inBatches } from '../batches.js';
import {
  claimIdempotencyKey,
  taskIdOfKey,
} from '../database/idempotencyKeys.js';
import { rememberPins } from '../geocode/pinned.js';
import { admitTasks, lockAgents } from './assignment.js';
import { addEvent, byAdmin } from './changes.js';
import { createEventBatch } from './eventLog.js';
import { fieldsSent, refuseFaults } from './fields.js';
import { numberTasks } from './references.js';
import { findTask } from './rows.js';
import { searchTextOf } from './searchText.js';
import { createStopCounter } from './stops.js';

const TASKS_PER_INSERT = 50;
const BLANK_TASK = {
  ...Object.fromEntries(EDITABLE_FIELDS.map(field => [field, null])),
  status: 'assigned',
  version: 1,
  startedAt: null,
  completedAt: null,
  completionNote: null,
  stop: null,
  adminChangeSeq: 0,
};

const rowOf = ({ id, body, number, reference }, companyId, now) => {
  const row = {
    ...BLANK_TASK,
    ...fieldsSent(body),
    id,
    companyId,
    number,
    reference,
    agentId: body.agentId ?? null,
    createdAt: now,
    updatedAt: now,
  };
  refuseFaults(row);
  row.searchText = searchTextOf(row);
  return row;
};

// Stores new rows with their first events, and gives them as loaded tasks.
const insertTasks = async (trx, rows, { agents, by, now }) => {
  const batch = createEventBatch(trx, agents);
  const tasks = rows.map(row => {
    const task = { ...row, events: [], photos: [], problems: [] };
    const { agentId } = task;
    batch.log(task, addEvent(task, { kind: 'created', by, now }), []);
    if (agentId) {
      const previous = { agentId: null };
      const event = addEvent(task, { kind: 'assigned', by, now }, previous);
      row.adminChangeSeq = batch.log(task, event, [agentId]).get(agentId);
      task.adminChangeSeq = row.adminChangeSeq;
    }
    return task;
  });
  await trx.insertInto('tasks').values(rows).execute();
  await batch.save();
  await rememberPins(trx, tasks);
  return tasks;
};

const lockFreeAgents = async (trx, companyId, { bodies, override }) => {
  const ids = bodies.map(body => body.agentId);
  const agents = await lockAgents(trx, companyId, ids);
  for (const agent of agents.values()) {
    const added = ids.filter(id => id === agent.id).length;
    await admitTasks(trx, agent, { override, added });
  }
  return agents;
};

/**
 * Creates a task from each of `bodies`, under `ids` if given. With a
 * `timeZone`, each agent's become stops, in order, after the last of their day.
 */
export const createTasks = async (trx, request, now) => {
  const { admin, bodies, ids = [], timeZone } = request;
  const { companyId } = admin;
  const numbers = await numberTasks(trx, companyId, bodies);
  const agents = await lockFreeAgents(trx, companyId, request);
  const nextStop = createStopCounter(trx, timeZone);
  const plans = bodies.map((body, index) => ({
    id: ids[index] ?? randomUUID(),
    body,
    ...numbers[index],
  }));

  const by = byAdmin(admin);
  const tasks = [];
  for await (const batch of inBatches(plans, TASKS_PER_INSERT)) {
    const rows = batch.map(plan => rowOf(plan, companyId, now));
    for (const row of rows.filter(({ agentId }) => agentId)) {
      row.stop = timeZone ? await nextStop(row) : null;
    }
    tasks.push(...(await insertTasks(trx, rows, { agents, by, now })));
  }
  return tasks;
};

// A repeated key gives the task that it first made, as that task now is.
export const createTask = async (trx, { admin, body, key }, now) => {
  const { companyId } = admin;
  const keyed = { ownerId: companyId, key, taskId: randomUUID() };
  if (key && !(await claimIdempotencyKey(trx, keyed))) {
    return findTask(trx, { id: await taskIdOfKey(trx, keyed), companyId });
  }
  const [task] = await createTasks(
    trx,
    { admin, bodies: [body], ids: [keyed.taskId], override: body.override },
    now,
  );
  return task;
};

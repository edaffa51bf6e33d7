import { randomUUID } from 'node:crypto';
import { raiseSeq } from '../agents/rows.js';
import { publish } from '../database/publish.js';
import { inserter } from '../database/prepared.js';
import { updateTask } from './rows.js';
import { stageOf } from '../database/taskStages.js';
import { taskFieldsView } from './views.js';

const insertEvent = inserter('taskEvents');
const insertAgentEvent = inserter('agentEvents');

export const byAdmin = admin => ({
  actor: 'admin',
  actorId: admin.id,
  actorName: admin.email,
});
export const byAgent = agent => ({
  actor: 'agent',
  actorId: agent.id,
  actorName: agent.name,
});

/**
 * Adds an event to a task's history, and to the stream of each agent in
 * `tell`. Gives the holder's new seq, or 0 if they were not told.
 */
export const recordEvent = async (trx, task, details) => {
  const { kind, previous = {}, by, now, at = now, tell } = details;
  const { id: taskId, companyId, version } = task;
  const position = task.events.length;
  const event = {
    id: randomUUID(),
    taskId,
    position,
    version,
    kind,
    previous: JSON.stringify(previous),
    ...by,
    at,
    receivedAt: now,
  };
  await insertEvent(trx, event);
  task.events.push(event);

  const agentIds = [...new Set(tell)].filter(Boolean);
  let holderSeq = 0;
  for (const agentId of agentIds) {
    const seq = await raiseSeq(trx, agentId);
    await insertAgentEvent(trx, { agentId, seq, taskId, position });
    if (agentId === task.agentId) {
      holderSeq = seq;
    }
  }
  publish(trx, { companyId, agentIds, taskId, position });
  return holderSeq;
};

// Those of `fields` that differ from what the task has.
export const differences = (task, fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => task[field] !== value),
  );

/**
 * Makes the next version of a locked task, in the database and in `task`.
 * `fields` are what people see change, and `columns` the server's own notes.
 */
export const changeTask = async (trx, task, { fields, columns, ...event }) => {
  const before = taskFieldsView(task);
  const changed = differences(task, fields);
  const previous = Object.fromEntries(
    Object.keys(changed).map(field => [field, before[field]]),
  );
  const changes = {
    ...changed,
    ...differences(task, { stage: stageOf(fields.status ? fields : task) }),
    ...columns,
    version: task.version + 1,
    updatedAt: event.now,
  };
  Object.assign(task, changes);

  const tell = [before.agentId, task.agentId];
  const holderSeq = await recordEvent(trx, task, { ...event, previous, tell });
  if (event.by.actor === 'admin') {
    changes.adminChangeSeq = holderSeq;
    task.adminChangeSeq = holderSeq;
  }
  await updateTask(trx, { id: task.id, ...changes });
};

// Photos and late work make no event, but the dashboard's open views follow.
export const publishProof = (trx, { id, companyId }) =>
  publish(trx, { companyId, agentIds: [], taskId: id });

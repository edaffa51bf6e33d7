import { randomUUID } from 'node:crypto';
import { publish } from '../database/publish.js';
import { logEvent } from './eventLog.js';
import { updateTask } from './rows.js';
import { taskFieldsView } from './views.js';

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

// Adds an event to a loaded task's history, and gives its row. `previous` has
// the values that it replaced.
export const addEvent = (task, details, previous = {}) => {
  const { kind, by, now, at = now } = details;
  const event = {
    id: randomUUID(),
    taskId: task.id,
    position: task.events.length,
    version: task.version,
    kind,
    previous: JSON.stringify(previous),
    ...by,
    at,
    phoneTime: details.phoneTime ?? null,
    timeIsApproximate: details.timeIsApproximate ?? 0,
    receivedAt: now,
  };
  task.events.push(event);
  return event;
};

// Those of `fields` that differ from what the task has, as they are stored.
export const differences = (task, fields) => {
  const changed = {};
  for (const [field, given] of Object.entries(fields)) {
    const value = typeof given === 'boolean' ? Number(given) : given;
    if (task[field] !== value) {
      changed[field] = value;
    }
  }
  return changed;
};

// Sets the server's own notes on a locked task, with no event or new version.
export const setColumns = (trx, task, columns) => {
  Object.assign(task, columns);
  return updateTask(trx, { id: task.id, ...columns });
};

/**
 * Makes the next version of a locked task, in the database and in `task`.
 * `fields` are what people see change, and `columns` the server's own notes.
 * The rest describes its event, which goes in `batch` if one is given.
 */
export const changeTask = async (trx, task, change) => {
  const { fields, columns = {}, batch, now } = change;
  const before = taskFieldsView(task);
  const changed = differences(task, fields);
  const previous = {};
  Object.keys(changed).forEach(field => (previous[field] = before[field]));
  const changes = {
    version: task.version + 1,
    updatedAt: now,
    ...changed,
    ...differences(task, columns),
  };
  Object.assign(task, changes);

  const agentIds = [...new Set([before.agentId, task.agentId])].filter(Boolean);
  const event = addEvent(
    task,
    change,
    Object.assign(previous, change.previous),
  );
  const seqs = batch
    ? batch.log(task, event, agentIds)
    : await logEvent(trx, task, event, agentIds);
  if (event.actor === 'admin') {
    changes.adminChangeSeq = seqs.get(task.agentId) ?? 0;
  }
  await setColumns(trx, task, changes);
};

// Photos and late work make no event, but the dashboard's open views follow.
export const publishProof = (trx, { id, companyId }) =>
  publish(trx, { companyId, agentIds: [], taskId: id });

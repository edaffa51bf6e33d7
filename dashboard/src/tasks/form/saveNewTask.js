import { createTask } from '../../api/taskChanges.js';
import { taskBefore } from '../describeFields.js';
import { changesTo } from './taskValues.js';

const wasCreatedFrom = (task, body) => {
  const firstEvents = task.events.filter(({ at }) => at === task.createdAt);
  const created = taskBefore(task, firstEvents.length);
  return (
    created.agentId === body.agentId &&
    Object.keys(changesTo(created, body)).length === 0
  );
};

/**
 * Every try at one form sends the same idempotency key, so a lost reply makes
 * no second task. If the key turns out to have made a different task, that one
 * is left alone and given as `earlier`, and this one is saved under a new key.
 */
export const saveNewTask = async (form, body) => {
  const send = key => {
    form.setValue('key', key);
    return createTask(body, key);
  };
  const task = await send(form.getValues('key') ?? crypto.randomUUID());
  if (wasCreatedFrom(task, body)) {
    return { task };
  }
  const { id, reference } = task;
  return { task: await send(crypto.randomUUID()), earlier: { id, reference } };
};

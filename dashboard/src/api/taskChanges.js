import { isCompleted } from '../../../contract/taskStates.js';
import { queryClient } from './queryClient.js';
import { request } from './request.js';
import { refreshTasks, taskKey, TASKS_KEY } from './tasks.js';

const storeTask = task => {
  queryClient.setQueryData(
    taskKey(task.id),
    detail => detail && { ...detail, ...task },
  );
  refreshTasks([task]);
  return task;
};

// A refusal of a stale change also brings the task as it is now.
const saveTask = (method, path, options) =>
  request(method, `/tasks${path}`, options).then(storeTask, error => {
    if (error.task) {
      storeTask(error.task);
    }
    throw error;
  });

// The key makes it safe to save again after a reply was lost.
export const createTask = (body, key) =>
  saveTask('POST', '', { body, headers: { 'Idempotency-Key': key } });

export const editTask = (id, body) => saveTask('PATCH', `/${id}`, { body });

// It may be accepted already, by another admin or by a try that got no reply.
export const acceptCompletion = ({ id, version }, agentId) =>
  saveTask('POST', `/${id}/accept`, {
    body: { agentId, baseVersion: version },
  }).catch(error => {
    if (error.task?.agentId !== agentId || !isCompleted(error.task)) {
      throw error;
    }
  });

// Applies one bulk action to the tasks as the admin saw them. Gives those that
// were refused, as [{ task, code, message }].
export const changeTasks = async (tasks, change) => {
  const { results } = await request('POST', '/tasks/bulk', {
    body: {
      ...change,
      tasks: tasks.map(({ id, version }) => ({ id, baseVersion: version })),
    },
  });
  queryClient.invalidateQueries({ queryKey: TASKS_KEY });
  return results
    .map(({ code, message }, index) => ({ task: tasks[index], code, message }))
    .filter(({ code }) => code);
};

export const setStops = async (agentId, taskIds) => {
  await request('PUT', `/agents/${agentId}/stops`, { body: { taskIds } });
  await queryClient.invalidateQueries({ queryKey: TASKS_KEY });
};

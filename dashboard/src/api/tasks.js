import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { queryClient } from './queryClient.js';
import { request } from './request.js';

export const TASKS_KEY = ['tasks'];

export const useTasks = query =>
  useQuery({
    queryKey: [...TASKS_KEY, { query }],
    queryFn: () => request('GET', '/tasks', { query }),
    placeholderData: keepPreviousData,
  });

const taskQuery = id => ({
  queryKey: [...TASKS_KEY, { id }],
  queryFn: () => request('GET', `/tasks/${encodeURIComponent(id)}`),
});

export const useTask = id => useQuery(taskQuery(id));

// Reloads only the queries that these changes can have touched.
export const refreshTasks = (changed, checkedInAgents = []) => {
  const ids = new Set(changed.map(task => task.id));
  const holders = new Set(changed.map(task => task.agentId ?? 'none'));
  const checkedIn = new Set(checkedInAgents.map(agent => agent.id));
  const isOutdated = task =>
    ids.has(task.id) ||
    (task.notOnPhone && checkedIn.has(task.agentId)) ||
    task.stillOnPhoneOf?.some(({ agentId }) => checkedIn.has(agentId));
  const mayHaveGained = ({ agentId }) =>
    agentId ? holders.has(agentId) : ids.size > 0;
  return queryClient.invalidateQueries({
    queryKey: TASKS_KEY,
    predicate: ({ queryKey: [, { query }], state: { data } }) =>
      data &&
      (query
        ? mayHaveGained(query) || data.tasks.some(isOutdated)
        : isOutdated(data)),
  });
};

const saveTask = async (method, path, options) => {
  const task = await request(method, `/tasks${path}`, options);
  queryClient.setQueryData(
    taskQuery(task.id).queryKey,
    detail => detail && { ...detail, ...task },
  );
  refreshTasks([task]);
  return task;
};

// The key makes it safe to save again after a reply was lost.
export const createTask = (body, key) =>
  saveTask('POST', '', { body, headers: { 'Idempotency-Key': key } });

export const editTask = (id, body) => saveTask('PATCH', `/${id}`, { body });

export const assignTask = (id, body) =>
  saveTask('POST', `/${id}/assign`, { body });

export const cancelTask = id => saveTask('POST', `/${id}/cancel`, { body: {} });

export const usePinSuggestions = q =>
  useQuery({
    queryKey: ['geocode', q],
    queryFn: () => request('GET', '/geocode', { query: { q } }),
    enabled: q !== '',
    gcTime: 0,
  });

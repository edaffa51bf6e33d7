import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { LIMITS } from '../../../contract/limits.js';
import { timeZoneId } from '../time.js';
import { queryClient } from './queryClient.js';
import { request } from './request.js';

export const TASKS_KEY = ['tasks'];

// Reloads only the queries that these changes can have touched. Each query
// under TASKS_KEY judges that in `meta.isOutdated(data, changes)`.
export const refreshTasks = (tasks, agents = []) => {
  const changes = {
    taskIds: new Set(tasks.map(task => task.id)),
    holderIds: new Set(tasks.map(task => task.agentId ?? 'none')),
    agentIds: new Set(agents.map(agent => agent.id)),
  };
  return queryClient.invalidateQueries({
    queryKey: TASKS_KEY,
    predicate: ({ meta, state: { data } }) =>
      data && meta.isOutdated(data, changes),
  });
};

const affects = (task, { taskIds, agentIds }) =>
  taskIds.has(task.id) ||
  [task, ...(task.stillOnPhoneOf ?? [])].some(({ agentId }) =>
    agentIds.has(agentId),
  );

const listMeta = ({ agentId }) => ({
  isOutdated: ({ tasks }, changes) =>
    (agentId ? changes.holderIds.has(agentId) : changes.taskIds.size > 0) ||
    tasks.some(task => affects(task, changes)),
});

export const useTasks = query =>
  useQuery({
    queryKey: [...TASKS_KEY, 'list', query],
    queryFn: () => request('GET', '/tasks', { query }),
    placeholderData: keepPreviousData,
    meta: listMeta(query),
  });

// The matches of every page, up to `most`, and whether there are more.
export const fetchMatchingTasks = async (filters, most) => {
  const tasks = [];
  let hasMore = true;
  for (let page = 1; hasMore && tasks.length < most; page += 1) {
    const query = { ...filters, page, limit: LIMITS.pageSize };
    const reply = await request('GET', '/tasks', { query });
    tasks.push(...reply.tasks);
    hasMore = reply.hasMore;
  }
  return { tasks, hasMore };
};

export const taskKey = id => [...TASKS_KEY, 'one', id];

export const useTask = id =>
  useQuery({
    queryKey: taskKey(id),
    queryFn: () =>
      request('GET', `/tasks/${encodeURIComponent(id)}`, {
        query: { timeZone: timeZoneId },
      }),
    meta: { isOutdated: affects },
  });

// All of an agent's open tasks.
export const useStops = agentId =>
  useQuery({
    queryKey: [...TASKS_KEY, 'stops', agentId],
    queryFn: () =>
      fetchMatchingTasks(
        { agentId, status: 'active' },
        LIMITS.activeTasksPerAgent,
      ),
    meta: listMeta({ agentId }),
  });

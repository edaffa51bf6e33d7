import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { byName } from '../../../contract/agentOrder.js';
import { DEFAULT_PAGE_SIZE } from '../../../contract/limits.js';
import { queryClient } from './queryClient.js';
import { request } from './request.js';

export const AGENTS_KEY = ['agents'];

export const fetchAgents = async () => (await request('GET', '/agents')).agents;

// All of the company's agents by name. The live stream keeps them current.
export const agentsQuery = {
  queryKey: AGENTS_KEY,
  queryFn: fetchAgents,
  staleTime: Infinity,
  structuralSharing: false,
};

export const useAgents = () => useQuery(agentsQuery);

// Renders again only when this one agent changes. The data is null if unknown.
export const useAgent = id =>
  useQuery({
    ...agentsQuery,
    select: useCallback(
      agents => agents.find(agent => agent.id === id) ?? null,
      [id],
    ),
  });

// Agents that did not change keep their identity, so their rows are not redrawn.
export const storeAgents = changed =>
  queryClient.setQueryData(AGENTS_KEY, agents => {
    if (!agents) {
      return undefined;
    }
    const byId = new Map(agents.map(agent => [agent.id, agent]));
    for (const agent of changed) {
      if (agent.seq >= (byId.get(agent.id)?.seq ?? 0)) {
        byId.set(agent.id, agent);
      }
    }
    return [...byId.values()].sort(byName);
  });

export const refreshAgentRecords = ids =>
  queryClient.invalidateQueries({
    queryKey: ['agent'],
    predicate: ({ queryKey }) => ids.includes(queryKey[1]),
  });

// { sessions, unsent }: the signed-in phones, and those that hold unsent work.
export const usePhones = id =>
  useQuery({
    queryKey: ['agent', id, 'sessions'],
    queryFn: () => request('GET', `/agents/${id}/sessions`),
  });

export const useAvailabilityChanges = id =>
  useInfiniteQuery({
    queryKey: ['agent', id, 'availability'],
    queryFn: ({ pageParam: page }) =>
      request('GET', `/agents/${id}/availability`, {
        query: { page, limit: DEFAULT_PAGE_SIZE },
      }),
    initialPageParam: 1,
    getNextPageParam: ({ page, hasMore }) => (hasMore ? page + 1 : null),
    select: ({ pages }) => pages.flatMap(({ changes }) => changes),
  });

export const addAgent = async body => {
  const issued = await request('POST', '/agents', { body });
  storeAgents([issued.agent]);
  return issued;
};

const changeAgent = async (method, id, path, body) => {
  const reply = await request(method, `/agents/${id}${path}`, { body });
  queryClient.invalidateQueries({ queryKey: AGENTS_KEY });
  refreshAgentRecords([id]);
  return reply;
};

export const editAgent = async (id, body) =>
  storeAgents([await changeAgent('PATCH', id, '', body)]);

export const setOffline = id =>
  changeAgent('PUT', id, '/availability', { availability: 'offline' });

export const resetPassword = (id, body) =>
  changeAgent('POST', id, '/password', body);

export const signOutPhone = (id, sessionId) =>
  changeAgent('DELETE', id, `/sessions/${sessionId}`);

export const dismissUnsent = (id, reportId) =>
  changeAgent('DELETE', id, `/unsent/${reportId}`);

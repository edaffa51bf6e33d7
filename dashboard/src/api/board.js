import { useQuery } from '@tanstack/react-query';
import { LIMITS } from '../../../contract/limits.js';
import { timeZoneId } from '../time.js';
import { agentsQuery } from './agents.js';
import { queryClient } from './queryClient.js';
import { request } from './request.js';
import { TASKS_KEY } from './tasks.js';

const BOARD_KEY = [...TASKS_KEY, 'board'];
// Tasks fall overdue and the day ends with no event to say so.
const POLL_MS = 15_000;
const ALL_LINES_EVERY_MS = 60_000;

// Gives `lines` by agent id. An agent with no stops has none.
const requestBoard = async agentIds => {
  const query = { timeZone: timeZoneId, agentIds };
  const { agents, ...lists } = await request('GET', '/board', { query });
  const lines = Object.fromEntries(agents.map(line => [line.agentId, line]));
  return { ...lists, lines };
};

// A thousand agents' lines are too costly to reload at every change, so this
// asks only for those of agents whose record has been replaced since.
const fetchBoard = async () => {
  const records = new Set(await queryClient.fetchQuery(agentsQuery));
  const before = queryClient.getQueryData(BOARD_KEY);
  const changedIds = [...records]
    .filter(agent => !before?.records.has(agent))
    .map(agent => agent.id);
  const isRecent = Date.now() - before?.allLinesAt < ALL_LINES_EVERY_MS;
  if (!isRecent || changedIds.length > LIMITS.pageSize) {
    return { allLinesAt: Date.now(), ...(await requestBoard()), records };
  }
  const board = await requestBoard(changedIds.join() || 'none');
  const lines = { ...before.lines };
  for (const id of changedIds) {
    lines[id] = board.lines[id];
  }
  return { ...before, ...board, lines, records };
};

export const useBoard = () =>
  useQuery({
    queryKey: BOARD_KEY,
    queryFn: fetchBoard,
    refetchInterval: POLL_MS,
    meta: { isOutdated: () => true },
  });

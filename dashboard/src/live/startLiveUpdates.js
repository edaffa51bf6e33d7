import { createReconnectLoop } from '../../../contract/retry.js';
import { AGENTS_KEY, refreshAgentRecords, storeAgents } from '../api/agents.js';
import {
  onRefetchFailure,
  queryClient,
  switchAdmin,
} from '../api/queryClient.js';
import { refreshTasks, TASKS_KEY } from '../api/tasks.js';
import { readAdminStream } from './adminStream.js';
import { createBatcher } from './batcher.js';

const isLoading = queryKey => () => queryClient.isFetching({ queryKey }) > 0;

const createBatchers = () => {
  const tasks = createBatcher({
    delay: 800,
    isBusy: isLoading(TASKS_KEY),
    apply: changes =>
      refreshTasks(
        changes.flatMap(({ task }) => task ?? []),
        changes.flatMap(({ agent }) => agent ?? []),
      ),
  });
  const agents = createBatcher({
    delay: 400,
    isBusy: isLoading(AGENTS_KEY),
    apply: changed => {
      storeAgents(changed);
      refreshAgentRecords(changed.map(agent => agent.id));
      // Only now, since the board reloads the lines of agents that were stored.
      changed.forEach(agent => tasks.add({ agent }));
    },
  });
  return { tasks, agents };
};

const batchEvent = (batchers, name, data) => {
  if (name === 'agent') {
    batchers.agents.add(data);
  } else if (data.task) {
    batchers.tasks.add({ task: data.task });
  }
};

// Loads begun before the stream opened may lack what happened in between.
const reloadAll = async () => {
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
};

// Keeps the query cache current, and gives a function that stops. A failed
// refetch counts as a dropped stream, so both are shown and retried one way.
export const startLiveUpdates = onState => {
  const batchers = createBatchers();
  const stopping = new AbortController();

  const listen = async () => {
    const dropping = new AbortController();
    const signal = AbortSignal.any([stopping.signal, dropping.signal]);
    const unsubscribe = onRefetchFailure(() => dropping.abort());
    await readAdminStream({
      signal,
      onOpen: () => reloadAll().then(() => signal.aborted || onState('live')),
      onEvent: (name, data) => batchEvent(batchers, name, data),
      onSignedOut: () => switchAdmin(null),
    });
    unsubscribe();
    dropping.abort();
    if (!stopping.signal.aborted) {
      onState('dropped');
    }
  };

  const loop = createReconnectLoop({ listen });
  loop.wake();
  return () => {
    loop.stop();
    stopping.abort();
    Object.values(batchers).forEach(batcher => batcher.stop());
  };
};

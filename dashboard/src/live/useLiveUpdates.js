import { useDocumentVisibility, useNetwork } from '@mantine/hooks';
import { useEffect, useState } from 'react';
import { AGENTS_KEY, refreshAgentRecords, storeAgents } from '../api/agents.js';
import { queryClient, switchAdmin } from '../api/queryClient.js';
import { refreshTasks, TASKS_KEY } from '../api/tasks.js';
import { followAdminStream } from './adminStream.js';
import { createBatcher } from './batcher.js';

const isLoading = queryKey => () => queryClient.isFetching({ queryKey }) > 0;

const createBatchers = () => ({
  agents: createBatcher({
    delay: 400,
    isBusy: isLoading(AGENTS_KEY),
    apply: agents => {
      storeAgents(agents);
      refreshAgentRecords(agents.map(agent => agent.id));
    },
  }),
  tasks: createBatcher({
    delay: 800,
    isBusy: isLoading(TASKS_KEY),
    apply: changes =>
      refreshTasks(
        changes.flatMap(({ task }) => task ?? []),
        changes.flatMap(({ agent }) => agent ?? []),
      ),
  }),
});

// Loads begun before the stream opened may lack what happened in between.
const reloadAll = async () => {
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
};

// Gives 'connecting', 'live' or 'dropped'.
export const useLiveUpdates = () => {
  const [state, setState] = useState('connecting');
  // A browser has six connections to a server, so hidden tabs give theirs up.
  const isVisible = useDocumentVisibility() === 'visible';
  // Only a cue to connect afresh: a server on this machine needs no network.
  const { online } = useNetwork();

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const batchers = createBatchers();
    const following = new AbortController();
    followAdminStream({
      signal: following.signal,
      onEvent: (name, data) => {
        if (name === 'agent') {
          batchers.agents.add(data);
          batchers.tasks.add({ agent: data });
        } else if (data.task) {
          batchers.tasks.add({ task: data.task });
        }
      },
      onOpen: () => {
        setState('live');
        reloadAll();
      },
      onDrop: () => setState('dropped'),
      onSignedOut: () => switchAdmin(null),
    });
    return () => {
      following.abort();
      Object.values(batchers).forEach(batcher => batcher.stop());
      setState('connecting');
    };
  }, [isVisible, online]);

  return state;
};

import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import moment from 'moment';
import { useEffect, useMemo, useRef, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { DEFAULT_PAGE_SIZE } from '../../../contract/limits.js';
import { selectCompletedTasks, selectSaved } from '../Store/selectors.js';
import { newestFirst } from '../Store/taskFacts.js';
import { viewUnsavedTask } from '../Store/viewTask.js';
import { useSession } from './runtime.js';
import { taskQueryKey } from './useTasks.js';

// Both days count whole, in the phone's zone.
const rangeOfDays = (firstDay, lastDay) => ({
  from: firstDay ? moment(firstDay).startOf('day').toISOString() : undefined,
  to: lastDay
    ? moment(lastDay).add(1, 'day').startOf('day').toISOString()
    : undefined,
});

// Completed tasks, newest first: the phone's own, pending ones included, and
// then the server's pages. `firstDay` and `lastDay` are Dates or null.
export const useHistory = ({ firstDay, lastDay }) => {
  const session = useSession();
  const queryClient = useQueryClient();
  const { from, to } = rangeOfDays(firstDay, lastDay);
  const saved = useSelector(selectCompletedTasks, shallowEqual);
  const hasSavedPage = useSelector(state => selectSaved(state).hasHistory);

  const query = useInfiniteQuery({
    queryKey: [session?.key, 'history', from, to],
    queryFn: async ({ pageParam: page }) => {
      const reply = await session.loadHistory({ from, to, page });
      reply.tasks.forEach(task =>
        queryClient.setQueryData(taskQueryKey(session, task.id), task),
      );
      return reply;
    },
    initialPageParam: 1,
    getNextPageParam: ({ page, hasMore }) => (hasMore ? page + 1 : undefined),
  });
  const { data, refetch } = query;

  // A new completion shifts every page, so those that are loaded are read again.
  const confirmedIds = saved.map(task => !task.isPending && task.id).join();
  const loadedFor = useRef(confirmedIds);
  useEffect(() => {
    if (loadedFor.current !== confirmedIds) {
      loadedFor.current = confirmedIds;
      refetch({ cancelRefetch: false });
    }
  }, [confirmedIds, refetch]);

  // The agent can reach the end of the saved rows while a page is still loading.
  const [wantsMore, setWantsMore] = useState(false);
  const { isFetching, hasNextPage, fetchNextPage } = query;
  useEffect(() => {
    if (wantsMore && !isFetching) {
      setWantsMore(false);
      if (hasNextPage) {
        fetchNextPage();
      }
    }
  }, [wantsMore, isFetching, hasNextPage, fetchNextPage]);

  const fetched = useMemo(
    () => data?.pages.flatMap(page => page.tasks.map(viewUnsavedTask)) ?? [],
    [data],
  );
  const tasks = useMemo(() => {
    const inRange = saved.filter(
      ({ completedAt }) =>
        (!from || completedAt >= from) && (!to || completedAt < to),
    );
    const byId = new Map([...fetched, ...inRange].map(task => [task.id, task]));
    return [...byId.values()].sort(newestFirst);
  }, [fetched, saved, from, to]);

  // A saved page that is not full is all the history there is.
  const isWhole = data
    ? !hasNextPage
    : hasSavedPage && saved.length < DEFAULT_PAGE_SIZE;

  return {
    tasks,
    isWhole,
    isLoading: isFetching,
    error: query.error,
    loadMore: () => setWantsMore(!query.isFetchingNextPage),
    refresh: refetch,
    retry: () => (hasNextPage ? fetchNextPage() : refetch()),
  };
};

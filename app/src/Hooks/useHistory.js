import { useInfiniteQuery } from '@tanstack/react-query';
import moment from 'moment';
import { useEffect, useMemo, useRef, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { DEFAULT_PAGE_SIZE } from '../../../contract/limits.js';
import { selectCompletedTasks, selectSaved } from '../Store/selectors.js';
import { useSession } from './runtime.js';
import { useOldTasksKept } from './useTasks.js';

// Both days count whole, in the phone's zone.
const rangeOfDays = (firstDay, lastDay) => ({
  from: firstDay ? moment(firstDay).startOf('day').toISOString() : undefined,
  to: lastDay
    ? moment(lastDay).add(1, 'day').startOf('day').toISOString()
    : undefined,
});

// Completed tasks, newest first, pending ones included. The store holds them all,
// and the query knows only how far its pages reach. `firstDay` and `lastDay`
// are Dates or null. Nothing is fetched unless it `isShown`.
export const useHistory = ({ firstDay, lastDay, isShown }) => {
  const session = useSession();
  const { from, to } = rangeOfDays(firstDay, lastDay);
  const saved = useSelector(selectCompletedTasks, shallowEqual);
  const hasSavedPage = useSelector(
    state => isShown && selectSaved(state).hasHistory,
  );

  const query = useInfiniteQuery({
    queryKey: [session?.key, 'history', from, to, isShown],
    enabled: isShown,
    queryFn: async ({ pageParam: page }) => {
      const { tasks, hasMore } = await session.loadHistory({ from, to, page });
      return { page, hasMore, oldestAt: tasks.at(-1)?.completedAt };
    },
    initialPageParam: 1,
    getNextPageParam: ({ page, hasMore }) => (hasMore ? page + 1 : undefined),
    // The store forgets older pages once no screen shows them.
    gcTime: 0,
  });
  const { data, refetch } = query;
  useOldTasksKept(isShown);

  // A new completion shifts every page, so those that are loaded are read again.
  const newestId = saved.find(task => !task.isPending)?.id;
  const loadedFor = useRef(newestId);
  useEffect(() => {
    if (isShown && loadedFor.current !== newestId) {
      refetch({ cancelRefetch: false });
    }
    loadedFor.current = newestId;
  }, [isShown, newestId, refetch]);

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

  // Below the last page the store may have gaps.
  const shownFrom = hasNextPage ? data.pages.at(-1).oldestAt : '';
  const tasks = useMemo(
    () =>
      saved.filter(
        ({ completedAt, isPending }) =>
          (!from || completedAt >= from) &&
          (!to || completedAt < to) &&
          (isPending || completedAt >= shownFrom),
      ),
    [saved, from, to, shownFrom],
  );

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

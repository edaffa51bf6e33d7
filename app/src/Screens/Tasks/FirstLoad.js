import { useEffect, useState } from 'react';
import { useSyncWarning } from '../../Hooks/useSync.js';
import { useRefresh } from '../../Hooks/useTasks.js';
import { LoadFailed, Loading } from '../../Widgets/EmptyState.js';

const LOAD_TIMEOUT_MS = 10_000;

// Stands in for the list until this session has had one.
export const FirstLoad = () => {
  const { refresh, isRefreshing, error } = useRefresh();
  const [isOverdue, setOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return useSyncWarning() || isOverdue ? (
    <LoadFailed
      title="Your tasks have not loaded yet"
      error={error}
      busy={isRefreshing}
      onRetry={refresh}
    />
  ) : (
    <Loading label="Loading tasks" />
  );
};

import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSyncWarning } from './useSync.js';

const hasFailed = query => query.state.status === 'error';

// Loads again whatever a screen shows as failed, once the server is back.
export const useRetryOnReconnect = () => {
  const queryClient = useQueryClient();
  const isConnected = !useSyncWarning();
  useEffect(() => {
    if (isConnected) {
      queryClient.refetchQueries({ type: 'active', predicate: hasFailed });
    }
  }, [isConnected, queryClient]);
};

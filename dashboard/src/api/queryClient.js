import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const ADMIN_KEY = ['admin'];

// Nothing that one admin loaded is left for the next.
export const switchAdmin = admin => {
  queryClient.setQueryData(ADMIN_KEY, admin);
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== ADMIN_KEY[0],
  });
};

const onError = error => {
  if (error.code === 'unauthorized') {
    switchAdmin(null);
  }
};

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError }),
  mutationCache: new MutationCache({ onError }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      // A failed first load offers Try again. The live stream retries the rest.
      retry: false,
    },
    // A save must fail where the admin can see it, not wait for a network.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

// Calls `listener` when data that is being shown could not be reloaded.
export const onRefetchFailure = listener =>
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'error' && query.state.data !== undefined) {
      listener();
    }
  });

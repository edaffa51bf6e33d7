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
      retry: (failures, error) => !error.code && failures < 1,
    },
    // A save must fail where the admin can see it, not wait for a network.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

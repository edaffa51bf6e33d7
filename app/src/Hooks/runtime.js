import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { Provider, useSelector } from 'react-redux';

const RuntimeContext = createContext(null);

export const RuntimeProvider = ({ runtime, children }) => (
  <RuntimeContext.Provider value={runtime}>
    <Provider store={runtime.store}>
      <QueryClientProvider client={runtime.queryClient}>
        {children}
      </QueryClientProvider>
    </Provider>
  </RuntimeContext.Provider>
);

export const useRuntime = () => useContext(RuntimeContext);

// The session as of this render, with its commands (Workflows/Session/openSession.js).
// A callback that outlives it is refused, and never acts for the next agent.
export const useSession = () => {
  useSelector(state => state.session.key);
  return useRuntime().account.session();
};

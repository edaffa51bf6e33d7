import { useWindowEvent } from '@mantine/hooks';

// Closing or reloading the tab would lose a password that is shown only once.
export const useAskBeforeUnload = isNeeded =>
  useWindowEvent('beforeunload', event => {
    if (isNeeded) {
      event.preventDefault();
    }
  });

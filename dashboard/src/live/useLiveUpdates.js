import { useDocumentVisibility, useNetwork } from '@mantine/hooks';
import { useEffect, useState } from 'react';
import { startLiveUpdates } from './startLiveUpdates.js';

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
    const stop = startLiveUpdates(setState);
    return () => {
      stop();
      setState('connecting');
    };
  }, [isVisible, online]);

  return state;
};

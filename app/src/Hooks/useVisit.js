import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useSession } from './runtime.js';

// A task's changes stay marked for the whole of a visit to its detail, and
// count as seen when the agent leaves.
export const useVisit = task => {
  const session = useSession();
  const shown = useRef(task);
  useEffect(() => {
    shown.current = task;
  }, [task]);

  useFocusEffect(
    useCallback(
      () => () =>
        // If either cannot be saved, the agent is only shown the task again.
        Promise.allSettled([
          session.markSeen(shown.current),
          session.forgetReturn(),
        ]),
      [session],
    ),
  );
};

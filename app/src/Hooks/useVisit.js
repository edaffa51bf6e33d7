import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSession } from './runtime.js';

// A visit to a task's detail. Gives `noteShown(task, fields)`: those edits stay
// marked for the rest of the visit, and count as seen when the agent leaves.
// If a mark cannot be saved, the agent is only shown the same thing again.
export const useVisit = task => {
  const session = useSession();
  // By field, the task as it read when that field was last on screen.
  const [shown] = useState(() => new Map());

  useEffect(() => {
    if (task.isNew) {
      Promise.allSettled([session.markOpened(task)]);
    }
  }, [session, task]);

  useFocusEffect(
    useCallback(
      () => () => {
        Promise.allSettled([
          ...[...shown].map(([field, seen]) => session.markSeen(seen, [field])),
          session.forgetReturn(),
        ]);
        shown.clear();
      },
      [session, shown],
    ),
  );

  return (seen, fields) => fields.forEach(field => shown.set(field, seen));
};

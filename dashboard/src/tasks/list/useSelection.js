import { useCallback, useState } from 'react';

const NONE = new Map();

// The ticked tasks, each as it was when ticked. They stay from page to page,
// and are dropped when `scope` changes.
export const useSelection = scope => {
  const [ticked, setTicked] = useState(NONE);
  const [tickedScope, setTickedScope] = useState(scope);
  if (scope !== tickedScope) {
    setTickedScope(scope);
    setTicked(NONE);
  }
  const tick = useCallback(
    (tasks, isOn) =>
      setTicked(before => {
        const after = new Map(before);
        for (const task of tasks) {
          if (isOn) {
            after.set(task.id, task);
          } else {
            after.delete(task.id);
          }
        }
        return after;
      }),
    [],
  );
  return {
    tasks: [...ticked.values()],
    has: task => ticked.has(task.id),
    tick,
    clear: () => setTicked(NONE),
  };
};

// Gives wake(key), which runs work(key): one run at a time for each key, and
// once more if woken meanwhile. `work` must handle its own failures.
export const coalesceRuns = work => {
  const isDue = new Map();
  return async key => {
    const isRunning = isDue.has(key);
    isDue.set(key, true);
    if (isRunning) {
      return;
    }
    while (isDue.get(key)) {
      isDue.set(key, false);
      await work(key);
    }
    isDue.delete(key);
  };
};

const LONGEST_START_MS = 10_000;

// The JavaScript half of an Android foreground service. The service lasts, and
// timers run in the background, for as long as a promise of `run` is pending.
export const createServiceTask = () => {
  const pending = [];
  let hasEnded = false;
  let onRun;

  return {
    run: () =>
      new Promise(resolve => {
        onRun?.();
        if (hasEnded) {
          resolve();
        } else {
          pending.push(resolve);
        }
      }),
    isRunning: () => pending.length > 0,
    // Android kills an app that stops a service which is still starting, so
    // this waits until the task runs.
    async startWith(startService) {
      hasEnded = false;
      const running = new Promise(resolve => (onRun = resolve));
      await startService();
      const timer = setTimeout(onRun, LONGEST_START_MS);
      await running;
      clearTimeout(timer);
    },
    end() {
      hasEnded = true;
      pending.splice(0).forEach(resolve => resolve());
    },
  };
};

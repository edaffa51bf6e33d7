import { useEffect, useState } from 'react';

// On a reload, the page before lets go of the lock within this time.
const HANDOVER_MS = 500;

// Tabs share one saved queue, so only the tab that holds this lock may touch
// it. The lock is held until the tab closes; then the next one carries on.
export const onlyTab = new Promise((resolve, reject) => {
  navigator.locks
    .request('fleet-field-app', () => {
      resolve();
      return new Promise(() => {});
    })
    .catch(reject);
});

export const useOpenInOtherTab = () => {
  const [waiting, setWaiting] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaiting(true), HANDOVER_MS);
    const stopWaiting = () => {
      clearTimeout(timer);
      setWaiting(false);
    };
    // A browser that blocks storage refuses the lock too.
    onlyTab.then(stopWaiting, stopWaiting);
    return () => clearTimeout(timer);
  }, []);
  return waiting;
};

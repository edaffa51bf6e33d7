import { useEffect, useState } from 'react';

// On a reload, the page before lets go of the lock within this time.
const HANDOVER_MS = 500;

// Tabs share one saved queue, so only the tab that holds this lock may touch
// it. The lock is held until the tab closes; then the next one carries on.
export const onlyTab = new Promise(resolve => {
  navigator.locks.request('fleet-field-app', () => {
    resolve();
    return new Promise(() => {});
  });
});

export const useOpenInOtherTab = () => {
  const [waiting, setWaiting] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaiting(true), HANDOVER_MS);
    onlyTab.then(() => {
      clearTimeout(timer);
      setWaiting(false);
    });
    return () => clearTimeout(timer);
  }, []);
  return waiting;
};

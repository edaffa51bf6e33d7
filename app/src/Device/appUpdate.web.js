import { useEffect, useState } from 'react';
import { onForeground } from './appState.js';

// Resolves to the registration once a newer build is cached and waiting.
const downloaded = new Promise(resolve => {
  navigator.serviceWorker?.ready.then(registration => {
    const check = () => registration.waiting && resolve(registration);
    const watchDownload = () =>
      registration.installing?.addEventListener('statechange', check);
    registration.addEventListener('updatefound', watchDownload);
    watchDownload();
    check();
    // A home-screen app is seldom reloaded. This fails whenever there is no signal.
    onForeground(() => registration.update().catch(() => {}));
  });
});

export const useIsUpdateReady = () => {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    downloaded.then(() => setReady(true));
  }, []);
  return isReady;
};

// `finishSaving` runs once nothing can hold up the reload.
export const restartUpdated = async finishSaving => {
  const { waiting } = await downloaded;
  if (waiting) {
    await new Promise(resolve => {
      waiting.addEventListener('statechange', resolve);
      waiting.postMessage({ type: 'SKIP_WAITING' });
    });
  }
  await finishSaving().finally(() => window.location.reload());
};

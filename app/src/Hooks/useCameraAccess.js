import { useCallback, useEffect, useRef, useState } from 'react';
import { requestCameraAccess } from '../Device/Camera';
import { useRuntime } from './runtime.js';

// `access` is asking, granted, denied, or broken (allowed, but it won't start).
export const useCameraAccess = () => {
  const { device } = useRuntime();
  const [access, setAccess] = useState('asking');
  const isInSettings = useRef(false);
  const markBroken = useCallback(() => setAccess('broken'), []);
  const ask = useCallback(
    () =>
      requestCameraAccess().then(
        isGranted => setAccess(isGranted ? 'granted' : 'denied'),
        markBroken,
      ),
    [markBroken],
  );

  useEffect(() => {
    ask();
    // Android's own prompt also ends in a return to the foreground.
    return device.onForeground(() => {
      if (isInSettings.current) {
        isInSettings.current = false;
        ask();
      }
    });
  }, [ask, device]);

  const openSettings = () => {
    isInSettings.current = true;
    return device.links.openSettings();
  };
  return { access, ask, markBroken, openSettings };
};

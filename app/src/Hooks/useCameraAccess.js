import { useCallback, useEffect, useRef, useState } from 'react';
import { requestCameraAccess } from '../Device/Camera';
import { useRuntime } from './runtime.js';

// `access` is asking, granted, denied, or broken (allowed, but it won't start).
export const useCameraAccess = () => {
  const { device } = useRuntime();
  const [access, setAccess] = useState('asking');
  const asksOnReturn = useRef(false);
  // A video call, for one, takes the camera only until it ends.
  const markBroken = useCallback(() => {
    asksOnReturn.current = true;
    setAccess('broken');
  }, []);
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
      if (asksOnReturn.current) {
        asksOnReturn.current = false;
        ask();
      }
    });
  }, [ask, device]);

  const openSettings = () => {
    asksOnReturn.current = true;
    return device.links.openSettings();
  };
  return { access, ask, markBroken, openSettings };
};

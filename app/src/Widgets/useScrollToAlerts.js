import { useEffect, useRef } from 'react';

// Gives the ref of a list or page whose top holds `count` urgent messages. It
// scrolls up to each one that is added, so that none arrives out of sight.
export const useScrollToAlerts = count => {
  const scroller = useRef(null);
  const shown = useRef(count);
  useEffect(() => {
    if (count > shown.current) {
      scroller.current.getNativeScrollRef().scrollTo({ y: 0, animated: false });
    }
    shown.current = count;
  }, [count]);
  return scroller;
};

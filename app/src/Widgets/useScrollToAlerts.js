import { useEffect, useRef } from 'react';

// Gives the ref of a list or page whose top holds `count` urgent messages. It
// scrolls up when one is added or `status` changes, so none arrives out of sight.
export const useScrollToAlerts = (count, status) => {
  const scroller = useRef(null);
  const shown = useRef({ count, status });
  useEffect(() => {
    if (count > shown.current.count || status !== shown.current.status) {
      scroller.current.getNativeScrollRef().scrollTo({ y: 0, animated: false });
    }
    shown.current = { count, status };
  }, [count, status]);
  return scroller;
};

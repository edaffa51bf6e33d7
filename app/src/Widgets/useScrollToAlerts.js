import { useEffect, useRef } from 'react';

// Gives the ref of a list or page whose top holds `count` urgent messages. It
// scrolls up when one is added, so none arrives out of sight, and whenever
// `subject` changes.
export const useScrollToAlerts = (count, subject) => {
  const scroller = useRef(null);
  const shown = useRef({ count, subject });
  useEffect(() => {
    if (count > shown.current.count || subject !== shown.current.subject) {
      scroller.current.getNativeScrollRef().scrollTo({ y: 0, animated: false });
    }
    shown.current = { count, subject };
  }, [count, subject]);
  return scroller;
};

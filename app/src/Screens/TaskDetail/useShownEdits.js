import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useRuntime } from '../../Hooks/runtime.js';
import { useVisit } from '../../Hooks/useVisit.js';

// A tapped notification shows the last screen for a moment before its own.
const RETURN_DELAY_MS = 1000;

// A map from each highlighted view's ref to its edited fields.
export const Highlights = createContext(null);

const spanOf = view =>
  new Promise(resolve =>
    view.measureInWindow((_, top, __, height) => resolve({ top, height })),
  );

const isHalfInside = (part, page) => {
  const bottom = Math.min(part.top + part.height, page.top + page.height);
  const overlap = bottom - Math.max(part.top, page.top);
  return overlap > Math.min(part.height, page.height) / 2;
};

// Notes each edit whose highlight comes on screen. `page` is the scroll view's
// ref, and `check` is to be called whenever it scrolls or its content moves.
export const useShownEdits = (task, page) => {
  const { device } = useRuntime();
  const noteShown = useVisit(task);
  const navigation = useNavigation();
  const [highlights] = useState(() => new Map());
  const returnTimer = useRef(null);

  const check = () => {
    const isWatched =
      navigation.isFocused() && device.isForeground() && !returnTimer.current;
    if (!isWatched) {
      return;
    }
    highlights.forEach(async (fields, view) => {
      const views = [view.current, page.current.getNativeScrollRef()];
      if (isHalfInside(...(await Promise.all(views.map(spanOf))))) {
        noteShown(task, fields);
      }
    });
  };

  useEffect(check);
  const checkAgain = useEffectEvent(check);
  useEffect(
    () => navigation.addListener('focus', () => checkAgain()),
    [navigation],
  );
  useEffect(() => {
    const stopListening = device.onForeground(() => {
      clearTimeout(returnTimer.current);
      returnTimer.current = setTimeout(() => {
        returnTimer.current = null;
        checkAgain();
      }, RETURN_DELAY_MS);
    });
    return () => {
      stopListening();
      clearTimeout(returnTimer.current);
    };
  }, [device]);

  return { highlights, check };
};

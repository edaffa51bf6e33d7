import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { Provider, useStore } from 'react-redux';
import { createListeners } from '../Workflows/createListeners.js';

// A view of the store that is up to date only between follow() and its undoing.
const createView = store => {
  const listeners = createListeners();
  let state = store.getState();
  const catchUp = () => {
    state = store.getState();
    listeners.emit();
  };
  return {
    ...store,
    getState: () => state,
    subscribe: listeners.add,
    follow: () => {
      catchUp();
      return store.subscribe(catchUp);
    },
  };
};

// A screen under another reads the store as it was when it was covered, so a
// change draws only the screen in front.
export const PausedWhileCovered = ({ children }) => {
  const store = useStore();
  const [view] = useState(() => createView(store));
  const isFocused = useIsFocused();
  useLayoutEffect(
    () => (isFocused ? view.follow() : undefined),
    [isFocused, view],
  );
  return <Provider store={view}>{children}</Provider>;
};

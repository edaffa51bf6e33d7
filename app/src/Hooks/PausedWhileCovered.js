import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Provider, useStore } from 'react-redux';
import { createListeners } from '../Workflows/createListeners.js';

// A view of the store that is up to date while `isInFront()`. Its listeners
// hear of changes only between follow() and its undoing.
const createView = (store, isInFront) => {
  const listeners = createListeners();
  let state = store.getState();
  let timer;
  const emitSoon = () => {
    clearTimeout(timer);
    timer = setTimeout(listeners.emit);
  };
  return {
    ...store,
    getState: () => (isInFront() ? (state = store.getState()) : state),
    subscribe: listeners.add,
    follow: () => {
      listeners.emit();
      return store.subscribe(emitSoon);
    },
  };
};

// A screen under another reads the store as it was when it was covered, so a
// change draws only the screen in front. That one hears a moment later, so a
// step that is saved and then leads to another screen draws only the new one.
export const PausedWhileCovered = ({ children }) => {
  const store = useStore();
  const navigation = useNavigation();
  const [view] = useState(() => createView(store, navigation.isFocused));
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? view.follow() : undefined), [isFocused, view]);
  return <Provider store={view}>{children}</Provider>;
};

import { createElement, useEffect, useState } from 'react';
import { flushSync } from 'react-dom';

// Only sheets have gestures in a browser, and each brings a root of its own.
export { View as GestureRoot } from 'react-native';

const AFTER_FIRST_SCREEN_MS = 1000;

// The library comes with the page, so it needs no signal later. But it is slow
// to start, so it runs after the first screen, or at the first sheet if sooner.
const library = () => require('react-native-actions-sheet');
let startHost = null;

export const SheetHost = ({ sheets }) => {
  const [isStarted, setStarted] = useState(false);
  useEffect(() => {
    startHost = () => {
      startHost = null;
      Object.entries(sheets).forEach(sheet =>
        library().registerSheet(...sheet),
      );
      flushSync(() => setStarted(true));
    };
    const timer = setTimeout(sheetManager, AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [sheets]);
  return isStarted && createElement(library().SheetProvider);
};

export const sheetManager = () => {
  startHost?.();
  return library().SheetManager;
};

export const ActionSheet = props => createElement(library().default, props);
export const SheetScrollView = props =>
  createElement(library().ScrollView, props);

// The library cannot pass a label to the dialog that it opens.
export const nameDialog = (elementInside, name) => {
  elementInside?.closest('[aria-modal]')?.setAttribute('aria-label', name);
};

import { isForeground } from './appState.js';

// A covered window can count as visible, and still draw nothing.
const LONGEST_WAIT_MS = 500;

// Resolves once the page has drawn what it was about to. A hidden page draws
// nothing, so it does not wait.
export const afterNextFrame = () =>
  new Promise(resolve => {
    const finish = () => {
      document.removeEventListener('visibilitychange', finish);
      resolve();
    };
    if (isForeground()) {
      document.addEventListener('visibilitychange', finish);
      requestAnimationFrame(() => setTimeout(finish));
      setTimeout(finish, LONGEST_WAIT_MS);
    } else {
      finish();
    }
  });

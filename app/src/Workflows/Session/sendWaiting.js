import { isAvailability } from '../../Store/queueItems.js';
import { selectQueue } from '../../Store/selectors.js';
import { nextAction, photosReadyToSend } from '../Sync/sendingOrder.js';

const TIMEOUT_MS = 8000;

// Signing out sets Offline by itself, so availability changes do not count.
export const countUnsentWork = ({ actions, photos }) =>
  actions.filter(action => !isAvailability(action)).length + photos.length;

// Gives waiting work a short chance to go out. Resolves to how much remains.
export const sendWaiting = ({ clock, store, connection }) =>
  new Promise(resolve => {
    const queue = () => selectQueue(store.getState());
    const finish = () => {
      clock.clearTimeout(timer);
      unsubscribe();
      resolve(countUnsentWork(queue()));
    };
    const finishIfStuck = () => {
      const canSend =
        nextAction(queue(), () => false) || photosReadyToSend(queue())[0];
      if (countUnsentWork(queue()) === 0 || !canSend) {
        finish();
      }
    };
    const timer = clock.setTimeout(finish, TIMEOUT_MS);
    const unsubscribe = store.subscribe(finishIfStuck);

    if (countUnsentWork(queue()) === 0) {
      finish();
      return;
    }
    connection.tryNow();
    connection.check().then(isThere => (isThere ? finishIfStuck() : finish()));
  });

import { selectStuckWork } from '../../Store/syncSelectors.js';
import { watchStore } from '../watchStore.js';
import { STUCK_WORDING } from './wording.js';

const ID = 'stuck-work';
const selectIsStuck = state => Boolean(selectStuckWork(state));

// One notification for as long as any work is stuck. Gives a way to stop.
export const notifyOfStuckWork = (store, tray) => {
  const update = isStuck =>
    isStuck ? tray.showAlone({ id: ID, ...STUCK_WORDING }) : tray.clear(ID);
  // The app's last run may have left one in the tray.
  update(selectIsStuck(store.getState()));
  return watchStore(store, selectIsStuck, update);
};

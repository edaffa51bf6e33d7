import { MESSAGES } from '../../../../contract/messages.js';
import { selectAgent, selectSetOfflineAt } from '../../Store/selectors.js';
import { watchStore } from '../watchStore.js';

const MESSAGE = {
  id: 'set-offline',
  title: MESSAGES.setOfflineByAdmin,
  body: 'Go Online again if you are still working.',
};

// Gives a function that stops.
export const notifyWhenSetOffline = (store, tray) => {
  let notifiedAt = selectAgent(store.getState()).setOfflineAt;
  return watchStore(store, selectSetOfflineAt, at => {
    if (!at) {
      tray.clear(MESSAGE.id);
    } else if (at !== notifiedAt) {
      notifiedAt = at;
      tray.showAlone(MESSAGE);
    }
  });
};

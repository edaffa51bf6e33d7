import pLimit from 'p-limit';
import {
  selectAvailability,
  selectPreferences,
} from '../../Store/selectors.js';
import { SERVICE_WORDING } from './wording.js';

// Going Offline keeps the service until the server has heard of it.
const selectIsWanted = state => {
  const { availability, isConfirmed } = selectAvailability(state);
  return (
    !selectPreferences(state).backgroundOnlyWhileOnline ||
    availability === 'online' ||
    !isConfirmed
  );
};

// Keeps Android's foreground service, and with it the live stream, running.
export const startBackgroundService = ({ device, store }) => {
  const { service } = device.notifier;
  const runExclusive = pLimit(1);
  let isWanted = selectIsWanted(store.getState());

  // Android refuses a start from the background, and may have stopped the
  // service unasked, so every return to the foreground starts it again.
  const apply = () =>
    runExclusive(() =>
      isWanted
        ? device.isForeground() && service.start(SERVICE_WORDING)
        : service.stop(),
    ).catch(device.reportError);

  const unsubscribes = [
    device.onForeground(apply),
    store.subscribe(() => {
      if (selectIsWanted(store.getState()) !== isWanted) {
        isWanted = !isWanted;
        apply();
      }
    }),
  ];
  apply();

  return {
    stop() {
      unsubscribes.forEach(unsubscribe => unsubscribe());
      isWanted = false;
      return apply();
    },
  };
};

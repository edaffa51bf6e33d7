import pLimit from 'p-limit';
import { selectSendableCount } from '../../Store/syncSelectors.js';
import { reminderWording, SERVICE_WORDING } from '../Notifications/wording.js';
import { watchStore } from '../watchStore.js';
import { NEEDS } from './backgroundNeeds.js';
import { createReminder } from './createReminder.js';

// Keeps the app running behind others while it is needed there, by the
// strongest means that applies, and releases the rest.
export const startBackgroundWork = ({ device, clock, store }) => {
  const { background } = device;
  const names = Object.keys(background);
  const runExclusive = pLimit(1);
  const reminder = createReminder({ device, clock });
  let hasHadSession = false;
  let isStopped = false;

  const selectStatus = state => state.session.status;
  const selectNeeded = state =>
    selectStatus(state) === 'signedIn' && !isStopped
      ? names.find(name => NEEDS[name].isNeeded(state))
      : undefined;
  const selectUnsentCount = state =>
    selectNeeded(state) && selectSendableCount(state);

  // Android mostly refuses a service to an app in the background that has none.
  const tryToHold = name =>
    background[name].hold(SERVICE_WORDING).then(
      () => true,
      error => {
        if (device.isForeground()) {
          device.reportError(error);
        }
        return false;
      },
    );

  const update = async ({ renew }) => {
    const state = store.getState();
    const needed = selectNeeded(state);
    const withinMs = NEEDS[needed]?.remindWithinMs;
    // A start with no screen that cannot read the session leaves the reminder.
    hasHadSession ||= selectStatus(state) === 'signedIn';
    if (!withinMs && (hasHadSession || device.isForeground())) {
      await reminder.withdraw();
    }
    // The new service starts while the old one still allows it to.
    const mustHold = needed && (renew || !background[needed].isHeld());
    if (mustHold && !(await tryToHold(needed))) {
      return;
    }
    for (const name of names.filter(other => other !== needed)) {
      await background[name].release();
    }
    if (withinMs) {
      await reminder.set(reminderWording(selectUnsentCount(state)), withinMs);
    }
  };

  // A service that Android has restarted is left alone until the session is read.
  const queueUpdate = (options = {}) =>
    selectStatus(store.getState()) !== 'starting' &&
    runExclusive(update, options).catch(device.reportError);

  const unsubscribes = [
    device.onForeground(() => queueUpdate({ renew: true })),
    ...[selectStatus, selectNeeded, selectUnsentCount].map(selector =>
      watchStore(store, selector, () => queueUpdate()),
    ),
  ];

  return {
    stop: () => {
      unsubscribes.forEach(unsubscribe => unsubscribe());
      isStopped = true;
      return queueUpdate();
    },
  };
};

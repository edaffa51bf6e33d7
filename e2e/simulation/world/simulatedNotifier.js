import { systemClock } from '../../../contract/systemClock.js';

// The phone's notification tray. It outlives the app, as does what is scheduled.
// `posted` is everything that was ever shown, updates included.
export const createNotifier = (clock = systemClock) => {
  const scheduled = new Map();
  const notifier = {
    shown: [],
    posted: [],
    requestPermission: async () => true,
    show: async notification => {
      notifier.clear(notification.id);
      notifier.shown.push(notification);
      notifier.posted.push(notification);
    },
    clear: async id => {
      notifier.shown = notifier.shown.filter(other => other.id !== id);
    },
    clearAll: async () => {
      notifier.shown = [];
    },
    schedule: async (notification, delayMs) => {
      clock.clearTimeout(scheduled.get(notification.id));
      const show = () => notifier.show(notification);
      scheduled.set(notification.id, clock.setTimeout(show, delayMs));
    },
    unschedule: async id => {
      clock.clearTimeout(scheduled.get(id));
      notifier.clear(id);
    },
    onTap: () => () => {},
  };
  return notifier;
};

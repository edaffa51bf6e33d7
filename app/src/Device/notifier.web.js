import pLimit from 'p-limit';
import { reportError } from './crashReports.js';
import { createTapInbox } from './notificationTaps.js';

const ICON = `${import.meta.env.BASE_URL}icons/rounded-192.png`;
const taps = createTapInbox();
const runExclusive = pLimit(1);

// web/public/notificationTaps.js sends these.
navigator.serviceWorker?.addEventListener('message', ({ data }) =>
  taps.put(data),
);

// Safari on an iPhone has no Notification outside an installed web app.
const isAllowed = async () => window.Notification?.permission === 'granted';

// Phones show notifications only through the service worker. Callers do not
// wait, because on a poor signal it may never finish installing.
const withWorker = async action => {
  runExclusive(
    async () =>
      (await isAllowed()) && action(await navigator.serviceWorker.ready),
  ).catch(reportError);
};

const close = filter =>
  withWorker(async registration => {
    const shown = await registration.getNotifications(filter);
    shown.forEach(notification => notification.close());
  });

export const notifier = {
  async requestPermission() {
    await window.Notification?.requestPermission();
    return isAllowed();
  },
  isAllowed,
  show: ({ id, title, body, data }) =>
    withWorker(registration =>
      registration.showNotification(title, { body, data, tag: id, icon: ICON }),
    ),
  clear: id => close({ tag: id }),
  clearAll: () => close(),
  // A page cannot schedule a notification, so none is ever pending.
  unschedule: async () => {},
  onTap: taps.listen,
  battery: false,
};

import { createTapInbox } from './notificationTaps.js';

const taps = createTapInbox();
const shown = new Map();

// Safari on an iPhone has no Notification outside an installed web app.
const isAllowed = async () => window.Notification?.permission === 'granted';

export const notifier = {
  async requestPermission() {
    await window.Notification?.requestPermission();
    return isAllowed();
  },
  isAllowed,
  async show({ id, title, body, data }) {
    if (!(await isAllowed())) {
      return;
    }
    const notification = new Notification(title, { body, tag: id });
    shown.set(id, notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      taps.put({ id, data });
    };
  },
  clear: async id => shown.get(id)?.close(),
  async clearAll() {
    shown.forEach(notification => notification.close());
    shown.clear();
  },
  onTap: taps.listen,
  service: false,
};

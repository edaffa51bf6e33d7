import { createLoop } from '../Timing/createLoop.js';
import { createLocalPushChannel } from './createLocalPushChannel.js';
import { createTray } from './createTray.js';
import { notifyWhenSetOffline } from './notifyWhenSetOffline.js';

// One session's notifications. Sync never depends on them, so a refused
// permission changes nothing else.
export const startNotifications = context => {
  const { device, clock } = context;
  const channel = createLocalPushChannel(context);
  const tray = createTray(context);
  const stopMessages = channel.onMessage(tray.add);
  const stopOfflineNotices = notifyWhenSetOffline(context.store, tray);
  const registration = createLoop({ clock, device, step: channel.register });

  registration.wake();
  device.notifier.requestPermission().catch(device.reportError);

  return {
    // A tap from before there was a handler, as on a cold start, comes at once.
    onOpen: handler =>
      channel.onOpen(opened => {
        tray.endBurst();
        handler(opened);
      }),
    sendTest: channel.sendTest,
    async stop() {
      stopMessages();
      stopOfflineNotices();
      registration.stop();
      await tray.close();
    },
  };
};

import { createLoop } from '../createLoop.js';
import { createLocalPushChannel } from './createLocalPushChannel.js';
import { createTray } from './createTray.js';
import { notifyOfStuckWork } from './notifyOfStuckWork.js';
import { notifyWhenSetOffline } from './notifyWhenSetOffline.js';

// One session's notifications. Sync never depends on them, so a refused
// permission changes nothing else.
export const startNotifications = context => {
  const { device, clock, store } = context;
  const channel = createLocalPushChannel(context);
  const tray = createTray(context);
  const unsubscribes = [
    channel.onMessage(tray.add),
    notifyWhenSetOffline(store, tray),
    notifyOfStuckWork(store, tray),
  ];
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
      unsubscribes.forEach(unsubscribe => unsubscribe());
      registration.stop();
      await tray.close();
    },
  };
};

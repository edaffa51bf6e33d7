import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { lightPalette } from '../Theme/palettes.js';
import { reportError } from './crashReports.js';
import { createTapInbox } from './notificationTaps.js';

const isAndroid = Platform.OS === 'android';
const taps = createTapInbox();
let endServiceTask;

const MOST_IN_TRAY = 15;
const TASKS_CHANNEL = {
  id: 'tasks',
  name: 'New and changed tasks',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const SERVICE_CHANNEL = {
  id: 'connection',
  name: 'Staying connected',
  importance: AndroidImportance.LOW,
};

// Android reads a notification's text as HTML.
const asText = text =>
  isAndroid ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

const display = async ({ title, body, android, ...rest }, channel) =>
  notifee.displayNotification({
    ...rest,
    title: asText(title),
    body: asText(body),
    ...(isAndroid
      ? {
          android: {
            channelId: await notifee.createChannel(channel),
            smallIcon: 'ic_notification',
            color: lightPalette.header,
            onlyAlertOnce: true,
            // Otherwise a long address is cut off.
            style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
            // Without this a tap does nothing.
            pressAction: { id: 'default', launchActivity: 'default' },
            ...android,
          },
        }
      : { ios: { sound: 'default' } }),
  });

const clear = id => notifee.cancelDisplayedNotification(id);

// Android silently drops an app's new notifications once it has too many in
// the tray: 50, or on some phones 20.
const makeRoom = async () => {
  const newestFirst = (await notifee.getDisplayedNotifications())
    .filter(({ notification }) => notification.data?.agentId)
    .sort((a, b) => b.date - a.date);
  await Promise.all(
    newestFirst.slice(MOST_IN_TRAY - 1).map(({ id }) => clear(id)),
  );
};

// Android's status is for the whole app, and one channel can still be off.
const isAllowedBy = async ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
  !(await notifee.isChannelBlocked(TASKS_CHANNEL.id));

// Called from index.js, since Android can run these with no screen open.
export const registerNotificationHandlers = () => {
  const onEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      taps.put(detail.notification.data);
    }
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  notifee
    .getInitialNotification()
    .then(initial => taps.put(initial?.notification.data), reportError);
  // Android runs JavaScript timers in the background only while this is pending.
  notifee.registerForegroundService(
    () => new Promise(resolve => (endServiceTask = resolve)),
  );
};

export const notifier = {
  requestPermission: () => notifee.requestPermission().then(isAllowedBy),
  isAllowed: () => notifee.getNotificationSettings().then(isAllowedBy),
  async show(notification) {
    if (isAndroid) {
      await makeRoom().catch(reportError);
    }
    await display(notification, TASKS_CHANNEL);
  },
  clear,
  clearAll: () => notifee.cancelDisplayedNotifications(),
  onTap: taps.listen,

  // Android's foreground service, which keeps the live stream open.
  service: isAndroid && {
    start: text =>
      display(
        {
          ...text,
          id: 'service',
          android: {
            asForegroundService: true,
            ongoing: true,
            autoCancel: false,
            foregroundServiceTypes: [
              AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
            ],
          },
        },
        SERVICE_CHANNEL,
      ),
    async stop() {
      await notifee.stopForegroundService();
      endServiceTask?.();
    },
    isBatteryRestricted: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  },
};

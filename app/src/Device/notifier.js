import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { lightPalette } from '../Theme/palettes.js';
import { reportError } from './crashReports.js';
import { createTapInbox } from './notificationTaps.js';
import { createServiceTask } from './serviceTask.js';

const isAndroid = Platform.OS === 'android';
const taps = createTapInbox();
const serviceTask = createServiceTask();

export const SMALL_ICON = 'ic_notification';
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

const androidOptions = async (channel, body, options) => ({
  channelId: await notifee.createChannel(channel),
  smallIcon: SMALL_ICON,
  color: lightPalette.header,
  onlyAlertOnce: true,
  // Otherwise a long address is cut off.
  style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
  // Without this a tap does nothing.
  pressAction: { id: 'default', launchActivity: 'default' },
  ...options,
});

// iOS alerts again whenever a notification is replaced, unless it is passive.
const iosOptions = isUpdate =>
  isUpdate ? { interruptionLevel: 'passive' } : { sound: 'default' };

const build = async ({ title, body, isUpdate, android, ...rest }, channel) => ({
  ...rest,
  title: asText(title),
  body: asText(body),
  ...(isAndroid
    ? { android: await androidOptions(channel, body, android) }
    : { ios: iosOptions(isUpdate) }),
});

const display = async (notification, channel) =>
  notifee.displayNotification(await build(notification, channel));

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
  notifee.registerForegroundService(serviceTask.run);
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
  // The system shows it after the delay, whether or not the app is running.
  // Scheduling the same id again replaces it. iOS rejects it without permission.
  schedule: async (notification, delayMs) =>
    (await notifier.isAllowed()) &&
    notifee.createTriggerNotification(
      await build(notification, TASKS_CHANNEL),
      { type: TriggerType.TIMESTAMP, timestamp: Date.now() + delayMs },
    ),
  // Also takes it out of the tray.
  unschedule: id => notifee.cancelNotification(id),
  onTap: taps.listen,
  battery: isAndroid && {
    isRestricted: () => notifee.isBatteryOptimizationEnabled(),
    openSettings: () => notifee.openBatteryOptimizationSettings(),
  },
};

const SERVICE_NOTIFICATION = {
  id: 'service',
  android: {
    asForegroundService: true,
    ongoing: true,
    autoCancel: false,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
    ],
  },
};

// Notifee does not notice when Android stops its service. Until the task ends
// it then skips startForeground, for which Android kills the app. Ending the
// task is also the safe way to stop: stopForegroundService can overtake the
// next start, with the same result.
export const notifeeService = {
  isHeld: serviceTask.isRunning,
  hold(wording) {
    serviceTask.end();
    return serviceTask.startWith(() =>
      display({ ...SERVICE_NOTIFICATION, ...wording }, SERVICE_CHANNEL),
    );
  },
  release: async () => serviceTask.end(),
};

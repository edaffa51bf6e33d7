const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const PRESS = 1;
const FULL_ANDROID_TRAY = 20;
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];

// Notifee's native half.
//   answer    what the agent says when asked for permission
//   blocked   the ids of the Android channels that the agent turned off
//   shown     the notifications in the tray
//   service   the notification of Android's running service, or null
//   tap(n)    a tap on one, by the route that the app's state gives it
export const createNotifications = phone => {
  const runHeadless = (task, data) =>
    require('react-native').AppRegistry.startHeadlessTask(0, task, data);
  const settings = () => ({ authorizationStatus: notifications.permission });
  const remove = id => {
    notifications.shown = notifications.shown.filter(each => each.id !== id);
  };

  const notifications = {
    reset: () =>
      Object.assign(notifications, {
        permission: NOT_DETERMINED,
        answer: true,
        shown: [],
        channels: new Set(),
        blocked: [],
        service: null,
        launchedBy: null,
        batteryRestricted: true,
        batterySettingsOpened: 0,
      }),

    tap(notification) {
      if (phone.platform === 'android' && !notification.android.pressAction) {
        return;
      }
      remove(notification.id);
      const event = { type: PRESS, detail: { notification } };
      if (!phone.process.alive) {
        notifications.launchedBy = { notification };
        return;
      }
      if (phone.system.state === 'active') {
        phone.process.emit(EVENT, event);
      } else if (phone.platform === 'ios') {
        phone.process.emit(`${EVENT}-background`, event);
      } else {
        runHeadless(EVENT, event);
      }
      phone.system.setState('active');
    },

    // iOS gives an app with scenes no launch options, so Notifee has no initial
    // notification there. The tap comes as an event once the app is running.
    connect(process) {
      if (phone.platform === 'ios' && notifications.launchedBy) {
        const detail = takeLaunchTap();
        setImmediate(() => process.emit(EVENT, { type: PRESS, detail }));
      }
      return { NotifeeApiModule: nativeModule };
    },
  };

  const takeLaunchTap = () => {
    const { launchedBy } = notifications;
    notifications.launchedBy = null;
    return launchedBy;
  };

  const startService = notification => {
    if (phone.system.state !== 'active') {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    if (!notifications.service) {
      runHeadless(SERVICE_TASK, { notification });
    }
    notifications.service = notification;
  };

  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    async requestPermission() {
      if (notifications.permission === NOT_DETERMINED) {
        notifications.permission = notifications.answer ? AUTHORIZED : DENIED;
      }
      return settings();
    },
    getNotificationSettings: async () => settings(),
    async createChannel({ id }) {
      notifications.channels.add(id);
    },
    isChannelBlocked: async id => notifications.blocked.includes(id),
    async displayNotification(notification) {
      const { android } = notification;
      const hasPlace =
        phone.platform === 'ios' ||
        (notifications.channels.has(android.channelId) &&
          notifications.shown.length < FULL_ANDROID_TRAY);
      if (android?.asForegroundService) {
        startService(notification);
      } else if (hasPlace && notifications.permission === AUTHORIZED) {
        remove(notification.id);
        notifications.shown.push(notification);
      }
    },
    getDisplayedNotifications: async () =>
      [notifications.service, ...notifications.shown]
        .filter(Boolean)
        .map((notification, order) => ({
          id: notification.id,
          date: String(order),
          notification,
        })),
    cancelDisplayedNotification: async id => remove(id),
    cancelAllNotificationsWithIds: async ids => ids.forEach(remove),
    async cancelDisplayedNotifications() {
      notifications.shown = [];
    },
    async stopForegroundService() {
      notifications.service = null;
    },
    getInitialNotification: async () => takeLaunchTap(),
    isBatteryOptimizationEnabled: async () => notifications.batteryRestricted,
    async openBatteryOptimizationSettings() {
      notifications.batterySettingsOpened += 1;
    },
  };

  return notifications;
};

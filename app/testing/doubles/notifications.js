const EVENT = 'app.notifee.notification-event';
const PRESS = 1;
const ONLY_DISPLAYED = 1;
const FULL_ANDROID_TRAY = 20;
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];

// Notifee's native half.
//   answer    what the agent says when asked for permission
//   blocked   the ids of the Android channels that the agent turned off
//   shown     the notifications in the tray
//   scheduled the notifications that the system will show later, by id
//   tap(n)    a tap on one, by the route that the app's state gives it
export const createNotifications = phone => {
  const settings = () => ({ authorizationStatus: notifications.permission });
  const remove = id => {
    notifications.shown = notifications.shown.filter(each => each.id !== id);
  };
  const cancel = id => {
    remove(id);
    notifications.scheduled.delete(id);
  };

  const notifications = {
    reset: () =>
      Object.assign(notifications, {
        permission: NOT_DETERMINED,
        answer: true,
        shown: [],
        channels: new Set(),
        blocked: [],
        scheduled: new Map(),
        launchedBy: null,
        batteryRestricted: true,
        batterySettingsOpened: 0,
      }),

    // Shows what falls due if the app does not run for this long.
    async passTime(ms) {
      for (const [id, { notification, timestamp }] of notifications.scheduled) {
        if (timestamp <= Date.now() + ms) {
          notifications.scheduled.delete(id);
          await nativeModule.displayNotification(notification);
        }
      }
    },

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
        phone.services.runHeadless(EVENT, event);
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
        phone.services.startNotifee(notification);
      } else if (hasPlace && notifications.permission === AUTHORIZED) {
        remove(notification.id);
        notifications.shown.push(notification);
      }
    },
    getDisplayedNotifications: async () =>
      notifications.shown.map((notification, order) => ({
        id: notification.id,
        date: String(order),
        notification,
      })),
    cancelDisplayedNotification: async id => remove(id),
    async createTriggerNotification(notification, { timestamp }) {
      notifications.scheduled.set(notification.id, { notification, timestamp });
    },
    cancelNotification: async id => cancel(id),
    cancelAllNotificationsWithIds: async (ids, type) =>
      ids.forEach(type === ONLY_DISPLAYED ? remove : cancel),
    async cancelDisplayedNotifications() {
      notifications.shown = [];
    },
    getInitialNotification: async () => takeLaunchTap(),
    isBatteryOptimizationEnabled: async () => notifications.batteryRestricted,
    async openBatteryOptimizationSettings() {
      notifications.batterySettingsOpened += 1;
    },
  };

  return notifications;
};

const NOTIFEE_TASK = 'app.notifee.foreground-service-headless-task';
const NOTIFEE_SPECIAL_USE = 2 ** 30;

// What lets the app run in the background, as the libraries' sources have it.
//   running        Android's foreground services: 'plain' is Notifee's, and
//                  'wakeLock' is react-native-background-actions'
//   hasExtraTime   iOS has been asked for background time
//   crashes        why Android would have killed the app
export const createServices = phone => {
  const onFinish = new Map();
  let lastTaskId = 0;
  // Notifee's own belief, which only the end of its task or process corrects.
  let isNotifeeStarted;
  let intentToRedeliver;

  const services = {
    reset() {
      intentToRedeliver = null;
      services.crashes = [];
      services.endProcess();
    },
    endProcess() {
      onFinish.clear();
      isNotifeeStarted = false;
      Object.assign(services, { running: new Set(), hasExtraTime: false });
    },
    // Android stops both, and tells neither library.
    stopUnasked() {
      intentToRedeliver = null;
      services.running.clear();
    },
    // After a kill, Android starts the wake lock's service again in a new process.
    redeliver: () => runWakeLockService(intentToRedeliver),

    runHeadless(name, data, whenFinished) {
      onFinish.set((lastTaskId += 1), whenFinished);
      const { AppRegistry } = require('react-native');
      AppRegistry.startHeadlessTask(lastTaskId, name, data);
    },

    startNotifee(notification) {
      const [type] = notification.android.foregroundServiceTypes;
      checkStart(type === NOTIFEE_SPECIAL_USE);
      onMainThread(() => {
        if (!isNotifeeStarted) {
          isNotifeeStarted = true;
          services.running.add('plain');
          services.runHeadless(NOTIFEE_TASK, { notification }, () => {
            isNotifeeStarted = false;
            services.running.delete('plain');
          });
        } else if (!services.running.has('plain')) {
          services.crashes.push('ForegroundServiceDidNotStartInTimeException');
        }
      });
    },

    connect: () => ({
      HeadlessJsTaskSupport: { notifyTaskFinished: id => onFinish.get(id)?.() },
      RNBackgroundActions: BACKGROUND_ACTIONS[phone.platform],
    }),
  };

  // A service starts some time after the call that asks for it has returned.
  const onMainThread = action => {
    const { process } = phone;
    setImmediate(() => process.alive && action());
  };

  const checkStart = hasDeclaredType => {
    if (phone.system.state !== 'active' && services.running.size === 0) {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    if (!hasDeclaredType) {
      services.crashes.push('InvalidForegroundServiceTypeException');
    }
  };

  const stopWakeLockService = () => {
    if (intentToRedeliver?.isPending) {
      services.crashes.push('ForegroundServiceDidNotStartInTimeException');
    }
    intentToRedeliver = null;
    services.running.delete('wakeLock');
  };

  const runWakeLockService = intent => {
    intent.isPending = false;
    services.running.add('wakeLock');
    services.runHeadless(
      intent.taskName,
      intent,
      () => intent === intentToRedeliver && stopWakeLockService(),
    );
  };

  // The module can stop only a service that this process started.
  const stopOwnService = () =>
    intentToRedeliver?.process === phone.process && stopWakeLockService();

  const BACKGROUND_ACTIONS = {
    android: {
      async start({ taskName, foregroundServiceType }) {
        stopOwnService();
        checkStart(foregroundServiceType.join() === 'specialUse');
        const intent = { taskName, process: phone.process, isPending: true };
        intentToRedeliver = intent;
        onMainThread(() => runWakeLockService(intent));
      },
      stop: async () => stopOwnService(),
    },
    ios: {
      start: async () => (services.hasExtraTime = true),
      stop: async () => (services.hasExtraTime = false),
    },
  };

  return services;
};

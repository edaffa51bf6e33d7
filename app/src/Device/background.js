import { AppRegistry, NativeModules, Platform } from 'react-native';
import { lightPalette } from '../Theme/palettes.js';
import { notifeeService, SMALL_ICON } from './notifier';
import { createServiceTask } from './serviceTask.js';

// The native half of react-native-background-actions. Its JavaScript gives the
// task a new name at each start, so after a kill Android would restart a task
// that nothing has registered.
const { RNBackgroundActions } = NativeModules;
const TASK_NAME = 'FleetFieldSync';

const createWakeLockService = () => {
  const task = createServiceTask();
  AppRegistry.registerHeadlessTask(TASK_NAME, () => task.run);
  return {
    isHeld: task.isRunning,
    hold: ({ title, body }) =>
      task.startWith(() =>
        RNBackgroundActions.start({
          taskName: TASK_NAME,
          taskTitle: title,
          taskDesc: body,
          taskIcon: { name: SMALL_ICON, type: 'drawable' },
          color: lightPalette.header,
          foregroundServiceType: ['specialUse'],
        }),
      ),
    async release() {
      task.end();
      await RNBackgroundActions.stop();
    },
  };
};

const createExtraTime = () => {
  let isHeld = false;
  return {
    isHeld: () => isHeld,
    async hold() {
      await RNBackgroundActions.start({});
      isHeld = true;
    },
    async release() {
      isHeld = false;
      await RNBackgroundActions.stop();
    },
  };
};

// The ways in which this platform lets the app run behind others, strongest
// first. Each is { hold(wording), release(), isHeld() }. The system can end one
// unnoticed, and holding it again renews it.
//   wakeLockService  a foreground service that keeps the CPU awake, and that
//                    Android restarts after a kill
//   plainService     a foreground service that does neither
//   extraTime        some 30 seconds before iOS suspends the app, instead of 5
export const background =
  Platform.OS === 'android'
    ? { wakeLockService: createWakeLockService(), plainService: notifeeService }
    : { extraTime: createExtraTime() };

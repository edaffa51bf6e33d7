import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';

// Getting the instance also installs its handlers for uncaught errors.
const crashlytics = getCrashlytics();

// A message can quote a name or an address, so only the kind and frames go.
export const reportError = error => {
  const report = new Error(error?.name ?? 'Error');
  const frames = String(error?.stack)
    .replace(error?.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  report.stack = [report.message, ...frames].join('\n');
  recordError(crashlytics, report);
};

import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';

// Getting the instance also installs its handlers for uncaught errors.
const crashlytics = getCrashlytics();

// A message can quote a name or an address, so only the kind and frames go.
const withoutMessage = error => {
  const report = new Error(error?.name ?? 'Error');
  const frames = String(error?.stack)
    .replace(error?.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  report.stack = [report.message, ...frames].join('\n');
  return report;
};

const reportUncaught = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) =>
  reportUncaught(withoutMessage(error), isFatal),
);

export const reportError = error =>
  recordError(crashlytics, withoutMessage(error));

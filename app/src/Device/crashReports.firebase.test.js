import { recordError } from '@react-native-firebase/crashlytics';
import { reportError } from './crashReports.firebase.js';

jest.mock('@react-native-firebase/crashlytics', () => ({
  // Like the library, this installs a handler that records uncaught errors.
  getCrashlytics() {
    const library = require('@react-native-firebase/crashlytics');
    global.ErrorUtils.setGlobalHandler(error => library.recordError({}, error));
    return {};
  },
  recordError: jest.fn(),
}));

test('a report has the kind of error and its frames, and nothing that it quoted', () => {
  const error = new TypeError('Cannot deliver to Ana\n  at 1 High St');
  reportError(Object.assign(error, { config: { token: 'secret' } }));

  const [, report] = recordError.mock.lastCall;
  expect(report.message).toBe('TypeError');
  expect(report.stack).toContain('crashReports.firebase.test.js');
  expect(report.stack).not.toMatch(/Ana|High St/);
  expect(report.config).toBeUndefined();
});

test('an uncaught error loses its message too', () => {
  ErrorUtils.reportFatalError(new RangeError('No route to 1 High St'));
  expect(recordError.mock.lastCall[1].message).toBe('RangeError');
});

import { recordError } from '@react-native-firebase/crashlytics';
import { reportError } from './crashReports.firebase.js';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({}),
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

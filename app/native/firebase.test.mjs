import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { mock, test } from 'node:test';

// A fresh clone has neither Firebase file, so this stands in for Android's.
const require = createRequire(import.meta.url);
mock.method(
  require('./firebase.js'),
  'hasFirebase',
  platform => platform === 'android',
);

test('only the platform with a Firebase file links Crashlytics', () => {
  const { dependencies } = require('../react-native.config.js');
  assert.deepEqual(dependencies, {
    '@react-native-firebase/app': { platforms: { ios: null } },
    '@react-native-firebase/crashlytics': { platforms: { ios: null } },
  });
});

test('only the platform with a Firebase file reports to it', () => {
  const { resolveRequest } = require('../metro.config.js').resolver;
  const metro = { resolveRequest: (_context, name) => name };
  assert.deepEqual(
    ['android', 'ios'].map(platform =>
      resolveRequest(metro, './crashReports.js', platform),
    ),
    ['./crashReports.firebase.js', './crashReports.js'],
  );
});

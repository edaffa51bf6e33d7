import '@testing-library/react-native/build/matchers/extend-expect';
import { closeApp } from './app.js';
import { phone, resetPhone, startProcess } from './phone.js';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'MapMarker',
}));

// The preset leaves out the commands behind Android's ripple.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  ...jest.requireActual(
    '@react-native/jest-preset/jest/mocks/ViewNativeComponent',
  ),
  __esModule: true,
  Commands: { hotspotUpdate() {}, setPressed() {} },
}));

// On a phone this ref has the scroll methods too. The preset's gives nothing.
jest.mock('react-native/Libraries/Components/ScrollView/ScrollView', () => {
  const preset = jest.requireActual(
    '@react-native/jest-preset/jest/mocks/ScrollView',
  );
  preset.default.prototype.getNativeScrollRef.mockReturnThis();
  return preset;
});

// React Navigation's stack sets off this notice at every launch.
const { warn } = console;
console.warn = (...args) =>
  /^InteractionManager has been deprecated/.test(args[0]) || warn(...args);

resetPhone();
startProcess();

// A screen that crashes is caught by the error boundary, and only logged.
const loggedErrors = jest.spyOn(console, 'error');

afterEach(async () => {
  await closeApp();
  phone.network.dropConnections();
  const { crashes } = phone.services;
  resetPhone();
  expect(crashes).toEqual([]);
  expect(loggedErrors.mock.calls.splice(0)).toEqual([]);
});

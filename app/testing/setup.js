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

// React Navigation's stack sets off this notice at every launch.
const { warn } = console;
console.warn = (...args) =>
  /^InteractionManager has been deprecated/.test(args[0]) || warn(...args);

resetPhone();
startProcess();

afterEach(async () => {
  await closeApp();
  phone.network.dropConnections();
  resetPhone();
});

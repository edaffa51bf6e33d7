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

resetPhone();
startProcess();

afterEach(async () => {
  await closeApp();
  phone.network.dropConnections();
  resetPhone();
});

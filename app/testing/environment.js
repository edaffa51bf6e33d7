const path = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');

// Inside a test, the globals are React Native's and modules are compiled for
// it. `outside` reaches what must run as plain Node.
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outside = {
      fetch,
      AbortController,
      sharp: require('sharp'),
      importServerHarness: () =>
        import(path.join(__dirname, '../../server/testing/index.js')),
    };
  }
};

// The app's state, links, the clipboard and Android's date dialog. A link is
// only ever recorded.
//   schemes         the URL schemes that some installed app answers
//   opened          each URL that was handed over
//   confirmsCall    what the agent says when iOS asks whether to call
//   pickedDate      the day chosen in Android's dialog; null is Cancel
export const createSystem = phone => {
  let listeners;
  const listen = (event, listener) => {
    const ofThisLaunch = listeners[event] ?? new Set();
    ofThisLaunch.add(listener);
    return { remove: () => ofThisLaunch.delete(listener) };
  };
  const isAnswered = url => system.schemes.includes(url.split(':')[0]);

  const system = {
    reset: () =>
      Object.assign(system, {
        state: 'active',
        schemes: ['https', 'tel'],
        detectionFails: false,
        opened: [],
        confirmsCall: true,
        settingsOpened: 0,
        initialUrl: null,
        clipboard: '',
        shared: [],
        pickedDate: null,
        androidMapsKey: '',
      }),

    // 'active' or 'background'
    setState(state) {
      system.state = state;
      [...listeners.change].forEach(listener => listener(state));
    },

    receiveUrl: url => listeners.url.forEach(listener => listener({ url })),

    connect() {
      const { AppState, Linking } = require('react-native');
      listeners = { change: new Set(), url: new Set() };
      AppState.addEventListener = listen;
      Object.defineProperty(AppState, 'currentState', {
        configurable: true,
        get: () => system.state,
      });
      Object.assign(Linking, linking, { addEventListener: listen });
      return nativeModules;
    },
  };

  const linking = {
    getInitialURL: async () => system.initialUrl,
    async canOpenURL(url) {
      if (system.detectionFails) {
        throw new Error(`Unable to check ${url}`);
      }
      return isAnswered(url);
    },
    async openURL(url) {
      const asksFirst = phone.platform === 'ios' && url.startsWith('tel:');
      if (!isAnswered(url) || (asksFirst && !system.confirmsCall)) {
        throw new Error(`Unable to open URL: ${url}`);
      }
      system.opened.push(url);
    },
    async openSettings() {
      system.settingsOpened += 1;
    },
  };

  const nativeModules = {
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async url => url.startsWith('data:'),
      open: async options => ({ success: system.shared.push(options) > 0 }),
    },
    RNCClipboard: { setString: text => (system.clipboard = text) },
    RNDeviceInfo: {
      appVersion: '1.0.0',
      model: 'Test phone',
      getUniqueId: async () => `test-${phone.platform}`,
    },
    RNCDatePicker: {
      open: async () =>
        system.pickedDate
          ? { action: 'dateSetAction', timestamp: +system.pickedDate }
          : { action: 'dismissedAction' },
    },
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  };

  return system;
};

import { createCamera } from './doubles/camera.js';
import { createFiles } from './doubles/files.js';
import { createNetwork } from './doubles/network.js';
import { createNotifications } from './doubles/notifications.js';
import { createServices } from './doubles/services.js';
import { createKeychain, createStorage } from './doubles/storage.js';
import { createSystem } from './doubles/system.js';

// The phone under a test. Only the native halves of the libraries are doubles:
// their JavaScript, and React Native's own XMLHttpRequest, are the real thing.
// Its state outlives the app, and each test starts with a new phone.
export const phone = {};

const PARTS = {
  storage: createStorage(),
  keychain: createKeychain(),
  files: createFiles(phone),
  camera: createCamera(phone),
  network: createNetwork(phone),
  system: createSystem(phone),
  notifications: createNotifications(phone),
  services: createServices(phone),
};
Object.assign(phone, PARTS);

// Nothing that a killed app asks of the phone is done or answered.
const whileAlive = (process, nativeModule) =>
  Object.fromEntries(
    Object.entries(nativeModule).map(([name, member]) => [
      name,
      typeof member === 'function'
        ? (...args) => (process.alive ? member(...args) : new Promise(() => {}))
        : member,
    ]),
  );

const WEB_GLOBALS = {
  XMLHttpRequest: 'Network/XMLHttpRequest',
  FormData: 'Network/FormData',
  Blob: 'Blob/Blob',
  FileReader: 'Blob/FileReader',
};

export const resetPhone = () => {
  phone.platform = require('react-native').Platform.OS;
  Object.values(PARTS).forEach(part => part.reset());
};

// Connects the present module registry to the phone.
export const startProcess = () => {
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  const process = {
    alive: true,
    emit: (...event) => process.alive && DeviceEventEmitter.emit(...event),
  };
  phone.process = process;
  for (const part of Object.values(PARTS)) {
    for (const [name, members] of Object.entries(part.connect(process))) {
      NativeModules[name] = whileAlive(process, {
        addListener() {},
        removeListeners() {},
        ...members,
      });
    }
  }
  for (const [name, file] of Object.entries(WEB_GLOBALS)) {
    global[name] = require(`react-native/Libraries/${file}`).default;
  }
  // React Native's lack `reason` and `throwIfAborted`.
  const polyfill = require('abort-controller/dist/abort-controller');
  global.AbortController = polyfill.AbortController;
  global.AbortSignal = polyfill.AbortSignal;
};

export const endProcess = () => {
  phone.process.alive = false;
  phone.network.dropConnections();
  phone.services.endProcess();
};

import { randomUUID } from 'node:crypto';
import { createListeners } from '../../../app/src/Workflows/createListeners.js';
import { createRuntime } from '../../../app/src/Workflows/createRuntime.js';
import { createLink } from './simulatedLink.js';
import { createNotifier } from './simulatedNotifier.js';
import { createSystem } from './simulatedSystem.js';

const DISK_MS = 2;
const NEVER = new Promise(() => {});

// Android's SQLite stores a row of any size, but cannot read a large one back,
// and before Android 12 a query can name only so many keys.
const readable = text => {
  if (text && Buffer.byteLength(text) > 2_000_000) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return text ?? null;
};
const queryable = keys => {
  if (keys.length > 999) {
    throw new Error('Too many SQL variables');
  }
  return keys;
};

// React Native's Blob has no tag, by which libraries would know it.
const nativeBlob = bytes => ({
  slice: (...range) =>
    Object.defineProperty(
      new Blob([bytes]).slice(...range),
      Symbol.toStringTag,
      {},
    ),
});

// The real app, less its screens, on a phone whose disk, clock and link can
// fail. What it stored outlives a kill, and so does its tray.
export const createPhone = (world, { platform = 'android' } = {}) => {
  const { clock } = world;
  const phone = {
    disk: new Map(),
    keychain: new Map(),
    files: new Map(),
    gallery: new Map(),
    link: createLink(world),
    notifier: createNotifier(clock),
    errors: [],
    appVersion: '1.1.0',
    clockOffsetMs: 0,
    isFull: false,
    resizeMs: 0,
    isKeychainLocked: false,
    writesBeforeKill: null,
    onChange: createListeners(),
    runtime: null,
  };
  const id = randomUUID();
  let appRun = null;

  const createDevice = ({ isAlive, signals, system }) => {
    const slowly =
      operation =>
      (...args) =>
        !isAlive()
          ? NEVER
          : new Promise((resolve, reject) => {
              clock.setTimeout(() => {
                try {
                  const result = isAlive() && operation(...args);
                  return isAlive() && resolve(result);
                } catch (error) {
                  return reject(error);
                }
              }, DISK_MS);
            });
    const removing = operation =>
      slowly((...args) => {
        operation(...args);
        if (phone.writesBeforeKill !== null && --phone.writesBeforeKill <= 0) {
          world.count('kill between writes');
          phone.kill();
        }
      });
    const writing = operation =>
      removing((...args) => {
        if (phone.isFull) {
          world.count('full disk');
          throw new Error('ENOSPC');
        }
        operation(...args);
      });
    const { disk, keychain, files } = phone;
    const { httpAdapter, openStream } = phone.link.connect(isAlive);

    return {
      serverUrl: '',
      ...system.device,
      appVersion: phone.appVersion,
      newId: randomUUID,
      describe: async () => ({ id, model: 'Simulated', platform }),
      storage: {
        getAllKeys: slowly(() => [...disk.keys()]),
        getMany: slowly(keys =>
          Object.fromEntries(
            queryable(keys).map(key => [key, readable(disk.get(key))]),
          ),
        ),
        setMany: writing(texts =>
          queryable(Object.entries(texts)).forEach(entry => disk.set(...entry)),
        ),
        removeMany: removing(keys =>
          queryable(keys).forEach(key => disk.delete(key)),
        ),
      },
      secrets: {
        read: slowly(name => {
          if (phone.isKeychainLocked) {
            throw new Error('The keychain cannot be read');
          }
          return keychain.get(name) ?? null;
        }),
        write: writing((name, text) => keychain.set(name, text)),
        remove: removing(name => keychain.delete(name)),
      },
      photoFiles: {
        keep: async (uri, name) => {
          await new Promise(resolve =>
            clock.setTimeout(resolve, phone.resizeMs),
          );
          await writing(() => files.set(name, phone.gallery.get(uri)))();
        },
        exists: slowly(name => files.has(name)),
        sizeOf: slowly(name => files.get(name).length),
        blobOf: slowly(name => nativeBlob(files.get(name))),
        list: slowly(() => [...files.keys()]),
        remove: removing(name => files.delete(name)),
        uriOf: name => `file://${name}`,
        uploadForm: (name, fields) => {
          const form = new FormData();
          Object.entries(fields).forEach(field => form.append(...field));
          form.append('photo', new Blob([files.get(name)]), name);
          return form;
        },
      },
      httpAdapter: system.gate(httpAdapter),
      openStream: system.gate(openStream),
      onConnectivityChange: signals.add,
      reportError: error => phone.errors.push(error),
      notifier: phone.notifier,
    };
  };

  // Resolves once the app has decided between Tasks and Sign-in. With
  // `asService`, Android is restarting the service, and there is no screen.
  const boot = async ({ asService = false } = {}) => {
    const own = {
      isAlive: () => appRun === own,
      signals: createListeners(),
      system: createSystem(world, {
        platform,
        onSuspend: () => own.isAlive() && phone.link.cutConnections(),
      }),
    };
    appRun = own;
    if (asService) {
      own.system.held.add('wakeLockService');
      own.system.background();
    }
    const runtime = createRuntime({
      device: createDevice(own),
      clock: {
        ...clock,
        ...own.system.timers,
        now: () => clock.now() + phone.clockOffsetMs,
        setTimeout: (callback, ms) =>
          own.system.timers.setTimeout(() => {
            if (own.isAlive()) {
              callback();
            }
          }, ms),
      },
    });
    phone.runtime = runtime;
    runtime.store.subscribe(() => own.isAlive() && phone.onChange.emit());
    await phone.finish(runtime.account.start());
  };

  return Object.assign(phone, {
    boot,
    isRunning: () => appRun !== null,
    kill: () => {
      appRun = null;
      phone.writesBeforeKill = null;
      phone.link.cutStreams();
    },
    restart: () => {
      phone.kill();
      return boot();
    },
    state: () => phone.runtime.store.getState(),
    select: (selector, ...args) => selector(phone.state(), ...args),
    session: () =>
      appRun && phone.state().session.status === 'signedIn'
        ? phone.runtime.account.session()
        : null,
    reportSignal: isConnected =>
      appRun?.system.deliver(appRun.signals.emit.bind(null, isConnected)),
    foreground: () => appRun?.system.foreground(),
    background: () => appRun?.system.background(),
    // Its timers have stopped.
    isSuspended: () => Boolean(appRun?.system.isSuspended()),
    held: () => [...appRun.system.held],
    setSignal: hasSignal => {
      phone.link.setCondition(hasSignal ? 'good' : 'down');
      phone.reportSignal(hasSignal);
    },
    // Lets time pass until `promise` settles. Gives undefined after a kill.
    finish: async promise => {
      const startedIn = appRun;
      let outcome;
      promise.then(
        value => (outcome = { value }),
        error => (outcome = { error }),
      );
      const isOver = () => outcome || appRun !== startedIn;
      if (!(await clock.runUntil(isOver, 120_000))) {
        throw new Error('The app never finished what it was asked to do');
      }
      if (outcome?.error) {
        throw outcome.error;
      }
      return outcome?.value;
    },
    signIn: ({ loginId, password }) =>
      phone.finish(phone.runtime.account.signIn({ loginId, password })),
    signOut: () => phone.finish(phone.runtime.account.signOut()),
  });
};

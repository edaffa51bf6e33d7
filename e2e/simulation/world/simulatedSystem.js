import { createListeners } from '../../../app/src/Workflows/createListeners.js';

const GRACE_MS = 5000;
const EXTRA_TIME_MS = 30_000;
const MEANS = {
  android: ['wakeLockService', 'plainService'],
  ios: ['extraTime'],
};

// What Android or iOS lets one run of the app do once it is in a pocket.
//   running    everything
//   asleep     the CPU sleeps, so timers stop, but a socket can still wake it
//   suspended  timers stop and sockets are cut, until the agent opens the app
export const createSystem = (world, { platform, onSuspend }) => {
  const { clock } = world;
  const foregrounds = createListeners();
  const held = new Set();
  const parked = { timers: [], events: [] };
  let leftAt = null;
  let mode = 'running';

  const nextMode = () => {
    if (leftAt === null || held.has('wakeLockService')) {
      return 'running';
    }
    const allowedMs = held.has('extraTime') ? EXTRA_TIME_MS : GRACE_MS;
    if (mode !== 'suspended' && clock.now() < leftAt + allowedMs) {
      return 'running';
    }
    return held.has('plainService') ? 'asleep' : 'suspended';
  };

  const updateMode = () => {
    const before = mode;
    mode = nextMode();
    if (mode === 'running') {
      [...parked.events.splice(0), ...parked.timers.splice(0)].forEach(resume =>
        clock.setTimeout(resume, 0),
      );
    } else if (mode !== before) {
      world.count(`${mode} app`);
      if (mode === 'suspended') {
        onSuspend();
      }
    }
  };

  const meansOf = name => ({
    isHeld: () => held.has(name),
    hold: async () => {
      if (platform === 'android' && leftAt !== null && held.size === 0) {
        throw new Error('ForegroundServiceStartNotAllowedException');
      }
      held.add(name);
      updateMode();
    },
    release: async () => {
      held.delete(name);
      updateMode();
    },
  });

  // Holds back what comes from outside while the app is suspended.
  const deliver = event =>
    mode === 'suspended' ? parked.events.push(event) : event();

  return {
    held,
    deliver,
    isSuspended: () => mode !== 'running',
    background: () => {
      leftAt ??= clock.now();
      [GRACE_MS, EXTRA_TIME_MS].forEach(ms => clock.setTimeout(updateMode, ms));
    },
    foreground: () => {
      leftAt = null;
      updateMode();
      foregrounds.emit();
    },
    // Wraps a call that a suspended app can neither begin nor hear the end of.
    gate:
      call =>
      async (...args) => {
        await new Promise(deliver);
        return call(...args).finally(() => new Promise(deliver));
      },
    timers: {
      setTimeout: (callback, ms) => {
        const fire = () => {
          if (mode !== 'running') {
            parked.timers.push(fire);
          } else if (!timer.isCleared) {
            callback();
          }
        };
        const timer = clock.setTimeout(fire, ms);
        return timer;
      },
      clearTimeout: timer =>
        timer && clock.clearTimeout(Object.assign(timer, { isCleared: true })),
    },
    device: {
      platform,
      background: Object.fromEntries(
        MEANS[platform].map(name => [name, meansOf(name)]),
      ),
      onForeground: foregrounds.add,
      isForeground: () => leftAt === null,
    },
  };
};

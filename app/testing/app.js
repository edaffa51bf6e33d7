import { endProcess, phone, startProcess } from './phone.js';

const WAIT_MS = 15_000;
let running;

// A real server, for the tests of one file. `addCompany` is the server
// harness's, bound to this server.
export const withServer = options => {
  const server = {};
  beforeAll(async () => {
    const harness = await global.outside.importServerHarness();
    const started = await harness.startServer(options);
    Object.assign(server, started, {
      addCompany: () => harness.addCompany(started),
    });
  });
  afterAll(() => server.stop());
  return server;
};

// A killed app runs no more timers.
const trackTimers = () => {
  const originals = { setTimeout, setInterval };
  const timers = [];
  for (const [name, set] of Object.entries(originals)) {
    global[name] = (...args) => {
      timers.push(set(...args));
      return timers.at(-1);
    };
  }
  return () => {
    Object.assign(global, originals);
    timers.forEach(timer => clearTimeout(timer));
  };
};

// The system kills the app: it gets no chance to save or send anything.
export const closeApp = async () => {
  if (running) {
    const { library, stopTimers } = running;
    running = undefined;
    endProcess();
    await library.cleanupAsync();
    stopTimers();
  }
};

// A swipe from Android's Recents, while the service keeps the process alive.
export const closeScreens = async () => {
  phone.system.setState('background');
  await running.library.cleanupAsync();
};

export const openScreens = async () => {
  const { library } = running;
  const Root = require('../src/Root.js').default;
  await library.renderAsync(require('react').createElement(Root));
  return { ...library, user: library.userEvent.setup() };
};

// Runs index.js afresh, killing the app before, and draws no screen.
export const launchProcess = async ({ url }, state = 'background') => {
  await closeApp();
  jest.resetModules();
  jest.doMock('../build-settings.json', () => ({
    serverUrl: url,
    androidMapsKey: phone.system.androidMapsKey,
  }));
  phone.system.state = state;
  startProcess();
  const stopTimers = trackTimers();
  const library = require('@testing-library/react-native/pure');
  running = { library, stopTimers };
  library.configure({ asyncUtilTimeout: WAIT_MS });
  // Replies arrive when they like, as on a phone, and not inside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;

  require('../index.js');
  const { AppRegistry } = require('react-native');
  expect(AppRegistry.getAppKeys()).toContain(require('../app.json').name);
  return library;
};

// Gives the testing library for this launch: { screen, user, waitFor, within... }.
export const launchApp = async server => {
  await launchProcess(server, 'active');
  return openScreens();
};

export const signIn = async ({ screen, user }, { loginId, password }) => {
  await user.paste(await screen.findByLabelText('Login ID'), loginId);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByRole('switch', { name: 'Availability' });
};

// A new company's agent, signed in on this phone, with a task for each of `tasks`.
export const launchSignedIn = async (server, ...tasks) => {
  const company = await server.addCompany();
  const agent = await company.addAgent();
  const addTask = fields => company.addTask({ agentId: agent.id, ...fields });
  const added = await Promise.all(tasks.map(addTask));
  const app = await launchApp(server);
  await signIn(app, agent);
  return { ...app, company, agent, addTask, tasks: added };
};

// A phone cannot draw text outside a Text, though Jest and browsers can.
const looseTextIn = node =>
  typeof node === 'string'
    ? [node]
    : node.type === 'Text'
      ? []
      : node.children.flatMap(looseTextIn);

export const press = async ({ screen, user }, name, role = 'button') => {
  const target = await screen.findByRole(role, { name });
  expect(looseTextIn(screen.root)).toEqual([]);
  await user.press(target);
};

import {
  launchApp,
  launchSignedIn,
  press,
  withServer,
} from '../testing/app.js';
import { plainPhoto } from '../testing/doubles/camera.js';
import { phone } from '../testing/phone.js';

const server = withServer();
const TASK = { reference: 'JOB-1' };

const isInside = (element, test) =>
  Boolean(element) && (test(element) || isInside(element.parent, test));

test('Sign-in asks for the right keyboard and autofill, and reads its errors out', async () => {
  const app = await launchApp(server);
  const verbatim = { autoCapitalize: 'none', autoCorrect: false };
  expect((await app.screen.findByLabelText('Login ID')).props).toMatchObject({
    ...verbatim,
    keyboardType: 'email-address',
    autoComplete: 'username',
  });
  expect(app.screen.getByLabelText('Password').props).toMatchObject({
    ...verbatim,
    secureTextEntry: true,
    autoComplete: 'current-password',
  });
  const ridesOnKeyboard = ({ props }) => props.offset?.opened !== undefined;
  expect(
    isInside(
      app.screen.getByRole('button', { name: 'Sign in' }),
      ridesOnKeyboard,
    ),
  ).toBe(true);

  await press(app, 'Sign in');
  await app.screen.findByText('Enter a password');
  const { announceForAccessibility } =
    require('react-native').AccessibilityInfo;
  await app.waitFor(() =>
    expect(announceForAccessibility).toHaveBeenCalledWith('Enter a password'),
  );
});

test('a task’s text may grow to 200%: none is capped, cut off or in a box of fixed height', async () => {
  const { screen, ...app } = await launchSignedIn(server, {
    ...TASK,
    remarks: 'Ring twice',
    senderName: 'Northside',
  });
  await press({ screen, ...app }, /JOB-1/);
  await screen.findByText('Ring twice');
  const { StyleSheet } = require('react-native');
  const hasFixedHeight = ({ props: { style } }) => {
    const { height, maxHeight } = StyleSheet.flatten(style) ?? {};
    return typeof (height ?? maxHeight) === 'number';
  };

  for (const words of [
    'Ben Okafor',
    '12 High Street, Leeds',
    'Ring twice',
    'Northside',
    'Assigned',
    'Start',
    'Navigate',
  ]) {
    const text = screen.getByText(words);
    const {
      allowFontScaling = true,
      maxFontSizeMultiplier = 2,
      numberOfLines,
    } = text.props;
    expect({
      words,
      allowFontScaling,
      maxFontSizeMultiplier,
      numberOfLines,
    }).toEqual({ words, allowFontScaling: true, maxFontSizeMultiplier: 2 });
    expect([words, isInside(text, hasFixedHeight)]).toEqual([words, false]);
  }
});

test('a screen that crashes offers a way back, with the queue intact', async () => {
  const app = await launchSignedIn(server, TASK);
  await press(app, /JOB-1/);
  phone.network.setSignal(false);
  await press(app, 'Start');
  await app.screen.findByRole('button', { name: 'Add photo' });

  const fault = new Error('The camera library is broken');
  const camera = jest
    .spyOn(require('react-native-vision-camera'), 'usePhotoOutput')
    .mockImplementation(() => {
      throw fault;
    });
  const reported = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const logged = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await press(app, 'Add photo');
  await press(app, 'Back to tasks');
  expect(logged.mock.calls.splice(0).flat()).toContain(fault);
  expect(reported).toHaveBeenCalledWith(fault);
  [camera, reported].forEach(spy => spy.mockRestore());
  await app.screen.findByRole('button', { name: 'Sync, 1 change waiting' });

  phone.network.setSignal(true);
  await app.screen.findByRole('button', { name: 'Sync, nothing waiting' });
  expect((await app.company.readTask(app.tasks[0])).status).toBe('in_progress');
});

test('a task that cannot be drawn is not reopened by the way back', async () => {
  const first = await launchSignedIn(server, { ...TASK, lat: 53.8, lng: -1.5 });
  await press(first, /JOB-1/);
  await press(first, 'Navigate');
  await press(first, 'Waze');
  await first.waitFor(() =>
    expect([...phone.storage.items.values()].join()).toMatch(
      /"navigationApp":"waze"/,
    ),
  );

  const quiet = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const logged = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.doMock('./Hooks/useVisit.js', () => ({
    useVisit() {
      throw new Error('This task cannot be drawn');
    },
  }));
  const app = await launchApp(server);
  jest.dontMock('./Hooks/useVisit.js');
  await press(app, 'Back to tasks');
  await app.screen.findByRole('switch', { name: 'Availability' });
  expect(logged.mock.calls.splice(0)).toHaveLength(1);
  quiet.mockRestore();
});

test('photos still on their way from the gallery are proof, though the agent hurries on', async () => {
  const app = await launchSignedIn(server, TASK);
  await press(app, /JOB-1/);
  await press(app, 'Start');
  await press(app, 'Add photo');
  await press(app, 'Take photo');
  await app.screen.findByText('Proof photos · 1 of 5');

  let handOver;
  phone.camera.handOver = new Promise(resolve => (handOver = resolve));
  const photo = await plainPhoto();
  phone.camera.gallery = [photo, Buffer.from('not a photo'), photo, photo];
  await press(app, 'Choose from gallery');
  await press(app, 'Complete');
  await press(app, 'Adding photos');
  handOver();
  await app.screen.findByText(/^This photo could not be saved/);
  await press(app, 'Confirm');

  await app.waitFor(async () => {
    const { status, photos } = await app.company.readTask(app.tasks[0]);
    expect([status, photos.length]).toEqual(['completed', 4]);
  });
});

test('a cancelled gallery changes nothing, and a full one stops at 5 photos', async () => {
  const app = await launchSignedIn(server, TASK);
  await press(app, /JOB-1/);
  await press(app, 'Start');
  await press(app, 'Add photo');
  await press(app, 'Choose from gallery');
  await app.screen.findByText('Proof photos · 0 of 5');

  phone.camera.gallery = Array(6).fill(await plainPhoto());
  await press(app, 'Choose from gallery');
  await app.screen.findByText('5 of 5');
  expect(app.screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
});

test('a full phone says that it could not save, and shows nothing as done', async () => {
  const app = await launchSignedIn(server, TASK);
  await press(app, /JOB-1/);
  phone.storage.failWrites = true;
  await press(app, 'Start');
  await app.screen.findByText('This phone cannot save');
  expect(app.screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  expect((await app.company.readTask(app.tasks[0])).status).toBe('assigned');
});

test('with the live stream blocked, pull to refresh brings new tasks', async () => {
  const block = jest.fn(() => new Promise(() => {}));
  phone.network.intercept = ({ url }, send) =>
    url.includes('/events') ? block() : send();
  const app = await launchSignedIn(server);
  await app.screen.findByText(/^No tasks assigned/);
  await app.addTask(TASK);
  expect(block).toHaveBeenCalled();

  const { RefreshControl } = require('react-native');
  app.screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
  expect(
    await app.screen.findByRole('button', { name: /JOB-1/ }),
  ).toBeVisible();
});

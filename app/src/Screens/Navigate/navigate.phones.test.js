import {
  launchApp,
  launchSignedIn,
  press,
  withServer,
} from '../../../testing/app.js';
import { phone } from '../../../testing/phone.js';

const server = withServer();
const { system } = phone;
const TASK = { reference: 'N-1', lat: 53.8, lng: -1.55 };
const GOOGLE_ROUTE =
  '://www.google.com/maps/dir/?api=1&destination=53.8%2C-1.55&travelmode=driving&dir_action=navigate';

const openSheet = async () => {
  const app = await launchSignedIn(server, TASK);
  await press(app, /N-1/);
  await press(app, 'Navigate');
  return app;
};
const choose = async (app, name) => {
  await press(app, name);
  await app.waitFor(() =>
    expect(app.screen.queryByRole('button', { name })).not.toBeOnTheScreen(),
  );
  return system.opened.at(-1);
};
const hintOf = ({ screen }, name) =>
  screen.getByRole('button', { name }).props.accessibilityHint;

test('acceptance check 6: each installed app opens routed to the pin, with no signal', async () => {
  system.schemes.push('waze', 'comgooglemapsurl');
  const app = await openSheet();
  phone.network.setSignal(false);

  const scheme = phone.platform === 'ios' ? 'comgooglemapsurl' : 'https';
  expect(await choose(app, 'Google Maps')).toBe(scheme + GOOGLE_ROUTE);
  await press(app, 'Navigate');
  expect(await choose(app, 'Waze')).toBe(
    'waze://?ll=53.8%2C-1.55&navigate=yes',
  );
  expect(system.opened).toHaveLength(2);
});

test('a missing app says so and opens the web, until it is installed', async () => {
  const app = await openSheet();
  await app.waitFor(() =>
    expect(hintOf(app, 'Waze')).toBe('Not installed. Opens in the browser'),
  );
  // Android cannot tell whether Google Maps is there.
  expect(hintOf(app, 'Google Maps') !== '').toBe(phone.platform === 'ios');
  expect(await choose(app, 'Waze')).toMatch(/^https:\/\/waze\.com\/ul\?ll=/);

  system.schemes.push('waze');
  await press(app, 'Navigate');
  await app.screen.findByText('Last used');
  expect(hintOf(app, 'Waze')).toBe('Last used');
});

test('when nothing opens, the sheet says so and the destination can be copied', async () => {
  system.schemes = [];
  system.detectionFails = true;
  const app = await openSheet();
  await press(app, 'Waze');
  await app.screen.findByText('Waze did not open');

  await press(app, 'Copy coordinates');
  expect(system.clipboard).toBe('53.8, -1.55');
  await press(app, 'Copy address');
  expect(system.clipboard).toBe('12 High Street, Leeds');

  system.schemes = ['https'];
  expect(await choose(app, 'Google Maps')).toBe(`https${GOOGLE_ROUTE}`);
});

test('a full phone can still navigate', async () => {
  const app = await openSheet();
  phone.storage.failWrites = true;
  expect(await choose(app, 'Google Maps')).toBe(`https${GOOGLE_ROUTE}`);
});

test('killed while the other app is in front, it comes back on the same task', async () => {
  await choose(await openSheet(), 'Waze');
  system.setState('background');

  const app = await launchApp(server);
  await app.screen.findByRole('heading', { name: 'N-1' });
  await press(app, 'Navigate');
  await app.screen.findByText('Last used');
  expect(hintOf(app, 'Waze')).toMatch('Last used');
});

test('Start and go asks which app once, then goes straight there, and asks again if it will not open', async () => {
  system.schemes.push('waze');
  const app = await launchSignedIn(server, TASK);
  const undoStart = async () => {
    await press(app, 'Undo Start');
    await press(app, 'Back');
  };
  await press(app, 'Start and go');
  await press(app, 'Motorbike', 'radio');
  await app.screen.findByRole('radio', { name: 'Motorbike', checked: true });
  const link = await choose(app, 'Waze');
  expect(link).toBe(
    'waze://?ll=53.8%2C-1.55&navigate=yes&vehicle_type=motorcycle',
  );
  await undoStart();

  await press(app, 'Start and go with Waze');
  await undoStart();
  expect(system.opened).toEqual([link, link]);

  system.schemes = [];
  await press(app, 'Start and go with Waze');
  await app.screen.findByText('Waze did not open');
  await app.waitFor(async () =>
    expect((await app.company.readTask(app.tasks[0])).status).toBe(
      'in_progress',
    ),
  );
});

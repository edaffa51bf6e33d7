import { signInLink } from '../../../contract/signInLink.js';
import {
  launchApp,
  launchSignedIn,
  press,
  withServer,
} from '../../testing/app.js';
import { phone } from '../../testing/phone.js';

const server = withServer();

test('a sign-in link fills in the login ID, at the start and while running', async () => {
  phone.system.initialUrl = signInLink('+447400123456');
  const { screen } = await launchApp(server);
  await screen.findByDisplayValue('+447400123456');

  phone.system.receiveUrl(`${signInLink('ana@example.com')}&password=secret12`);
  await screen.findByDisplayValue('ana@example.com');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

test('a task has call and text buttons, and a map where the build can show one', async () => {
  const app = await launchSignedIn(server, {
    reference: 'L-1',
    recipientPhone: '+44 (0)113 496 0000',
    lat: 53.8,
    lng: -1.55,
  });
  await press(app, /L-1/);
  await press(app, 'Call recipient');
  phone.system.schemes.push('sms');
  await press(app, 'Text recipient');
  expect(phone.system.opened).toEqual([
    'tel:+441134960000',
    'sms:+441134960000',
  ]);

  const pins = ({ screen }) =>
    screen.UNSAFE_queryAllByType('MapMarker').map(pin => pin.props.coordinate);
  const pin = { latitude: 53.8, longitude: -1.55 };
  expect(pins(app)).toEqual(phone.platform === 'ios' ? [pin] : []);

  phone.system.androidMapsKey = 'a key';
  const withKey = await launchApp(server);
  await press(withKey, /L-1/);
  await withKey.waitFor(() => expect(pins(withKey)).toEqual([pin]));
});
